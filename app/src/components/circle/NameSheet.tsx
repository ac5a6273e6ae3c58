import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useAttempt } from '../../hooks/useAttempt';
import { FormField } from '../ui/FormField';
import { FormSheet } from '../ui/FormSheet';

interface Props {
  title: string;
  label: string;
  hint?: string;
  initial: string;
  schema: v.GenericSchema<string>;
  save(name: string): Promise<unknown>;
  onClose(): void;
}

/** Asks for one name, of a contact or a group. */
export function NameSheet({
  title,
  initial,
  schema,
  save,
  onClose,
  ...field
}: Props): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(v.object({ name: schema })),
    defaultValues: { name: initial },
  });
  const submit = handleSubmit(({ name }) =>
    attempt.run(() => save(name).then(onClose)),
  );
  return (
    <FormSheet
      title={title}
      action={t('common.save')}
      attempt={attempt}
      edited={formState.isDirty}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormField
        {...field}
        control={control}
        name="name"
        autoFocus
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
    </FormSheet>
  );
}
