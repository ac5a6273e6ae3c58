import type { AttachmentKind } from '@kith/protocol';
import { outboxFiles } from '../device/outboxFiles';
import type { PickedFile } from '../device/pickedFile';
import { releasePicked } from '../device/pickers';
import { FailureError } from '../failure';
import type { LocalAttachment } from '../uploadTypes';

/** A picked file, and how it is to be sent. */
export interface Chosen extends PickedFile {
  kind: AttachmentKind;
  poster?: PickedFile | null;
}

/** For picks that were kept, or are not wanted after all. */
export function releasePicks(picks: Omit<Chosen, 'kind'>[]): void {
  const files = picks.flatMap(pick =>
    pick.poster ? [pick, pick.poster] : pick,
  );
  void Promise.allSettled(files.map(releasePicked));
}

export async function dropKept(files: LocalAttachment[]): Promise<void> {
  const keys = files.flatMap(({ key, posterKey }) => [key, posterKey ?? []]);
  await Promise.allSettled(keys.flat().map(outboxFiles.remove));
}

/** Copies them into the outbox: all, or none. */
export async function keepPicks(picks: Chosen[]): Promise<LocalAttachment[]> {
  const kept: LocalAttachment[] = [];
  try {
    for (const pick of picks) {
      const { kind, name, size, mime, durationMs } = pick;
      const file: LocalAttachment = {
        kind,
        mime,
        durationMs,
        key: await outboxFiles.keep(pick),
        fileName: name,
        sizeBytes: size,
      };
      kept.push(file);
      if (pick.poster) file.posterKey = await outboxFiles.keep(pick.poster);
    }
    return kept;
  } catch {
    await dropKept(kept);
    throw new FailureError('device_storage');
  }
}
