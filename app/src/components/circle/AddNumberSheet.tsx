import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { toast } from '../../hooks/prompts';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { useAttempt } from '../../hooks/useAttempt';
import { addNumber } from '../../redux/features/circle/bookThunks';
import { selectUser } from '../../redux/features/session/sessionSelectors';
import { formatPhone } from '../../utils/formatPhone';
import { phoneNear } from '../../utils/typedPhone';
import { FormField } from '../ui/FormField';
import { FormSheet } from '../ui/FormSheet';
import { OptionalName } from './optionalName';

const formFor = (ownPhone: string) =>
  v.object({
    phone: phoneNear(ownPhone),
    name: OptionalName,
  });

interface Props {
  onClose(): void;
  /** Called after it closes, if the number has an account. */
  onAdded?(userId: string): void;
}

export function AddNumberSheet({ onClose, onAdded }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const ownPhone = useAppSelector(selectUser)?.phone ?? '';
  const attempt = useAttempt();
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(formFor(ownPhone)),
    defaultValues: { phone: '', name: '' },
  });

  async function add(phone: string, name: string) {
    const userId = await dispatch(addNumber(phone, name));
    onClose();
    toast(
      t(userId ? 'circle.added' : 'circle.notJoined', {
        phone: formatPhone(phone),
      }),
    );
    if (userId) onAdded?.(userId);
  }
  const submit = handleSubmit(({ phone, name }) =>
    attempt.run(() => add(phone, name)),
  );

  return (
    <FormSheet
      title={t('circle.addNumber')}
      action={t('circle.add')}
      attempt={attempt}
      edited={formState.isDirty}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="phone"
        label={t('circle.phone')}
        hint={t('circle.phoneHint')}
        inputMode="tel"
        autoComplete="off"
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <FormField
        control={control}
        name="name"
        label={t('circle.optionalName')}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
    </FormSheet>
  );
}
