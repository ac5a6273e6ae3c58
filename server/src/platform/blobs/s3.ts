import type * as Sdk from '@aws-sdk/client-s3';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { Refusal } from '../refusal';
import type { Blobs } from './blobs';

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

/** Blobs as the objects of a bucket: `https://KEY:SECRET@HOST/BUCKET?region=REGION`. */
export function s3Blobs(address: string, scratchDir: string): Blobs {
  const url = new URL(address);
  const [, Bucket] = url.pathname.split('/');
  let client: Promise<Sdk.S3> | undefined;

  /** To the caller, any fault of the store is a passing one. The log gets its cause. */
  async function ask<T>(call: (s3: Sdk.S3) => Promise<T>): Promise<T> {
    try {
      return await call(await (client ??= connect(url)));
    } catch (cause) {
      throw Object.assign(new Refusal('unavailable'), { cause });
    }
  }

  return {
    scratchDir,
    async put(Key, file) {
      const { size: ContentLength } = await stat(file);
      const Body = createReadStream(file);
      await ask(s3 =>
        s3.putObject({ Bucket, Key, Body, ContentLength }),
      ).finally(() => Body.destroy());
    },
    read: (Key, range) =>
      ask(async s3 => {
        const Range = range && `bytes=${range.start}-${range.end}`;
        try {
          return (await s3.getObject({ Bucket, Key, Range })).Body as Readable;
        } catch (error) {
          if ((error as Error).name === 'NoSuchKey') return null;
          throw error;
        }
      }),
    remove: async Key =>
      void (await ask(s3 => s3.deleteObject({ Bucket, Key }))),
    async *keys() {
      let ContinuationToken: string | undefined;
      do {
        const page = await ask(s3 =>
          s3.listObjectsV2({ Bucket, ContinuationToken }),
        );
        for (const { Key } of page.Contents ?? []) if (Key) yield Key;
        ContinuationToken = page.NextContinuationToken;
      } while (ContinuationToken);
    },
    close: async () => (await client)?.destroy(),
  };
}
