import { type Attachment, routes } from '@kith/protocol';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../platform/context';
import type { ResumableRow } from '../platform/database/tables/media';
import type { Api } from '../platform/http/handle';
import { found, Refusal } from '../platform/refusal';
import { attachmentView } from './attachments';
import { whileReceiving } from './incoming';
import type { Pipeline } from './pipeline';
import {
  arrivalOf,
  dropParts,
  dropResumable,
  requireResumable,
} from './resumables';
import type { Tus } from './tus';

/** Refusals that trying again cannot mend, so the upload need not go on taking room. */
const FINAL = ['unreadable_media', 'too_many_pixels', 'not_found'];

async function resultOf(ctx: Context, id: string): Promise<Attachment> {
  const row = await ctx.db
    .selectFrom('attachments')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return attachmentView(found(row));
}

async function finish(
  ctx: Context,
  pipeline: Pipeline,
  upload: ResumableRow,
): Promise<Attachment> {
  const { id, owner_id: ownerId, kind, file_name: fileName } = upload;
  if (upload.received_bytes < upload.size_bytes) {
    throw new Refusal('upload_conflict');
  }
  try {
    if (upload.attachment_id) return await resultOf(ctx, upload.attachment_id);
    return await pipeline.store(
      { ownerId, kind, fileName },
      await arrivalOf(ctx, upload),
      async (tx, attachmentId) => {
        const { numUpdatedRows } = await tx.db
          .updateTable('resumables')
          .set({ attachment_id: attachmentId })
          .where('id', '=', id)
          .where('attachment_id', 'is', null)
          .executeTakeFirst();
        if (numUpdatedRows === 0n) throw new Refusal('not_found');
        await dropParts(tx, id);
      },
    );
  } catch (error) {
    // A repeat of this call may have finished it meanwhile.
    const { attachment_id: made } = await requireResumable(ctx, id);
    if (made && !upload.attachment_id) return resultOf(ctx, made);
    if (error instanceof Refusal && FINAL.includes(error.body.code)) {
      await dropResumable(ctx, id);
    }
    throw error;
  }
}

export function registerResumables(
  { ctx, http, handle }: Api,
  pipeline: Pipeline,
): void {
  let opened: Promise<Tus> | undefined;

  async function speakTus(call: {
    request: FastifyRequest;
    reply: FastifyReply;
    userId: string;
    params?: { id: string };
  }): Promise<never> {
    const { request, reply, userId, params } = call;
    const { status, headers } = await whileReceiving(request, async () => {
      if (params) await requireResumable(ctx, params.id, userId);
      opened ??= import('./tus').then(({ openTus }) => openTus(ctx));
      return (await opened)(request, userId);
    });
    reply.status(status).headers(Object.fromEntries(headers));
    return reply.send() as never;
  }

  // Left unread, for tus to stream.
  http.addContentTypeParser('application/offset+octet-stream', (_, __, done) =>
    done(null),
  );

  handle(routes.startResumable, speakTus);
  handle(routes.continueResumable, speakTus);
  handle(routes.cancelResumable, speakTus);
  handle(routes.getResumable, async call => {
    if (call.request.method === 'HEAD') return speakTus(call);
    const upload = await requireResumable(ctx, call.params.id, call.userId);
    return { offset: upload.received_bytes, sizeBytes: upload.size_bytes };
  });
  handle(routes.finishResumable, async ({ userId, params }) =>
    finish(ctx, pipeline, await requireResumable(ctx, params.id, userId)),
  );
}
