import * as React from 'react';
import type { Plugin } from 'vite';

const ID = '\0react-as-module';
const NAMES = Object.keys(React).filter(name => /^(?!default$)\w+$/.test(name));

/** React is CommonJS, which the bundler copies into getters for each importer. Here it does so once. */
export const reactAsModule: Plugin = {
  name: 'react-as-module',
  apply: 'build',
  enforce: 'pre',
  resolveId: {
    filter: { id: /^react$/ },
    handler: (_id, importer, { kind }) =>
      importer === ID || kind === 'require-call' ? null : ID,
  },
  load: {
    filter: { id: new RegExp(ID) },
    handler: () =>
      `import React from 'react'; export default React; export const { ${NAMES.join()} } = React;`,
  },
};
