import { useTranslate } from '../../context/LanguageContext';
import type { ShownMessage } from '../../redux/features/messages/shown';
import { selectUserId } from '../../redux/features/session/sessionSelectors';
import {
  lineOf,
  type Wordable,
  type Wording,
  wordingOf,
} from '../../utils/wordMessage';
import { useAppSelector } from '../redux';
import { useWishText } from '../wishes/useWish';
import { useNames } from '../circle/useShownName';

type Shown = (Wordable & Pick<ShownMessage, 'folded'>) | null | undefined;

/** A message's line, with its mark apart. Empty without one. */
export function useWording(message: Shown): Wording {
  const t = useTranslate();
  const myId = useAppSelector(selectUserId);
  const { notice, senderId = '' } = message ?? {};
  const nameOf = useNames(notice ? [senderId, ...(notice.userIds ?? [])] : []);
  const wishText = useWishText(message?.wishId ?? null);
  if (!message) return { text: '' };
  if (message.folded) return { text: t('chats.row.blocked') };
  return wordingOf(message, { t, myId, nameOf, wishText });
}

/** A message in one line, for a quote or a notice. */
export const useMessageWording = (message: Shown): string =>
  lineOf(useWording(message));
