import { routes } from '@kith/protocol';
import { DataStore, Server, Upload } from '@tus/server';
import type { FastifyRequest } from 'fastify';
import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import type { Readable } from 'node:stream';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { offerOf } from './offer';
import {
  appendPart,
  createResumable,
  dropResumable,
  requireResumable,
} from './resumables';

const PASSED_HEADERS = [
  'content-length',
  'tus-resumable',
  'upload-length',
  'upload-metadata',
  'upload-offset',
];

class PartStore extends DataStore {
  override extensions = ['creation', 'termination'];

  constructor(private readonly ctx: Context) {
    super();
  }

  override async getUpload(id: string): Promise<Upload> {
    const row = await requireResumable(this.ctx, id);
    return new Upload({ id, size: row.size_bytes, offset: row.received_bytes });
  }

  override async write(
    bytes: Readable,
    id: string,
    offset: number,
  ): Promise<number> {
    const upload = await requireResumable(this.ctx, id);
    return appendPart(this.ctx, upload, offset, bytes);
  }

  override remove(id: string): Promise<void> {
    return dropResumable(this.ctx, id);
  }
}

/** A cut link just ends the body, so that what came before it is kept. */
function bodyOf(raw: IncomingMessage): ReadableStream<Uint8Array> {
  const chunks = raw.iterator({ destroyOnReturn: false });
  return new ReadableStream(
    {
      async pull(controller) {
        const next = await chunks.next().catch(() => null);
        if (!next || next.done) controller.close();
        else controller.enqueue(next.value as Uint8Array);
      },
    },
    { highWaterMark: 0 },
  );
}

function webRequestOf({ method, url, headers, raw }: FastifyRequest): Request {
  const patch = method === 'PATCH';
  const names = patch ? [...PASSED_HEADERS, 'content-type'] : PASSED_HEADERS;
  return new Request(`http://kith${url.split('?')[0]?.toLowerCase()}`, {
    method,
    headers: names.flatMap((name): [string, string][] =>
      headers[name] === undefined ? [] : [[name, String(headers[name])]],
    ),
    ...(patch && { body: bodyOf(raw), duplex: 'half' }),
  });
}

function refusalOf(status: number, message: string): Refusal {
  if (status === 409) return new Refusal('upload_conflict');
  if (status === 413) return new Refusal('upload_too_large');
  if (status >= 500) return new Refusal('unavailable');
  return new Refusal('invalid', { message: message.trim().slice(0, 200) });
}

export type Tus = (
  request: FastifyRequest,
  userId: string,
) => Promise<Response>;

/** Speaks the tus protocol. Its refusals take the shape of all others. */
export function openTus(ctx: Context): Tus {
  const owners = new WeakMap<object, string>();
  const server = new Server({
    path: routes.startResumable.path,
    datastore: new PartStore(ctx),
    relativeLocation: true,
    allowedOrigins: () => false,
    // A request that a newer one supersedes has lost its link: end it at once.
    lockDrainTimeout: 100,
    namingFunction: () => randomUUID(),
    async onUploadCreate(request, { id, size = 0, metadata = {} }) {
      const offer = offerOf(owners.get(request) as string, metadata);
      await createResumable(ctx, id, offer, size);
      return {};
    },
    onResponseError(_, error) {
      if ('status_code' in error) return undefined;
      throw error;
    },
  });

  return async (incoming, userId) => {
    const request = webRequestOf(incoming);
    owners.set(request, userId);
    const response = await server.handleWeb(request);
    if (!response.ok) throw refusalOf(response.status, await response.text());
    return response;
  };
}
