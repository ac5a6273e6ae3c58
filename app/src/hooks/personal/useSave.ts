import { useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { uuid } from '../../services/device/random';
import { type Failure, toFailure } from '../../services/failure';
import { useGoBack } from '../useGoBack';
import { useKeepEdits } from '../useKeepEdits';
import type { Sent } from './deleteIfSure';

export interface Saving {
  save(): void;
  busy: boolean;
  /** Some field shows an error. */
  invalid: boolean;
  /** Why the last try failed otherwise. What was typed stays in the form. */
  error: Failure | null;
}

type Form<Values extends FieldValues, Output> = UseFormReturn<
  Values,
  unknown,
  Output
>;

/** Each try gets the same `clientId`, so that one whose answer was lost adds nothing twice. Null is for not sent. */
type Send<Output> = (
  values: Output,
  clientId: string,
) => Sent | Promise<Awaited<Sent> | null>;

export function useSave<Values extends FieldValues, Output>(
  form: Form<Values, Output>,
  send: Send<Output>,
  onSaved: () => void,
): Saving {
  const [clientId] = useState(() => uuid());
  const [error, setError] = useState<Failure | null>(null);
  const { isSubmitting: busy, errors } = form.formState;

  const submit = form.handleSubmit(async values => {
    const answer = await send(values, clientId);
    if (!answer) return;
    if (!answer.error) return onSaved();
    const failure = toFailure(answer.error);
    const { field, issue } = failure;
    if (field && issue && field in form.getValues()) {
      form.setError(field as Path<Values>, { message: issue });
    } else setError(failure);
  });

  function save(): void {
    if (busy) return;
    setError(null);
    void submit();
  }
  return { save, busy, error, invalid: Object.keys(errors).length > 0 };
}

/** For a form that is a screen: it asks before edits are lost, and closes once saved. */
export function useSaveAndLeave<Values extends FieldValues, Output>(
  form: Form<Values, Output>,
  send: Send<Output>,
): Saving {
  const goBack = useGoBack();
  const markSaved = useKeepEdits(form.formState.isDirty);
  return useSave(form, send, () => {
    markSaved();
    goBack();
  });
}
