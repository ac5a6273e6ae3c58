import type { Goal, GoalEntry } from '@kith/protocol';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteIfSure } from '../../hooks/personal/deleteIfSure';
import { formatCalendarDate } from '../../i18n/format';
import { goalsApi } from '../../redux/features/goals/goalsApi';
import { formatAmount } from '../../utils/decimals';
import { dayOf } from '../../utils/goals/deadlines';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';

interface Props {
  goal: Goal;
  entry: GoalEntry;
  onCorrect(): void;
}

export function EntryRow({ goal, entry, onCorrect }: Props): ReactElement {
  const { t } = useTranslation();
  const [remove] = goalsApi.useDeleteGoalEntryMutation();
  const title = `+${formatAmount(entry.amount, goal.unit)}`;
  const note = [formatCalendarDate(dayOf(entry)), entry.note]
    .filter(Boolean)
    .join(' · ');
  if (goal.state === 'abandoned') return <Row title={title} note={note} />;
  const params = { id: goal.id, entryId: entry.id };
  return (
    <Row
      title={title}
      note={note}
      onPress={onCorrect}
      actions={
        <IconButton
          icon={X}
          size={18}
          color="quiet"
          label={t('goals.removeEntry', { title })}
          onPress={() =>
            deleteIfSure(t('common.deleteTitle', { title }), () =>
              remove({ params }),
            )
          }
        />
      }
    />
  );
}
