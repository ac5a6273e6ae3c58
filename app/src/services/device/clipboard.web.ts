import type * as Phone from './clipboard';

export const copyText: typeof Phone.copyText = async text =>
  navigator.clipboard.writeText(text);
