import { transformAsync } from '@babel/core';
import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { type Plugin, transformWithOxc } from 'vite';

const JSX_IN_JS = /node_modules\/react-native-(qrcode-svg|reanimated)\/.*\.js$/;
const WORKLET_HOMES =
  /(app\/src|node_modules\/react-native-(reanimated|worklets|gesture-handler|zoom-toolkit))\/.*\.[jt]sx?$/;
const WORKLETS = /['"]worklet['"]|useAnimated[A-Z]|useDerivedValue|Gesture\./;

const CACHE = new URL('../../.cache/worklets/', import.meta.url);
const LOCK = createHash('sha256').update(
  readFileSync(new URL('../../package-lock.json', import.meta.url)),
);
mkdirSync(CACHE, { recursive: true });

/** Without this, animated styles freeze silently. Babel is most of a build's time, so its results are kept. */
async function withWorklets(source: string, id: string): Promise<string> {
  const kept = new URL(
    LOCK.copy().update(id).update(source).digest('hex'),
    CACHE,
  );
  const known = await readFile(kept, 'utf8').catch(() => null);
  if (known !== null) return known;
  const result = await transformAsync(source, {
    filename: id,
    configFile: false,
    babelrc: false,
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  const code = result?.code ?? source;
  // An interrupted build must not leave half a file.
  const draft = new URL(`${kept}.${process.pid}`);
  await writeFile(draft, code);
  await rename(draft, kept);
  return code;
}

/** Does for the browser build what Metro's Babel does for phones. */
export const reactNativeSources: Plugin = {
  name: 'react-native-sources',
  enforce: 'pre',
  transform: {
    filter: { id: [JSX_IN_JS, WORKLET_HOMES] },
    async handler(source, id) {
      const worklets = WORKLET_HOMES.test(id) && WORKLETS.test(source);
      if (!worklets && !JSX_IN_JS.test(id)) return null;
      const lang = id.endsWith('.js') ? 'jsx' : undefined;
      const { code } = await transformWithOxc(source, id, { lang });
      if (!worklets) return { code, map: null };
      return { code: await withWorklets(code, id), map: null };
    },
  },
};
