import { UPLOAD_BYTES } from '@kith/protocol';
import { i18n } from '../../i18n';
import { formatBytes } from '../../i18n/format';
import type { Chosen } from '../../services/media/keepPicks';
import { PICKS_AT_ONCE, type Sorted } from '../../utils/media/picks';
import { confirm } from '../prompts';

export function tooLargeText({
  name,
  size,
  kind,
}: Pick<Chosen, 'name' | 'size' | 'kind'>): string {
  const limit = UPLOAD_BYTES[kind];
  // Rounded, a size just over the limit would read as the limit itself.
  const shown = Math.max(size, limit + 0.1 * 1024 * 1024);
  return i18n.t('media.tooLarge', {
    name,
    size: formatBytes(shown),
    limit: formatBytes(limit),
  });
}

/** Says what was left out of a choice, and why. */
export function pickProblems({ tooLarge, tooMany }: Sorted<Chosen>): string {
  const lines = tooLarge.map(tooLargeText);
  if (tooMany) lines.push(i18n.t('media.tooMany', { limit: PICKS_AT_ONCE }));
  return lines.join('\n');
}

/** Asked before anything that was picked as a photo or video goes as a file. */
export const agreesToSendWhole = (names: string[]): Promise<boolean> =>
  confirm({
    title: i18n.t('media.asFile.title', { count: names.length }),
    text: i18n.t('media.asFile.text', { count: names.length, name: names[0] }),
    action: i18n.t('media.asFile.action'),
  });
