import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../../context/ThemeContext';
import type { GoalFormState } from '../../hooks/goals/useGoalForm';
import { currentLocale } from '../../i18n';
import { issueText } from '../../i18n/errorText';
import { DateField } from '../../services/device/DateField';
import { radius } from '../../theme';
import { ErrorLine } from '../ui/Field';
import { Text } from '../ui/Text';

interface Props extends Pick<GoalFormState, 'control'> {
  earliest: string;
}

export function DeadlineField({ control, earliest }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dark, colors } = useTheme();
  const { field, fieldState } = useController({ control, name: 'deadline' });
  const issue = fieldState.error?.message;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="section" color="quiet">
        {t('goals.deadline')}
      </Text>
      <View style={[styles.box, Boolean(issue) && styles.wrong]}>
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
      <ErrorLine>{issue && issueText(issue)}</ErrorLine>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  field: { gap: 6 },
  box: {
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colors.accent,
    backgroundColor: colors.canvas,
  },
  wrong: { borderColor: colors.red },
}));
