import { openShareSheet } from './browser/shareSheet';
import type { ServerFile } from './cachedDownload';
import { checkDownload } from './checkDownload';
import { DeviceError } from './deviceError';
import type * as Phone from './downloads';
import { serverAccess } from './serverAccess';

const saveAs = (href: string, name: string) =>
  Object.assign(document.createElement('a'), { href, download: name }).click();

// The browser streams it to disk itself, and sends the cookie.
async function download({ path, name }: ServerFile) {
  await checkDownload(path);
  saveAs(serverAccess.source(path).uri, name);
}

export const downloads: typeof Phone.downloads = {
  open: download,

  async save(file) {
    await download(file);
    return 'browser';
  },

  async savePicked({ uri, name }) {
    saveAs(uri, name);
    return 'browser';
  },

  canShare: 'canShare' in navigator,

  async share(file) {
    const { uri, headers } = serverAccess.source(file.path);
    const response = await fetch(uri, { headers });
    if (!response.ok) throw new DeviceError('failed', `${response.status}`);
    const files = [
      new File([await response.blob()], file.name, { type: file.mime }),
    ];
    // Browsers share only some types, and only soon after the tap.
    await openShareSheet({ files }).catch(() => download(file));
  },
};
