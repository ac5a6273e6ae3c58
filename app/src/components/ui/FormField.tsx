import type { ReactElement } from 'react';
import {
  type Control,
  type FieldValues,
  type Path,
  useController,
} from 'react-hook-form';
import { issueText } from '../../i18n/errorText';
import { Field, type FieldProps } from './Field';

interface Props<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

/** A field of a react-hook-form form whose resolver is a protocol schema. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Props<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const issue = fieldState.error?.message;
  return (
    <Field
      {...rest}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={issue ? issueText(issue) : rest.error}
    />
  );
}
