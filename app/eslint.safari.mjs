// What Safari 15.4, the oldest browser that Kith supports, lacks and no build step makes up for.
const message = 'Safari 15.4 lacks this.';

const STATICS = {
  AbortSignal: ['any', 'timeout'],
  Array: ['fromAsync'],
  Map: ['groupBy'],
  Math: ['sumPrecise'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
  URL: ['canParse', 'parse'],
};

const METHODS = [
  'isWellFormed',
  'toBase64',
  'toHex',
  'toReversed',
  'toSorted',
  'toSpliced',
  'toWellFormed',
  'with',
];

export const restricted = (statics, methods, why) => [
  ...Object.entries(statics).flatMap(([object, properties]) =>
    properties.map(property => ({ object, property, message: why })),
  ),
  ...methods.map(property => ({ property, message: why })),
];

export const SAFARI_PROPERTIES = restricted(STATICS, METHODS, message);

const LOOKBEHIND = '/\\(\\?<[=!]/';

export const SAFARI_SYNTAX = [
  {
    selector: `Literal[raw=${LOOKBEHIND}], TemplateElement[value.raw=${LOOKBEHIND}]`,
    message: 'Safari 15.4 lacks lookbehind in regular expressions.',
  },
];
