import { LIMITS, UPLOAD_BYTES } from '@kith/protocol';
import { i18n } from '../../i18n';
import { formatBytes } from '../../i18n/format';
import type { Chosen } from '../../services/media/keepPicks';
import type { Sorted } from '../../utils/media/picks';

/** Says what was left out of a choice, and why. */
export function pickProblems({ tooLarge, tooMany }: Sorted<Chosen>): string {
  const lines = tooLarge.map(({ name, size, kind }): string => {
    const limit = UPLOAD_BYTES[kind];
    // Rounded, a size just over the limit would read as the limit itself.
    const shown = Math.max(size, limit + 0.1 * 1024 * 1024);
    return i18n.t('media.tooLarge', {
      name,
      size: formatBytes(shown),
      limit: formatBytes(limit),
    });
  });
  const limit = LIMITS.attachmentsPerMessage;
  if (tooMany) lines.push(i18n.t('media.tooMany', { limit }));
  return lines.join('\n');
}
