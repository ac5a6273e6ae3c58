import { useTranslation } from 'react-i18next';
import { circleApi } from '../../redux/features/circle/circleApi';
import { confirm, toastError } from '../prompts';

/** Each answers whether it was done, and shows a failure itself. */
interface Blocking {
  /** Asks first, so close any sheet before calling it. */
  block(userId: string, name: string): Promise<boolean>;
  unblock(userId: string): Promise<boolean>;
}

function succeeded({ error }: { error?: unknown }) {
  if (error) toastError(error);
  return !error;
}

export function useBlocking(): Blocking {
  const { t } = useTranslation();
  const [block] = circleApi.useBlockMutation();
  const [unblock] = circleApi.useUnblockMutation();
  return {
    block: async (userId, name) =>
      (await confirm({
        title: t('circle.blockTitle', { name }),
        text: t('circle.blockText'),
        action: t('circle.block'),
        destructive: true,
      })) && succeeded(await block({ params: { userId } })),
    unblock: async userId => succeeded(await unblock({ params: { userId } })),
  };
}
