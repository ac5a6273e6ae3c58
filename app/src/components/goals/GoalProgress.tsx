import type { Goal } from '@kith/protocol';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPercent } from '../../i18n/format';
import { formatAmount, formatDecimal } from '../../utils/decimals';
import { layout } from '../personal/layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

export const percentText = (goal: Goal): string =>
  formatPercent(goal.percent / 100);

/** Two things at the ends of a line, or one above the other when they do not fit. */
export const Spread = ({ children }: { children: ReactNode }): ReactElement => (
  <View style={[layout.flow, styles.spread]}>{children}</View>
);

interface Props {
  goal: Goal;
  /** Stands opposite "4 / 10 km". */
  aside: string;
}

export function GoalProgress({ goal, aside }: Props): ReactElement {
  return (
    <>
      <ProgressBar percent={goal.percent} label={goal.title} />
      <Spread>
        <Text variant="preview" color="quiet" style={layout.title}>
          {formatDecimal(goal.current)} / {formatAmount(goal.target, goal.unit)}
        </Text>
        <Text variant="section">{aside}</Text>
      </Spread>
    </>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between', rowGap: 2 },
});
