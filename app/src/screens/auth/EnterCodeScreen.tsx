import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeEntry } from '../../components/auth/CodeEntry';
import { FormScreen } from '../../components/ui/FormScreen';
import { useCodeRequest } from '../../hooks/auth/useCodeRequest';
import { useAppDispatch } from '../../hooks/redux';
import { joinByLink } from '../../redux/features/invitations/joinByLink';
import { signIn } from '../../redux/features/session/sessionThunks';
import type { ScreenProps } from '../../types/routes';

export function EnterCodeScreen({
  route,
}: ScreenProps<'EnterCode'>): ReactElement {
  const { t } = useTranslation();
  const { phone, request, invited } = route.params;
  const dispatch = useAppDispatch();
  const requestCode = useCodeRequest(invited?.token);
  const submit = (code: string): Promise<unknown> =>
    dispatch(
      invited
        ? joinByLink({ ...invited, phone, code })
        : signIn({ phone, code }),
    );
  return (
    <FormScreen title={t('auth.signIn')}>
      <CodeEntry
        phone={phone}
        request={request}
        requestCode={requestCode}
        submit={submit}
      />
    </FormScreen>
  );
}
