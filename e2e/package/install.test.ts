// Installs Kith as a host would, outside the checkout. From git, that is the last commit.
import { execFile, execFileSync, execSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { tempFolder } from '../../server/src/cli/testing/kith';
import { photo } from '../../server/src/media/testing/fixtures';
import { download, upload } from '../../server/src/media/testing/uploads';
import { Person } from '../../server/src/testing/client';
import {
  freePort,
  scratchFolder,
  Service,
} from '../../server/src/testing/processes';

const checkout = process.cwd();

// `npm run` puts the checkout's own tools on the PATH, which a host lacks.
const PATH = process.env.PATH.split(':')
  .filter(folder => !folder.startsWith(checkout))
  .join(':');
/** A host's install downloads SQLite ready built. These get the checkout's, by the same name. */
function prebuiltSqlite() {
  const sqlite = join(checkout, 'node_modules/better-sqlite3');
  const { version } = JSON.parse(
    readFileSync(join(sqlite, 'package.json'), 'utf8'),
  );
  const { versions, platform, arch } = process;
  const folder = scratchFolder('sqlite');
  const name = `better-sqlite3-v${version}-node-v${versions.modules}-${platform}-${arch}.tar.gz`;
  execFileSync(
    'tar',
    ['-czf', join(folder, name), 'build/Release/better_sqlite3.node'],
    { cwd: sqlite },
  );
  return folder;
}

// Where a newer SQLite has to be compiled, optimising it would take minutes each time.
const quickBuild = { CFLAGS: '-O0', CXXFLAGS: '-O0' };
const env = {
  ...process.env,
  ...quickBuild,
  PATH,
  NODE_ENV: undefined,
  npm_config_prefer_offline: 'true',
  npm_config_better_sqlite3_local_prebuilds: prebuiltSqlite(),
};

async function run(cwd: string, program: string, ...args: string[]) {
  const options = { cwd, env, maxBuffer: 2 ** 26 };
  return (await promisify(execFile)(program, args, options)).stdout.trim();
}

const dockerfile = readFileSync(
  join(checkout, 'Dockerfile'),
  'utf8',
).replaceAll('\\\n', '');
const instructions = (name: string) =>
  [...dockerfile.matchAll(new RegExp(`^${name} (.*)`, 'gm'))].map(
    ([, rest]) => rest,
  );

const INSTALLS = {
  // No container runs here. Its first step, `npm ci`, is how this checkout was installed.
  'a tarball, as the Dockerfile does it': (home: string) =>
    run(home, 'sh', '-c', instructions('RUN')[1].replace('/src', checkout)),
  git(home: string) {
    writeFileSync(join(home, 'package.json'), '{}');
    return run(
      home,
      'npm',
      'install',
      '--no-audit',
      `git+${pathToFileURL(checkout)}`,
    );
  },
};

/** The container's settings, with this machine's places. */
async function containerEnv(home: string) {
  const settings = Object.fromEntries(
    instructions('ENV').map(line => line.split('=')),
  );
  return {
    ...env,
    ...settings,
    PATH: settings.PATH.replace('/opt/kith', home).replace('$PATH', PATH),
    KITH_DATA: join(home, 'data'),
    KITH_HOST: '127.0.0.1',
    KITH_PORT: String(await freePort()),
    KITH_RESERVE_MB: '0',
  };
}

test.for(Object.keys(INSTALLS))(
  'installed from %s, kith serves the app and carries a message',
  async source => {
    const home = tempFolder();
    await INSTALLS[source](home);
    const lock = JSON.parse(
      readFileSync(join(home, 'package-lock.json'), 'utf8'),
    );
    expect(
      Object.keys(lock.packages).filter(path => /react|metro/.test(path)),
    ).toEqual([]);

    const kith = join(home, 'node_modules/.bin/kith');
    const options = { cwd: home, env: await containerEnv(home) };
    const command = JSON.parse(instructions('CMD')[0]);
    const server = await new Service(
      command,
      /running at \S+\n/,
      options,
    ).start();
    onTestFinished(() => server.stop());
    const [, url] = /running at (\S+)\/app\//.exec(server.output);
    execSync(instructions('HEALTHCHECK CMD')[0], options);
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
