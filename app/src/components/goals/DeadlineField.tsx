import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { GoalFormState } from '../../hooks/goals/useGoalForm';
import { currentLocale } from '../../i18n';
import { issueText } from '../../i18n/errorText';
import { DateField } from '../../services/device/DateField';
import { Labelled, useFieldBox } from '../ui/Field';

interface Props extends Pick<GoalFormState, 'control'> {
  earliest: string;
}

export function DeadlineField({ control, earliest }: Props): ReactElement {
  const { t } = useTranslation();

  const { dark, colors } = useTheme();
  const { field, fieldState } = useController({ control, name: 'deadline' });
  const issue = fieldState.error?.message;
  const box = useFieldBox(false, Boolean(issue));
  return (
    <Labelled label={t('goals.deadline')} error={issue && issueText(issue)}>
      <View style={box}>
        <DateField
          label={t('goals.deadline')}
          value={field.value}
          onChange={field.onChange}
          min={earliest}
          locale={currentLocale()}
          dark={dark}
          color={colors.ink}
        />
      </View>
    </Labelled>
  );
}
