import { type Attachment, mediaUrl, thumbnailUrl } from '@kith/protocol';
import type { Db } from '../platform/database/tables';
import type { AttachmentRow } from '../platform/database/tables/media';
import { Refusal } from '../platform/refusal';

export const attachmentView = (row: AttachmentRow): Attachment => ({
  id: row.id,
  url: mediaUrl(row.id),
  kind: row.kind,
  fileName: row.file_name,
  sizeBytes: row.size_bytes,
  mime: row.mime,
  width: row.width ?? undefined,
  height: row.height ?? undefined,
  durationMs: row.duration_ms ?? undefined,
  thumbnailUrl: row.placeholder ? thumbnailUrl(row.id) : undefined,
  placeholder: row.placeholder ?? undefined,
});

export const thumbnailKey = (id: string): string => `${id}.thumbnail`;

/**
 * The user's own uploads, in the order asked for, which are about to be
 * attached. From now on they last only while something carries them.
 */
export async function requireOwnUploads(
  db: Db,
  userId: string,
  ids: string[],
): Promise<Attachment[]> {
  const rows = await db
    .updateTable('attachments')
    .set({ claimed_at: Date.now() })
    .where('id', 'in', ids)
    .where('owner_id', '=', userId)
    .returningAll()
    .execute();
  return ids.map(id => {
    const row = rows.find(candidate => candidate.id === id);
    if (!row) throw new Refusal('attachment_unavailable');
    return attachmentView(row);
  });
}

/** For an avatar, or a group, wish or card photo. Having none is fine. */
export async function requireOwnPhoto(
  db: Db,
  userId: string,
  id: string | null | undefined,
): Promise<void> {
  if (!id) return;
  const [upload] = await requireOwnUploads(db, userId, [id]);
  if (upload?.kind !== 'photo') throw new Refusal('attachment_unavailable');
}
