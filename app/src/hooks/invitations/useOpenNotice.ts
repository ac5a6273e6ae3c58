import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import {
  APPLICANTS,
  DECLINED,
  NEWCOMERS,
} from '../../redux/features/notifications/watchJoining';
import { useGoToChat } from '../chats/useGoToChat';

/** Goes to what a tapped notification is about. */
export function useOpenNotice(): (subject: string) => void {
  const { navigate } = useNavigation();
  const openChat = useGoToChat();
  return useCallback(
    subject => {
      if (subject === NEWCOMERS) navigate('Host');
      else if (subject.startsWith(APPLICANTS)) {
        navigate('InviteLink', { chatId: subject.slice(APPLICANTS.length) });
      } else if (subject !== DECLINED) openChat(subject);
    },
    [navigate, openChat],
  );
}
