import { type Goal, LIST_LIMITS } from '@kith/protocol';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useGoalForm } from '../../hooks/goals/useGoalForm';
import { useToday } from '../../hooks/goals/useToday';
import { uuid } from '../../services/device/random';
import { SaveButton } from '../personal/SaveButton';
import { Button } from '../ui/Button';
import { FieldPair } from '../ui/FieldPair';
import { FormField } from '../ui/FormField';
import { FormScreen } from '../ui/FormScreen';
import { IconButton } from '../ui/IconButton';
import { DayField } from './DayField';

export function GoalForm({ goal }: { goal?: Goal }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const createdOn = goal?.createdOn ?? today;
  const [{ control }, saving] = useGoalForm(createdOn, goal);
  const steps = useFieldArray({ control, name: 'steps' });
  return (
    <FormScreen title={t(goal ? 'goals.edit' : 'goals.add')}>
      <FormField control={control} name="title" label={t('goals.title')} />
      <FieldPair short="last">
        <FormField
          control={control}
          name="target"
          label={t('goals.target')}
          inputMode="decimal"
        />
        <FormField
          control={control}
          name="unit"
          label={t('goals.unit')}
          placeholder="km"
          autoCapitalize="none"
        />
      </FieldPair>
      <DayField
        control={control}
        name="deadline"
        label={t('goals.deadline')}
        min={createdOn}
      />
      {steps.fields.map(({ id }, index) => (
        <FormField
          key={id}
          control={control}
          name={`steps.${index}.title`}
          label={t('goals.step', { number: index + 1 })}
          beside={
            <IconButton
              icon={X}
              color="quiet"
              label={t('goals.removeStep', { number: index + 1 })}
              onPress={() => steps.remove(index)}
            />
          }
        />
      ))}
      {steps.fields.length < LIST_LIMITS.steps && (
        <Button
          small
          kind="quiet"
          icon={Plus}
          title={t('goals.addStep')}
          onPress={() =>
            steps.append({ stepId: uuid(), title: '', done: false })
          }
        />
      )}
      <SaveButton {...saving} />
    </FormScreen>
  );
}
