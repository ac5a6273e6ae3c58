import { UPLOAD_STALL_MS } from '@kith/protocol';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../platform/refusal';

/**
 * Runs a job that reads the request's body, and cuts the link if that stalls.
 * After a refusal the rest is thrown away for a while, since a sender that is
 * cut off in mid-upload never reads the answer.
 */
export async function whileReceiving<T>(
  { raw }: FastifyRequest,
  job: () => Promise<T>,
): Promise<T> {
  const { socket } = raw;
  let seen = socket.bytesRead;
  let ended = false;
  const watch = setInterval(() => {
    if (raw.complete || socket.destroyed) clearInterval(watch);
    else if (ended || socket.bytesRead === seen) socket.destroy();
    seen = socket.bytesRead;
  }, UPLOAD_STALL_MS).unref();
  try {
    return await job();
  } finally {
    ended = true;
    if (raw.complete) clearInterval(watch);
    else watch.refresh();
    raw.unpipe();
    raw.resume();
  }
}

const malformed = (message: string): Refusal =>
  new Refusal('invalid', { message, field: 'file' });

interface Form {
  /** The fields before the file, and its name unless they give one. */
  fields: Record<string, unknown>;
  bytes: AsyncIterable<Uint8Array>;
}

async function* bytesOf(
  file: AsyncIterable<Uint8Array>,
): AsyncGenerator<Uint8Array> {
  try {
    yield* file;
  } catch {
    throw malformed('The upload ended before its file did');
  }
}

/** Reads a multipart body up to the start of its file. */
export async function readForm(request: FastifyRequest): Promise<Form> {
  const fields = new Map<string, unknown>();
  try {
    const parts = request.parts({
      // `metered` limits the file, by its kind.
      limits: { fields: 10, fieldSize: 4096, fileSize: Infinity, parts: 11 },
    });
    for await (const part of parts) {
      if (part.type === 'file') {
        return {
          fields: { fileName: part.filename, ...Object.fromEntries(fields) },
          bytes: bytesOf(part.file),
        };
      }
      fields.set(part.fieldname, part.value);
    }
  } catch {
    throw malformed('The body is not a multipart form');
  }
  throw malformed('The form holds no file');
}
