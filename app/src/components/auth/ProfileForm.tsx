import { valibotResolver } from '@hookform/resolvers/valibot';
import { DisplayName } from '@kith/protocol';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useAppSelector } from '../../hooks/redux';
import { useKeepEdits } from '../../hooks/useKeepEdits';
import { errorText } from '../../i18n/errorText';
import { useUpdateMeMutation } from '../../redux/features/account/accountApi';
import { selectUser } from '../../redux/features/session/sessionSelectors';
import { Button } from '../ui/Button';
import { ErrorLine } from '../ui/Field';
import { FormField } from '../ui/FormField';

const Profile = v.object({
  displayName: DisplayName,
  avatarId: v.nullish(v.string()),
});

interface Props {
  action: string;
  onSaved?(): void;
  /** Stands between the fields and the button. */
  children?: ReactNode;
}

/** Name and avatar, at sign-up and in Settings. */
export function ProfileForm({
  action,
  onSaved,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const [updateMe, { isLoading, error }] = useUpdateMeMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(Profile),
    defaultValues: { displayName: user?.displayName ?? '' },
  });
  const markSaved = useKeepEdits(formState.isDirty);
  const save = handleSubmit(async body => {
    if ((await updateMe({ body })).error) return;
    markSaved();
    onSaved?.();
  });
  return (
    <>
      <FormField
        control={control}
        name="displayName"
        label={t('auth.name')}
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={() => save()}
      />
      {children}
      <ErrorLine>{error && errorText(error)}</ErrorLine>
      <Button title={action} busy={isLoading} onPress={save} />
    </>
  );
}
