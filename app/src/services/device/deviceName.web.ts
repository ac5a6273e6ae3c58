import type * as Phone from './deviceName';

// Each list runs from specific to general: Edge also says Chrome and Safari.
const BROWSERS = {
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEMS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  Windows: /Windows/,
  Mac: /Macintosh/,
  ChromeOS: /CrOS/,
  Linux: /Linux/,
};

const nameIn = (table: Record<string, RegExp>) =>
  Object.entries(table).find(([, mark]) => mark.test(navigator.userAgent))?.[0];

export const deviceName: typeof Phone.deviceName = () =>
  [nameIn(BROWSERS) ?? 'Web', nameIn(SYSTEMS)].filter(Boolean).join(', ');
