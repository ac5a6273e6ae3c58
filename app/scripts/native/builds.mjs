import assert from 'node:assert/strict';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { APP, packageFolder, readText, run, runReactNative } from './tools.mjs';

const out = mkdtempSync(join(tmpdir(), 'kith-native-'));
after(() => rmSync(out, { recursive: true }));

const HERMESC = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
}[`${process.platform}-${process.arch}`];

const megabytes = file => `${(statSync(file).size / 1e6).toFixed(1)} MB`;

for (const platform of ['android', 'ios']) {
  const bundle = join(out, `${platform}.bundle`);

  test(`${platform}: the release bundle builds, with no browser code`, async t => {
    await runReactNative('cli.js', [
      'bundle',
      ...['--platform', platform, '--entry-file', 'index.js'],
      // Hermes release builds are not minified first.
      ...['--dev', 'false', '--minify', 'false'],
      ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`],
    ]);
    const { sources } = JSON.parse(readText(`${bundle}.map`));
    const browserOnly =
      /device\/browser\/|node_modules\/(react-dom|react-native-web|idb)\//;
    assert.deepEqual(
      sources.filter(source => browserOnly.test(source)),
      [],
    );
    t.diagnostic(megabytes(bundle));
  });

  const skip = !HERMESC && 'Hermes ships no compiler for this machine';
  test(`${platform}: Hermes compiles the bundle`, { skip }, async t => {
    const compiler = join(packageFolder('hermes-compiler'), 'hermesc', HERMESC);
    await run(compiler, [
      '-w',
      '-emit-binary',
      '-out',
      `${bundle}.hbc`,
      bundle,
    ]);
    assert.ok(existsSync(`${bundle}.hbc`));
    t.diagnostic(megabytes(`${bundle}.hbc`));
  });

  test(`${platform}: codegen accepts every library`, async () => {
    const folder = join(out, `${platform}-codegen`);
    await runReactNative('scripts/generate-codegen-artifacts.js', [
      ...['--path', APP, '--targetPlatform', platform, '--outputPath', folder],
    ]);
    const files = readdirSync(folder, { recursive: true });
    assert.ok(files.some(file => file.includes('RNDatePicker')));
    if (platform !== 'ios') return;

    // Unpatched, date-picker is listed here and logs an error at launch.
    const providers = files.find(file =>
      file.endsWith('RCTModuleProviders.mm'),
    );
    assert.doesNotMatch(readText(folder, providers), /RNDatePickerManager/);
  });
}
