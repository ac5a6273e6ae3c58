import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileForm } from '../../components/auth/ProfileForm';
import { FormScreen } from '../../components/ui/FormScreen';
import { useGoBack } from '../../hooks/useGoBack';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <FormScreen title={t('settings.editProfile')}>
      <ProfileForm action={t('common.save')} onSaved={goBack} />
    </FormScreen>
  );
}
