import { type Attachment, SEALED_MIME, type UploadKind } from '@kith/protocol';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { sizeOf, withScratch, writeTo } from '../platform/blobs/scratch';
import type { Context } from '../platform/context';
import type { AttachmentRow } from '../platform/database/tables/media';
import { found, Refusal } from '../platform/refusal';
import { HOUR_MS } from '../platform/time';
import { transact, type Transaction } from '../platform/transaction';
import { attachmentView, thumbnailKey } from './attachments';
import type { Decoder } from './decoding/decoder';
import type { DecodeTask, Sources } from './decoding/task';
import { keepBlobs, loosenBlobs } from './looseBlobs';
import { type Offer, withExtension } from './offer';
import { requireDiskRoom, takeFromQuota } from './room';
import { isVideo, kindOfMedia, mimeOfFile, sniff } from './sniff';

type Bytes = AsyncIterable<Uint8Array>;
type Paths = Pick<DecodeTask, 'sources' | 'target' | 'thumbnail'>;
type Facts = Omit<
  AttachmentRow,
  'id' | 'owner_id' | 'size_bytes' | 'created_at' | 'claimed_at'
>;

export interface Arrival {
  bytes: Bytes;
  /** The same bytes, if they already lie on this disk. */
  files?: Sources;
}

/** A video is written anew anyway, so it is read where it lies. All else is first made one file. */
async function sourcesOf(
  kind: UploadKind,
  { bytes, files }: Arrival,
  file: string,
): Promise<Sources> {
  if (files && kind === 'video' && isVideo(await sniff(files[0]))) return files;
  await writeTo(file, bytes, { paced: kind === 'file' || kind === 'sealed' });
  return [file];
}

const factsOfFile = (name: string, mime: string): Facts => ({
  kind: 'file',
  file_name: name,
  mime,
  width: null,
  height: null,
  duration_ms: null,
  placeholder: null,
});

/** The one way in which bytes become an attachment, whichever route brought them. */
export class Pipeline {
  constructor(
    private readonly ctx: Context,
    private readonly decode: Decoder,
  ) {}

  /** `alongside` runs first in the transaction that stores the attachment. */
  store(
    offer: Offer,
    arrival: Arrival,
    alongside?: (tx: Transaction, attachmentId: string) => Promise<void>,
  ): Promise<Attachment> {
    const { ctx } = this;
    return this.receive(offer.kind, arrival, async paths => {
      const facts = await this.examine(offer, paths);
      const file = facts.kind === 'file' ? paths.sources[0] : paths.target;
      const row: AttachmentRow = {
        ...facts,
        id: randomUUID(),
        owner_id: offer.ownerId,
        size_bytes: await sizeOf([file]),
        created_at: ctx.now(),
        claimed_at: null,
      };
      const keys = [row.id, thumbnailKey(row.id)];
      await loosenBlobs(ctx.db, keys, ctx.now() + HOUR_MS);
      await ctx.blobs.put(row.id, file);
      if (row.placeholder) {
        await ctx.blobs.put(thumbnailKey(row.id), paths.thumbnail);
      }
      await transact(ctx, async tx => {
        await alongside?.(tx, row.id);
        await takeFromQuota(tx, row.owner_id, row.size_bytes);
        await tx.db.insertInto('attachments').values(row).execute();
        await keepBlobs(tx.db, keys);
      });
      return attachmentView(row);
    });
  }

  /** The server decodes no video, so a poster is a picture from the sender. */
  storePoster(
    { id: videoId, owner_id }: AttachmentRow,
    bytes: Bytes,
  ): Promise<Attachment> {
    const { blobs, db } = this.ctx;
    return this.receive('photo', { bytes }, async paths => {
      const mime = await sniff(paths.sources[0]);
      const kind = kindOfMedia('photo', mime);
      if (kind !== 'photo') throw new Refusal('unreadable_media');
      const { placeholder } = await this.decode(owner_id, {
        ...paths,
        kind,
        mime,
      });
      await blobs.put(thumbnailKey(videoId), paths.thumbnail);
      const row = await db
        .updateTable('attachments')
        .set({ placeholder })
        .where('id', '=', videoId)
        .returningAll()
        .executeTakeFirst();
      if (!row) await blobs.remove(thumbnailKey(videoId));
      return attachmentView(found(row));
    });
  }

  private receive<T>(
    kind: UploadKind,
    arrival: Arrival,
    job: (paths: Paths) => Promise<T>,
  ): Promise<T> {
    return withScratch(this.ctx.blobs, async folder => {
      return job({
        sources: await sourcesOf(kind, arrival, join(folder, 'source')),
        target: join(folder, 'target'),
        thumbnail: join(folder, 'thumbnail'),
      });
    });
  }

  private async examine(offer: Offer, paths: Paths): Promise<Facts> {
    if (offer.kind === 'sealed') return factsOfFile('sealed', SEALED_MIME);
    const mime = await sniff(paths.sources[0]);
    if (offer.kind === 'file') {
      return factsOfFile(offer.fileName, mimeOfFile(mime, offer.fileName));
    }
    const kind = kindOfMedia(offer.kind, mime);
    await requireDiskRoom(this.ctx, await sizeOf(paths.sources));
    const decoded = await this.decode(offer.ownerId, { ...paths, kind, mime });
    return {
      kind,
      file_name: withExtension(offer.fileName, decoded.extension),
      mime: decoded.mime,
      width: decoded.width ?? null,
      height: decoded.height ?? null,
      duration_ms: decoded.durationMs ?? null,
      placeholder: decoded.placeholder ?? null,
    };
  }
}
