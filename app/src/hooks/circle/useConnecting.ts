import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { connectionsApi } from '../../redux/features/circle/connectionsApi';
import { confirm, succeeds, toast, toastError } from '../prompts';
import { errorCode } from '../../i18n/errorText';

type Step = 'ask' | 'accept' | 'decline' | 'remove' | 'restore';

/** What brings one person into the Circle, or takes them out. Each shows how it went. */
export function useConnecting(
  userId: string,
  name: string,
): Record<Step, () => Promise<void>> & { busy: boolean } {
  const { t } = useTranslation();
  const [ask] = connectionsApi.useAskToConnectMutation();
  const [accept, accepting] = connectionsApi.useAcceptConnectionMutation();
  const [decline] = connectionsApi.useDeclineConnectionMutation();
  const [remove] = connectionsApi.useRemoveContactMutation();
  const [restore, restoring] = connectionsApi.useRestoreContactMutation();
  const call = { params: { userId } };

  async function join(how: typeof accept | typeof restore): Promise<void> {
    if (await succeeds(how(call))) toast(t('connect.connected', { name }));
  }

  return {
    busy: accepting.isLoading || restoring.isLoading,
    accept: () => join(accept),
    restore: () => join(restore),
    decline: async () => void (await succeeds(decline(call))),
    async ask() {
      const sure = await confirm({
        icon: UserPlus,
        title: t('connect.askTitle', { name }),
        text: t('connect.askText'),
        action: t('connect.askConfirm'),
      });
      const error = sure && (await ask(call)).error;
      if (errorCode(error) === 'not_found') {
        toast(t('connect.noGroup'), { failed: true });
      } else if (error) toastError(error);
    },
    async remove() {
      const sure = await confirm({
        icon: UserMinus,
        title: t('connect.removeTitle', { name }),
        text: t('connect.removeText'),
        action: t('connect.removeConfirm'),
        destructive: true,
      });
      if (sure && (await succeeds(remove(call)))) {
        toast(t('connect.removed', { name }));
      }
    },
  };
}
