// For packages that hold no Flow and no worklet. Babel takes minutes over them.
const { transformSync } = require('esbuild');

exports.process = source =>
  transformSync(source, {
    format: 'cjs',
    loader: 'jsx',
    jsx: 'automatic',
    supported: { 'dynamic-import': false },
  });
