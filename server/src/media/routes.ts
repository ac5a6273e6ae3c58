import multipart from '@fastify/multipart';
import { routes, UPLOAD_BYTES } from '@kith/protocol';
import type { Context } from '../platform/context';
import type { AttachmentRow } from '../platform/database/tables/media';
import type { Api } from '../platform/http/handle';
import { found, Refusal } from '../platform/refusal';
import { every } from '../platform/time';
import { transact } from '../platform/transaction';
import { openDecoder } from './decoding/decoder';
import { registerDownloads } from './downloads';
import { readForm, whileReceiving } from './incoming';
import { offerOf } from './offer';
import { Pipeline } from './pipeline';
import { registerResumables } from './resumableRoutes';
import { metered, quotaLeft } from './room';
import { scaledPhotos } from './scaledPhotos';
import { checkMediaStore } from './storeCheck';
import { releaseAttachments, sweepMedia } from './sweep';

const POSTER_BYTES = 5 * 1024 * 1024;
const SWEEP_MS = 10 * 60_000;

const requireOwn = async (
  ctx: Context,
  userId: string,
  id: string,
): Promise<AttachmentRow> =>
  found(
    await ctx.db
      .selectFrom('attachments')
      .selectAll()
      .where('id', '=', id)
      .where('owner_id', '=', userId)
      .executeTakeFirst(),
  );

export async function registerMedia(api: Api): Promise<void> {
  const { ctx, http, handle } = api;
  await checkMediaStore(ctx);
  const decode = openDecoder(ctx);
  const pipeline = new Pipeline(ctx, decode);
  await http.register(multipart);

  handle(routes.upload, ({ userId, request }) =>
    whileReceiving(request, async () => {
      const quota = await quotaLeft(ctx, userId);
      const { fields, bytes } = await readForm(request);
      const offer = offerOf(userId, fields);
      const limit = UPLOAD_BYTES[offer.kind];
      return pipeline.store(offer, {
        bytes: metered(ctx, bytes, limit, quota),
      });
    }),
  );

  handle(routes.setPoster, ({ userId, params, request }) =>
    whileReceiving(request, async () => {
      const video = await requireOwn(ctx, userId, params.id);
      if (video.kind !== 'video' || video.claimed_at !== null) {
        throw new Refusal('cannot_change', {
          message: 'Only a video that is not yet sent can be given a poster',
        });
      }
      const { bytes } = await readForm(request);
      return pipeline.storePoster(video, metered(ctx, bytes, POSTER_BYTES));
    }),
  );

  handle(routes.discardUpload, async ({ userId, params }) => {
    await requireOwn(ctx, userId, params.id);
    await transact(ctx, tx => releaseAttachments(tx, [params.id]));
  });

  registerResumables(api, pipeline);
  registerDownloads(api, scaledPhotos(ctx, decode));
  every(ctx, SWEEP_MS, () => sweepMedia(ctx));
}
