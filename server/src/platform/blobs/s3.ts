import type * as Sdk from '@aws-sdk/client-s3';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { setTimeout as pause } from 'node:timers/promises';
import { SetupError } from '../config';
import { Refusal } from '../refusal';
import type { Blobs } from './blobs';

const PUT_TRIES = 3;

const statusOf = (error: unknown): number | undefined =>
  (error as Partial<Sdk.S3ServiceException>).$metadata?.httpStatusCode;

/** Whether the store heard the call and said no, so that asking again is of no use. */
function isRefused(error: unknown): boolean {
  const status = statusOf(error) ?? 500;
  const slow = status === 429 || (error as Error).name === 'RequestTimeout';
  return status < 500 && !slow;
}

/** The SDK repeats other calls by itself, but cannot read a stream twice. */
async function putFile(
  s3: Sdk.S3,
  place: { Bucket: string; Key: string },
  file: string,
): Promise<void> {
  const { size: ContentLength } = await stat(file);
  for (let tries = 1; ; tries++) {
    const Body = createReadStream(file);
    try {
      return void (await s3.putObject({ ...place, Body, ContentLength }));
    } catch (error) {
      if (isRefused(error) || tries === PUT_TRIES) throw error;
      await pause(200 * tries);
    } finally {
      Body.destroy();
    }
  }
}

async function connect(url: URL): Promise<Sdk.S3> {
  const { S3 } = await import('@aws-sdk/client-s3');
  return new S3({
    endpoint: url.origin,
    region: url.searchParams.get('region') ?? 'us-east-1',
    forcePathStyle: true,
    credentials: {
      accessKeyId: decodeURIComponent(url.username),
      secretAccessKey: decodeURIComponent(url.password),
    },
    // Many stores other than Amazon's do not know its newer checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    defaultsMode: 'standard',
    requestHandler: {
      connectionTimeout: 10_000,
      socketTimeout: 60_000,
      // A download holds its link for as long as its reader takes.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });
}

/** Blobs as the objects of a bucket: `https://KEY:SECRET@HOST/BUCKET/PREFIX?region=REGION`. */
export function s3Blobs(address: string, scratchDir: string): Blobs {
  const url = new URL(address);
  const [Bucket = '', ...folders] = decodeURIComponent(url.pathname)
    .split('/')
    .filter(Boolean);
  const Prefix = folders.map(folder => `${folder}/`).join('');
  const placeOf = (key: string): { Bucket: string; Key: string } => ({
    Bucket,
    Key: Prefix + key,
  });
  let client: Promise<Sdk.S3> | undefined;

  /** To the caller, any fault of the store is a passing one. The log gets its cause. */
  async function ask<T>(call: (s3: Sdk.S3) => Promise<T>): Promise<T> {
    try {
      return await call(await (client ??= connect(url)));
    } catch (cause) {
      if (cause instanceof SetupError) throw cause;
      throw Object.assign(new Refusal('unavailable'), { cause });
    }
  }

  return {
    scratchDir,
    put: (key, file) => ask(s3 => putFile(s3, placeOf(key), file)),
    read: (key, range) =>
      ask(async s3 => {
        const Range = range && `bytes=${range.start}-${range.end}`;
        try {
          return (await s3.getObject({ ...placeOf(key), Range }))
            .Body as Readable;
        } catch (error) {
          if ((error as Error).name === 'NoSuchKey') return null;
          throw error;
        }
      }),
    remove: async key => void (await ask(s3 => s3.deleteObject(placeOf(key)))),
    async *keys() {
      let ContinuationToken: string | undefined;
      do {
        const page = await ask(s3 =>
          s3.listObjectsV2({
            Bucket,
            Prefix,
            Delimiter: '/',
            ContinuationToken,
          }),
        );
        for (const { Key } of page.Contents ?? []) {
          if (Key) yield Key.slice(Prefix.length);
        }
        ContinuationToken = page.NextContinuationToken;
      } while (ContinuationToken);
    },
    checkSetup: knownKey =>
      ask(async s3 => {
        const holds = async (Key: string): Promise<boolean> => {
          const page = await s3.listObjectsV2({
            Bucket,
            Prefix: Key,
            MaxKeys: 1,
          });
          return Boolean(page.Contents?.length);
        };
        const found = await holds(Prefix + (knownKey ?? '')).catch(
          (error: Error) => {
            if (!isRefused(error)) throw error;
            throw new SetupError(
              `The S3 store refuses the bucket "${Bucket}" (${error.name}). Check its name, region and keys in --s3-url`,
            );
          },
        );
        if (knownKey && !found && (await holds(knownKey))) {
          throw new SetupError(
            `The media lies at the top of the bucket, not under "${Prefix}". Take that out of --s3-url, or move the objects there`,
          );
        }
      }),
    close: async () => (await client)?.destroy(),
  };
}
