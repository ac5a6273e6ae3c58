import type { Goal } from '@kith/protocol';
import { useNavigation } from '@react-navigation/native';
import Target from 'lucide-react-native/icons/target';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/goals/useToday';
import { space } from '../../theme';
import { layout } from '../personal/layout';
import { Card } from '../ui/Card';
import { Empty } from '../ui/Empty';
import { TintedIcon } from '../ui/TintedIcon';
import { List } from '../ui/List';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { GoalProgress, percentText } from './GoalProgress';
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
            <View style={[layout.line, styles.heading]}>
              <TintedIcon
                icon={Target}
                size={44}
                tint={goal.state === 'abandoned' ? 'grey' : 'violet'}
              />
              <View style={[layout.grow, styles.texts]}>
                <Text variant="rowTitle" style={[layout.title, styles.title]}>
                  {goal.title}
                </Text>
                <GoalStanding goal={goal} today={today} />
              </View>
            </View>
            <GoalProgress goal={goal} aside={percentText(goal)} />
          </Card>
        </Touch>
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: space.xs },
  title: { alignSelf: 'stretch' },
  texts: { alignItems: 'flex-start', gap: 2 },
});
