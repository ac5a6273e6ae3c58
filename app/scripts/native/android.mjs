import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { parse, resolve } from 'node:path';
import { test } from 'node:test';
import { XMLParser } from 'fast-xml-parser';
import { needed } from './needs.mjs';
import { APP, linkedLibraries, readText } from './tools.mjs';

const MAIN = resolve(APP, 'android/app/src/main');
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: name => ['uses-permission', 'intent-filter'].includes(name),
});
const readXml = (...path) => parser.parse(readText(...path), true);

const manifest = readXml(MAIN, 'AndroidManifest.xml').manifest;

test('Android: the merged manifest asks for what is needed, and no more', async () => {
  const libraries = Object.values(await linkedLibraries())
    .map(({ platforms }) => platforms.android?.sourceDir)
    .map(folder => `${folder}/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map(file => readXml(file).manifest);
  const entries = [manifest, ...libraries].flatMap(
    each => each['uses-permission'] ?? [],
  );
  const removed = entries.filter(entry => entry.node === 'remove');
  const asked = entries
    .filter(({ name }) => !removed.some(entry => entry.name === name))
    .map(({ name }) => name.replace('android.permission.', ''));

  assert.deepEqual([...new Set(asked)].sort(), needed('android'));
});

test('Android: no backups, no cleartext in a release, and kith:// links', () => {
  const { application } = manifest;
  assert.equal(application.allowBackup, 'false');
  assert.ok(application.dataExtractionRules);
  // The React Native Gradle plugin makes this true in debug builds alone.
  assert.equal(application.usesCleartextTraffic, '${usesCleartextTraffic}');
  assert.equal(application.activity.windowSoftInputMode, 'adjustResize');
  const filters = application.activity['intent-filter'];
  assert.ok(filters.some(({ data }) => data?.scheme === 'kith'));
});

test('Android: every resource that is referred to exists', () => {
  const files = readdirSync(`${MAIN}/res`, { recursive: true }).filter(file =>
    file.endsWith('.xml'),
  );
  const defined = files.flatMap(file => {
    const kind = file.split(/[-/\\]/)[0];
    const { resources } = readXml(MAIN, 'res', file);
    if (!resources) return `@${kind}/${parse(file).name}`;
    return Object.entries(resources).flatMap(([type, values]) =>
      [values].flat().map(({ name }) => `@${type}/${name}`),
    );
  });
  const texts = [
    'AndroidManifest.xml',
    ...files.map(file => `res/${file}`),
  ].map(file => readText(MAIN, file));
  const [, smallIcon] = /smallIcon: '(\w+)'/.exec(
    readText('src/services/device/notifier.ts'),
  );
  const missing = [
    ...texts.join().match(/@\w+\/\w+/g),
    `@drawable/${smallIcon}`,
  ]
    // AppCompat supplies those named abc_.
    .filter(name => !defined.includes(name) && !name.includes('/abc_'));

  assert.deepEqual(missing, []);
});

test('Android: every path into node_modules leads somewhere', () => {
  const scripts = ['settings.gradle', 'build.gradle', 'app/build.gradle'];
  for (const script of scripts.map(name => resolve(APP, 'android', name))) {
    const paths = readText(script).match(/[^"'\s]*node_modules[^"'%]*/g);
    for (const path of paths) {
      const target = path.replace('$rootDir', resolve(APP, 'android'));
      assert.ok(
        existsSync(resolve(script, '..', target)),
        `${script}: ${path}`,
      );
    }
  }
});
