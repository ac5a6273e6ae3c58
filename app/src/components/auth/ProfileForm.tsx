import { valibotResolver } from '@hookform/resolvers/valibot';
import { DisplayName } from '@kith/protocol';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useAppSelector } from '../../hooks/redux';
import { useChanges } from '../../hooks/useChanges';
import { useKeepEdits } from '../../hooks/useKeepEdits';
import { useUpdateMeMutation } from '../../redux/features/account/accountApi';
import { selectUser } from '../../redux/features/session/sessionSelectors';
import { PhotoField } from '../media/PhotoField';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/Field';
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
  const form = useForm({
    resolver: valibotResolver(Profile),
    defaultValues: { displayName: user?.displayName ?? '' },
  });
  const { control, handleSubmit, formState, setValue } = form;
  const changesIn = useChanges(form);
  const [avatarUrl, setAvatarUrl] = useState(user?.avatarUrl ?? null);
  const [uploading, setUploading] = useState(false);
  const markSaved = useKeepEdits(formState.isDirty);
  const save = handleSubmit(async values => {
    if (uploading || (await updateMe({ body: changesIn(values) })).error) {
      return;
    }
    markSaved();
    onSaved?.();
  });
  return (
    <>
      <PhotoField
        shape="round"
        owner={user ? { id: user.id, name: user.displayName } : undefined}
        label={t('auth.avatar')}
        url={avatarUrl}
        onBusyChange={setUploading}
        onChange={photo => {
          setAvatarUrl(photo?.thumbnailUrl ?? null);
          setValue('avatarId', photo?.id ?? null, { shouldDirty: true });
        }}
      />
      <FormField
        control={control}
        name="displayName"
        label={t('auth.name')}
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={() => save()}
      />
      {children}
      <FieldError of={error} />
      <Button title={action} busy={isLoading || uploading} onPress={save} />
    </>
  );
}
