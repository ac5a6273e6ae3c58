import type { Chat } from '@kith/protocol';
import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import type { LucideIcon } from 'lucide-react-native';
import { useTranslate } from '../../context/LanguageContext';
import {
  selectIsLocked,
  selectIsSealed,
} from '../../redux/features/sealing/sealingSelectors';
import { toFailure } from '../../services/failure';
import { listNames } from '../../utils/wordMessage';
import { useNameOf } from '../circle/useShownName';
import { confirm, toastError } from '../prompts';
import { useAppSelector } from '../redux';
import { useServerHasLevel } from '../useServerHasLevel';
import { useSealing } from './useSealing';

type Sealable = Pick<Chat, 'id' | 'role' | 'request' | 'peer'>;

/** "Seal this chat", or null where the user cannot. */
export function useSealAction(
  chat: Sealable,
): { title: string; icon: LucideIcon; onPress(): void } | null {
  const t = useTranslate();
  const { navigate } = useNavigation();
  const act = useSealing();
  const nameOf = useNameOf();
  const sealed = useAppSelector(state => selectIsSealed(state, chat.id));
  const locked = useAppSelector(selectIsLocked);
  const mayAct = chat.peer ? !chat.peer.deleted : chat.role === 'admin';
  if (!useServerHasLevel(2) || sealed || chat.request || !mayAct) return null;

  async function acceptThenSeal(error: unknown): Promise<void> {
    const { code, userIds = [] } = toFailure(error);
    if (code !== 'keys_changed') throw error;
    const who = t('sealing.keys_changed', {
      count: userIds.length,
      names: listNames(
        t,
        userIds.map(id => nameOf(id)),
      ),
    });
    const sure = await confirm({
      icon: KeyRound,
      title: t('sealing.changed.title'),
      text: `${who} ${t('sealing.changed.why')}`,
      action: t('sealing.seal.accept'),
    });
    if (!sure) return;
    for (const id of userIds) {
      const { identity } = await act(all => all.safetyNumberWith(id));
      await act(all => all.acceptKeys(id, identity));
    }
    await act(all => all.sealChat(chat.id));
  }

  async function onPress(): Promise<void> {
    if (locked) return navigate('Unlock');
    const sure = await confirm({
      icon: Lock,
      title: t('sealing.seal.question'),
      text: t('sealing.seal.changes'),
      smallPrint: t('sealing.limits'),
      action: t('sealing.seal.confirm'),
    });
    if (!sure) return;
    await act(all => all.sealChat(chat.id))
      .catch(acceptThenSeal)
      .catch(toastError);
  }

  return { title: t('sealing.seal.action'), icon: Lock, onPress };
}
