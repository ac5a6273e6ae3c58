import { spawnSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { rmSync, writeFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { tempFolder } from '../../server/src/cli/testing/kith';
import { tryUpload } from '../../server/src/media/testing/uploads';
import { Client, Person } from '../../server/src/testing/client';
import { Service } from '../../server/src/testing/processes';
import { KITH } from '../../server/src/testing/command';

const canMount = spawnSync('unshare', ['-rm', 'true']).status === 0;

test.runIf(canMount)(
  'a disk that really is full is named, and nothing is damaged',
  async () => {
    // A small disk that only the server sees.
    const folder = tempFolder();
    const script = `mount -t tmpfs -o size=16m none "$2" &&
      exec "$0" "$1" serve --port=0 --reserve-mb=0 --data "$2"`;
    const server = await new Service(
      ['unshare', '-rm', 'sh', '-c', script, process.execPath, KITH, folder],
      /running at \S+\n/,
    ).start();
    onTestFinished(() => server.stop('SIGKILL'));
    const [, url] = /running at (\S+)\/app\//.exec(server.output);
    const phone = '+12025550143';
    await new Client(url).call('requestCode', { body: { phone } });
    const printed = /: (\d{6})\n/;
    await expect.poll(() => server.output).toMatch(printed);
    const [, code] = printed.exec(server.output);
    const ana = await Person.signIn(url, 'Ana', phone, code);
    onTestFinished(() => ana.close());
    const chat = await ana.group('Notes', []);
    await ana.say(chat, 'Before');

    const filler = `/proc/${server.pid}/root${folder}/filler`;
    expect(() => writeFileSync(filler, Buffer.alloc(2 ** 24))).toThrow(
      'ENOSPC',
    );
    const long = { clientId: randomUUID(), text: '字'.repeat(4000) };
    expect(await ana.send(chat, long)).toMatchObject({
      status: 'retry',
      error: { code: 'storage_full' },
    });
    const file = randomBytes(100_000);
    expect((await tryUpload(ana, 'file', file)).code).toBe('storage_full');
    const body = { refreshToken: ana.refreshToken };
    expect((await new Client(url).try('refresh', { body })).status).toBe(200);
    expect(await ana.texts(chat)).toEqual(['Before']);

    rmSync(filler);
    await ana.say(chat, long);
    expect(await ana.texts(chat)).toEqual(['Before', long.text]);
    expect((await tryUpload(ana, 'file', file)).body.sizeBytes).toBe(
      file.length,
    );
  },
);
