import { S3 as Client } from '@aws-sdk/client-s3';
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  freePort,
  scratchFolder,
  Service,
} from '../../server/src/testing/processes';

export type S3 = Service & {
  /** Answers the `--s3-url` of a new, empty bucket. */
  freshBucket(): Promise<string>;
};

/** SeaweedFS on loopback. `weed` must be on the PATH. */
export async function startS3(): Promise<S3> {
  const folder = scratchFolder('s3');
  const [accessKey, secretKey] = ['kith', randomUUID()];
  const identity = {
    name: 'kith',
    credentials: [{ accessKey, secretKey }],
    actions: ['Admin', 'Read', 'Write', 'List', 'Tagging'],
  };
  const identities = join(folder, 'identities.json');
  writeFileSync(identities, JSON.stringify({ identities: [identity] }));

  const ports: Record<string, number> = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    ports[`${part}.port`] = await freePort();
    ports[`${part}.port.grpc`] = await freePort();
  }
  const flags = {
    ...ports,
    ip: '127.0.0.1',
    dir: folder,
    s3: true,
    's3.config': identities,
    's3.port.iceberg': 0,
    's3.localSocket': join(folder, 's3.sock'),
    'filer.localSocket': join(folder, 'filer.sock'),
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 128,
    'volume.max': 200,
  };
  const service = await new Service(
    [
      'weed',
      'server',
      ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`),
    ],
    /Start Seaweed S3 API Server/,
    { cwd: folder, quit: 'SIGKILL' },
  ).start();

  const host = `127.0.0.1:${ports['s3.port']}`;
  return Object.assign(service, {
    async freshBucket() {
      const client = new Client({
        endpoint: `http://${host}`,
        region: 'us-east-1',
        forcePathStyle: true,
        credentials: { accessKeyId: accessKey, secretAccessKey: secretKey },
        // It announces itself a moment before it can store anything.
        maxAttempts: 10,
      });
      const Bucket = `kith-${randomUUID()}`;
      await client.createBucket({ Bucket });
      await client.putObject({ Bucket, Key: 'ready', Body: Buffer.from('1') });
      await client.deleteObject({ Bucket, Key: 'ready' });
      client.destroy();
      return `http://${accessKey}:${secretKey}@${host}/${Bucket}`;
    },
  });
}
