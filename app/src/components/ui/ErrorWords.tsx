import { useTranslate } from '../../context/LanguageContext';
import { useNames } from '../../hooks/circle/useShownName';
import { errorText } from '../../i18n/errorText';
import type { Failure } from '../../services/failure';
import { listNames } from '../../utils/wordMessage';

/** What to say of anything that failed, with the names of those whom it is about. */
export function ErrorWords({ of }: { of: unknown }): string {
  const t = useTranslate();
  const { code, userIds = [] }: Partial<Failure> = Object(
    Object(of).failure ?? of,
  );
  const nameOf = useNames(userIds);
  const count = userIds.length;
  return count > 0 && (code === 'keys_missing' || code === 'keys_changed')
    ? t(`sealing.${code}`, { count, names: listNames(t, userIds.map(nameOf)) })
    : errorText(of);
}
