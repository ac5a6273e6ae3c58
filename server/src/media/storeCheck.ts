import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';

/** A store that is named wrongly stops the start. One that is away does not, as text works without it. */
export async function checkMediaStore(ctx: Context): Promise<void> {
  const known = await ctx.db
    .selectFrom('attachments')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  await ctx.blobs.checkSetup?.(known?.id).catch((err: unknown) => {
    if (!(err instanceof Refusal)) throw err;
    ctx.log.error({ err }, 'The media store is unreachable');
  });
}
