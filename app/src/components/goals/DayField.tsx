import type { ReactElement } from 'react';
import {
  type Control,
  type FieldValues,
  type Path,
  useController,
} from 'react-hook-form';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { currentLocale } from '../../i18n';
import { issueText } from '../../i18n/errorText';
import { DateField } from '../../services/device/DateField';
import { Labelled, useFieldBox } from '../ui/Field';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  min?: string;
  max?: string;
}

/** A calendar date of a form. */
export function DayField<Values extends FieldValues, Output>({
  control,
  name,
  ...date
}: Props<Values, Output>): ReactElement {
  const { dark, colors } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const issue = fieldState.error?.message;
  const box = useFieldBox(false, Boolean(issue));
  return (
    <Labelled label={date.label} error={issue && issueText(issue)}>
      <View style={box}>
        <DateField
          {...date}
          value={field.value}
          onChange={field.onChange}
          locale={currentLocale()}
          dark={dark}
          color={colors.ink}
        />
      </View>
    </Labelled>
  );
}
