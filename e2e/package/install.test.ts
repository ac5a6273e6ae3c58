// Installs Kith as a host would, outside the checkout. From git, that is the last commit.
import { execFile } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { tempFolder } from '../../server/src/cli/testing/kith';
import { photo } from '../../server/src/media/testing/fixtures';
import { download, upload } from '../../server/src/media/testing/uploads';
import { Person } from '../../server/src/testing/client';
import { Service } from '../../server/src/testing/processes';

const checkout = process.cwd();

// `npm run` puts the checkout's own tools on the PATH, which a host lacks.
const PATH = process.env.PATH.split(':')
  .filter(folder => !folder.startsWith(checkout))
  .join(':');
// Where SQLite has to be compiled, optimising it would take minutes each time.
const quickBuild = { CFLAGS: '-O0', CXXFLAGS: '-O0' };
const env = { ...process.env, ...quickBuild, PATH, NODE_ENV: undefined };

async function run(cwd: string, program: string, ...args: string[]) {
  const options = { cwd, env, maxBuffer: 2 ** 26 };
  return (await promisify(execFile)(program, args, options)).stdout.trim();
}

const SOURCES = {
  async tarball() {
    const folder = tempFolder();
    await run(checkout, 'npm', 'pack', `--pack-destination=${folder}`);
    return join(folder, readdirSync(folder)[0]);
  },
  git: async () => `git+${pathToFileURL(checkout)}`,
};

test.for(Object.keys(SOURCES))(
  'installed from %s, kith serves the app and carries a message',
  async source => {
    const home = tempFolder();
    writeFileSync(join(home, 'package.json'), '{}');
    await run(
      home,
      'npm',
      'install',
      '--no-audit',
      '--prefer-offline',
      await SOURCES[source](),
    );
    const lock = JSON.parse(
      readFileSync(join(home, 'package-lock.json'), 'utf8'),
    );
    expect(
      Object.keys(lock.packages).filter(path => /react|metro/.test(path)),
    ).toEqual([]);

    const kith = join(home, 'node_modules/.bin/kith');
    const server = await new Service(
      [kith, 'serve', '--port=0', '--reserve-mb=0'],
      /running at \S+\n/,
      {
        cwd: home,
        env,
      },
    ).start();
    onTestFinished(() => server.stop());
    const [, url] = /running at (\S+)\/app\//.exec(server.output);
    const page = await (await fetch(url)).text();
    const [, script] = /<script[^>]* src="([^"]+)"/.exec(page);
    const app = await fetch(new URL(script, url));
    expect(app.headers.get('content-type')).toContain('javascript');

    const signIn = async (name: string, phone: string) => {
      const code = await run(home, kith, 'code', phone);
      const person = await Person.signIn(url, name, phone, code);
      onTestFinished(() => person.close());
      return person;
    };
    const ana = await signIn('Ana', '+12025550101');
    const ben = await signIn('Ben', '+12025550102');
    await ana.save(ben);
    await ben.save(ana);
    const { id, thumbnailUrl } = await upload(ana, 'photo', await photo());
    await ana.say(await ana.direct(ben), {
      text: 'Picnic?',
      attachmentIds: [id],
    });
    const { results } = await ben.call('search', { query: { q: 'pic' } });
    expect(results).toMatchObject([{ text: 'Picnic?' }]);
    expect((await download(ben, thumbnailUrl)).status).toBe(200);
  },
);
