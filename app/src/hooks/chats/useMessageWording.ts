import { useTranslate } from '../../context/LanguageContext';
import { selectUserId } from '../../redux/features/session/sessionSelectors';
import { type Wordable, wordMessage } from '../../utils/wordMessage';
import { useAppSelector } from '../redux';
import { useWishText } from '../wishes/useWishText';
import { useNames } from './useNames';

/** A message in one line, for a preview, a quote or a notice. Empty without one. */
export function useMessageWording(
  message: Wordable | null | undefined,
): string {
  const t = useTranslate();
  const myId = useAppSelector(selectUserId);
  const { notice, senderId = '' } = message ?? {};
  const nameOf = useNames(notice ? [senderId, ...(notice.userIds ?? [])] : []);
  const wishText = useWishText(message?.wishId ?? null);
  return message ? wordMessage(message, { t, myId, nameOf, wishText }) : '';
}
