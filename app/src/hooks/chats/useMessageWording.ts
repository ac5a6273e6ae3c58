import { useTranslate } from '../../context/LanguageContext';
import type { ShownMessage } from '../../redux/features/messages/shown';
import { selectUserId } from '../../redux/features/session/sessionSelectors';
import { type Wordable, wordMessage } from '../../utils/wordMessage';
import { useAppSelector } from '../redux';
import { useWishText } from '../wishes/useWishText';
import { useNames } from './useNames';

/** A message in one line, for a preview, a quote or a notice. Empty without one. */
export function useMessageWording(
  message: (Wordable & Pick<ShownMessage, 'folded'>) | null | undefined,
): string {
  const t = useTranslate();
  const myId = useAppSelector(selectUserId);
  const { notice, senderId = '' } = message ?? {};
  const nameOf = useNames(notice ? [senderId, ...(notice.userIds ?? [])] : []);
  const wishText = useWishText(message?.wishId ?? null);
  if (message?.folded) return t('chats.row.blocked');
  return message ? wordMessage(message, { t, myId, nameOf, wishText }) : '';
}
