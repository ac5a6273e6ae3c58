import type { AttachmentKind } from '@kith/protocol';
import { outboxFiles } from '../device/outboxFiles';
import type { PickedFile } from '../device/pickedFile';
import { releasePicked } from '../device/pickers';
import { FailureError, reportIfFault } from '../failure';
import type { LocalAttachment } from '../uploadTypes';

/** A picked file, and how it is to be sent. */
export interface Chosen
  extends
    PickedFile,
    Pick<LocalAttachment, 'width' | 'height' | 'stripped' | 'onlyCopy'> {
  kind: AttachmentKind;
  poster?: PickedFile | null;
}

/** As the uploader takes it, with its addresses for keys. */
export const describePick = (pick: Chosen): LocalAttachment => ({
  kind: pick.kind,
  mime: pick.mime,
  durationMs: pick.durationMs,
  width: pick.width,
  height: pick.height,
  stripped: pick.stripped,
  onlyCopy: pick.onlyCopy,
  fileName: pick.name,
  sizeBytes: pick.size,
  key: pick.uri,
  posterKey: pick.poster?.uri,
});

/** For picks that were kept, or are not wanted after all. */
export function releasePicks(files: PickedFile[]): void {
  for (const file of files) releasePicked(file).catch(reportIfFault);
}

export async function dropKept(files: LocalAttachment[]): Promise<void> {
  const keys = files.flatMap(({ key, posterKey }) => [key, posterKey ?? []]);
  await Promise.all(
    keys.flat().map(key => outboxFiles.remove(key).catch(reportIfFault)),
  );
}

/** Copies them into the outbox: all, or none. */
export async function keepPicks(picks: Chosen[]): Promise<LocalAttachment[]> {
  const kept: LocalAttachment[] = [];
  try {
    for (const pick of picks) {
      const file = describePick({ ...pick, poster: null });
      file.key = await outboxFiles.keep(pick);
      kept.push(file);
      if (pick.poster) file.posterKey = await outboxFiles.keep(pick.poster);
    }
    return kept;
  } catch {
    await dropKept(kept);
    throw new FailureError('device_storage');
  }
}
