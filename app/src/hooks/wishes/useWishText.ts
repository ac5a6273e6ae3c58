import { useTranslate } from '../../context/LanguageContext';
import { useWish } from './useWish';

/** A wish in one line, for a preview or a quote. Null when there is no id. */
export function useWishText(id: string | null | undefined): string | null {
  const t = useTranslate();
  const { wish } = useWish(id);
  if (!id) return null;
  if (wish === null) return t('wishes.unavailable');
  return wish?.title ?? t('wishes.wish');
}
