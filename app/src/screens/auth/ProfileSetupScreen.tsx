import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileForm } from '../../components/auth/ProfileForm';
import { Welcome } from '../../components/auth/Welcome';
import { BookAccessCard } from '../../components/circle/BookAccessCard';
import { FormScreen } from '../../components/ui/FormScreen';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <FormScreen>
      <Welcome title={t('auth.profileTitle')} text={t('auth.profileText')} />
      <ProfileForm action={t('auth.continue')}>
        <BookAccessCard />
      </ProfileForm>
    </FormScreen>
  );
}
