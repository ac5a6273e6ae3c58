import type { Goal } from '@kith/protocol';
import { useNavigation } from '@react-navigation/native';
import Target from 'lucide-react-native/icons/target';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/goals/useToday';
import { layout } from '../personal/layout';
import { Card } from '../ui/Card';
import { Empty } from '../ui/Empty';
import { List } from '../ui/List';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { GoalProgress, percentText, Spread } from './GoalProgress';
import { GoalStanding } from './GoalStanding';

/** Unfinished goals, with the abandoned ones last. */
export function GoalList({ goals }: { goals: Goal[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const listed = useMemo(
    () => [
      ...goals.filter(({ state }) => state === 'active' || state === 'overdue'),
      ...goals.filter(({ state }) => state === 'abandoned'),
    ],
    [goals],
  );

  if (listed.length === 0) {
    return (
      <Empty
        icon={Target}
        title={t(goals.length ? 'goals.allDone' : 'goals.none')}
        text={t(goals.length ? 'goals.allDoneText' : 'goals.noneText')}
        action={{
          title: t('goals.add'),
          onPress: () => navigation.navigate('GoalForm'),
        }}
      />
    );
  }
  return (
    <List
      data={listed}
      keyExtractor={goal => goal.id}
      contentContainerStyle={layout.list}
      renderItem={({ item: goal }) => (
        <Touch
          style={layout.item}
          onPress={() => navigation.navigate('Goal', { goalId: goal.id })}
        >
          <Card>
            <Spread>
              <Text variant="rowTitle" style={layout.title}>
                {goal.title}
              </Text>
              <GoalStanding goal={goal} today={today} />
            </Spread>
            <GoalProgress goal={goal} aside={percentText(goal)} />
          </Card>
        </Touch>
      )}
    />
  );
}
