import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { circleApi } from '../../redux/features/circle/circleApi';
import { selectBlockedIds } from '../../redux/features/session/sessionSelectors';
import type { Tint } from '../../theme';
import { confirm, succeeds } from '../prompts';
import { useAppSelector } from '../redux';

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

interface BlockAction {
  title: string;
  icon: LucideIcon;
  destructive: boolean;
  tint: Tint;
  onPress(): void;
}

/** "Block" or "Unblock", whichever applies, as a sheet's action. */
export function useBlockAction(userId: string, name: string): BlockAction {
  const { t } = useTranslation();
  const { block, unblock } = useBlocking();
  const blocked = useAppSelector(state =>
    selectBlockedIds(state).includes(userId),
  );
  return {
    title: t(blocked ? 'chats.unblock' : 'chats.block'),
    icon: Ban,
    destructive: !blocked,
    tint: blocked ? 'grey' : 'red',
    onPress: () => (blocked ? unblock(userId) : block(userId, name)),
  };
}
