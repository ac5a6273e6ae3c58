import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { selectBlockedIds } from '../../redux/features/session/sessionSelectors';
import type { Tint } from '../../theme';
import { useBlocking } from '../circle/useBlocking';
import { useAppSelector } from '../redux';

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
