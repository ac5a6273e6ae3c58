import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  deadlineFrom,
  type Goal,
  type GoalFields,
  goalSchema,
} from '@kith/protocol';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import { goalsApi } from '../../redux/features/goals/goalsApi';
import { decimalMark, editableDecimal } from '../../utils/decimals';
import { suggestedDeadline } from '../../utils/goals/deadlines';
import { deviceTimeZone } from '../../utils/timeZone';
import { type Saving, useSaveAndLeave } from '../personal/useSave';

type Typed = v.InferInput<ReturnType<typeof goalSchema>>;

export type GoalFormState = UseFormReturn<Typed, unknown, GoalFields>;

export function useGoalForm(
  createdOn: string,
  goal?: Goal,
): [GoalFormState, Saving] {
  const [create] = goalsApi.useCreateGoalMutation();
  const [update] = goalsApi.useUpdateGoalMutation();
  const form = useForm({
    resolver: valibotResolver(
      v.object({
        ...goalSchema(decimalMark()).entries,
        deadline: deadlineFrom(createdOn),
      }),
    ),
    defaultValues: {
      title: goal?.title ?? '',
      target: editableDecimal(goal?.target),
      unit: goal?.unit ?? '',
      deadline: goal?.deadline ?? suggestedDeadline(),
      timeZone: deviceTimeZone(),
      steps: goal?.steps ?? [],
    },
  });
  const saving = useSaveAndLeave(form, (body, clientId) =>
    goal
      ? update({ params: { id: goal.id }, body })
      : create({ body: { ...body, clientId } }),
  );
  return [form, saving];
}
