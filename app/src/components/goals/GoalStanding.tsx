import { type Goal, standingOn } from '@kith/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../i18n/format';
import { Tag } from '../ui/Badge';
import { Text } from '../ui/Text';

interface Props {
  goal: Goal;
  today: string;
}

/** Days left, or the state that takes their place. */
export function GoalStanding({ goal, today }: Props): ReactElement {
  const { t } = useTranslation();
  if (goal.state === 'completed') {
    return <Tag color="green" title={t('goals.completed')} />;
  }
  if (goal.state === 'abandoned') {
    return <Tag color="quiet" title={t('goals.abandoned')} />;
  }
  const { state, daysLeft } = standingOn(today, goal.deadline);
  if (state === 'overdue') {
    return <Tag color="red" title={t('goals.overdue')} />;
  }
  if (daysLeft === 0) return <Tag color="amber" title={t('goals.dueToday')} />;
  return (
    <Text variant="preview" color="quiet">
      {t('goals.daysLeft', { count: daysLeft, days: formatNumber(daysLeft) })}
    </Text>
  );
}
