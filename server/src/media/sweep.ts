import { sql, type SqlBool } from 'kysely';
import { clearScratch } from '../platform/blobs/scratch';
import type { Context } from '../platform/context';
import { DAY_MS } from '../platform/time';
import { transact, type Transaction } from '../platform/transaction';
import { thumbnailKey } from './attachments';
import { discardBlobs, removeLooseBlobs } from './looseBlobs';
import { dropResumable } from './resumables';

/** A save that was refused can be tried again with the same upload for this long. */
const RETRY_MS = 10 * 60_000;
const BATCH = 200;

const ownerIsDeleted = sql<SqlBool>`owner_id in (
  select id from users where deletion_requested_at is not null
)`;

const isCarried = sql<SqlBool>`(
  exists (select 1 from message_attachments where attachment_id = attachments.id)
  or exists (select 1 from users where avatar_id = attachments.id)
  or exists (select 1 from chats where photo_id = attachments.id)
  or exists (select 1 from wishes where photo_id = attachments.id)
  or exists (select 1 from cards where photo_id = attachments.id)
)`;

/** Deletes those of these attachments that nothing carries. Their bytes go right after the commit. */
export async function releaseAttachments(
  tx: Transaction,
  ids: string[],
  onlyIf = sql<SqlBool>`true`,
): Promise<void> {
  const gone = await tx.db
    .deleteFrom('attachments')
    .where('id', 'in', ids)
    .where(sql<SqlBool>`(${onlyIf}) and not ${isCarried}`)
    .returning('id')
    .execute();
  const keys = gone.flatMap(({ id }) => [id, thumbnailKey(id)]);
  await discardBlobs(tx, keys);
}

async function dropAttachments(ctx: Context): Promise<void> {
  const now = ctx.now();
  const isDue = sql<SqlBool>`(
    claimed_at < ${now - RETRY_MS}
    or (claimed_at is null and created_at < ${now - DAY_MS})
    or ${ownerIsDeleted}
  )`;
  const due = await ctx.slowReads
    .selectFrom('attachments')
    .select('id')
    .where(sql<SqlBool>`${isDue} and not ${isCarried}`)
    .execute();
  while (due.length > 0) {
    const ids = due.splice(0, BATCH).map(row => row.id);
    await transact(ctx, tx => releaseAttachments(tx, ids, isDue));
  }
}

async function dropResumables(ctx: Context): Promise<void> {
  const due = await ctx.db
    .selectFrom('resumables')
    .select('id')
    .where(eb => eb.or([eb('expires_at', '<=', ctx.now()), ownerIsDeleted]))
    .execute();
  for (const { id } of due) await dropResumable(ctx, id);
}

/**
 * Deletes the attachments that nothing carries, and uploads that were given
 * up, with their bytes. Several servers may run it at once.
 */
export async function sweepMedia(ctx: Context): Promise<void> {
  await dropAttachments(ctx);
  await dropResumables(ctx);
  await removeLooseBlobs(ctx);
  await clearScratch(ctx.blobs, ctx.now() - DAY_MS);
}
