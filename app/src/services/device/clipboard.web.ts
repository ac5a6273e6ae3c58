import type * as Phone from './clipboard';

export const writeClipboard: typeof Phone.writeClipboard = async text =>
  navigator.clipboard.writeText(text);
