import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Chip } from '../ui/Chip';
import { Labelled } from '../ui/Field';

export const CHOICE_GAP = 6;

export function RadioGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Labelled label={label}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {children}
      </View>
    </Labelled>
  );
}

interface Props<T> {
  label: string;
  options: readonly T[];
  titleOf(option: T): string;
  value: T | null | undefined;
  onChange(option: T): void;
}

/** One of a few values, as chips. */
export function Choices<T extends string>(props: Props<T>): ReactElement {
  return (
    <RadioGroup label={props.label}>
      {props.options.map(option => (
        <Chip
          key={option}
          title={props.titleOf(option)}
          active={option === props.value}
          onPress={() => props.onChange(option)}
        />
      ))}
    </RadioGroup>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: CHOICE_GAP,
    marginVertical: -space.xs,
  },
});
