import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  dateUpTo,
  entrySchema,
  type Goal,
  type GoalEntry,
} from '@kith/protocol';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useToday } from '../../hooks/goals/useToday';
import { useSave } from '../../hooks/personal/useSave';
import { useChanges } from '../../hooks/useChanges';
import { useServerHasLevel } from '../../hooks/useServerHasLevel';
import { goalsApi } from '../../redux/features/goals/goalsApi';
import { decimalMark, editableDecimal } from '../../utils/decimals';
import { dayOf } from '../../utils/goals/deadlines';
import { FormField } from '../ui/FormField';
import { FormSheet } from '../ui/FormSheet';
import { DayField } from './DayField';

interface Props {
  goal: Goal;
  /** The entry to correct. Without one, it logs a new one. */
  entry?: GoalEntry;
  onClose(): void;
}

export function EntrySheet({ goal, entry, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [add] = goalsApi.useAddGoalEntryMutation();
  const [update] = goalsApi.useUpdateGoalEntryMutation();
  const { id, unit } = goal;
  const today = useToday();
  const datable = useServerHasLevel(2);
  const form = useForm({
    resolver: valibotResolver(
      v.object({
        ...entrySchema(decimalMark()).entries,
        date: dateUpTo(today),
      }),
    ),
    defaultValues: {
      amount: editableDecimal(entry?.amount),
      note: entry?.note ?? '',
      date: entry ? dayOf(entry) : today,
    },
  });
  const changesIn = useChanges(form);
  const saving = useSave(
    form,
    (body, clientId) =>
      entry
        ? update({ params: { id, entryId: entry.id }, body: changesIn(body) })
        : add({ params: { id }, body: { ...body, clientId } }),
    onClose,
  );
  const field = { control: form.control, onSubmitEditing: saving.save };
  return (
    <FormSheet
      title={t(entry ? 'goals.correct' : 'goals.log')}
      action={t('common.save')}
      attempt={saving}
      edited={form.formState.isDirty}
      onSubmit={saving.save}
      onClose={onClose}
    >
      <FormField
        {...field}
        autoFocus
        name="amount"
        label={unit ? t('goals.amountIn', { unit }) : t('goals.amount')}
        inputMode="decimal"
      />
      <FormField {...field} name="note" label={t('goals.note')} />
      {datable && (
        <DayField
          control={form.control}
          name="date"
          label={t('goals.date')}
          max={today}
        />
      )}
    </FormSheet>
  );
}
