import type { Chat } from '@kith/protocol';
import { i18n } from '../../../i18n';
import { wordMessage } from '../../../utils/wordMessage';
import type { RootState } from '../../state';
import { selectContactsById, shownName } from '../circle/circleSelectors';
import { selectPerson } from '../people/peopleSlice';
import { selectUserId } from '../session/sessionSelectors';
import type { Alert } from './watchAlerts';

const nameIn = (state: RootState, chat: Chat, id: string): string =>
  shownName(
    selectContactsById(state).get(id),
    selectPerson(state, id) ?? chat.peer,
    i18n.t,
  );

export const alertTitle = (state: RootState, chat: Chat): string =>
  chat.peer ? nameIn(state, chat, chat.peer.id) : (chat.title ?? '');

export function wordAlert(
  state: RootState,
  { chat, count, preview }: Alert,
): { title: string; body: string } {
  const { t } = i18n;
  const nameOf = (id: string): string => nameIn(state, chat, id);
  const title = alertTitle(state, chat);
  if (!preview) {
    return { title, body: t('notifications.newMessages', { count }) };
  }
  const text = wordMessage(preview, { t, myId: selectUserId(state), nameOf });
  return {
    title: count > 1 ? t('notifications.counted', { title, count }) : title,
    body: chat.type === 'group' ? `${nameOf(preview.senderId)}: ${text}` : text,
  };
}
