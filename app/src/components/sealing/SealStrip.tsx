import type { Chat } from '@kith/protocol';
import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTranslate } from '../../context/LanguageContext';
import { useNames } from '../../hooks/circle/useShownName';
import { toastError } from '../../hooks/prompts';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { useSealing } from '../../hooks/sealing/useSealing';
import { keptValue } from '../../redux/features/kept/keptSlice';
import {
  selectIsLocked,
  selectIsSealed,
  selectLacksRecovery,
  selectStanding,
} from '../../redux/features/sealing/sealingSelectors';
import { listNames } from '../../utils/wordMessage';
import { NoticeStrip } from '../ui/NoticeStrip';

/** The offer of a recovery code stands until one is saved, but can be put away for a while. */
const offerRestsUntil = keptValue('recoveryOfferRestsUntil', 0);
const REST_MS = 7 * 24 * 3_600_000;

/** The first thing that stands in a sealed chat's way, and what to do about it. */
function useNotice({
  id: chatId,
  role,
}: Chat): ComponentProps<typeof NoticeStrip> | null {
  const t = useTranslate();
  const { navigate } = useNavigation();
  const act = useSealing();
  const dispatch = useAppDispatch();
  const locked = useAppSelector(selectIsLocked);
  const offersRecovery = useAppSelector(
    state =>
      selectLacksRecovery(state) && offerRestsUntil.select(state) <= Date.now(),
  );
  const standing = useAppSelector(state => selectStanding(state, chatId));
  const members = useAppSelector(
    state => state.sealing.keyrings[chatId]?.members,
  );
  const { changedIds = [], keylessIds = [], outsiderIds = [] } = standing ?? {};
  const nameOf = useNames([...changedIds, ...keylessIds, ...outsiderIds]);

  if (locked) {
    return {
      text: t('sealing.strip.locked'),
      action: {
        title: t('sealing.unlock.action'),
        onPress: () => navigate('Unlock'),
      },
    };
  }
  if (standing?.isLetIn === false) return { text: t('sealing.strip.notLetIn') };
  // One at a time, so that the user accepts no one whom the strip did not name.
  const changed = members?.find(one => one.userId === changedIds[0]);
  if (changed?.identity) {
    const { userId, identity } = changed;
    return {
      text: t('sealing.strip.changed', { name: nameOf(userId) }),
      action: {
        title: t('sealing.verify.action'),
        onPress: () => navigate('Verify', { userId }),
      },
      otherAction: {
        title: t('sealing.changed.accept'),
        onPress: () =>
          act(all => all.acceptKeys(userId, identity)).catch(toastError),
      },
    };
  }
  if (keylessIds.length > 0) {
    const who = {
      count: keylessIds.length,
      names: listNames(t, keylessIds.map(nameOf)),
    };
    return {
      text: `${t('sealing.keys_missing', who)} ${t('sealing.strip.waits')}`,
    };
  }
  const [next] = outsiderIds;
  if (role === 'admin' && next) {
    return {
      text: t('sealing.strip.outsider', { name: nameOf(next) }),
      action: {
        title: t('sealing.strip.letIn'),
        onPress: () => act(all => all.letIn(chatId, [next])).catch(toastError),
      },
    };
  }
  if (!offersRecovery) return null;
  return {
    text: t('sealing.strip.recovery'),
    action: {
      title: t('sealing.strip.getCode'),
      onPress: () => navigate('RecoveryCode'),
    },
    otherAction: {
      title: t('sealing.strip.later'),
      onPress: () => dispatch(offerRestsUntil.set(Date.now() + REST_MS)),
    },
  };
}

function Strip({ chat }: { chat: Chat }): ReactElement | null {
  const notice = useNotice(chat);
  return (
    notice && (
      <ScrollView style={styles.room} keyboardShouldPersistTaps="handled">
        <NoticeStrip {...notice} />
      </ScrollView>
    )
  );
}

export function SealStrip({ chat }: { chat: Chat }): ReactElement | null {
  const sealed = useAppSelector(state => selectIsSealed(state, chat.id));
  return sealed ? <Strip chat={chat} /> : null;
}

const styles = StyleSheet.create({ room: { flexGrow: 0, maxHeight: 200 } });
