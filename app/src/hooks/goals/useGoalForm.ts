import { valibotResolver } from '@hookform/resolvers/valibot';
import { deadlineFrom, type Goal, goalSchema, GoalStep } from '@kith/protocol';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import { goalsApi } from '../../redux/features/goals/goalsApi';
import { decimalMark, editableDecimal } from '../../utils/decimals';
import { suggestedDeadline } from '../../utils/goals/deadlines';
import { stepChanges } from '../../utils/goals/steps';
import { deviceTimeZone } from '../../utils/timeZone';
import { type Saving, useSaveAndLeave } from '../personal/useSave';
import { useChanges } from '../useChanges';
import { useServerHasLevel } from '../useServerHasLevel';

const formSchema = (createdOn: string) =>
  v.object({
    ...goalSchema(decimalMark()).entries,
    deadline: deadlineFrom(createdOn),
    // A field array keeps `id` for itself.
    steps: v.array(
      v.object({ ...v.omit(GoalStep, ['id']).entries, stepId: v.string() }),
    ),
  });

type Schema = ReturnType<typeof formSchema>;

export type GoalFormState = UseFormReturn<
  v.InferInput<Schema>,
  unknown,
  v.InferOutput<Schema>
>;

export function useGoalForm(
  createdOn: string,
  goal?: Goal,
): [GoalFormState, Saving] {
  const [create] = goalsApi.useCreateGoalMutation();
  const [update] = goalsApi.useUpdateGoalMutation();
  const takesStepChanges = useServerHasLevel(2);
  // A step from level 1 has no id, and the server knows it by its place.
  const [opened] = useState(() =>
    (goal?.steps ?? []).map(({ id, ...step }, at) => ({
      ...step,
      stepId: id ?? String(at),
    })),
  );
  const form = useForm({
    resolver: valibotResolver(formSchema(createdOn)),
    defaultValues: {
      title: goal?.title ?? '',
      target: editableDecimal(goal?.target),
      unit: goal?.unit ?? '',
      deadline: goal?.deadline ?? suggestedDeadline(),
      timeZone: deviceTimeZone(),
      steps: opened,
    },
  });
  const changesIn = useChanges(form);
  const saving = useSaveAndLeave(form, (values, clientId) => {
    if (!goal) return create({ body: { ...values, clientId } });
    const { steps, ...fields } = changesIn(values, [['deadline', 'timeZone']]);
    const body =
      steps && takesStepChanges
        ? { ...fields, stepChanges: stepChanges(opened, steps) }
        : { ...fields, steps };
    return update({ params: { id: goal.id }, body });
  });
  return [form, saving];
}
