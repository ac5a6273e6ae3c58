import type { GoalEntry, GoalHistory } from '@kith/protocol';
import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { formatCalendarDate, formatDate } from '../../i18n/format';
import { GUTTER, space, tints } from '../../theme';
import { formatAmount } from '../../utils/decimals';
import { dayOf } from '../../utils/goals/deadlines';
import { layout } from '../personal/layout';
import { SectionSlice } from '../personal/SectionSlice';
import { TintedIcon } from '../ui/TintedIcon';
import { List } from '../ui/List';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface Stop {
  goal: GoalHistory;
  entry?: GoalEntry;
}

function TimelineStop({ goal, entry }: Stop): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  if (!entry) {
    return (
      <Row
        leading={<TintedIcon icon={Trophy} tint="amber" size={44} />}
        title={goal.title}
        note={t('goals.reachedOn', {
          amount: formatAmount(goal.current, goal.unit),
          date: formatDate(goal.completedAt ?? goal.createdAt),
        })}
        onPress={() => navigation.navigate('Goal', { goalId: goal.id })}
      />
    );
  }
  return (
    <View style={styles.entry}>
      <View style={styles.dot} />
      <View style={layout.flow}>
        <Text variant="label">+{formatAmount(entry.amount, goal.unit)}</Text>
        <Text variant="caption" color="quiet">
          {formatCalendarDate(dayOf(entry))}
        </Text>
      </View>
      {entry.note !== null && <Text color="quiet">{entry.note}</Text>}
    </View>
  );
}

/** Completed goals, each followed by the entries that led to it. */
export function Timeline({ goals }: { goals: GoalHistory[] }): ReactElement {
  const stops = useMemo(
    () =>
      goals.flatMap((goal): Stop[] => [
        { goal },
        ...goal.entries.map(entry => ({ goal, entry })),
      ]),
    [goals],
  );
  return (
    <List
      data={stops}
      keyExtractor={({ goal, entry }) => (entry ?? goal).id}
      getItemType={({ entry }) => (entry ? 'entry' : 'goal')}
      contentContainerStyle={layout.list}
      renderItem={({ item, index }) => (
        <SectionSlice first={!item.entry} last={!stops[index + 1]?.entry}>
          <TimelineStop {...item} />
        </SectionSlice>
      )}
    />
  );
}

const useStyles = makeStyles(colors => ({
  // The line runs under the middle of the tile, and the text under the title.
  entry: {
    marginLeft: GUTTER + 21,
    paddingLeft: 33,
    paddingRight: GUTTER,
    paddingTop: space.sm,
    paddingBottom: space.md,
    borderLeftWidth: 2,
    borderColor: colors.line,
  },
  dot: {
    position: 'absolute',
    top: space.md + 1,
    left: -6,
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: tints.green,
  },
}));
