import type { Plugin } from 'vite';

const ID = '\0plain-svg';
const TAGS = 'Svg Circle Ellipse G Line Path Polygon Polyline Rect'.split(' ');

/** Lucide draws with the browser's own SVG elements, which is far quicker than through react-native-svg. */
export const plainIcons: Plugin = {
  name: 'plain-icons',
  enforce: 'pre',
  resolveId: {
    filter: { id: /^react-native-svg$/ },
    handler: (_id, importer) =>
      importer?.includes('/lucide-react-native/') ? ID : null,
  },
  load: {
    filter: { id: new RegExp(ID) },
    handler: () =>
      TAGS.map(tag => `export const ${tag} = '${tag.toLowerCase()}';`).join(''),
  },
};
