import { transformAsync } from '@babel/core';
import { type Plugin, transformWithOxc } from 'vite';

const JSX_IN_JS =
  /node_modules\/react-native-(barcode-svg|qrcode-svg|raw-bottom-sheet|reanimated)\/.*\.js$/;
const WORKLET_HOMES =
  /(app\/src|node_modules\/react-native-(reanimated|worklets|gesture-handler|zoom-toolkit))\/.*\.[jt]sx?$/;
const WORKLETS = /['"]worklet['"]|useAnimated[A-Z]|useDerivedValue|Gesture\./;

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
      // Without this, animated styles freeze silently.
      const result = await transformAsync(code, {
        filename: id,
        configFile: false,
        babelrc: false,
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code: result?.code ?? code, map: null };
    },
  },
};
