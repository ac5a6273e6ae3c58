import { openShareSheet } from './browser/shareSheet';
import { writeClipboard } from './clipboard';
import type * as Phone from './shareText';

export const shareText: typeof Phone.shareText = async text => {
  if ('share' in navigator) {
    await openShareSheet({ text });
    return 'shared';
  }
  await writeClipboard(text);
  return 'copied';
};
