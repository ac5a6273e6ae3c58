import { LIMITS, UPLOAD_STALL_MS } from '@kith/protocol';
import { randomBytes } from 'node:crypto';
import { readdirSync, truncateSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { copyBlobs, openBlobs } from '../platform/blobs';
import { defaultConfig } from '../platform/config';
import { DAY_MS } from '../platform/time';
import type { Person } from '../testing/client';
import { expectErrors } from '../testing/logged';
import { useServer } from '../testing/server';
import { sweepMedia } from './sweep';
import { keysOf } from './testing/blobs';
import { movie } from './testing/fixtures';
import { download, Resumable, tryUpload, upload } from './testing/uploads';

const server = useServer();
afterEach(() => {
  server.config.quotaBytes = defaultConfig.quotaBytes;
  server.config.reserveBytes = 0;
});

const arriving = () => readdirSync(server.ctx.blobs.scratchDir);
const partsKept = async () =>
  (await keysOf(server.ctx.blobs)).filter(key => key.endsWith('.part'));

/** Sends the start of a body and then nothing. Answers once the server has it. */
async function sendHalf(
  who: Person,
  method: string,
  path: string,
  more: object,
  start: Buffer,
) {
  const authorization = `Bearer ${who.accessToken}`;
  const headers = {
    ...more,
    authorization,
    'content-length': 2 * start.length,
  };
  const call = request(who.url + path, { method, headers, agent: false });
  const closed = new Promise(resolve => call.on('error', resolve));
  call.write(start);
  await expect.poll(arriving).toHaveLength(1);
  return { cut: () => call.destroy(), closed };
}

const FORM = { 'content-type': 'multipart/form-data; boundary=b' };
const FORM_START = Buffer.from(
  '--b\r\nContent-Disposition: form-data; name="kind"\r\n\r\nfile\r\n' +
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n' +
    'x'.repeat(5000),
);

describe('POST /uploads', () => {
  test('takes a file at the limit, and not a byte more', async () => {
    const ana = await server.person('Ana');
    const bytes = Buffer.alloc(LIMITS.fileBytes + 1);
    const over = await tryUpload(ana, 'file', bytes);
    expect([over.status, over.code]).toEqual([413, 'upload_too_large']);
    const { sizeBytes } = await upload(ana, 'file', bytes.subarray(1));
    expect(sizeBytes).toBe(LIMITS.fileBytes);
    await expect.poll(arriving).toEqual([]);
  });

  test('refuses what is not a whole form with a kind and a file', async () => {
    const ana = await server.person('Ana');
    const statuses = [
      await tryUpload(ana, 'sticker', randomBytes(9)),
      await ana.try('upload', { body: new FormData() }),
      await ana.try('upload', { body: { kind: 'file' } }),
      await ana.fetch('/uploads', {
        method: 'POST',
        headers: FORM,
        body: FORM_START,
      }),
    ].map(answer => answer.status);
    expect(statuses).toEqual([400, 400, 400, 400]);
  });

  test('cuts a sender that stalls, and keeps nothing', async () => {
    const ana = await server.person('Ana');
    const before = await keysOf(server.ctx.blobs);
    const timers = vi.spyOn(globalThis, 'setInterval');
    const { closed } = await sendHalf(
      ana,
      'POST',
      '/uploads',
      FORM,
      FORM_START,
    );
    const [watch] = timers.mock.calls.find(([, ms]) => ms === UPLOAD_STALL_MS)!;
    timers.mockRestore();
    watch();
    watch();
    await closed;
    await expect.poll(arriving).toEqual([]);
    expect(await keysOf(server.ctx.blobs)).toEqual(before);
  });
});

describe('a resumable upload', () => {
  test('goes on from where it was cut, also after a restart', async () => {
    const [ana, ben] = (await server.family('Ana', 'Ben')) as [Person, Person];
    const bytes = randomBytes(20_000);
    const parts = await Resumable.start(ana, 'file', bytes.length, 'Año.bin');
    const headers = Resumable.patchHeaders(0);
    const half = bytes.subarray(0, 10_000);
    (await sendHalf(ana, 'PATCH', parts.path, headers, half)).cut();
    expect(await parts.offset(ana)).toBe(10_000);
    expect((await parts.finish(ana)).code).toBe('upload_conflict');
    expect((await parts.send(ana, 0, half)).status).toBe(409);

    expect(await parts.offset(ben)).toBeNull();
    expect((await parts.send(ben, 10_000, half)).status).toBe(404);
    expect((await parts.cancel(ben)).status).toBe(404);

    await server.restart();
    await parts.send(ana, 10_000, bytes.subarray(10_000));
    const [one, two] = await Promise.all([
      parts.finish(ana),
      parts.finish(ana),
    ]);
    expect(one.body.fileName).toBe('Año.bin');
    expect(two.body).toEqual(one.body);
    expect((await parts.finish(ana)).body).toEqual(one.body);
    expect((await download(ana, one.body.url)).bytes).toEqual(bytes);
    await expect.poll(partsKept).toEqual([]);
  });

  test('lets a newer request take over from a stalled one', async () => {
    const ana = await server.person('Ana');
    const parts = await Resumable.start(ana, 'file', 2000);
    const headers = Resumable.patchHeaders(0);
    const { cut } = await sendHalf(
      ana,
      'PATCH',
      parts.path,
      headers,
      randomBytes(1000),
    );
    expect(await parts.offset(ana)).toBe(1000);
    cut();
    await parts.cancel(ana);
    await expect.poll(partsKept).toEqual([]);
  });

  test('takes no more than its kind allows, or than it declared', async () => {
    const ana = await server.person('Ana');
    const huge = await Resumable.tryStart(ana, 'video', LIMITS.videoBytes + 1);
    expect(huge.status).toBe(413);
    const parts = await Resumable.start(ana, 'file', 10);
    expect((await parts.send(ana, 0, randomBytes(11))).status).toBe(413);
  });

  test('starts afresh if a power cut shortened a part', async () => {
    const ana = await server.person('Ana');
    const bytes = await movie();
    const parts = await Resumable.start(ana, 'video', bytes.length);
    await expect.poll(partsKept).toEqual([]);
    await parts.send(ana, 0, bytes);
    const [key] = await partsKept();
    truncateSync(server.ctx.blobs.pathOf!(key!), bytes.length - 1);
    expect((await parts.finish(ana)).code).toBe('not_found');
    expect(await parts.offset(ana)).toBeNull();
    await expect.poll(partsKept).toEqual([]);
  });

  test('is cleared a day after it began', async () => {
    const ana = await server.person('Ana');
    const parts = await Resumable.start(ana, 'file', 10);
    await parts.send(ana, 0, randomBytes(5));
    server.advance(DAY_MS + 1);
    await sweepMedia(server.ctx);
    expect(await parts.offset(ana)).toBeNull();
    expect(await partsKept()).toEqual([]);
  });
});

test('a quota holds for uploads at once, and for unfinished ones', async () => {
  server.config.quotaBytes = 2500;
  const [ana, ben] = (await server.family('Ana', 'Ben')) as [Person, Person];
  const answers = await Promise.all(
    [1, 2, 3, 4].map(() => tryUpload(ana, 'file', randomBytes(1000))),
  );
  expect(answers.filter(one => one.code === 'quota_exceeded')).toHaveLength(2);

  const parts = await Resumable.start(ben, 'file', 2000);
  expect((await Resumable.tryStart(ben, 'file', 2000)).status).toBe(413);
  await parts.send(ben, 0, randomBytes(2000));
  expect((await parts.finish(ben)).status).toBe(200);
});

test('a nearly full disk refuses uploads while text still flows', async () => {
  const [ana, ben] = (await server.family('Ana', 'Ben')) as [Person, Person];
  expectErrors(server.ctx.log, 'A call failed');
  server.config.reserveBytes = Number.MAX_SAFE_INTEGER;
  const refused = await tryUpload(ana, 'file', randomBytes(9));
  expect(refused.code).toBe('storage_full');
  expect((await Resumable.tryStart(ana, 'file', 9)).status).toBe(507);
  expect((await ana.say(await ana.direct(ben), 'Hi')).text).toBe('Hi');
});

test('a copy of the store holds every blob', async () => {
  await upload(await server.person('Ana'), 'file', randomBytes(9));
  const dataDir = join(server.config.dataDir, 'copy');
  const copy = openBlobs({ dataDir, s3Url: null });
  const keys = await keysOf(server.ctx.blobs);
  expect(await copyBlobs(server.ctx.blobs, copy)).toBe(keys.length);
  expect(await keysOf(copy)).toEqual(keys);
});
