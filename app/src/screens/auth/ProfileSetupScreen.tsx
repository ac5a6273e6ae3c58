import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileForm } from '../../components/auth/ProfileForm';
import { Welcome } from '../../components/auth/Welcome';
import { BookAccessCard } from '../../components/circle/BookAccessCard';
import { Button } from '../../components/ui/Button';
import { FormScreen } from '../../components/ui/FormScreen';
import { toastError } from '../../hooks/prompts';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { useAttempt } from '../../hooks/useAttempt';
import { selectUser } from '../../redux/features/session/sessionSelectors';
import { signOut } from '../../redux/features/session/sessionThunks';
import { formatPhone } from '../../utils/formatPhone';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const phone = useAppSelector(state => selectUser(state)?.phone ?? '');
  const { run, busy } = useAttempt();
  return (
    <FormScreen>
      <Welcome title={t('auth.profileTitle')} text={t('auth.profileText')} />
      <ProfileForm action={t('auth.continue')}>
        <BookAccessCard />
      </ProfileForm>
      <Button
        kind="link"
        title={t('auth.otherNumber', { phone: formatPhone(phone) })}
        busy={busy}
        onPress={() => run(() => dispatch(signOut()).catch(toastError))}
      />
    </FormScreen>
  );
}
