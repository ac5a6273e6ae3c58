import type { Goal } from '@kith/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/goals/useToday';
import { succeeds } from '../../hooks/prompts';
import { formatCalendarDate } from '../../i18n/format';
import { goalsApi } from '../../redux/features/goals/goalsApi';
import { GUTTER, space } from '../../theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Section } from '../ui/Section';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { GoalProgress, percentText, Spread } from './GoalProgress';
import { GoalStanding } from './GoalStanding';

interface Props {
  goal: Goal;
  onLog(): void;
}

/** All that stands above a goal's entries. */
export function GoalSummary({ goal, onLog }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [markStep] = goalsApi.useMarkGoalStepMutation();
  const [update, { isLoading }] = goalsApi.useUpdateGoalMutation();
  const { id } = goal;
  const abandoned = goal.state === 'abandoned';
  const date = formatCalendarDate(goal.deadline);
  return (
    <>
      <View style={styles.top}>
        <Card style={styles.card}>
          <Text variant="name">{goal.title}</Text>
          <Spread>
            <Text variant="tabTitle">{percentText(goal)}</Text>
            <GoalStanding goal={goal} today={today} />
          </Spread>
          <GoalProgress goal={goal} aside={t('goals.by', { date })} />
        </Card>
        {!abandoned && <Button title={t('goals.log')} onPress={onLog} />}
        {goal.state !== 'completed' && (
          <Button
            kind={abandoned ? 'fill' : 'link'}
            small={!abandoned}
            busy={isLoading}
            title={t(abandoned ? 'goals.resume' : 'goals.abandon')}
            onPress={() =>
              succeeds(
                update({ params: { id }, body: { abandoned: !abandoned } }),
              )
            }
          />
        )}
      </View>
      {goal.steps.length > 0 && (
        <Section title={t('goals.steps')}>
          {goal.steps.map(({ title, done }, index) => (
            <ChoiceRow
              key={index}
              role="checkbox"
              title={title}
              checked={done}
              onPress={() =>
                succeeds(
                  markStep({ params: { id, index }, body: { done: !done } }),
                )
              }
            />
          ))}
        </Section>
      )}
      <SectionTitle indented>{t('goals.entries')}</SectionTitle>
    </>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.md, paddingHorizontal: GUTTER, paddingTop: space.sm },
  card: { padding: space.lg },
});
