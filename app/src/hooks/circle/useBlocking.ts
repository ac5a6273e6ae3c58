import { useTranslation } from 'react-i18next';
import { circleApi } from '../../redux/features/circle/circleApi';
import { succeeds } from '../chats/succeeds';
import { confirm } from '../prompts';

/** Each answers whether it was done, and shows a failure itself. */
interface Blocking {
  /** Asks first, so close any sheet before calling it. */
  block(userId: string, name: string): Promise<boolean>;
  unblock(userId: string): Promise<boolean>;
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
      })) && succeeds(block({ params: { userId } })),
    unblock: async userId => succeeds(unblock({ params: { userId } })),
  };
}
