import { valibotResolver } from '@hookform/resolvers/valibot';
import type { Resident } from '@kith/protocol';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { toast } from '../../hooks/prompts';
import { hostApi } from '../../redux/features/invitations/hostApi';
import { phoneNear } from '../../utils/typedPhone';
import { FormField } from '../ui/FormField';
import { FormSheet } from '../ui/FormSheet';

interface Props {
  person: Resident;
  name: string;
  onClose(): void;
}

export function ResidentNumberSheet({
  person,
  name,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [change, { isLoading, error }] = hostApi.useSetResidentNumberMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(v.object({ phone: phoneNear(person.phone) })),
    defaultValues: { phone: '' },
  });
  const submit = handleSubmit(async body => {
    if ((await change({ params: { userId: person.id }, body })).error) return;
    onClose();
    toast(t('host.number.done'));
  });
  return (
    <FormSheet
      title={t('host.number.title', { name })}
      action={t('host.number.action')}
      attempt={{ busy: isLoading, error }}
      edited={formState.isDirty}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormField
        autoFocus
        control={control}
        name="phone"
        label={t('host.number.label')}
        hint={t('host.number.hint')}
        inputMode="tel"
        autoComplete="off"
        onSubmitEditing={() => submit()}
      />
    </FormSheet>
  );
}
