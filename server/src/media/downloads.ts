import { routes } from '@kith/protocol';
import contentDisposition from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Readable } from 'node:stream';
import parseRange from 'range-parser';
import { requireVisibleFile } from '../access/files';
import type { ByteRange } from '../platform/blobs/blobs';
import type { AttachmentRow } from '../platform/database/tables/media';
import type { Api } from '../platform/http/handle';
import { found, Refusal } from '../platform/refusal';
import { thumbnailKey } from './attachments';
import type { ScaledPhotos } from './scaledPhotos';

/** Types in which a browser would run script. */
const ACTIVE = /html|script|[/+]xml$/;

/** One range, or none for the whole: a server may ignore a list of them, or nonsense. */
function rangeOf(
  { headers }: FastifyRequest,
  reply: FastifyReply,
  size: number,
): ByteRange | undefined {
  if (!headers.range?.startsWith('bytes=')) return undefined;
  // The last N bytes of a shorter file are all of it.
  const suffix = /^bytes=-(\d+)$/.exec(headers.range)?.[1];
  const header = Number(suffix) > size ? 'bytes=0-' : headers.range;
  if (!/^bytes=(\d+-\d*|-\d+)$/.test(header)) return undefined;
  const ranges = parseRange(size, header);
  if (typeof ranges !== 'number') return ranges[0];
  reply.header('content-range', `bytes */${size}`);
  throw new Refusal('range_unavailable');
}

const headersOf = (file: AttachmentRow): Record<string, string> => ({
  'accept-ranges': 'bytes',
  etag: `"${file.id}"`,
  'content-type': ACTIVE.test(file.mime)
    ? 'application/octet-stream'
    : file.mime,
  'content-disposition': contentDisposition(file.file_name, {
    type: file.kind === 'file' ? 'attachment' : 'inline',
    // Only ASCII is safe in the plain parameter; the exact name goes beside it.
    fallback: file.file_name.replace(/[^ -~]|%/gu, '_'),
  }),
  ...(file.kind === 'file' && {
    'content-security-policy': "default-src 'none'; sandbox allow-downloads",
  }),
});

export function registerDownloads(
  { ctx, handle }: Api,
  scaled: ScaledPhotos,
): void {
  async function open(
    request: FastifyRequest,
    key: string,
    range?: ByteRange,
  ): Promise<Readable> {
    if (request.method === 'HEAD') return Readable.from([]);
    return found(await ctx.blobs.read(key, range));
  }

  handle(routes.download, async ({ userId, params, request, reply }) => {
    const file = await requireVisibleFile(ctx.db, userId, params.id);
    const size = file.size_bytes;
    const range = rangeOf(request, reply, size);
    const bytes = await open(request, file.id, range);
    reply.headers(headersOf(file));
    reply.header('content-length', range ? range.end - range.start + 1 : size);
    if (range) {
      reply.status(206);
      reply.header(
        'content-range',
        `bytes ${range.start}-${range.end}/${size}`,
      );
    }
    return bytes;
  });

  handle(
    routes.downloadThumbnail,
    async ({ userId, params, query: { side, crop }, request, reply }) => {
      const file = await requireVisibleFile(ctx.db, userId, params.id);
      found(file.placeholder);
      const bytes =
        side && file.kind === 'photo' && request.method === 'GET'
          ? await scaled(userId, file, { side, crop: crop !== undefined })
          : await open(request, thumbnailKey(file.id));
      reply.type('image/webp');
      return bytes;
    },
  );
}
