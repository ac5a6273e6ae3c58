import { mediaCache, type FetchOptions } from '../media/mediaCache';
import type { NamedFile } from '../media/mediaFile';
import { openShareSheet } from './browser/shareSheet';
import { checkDownload } from './checkDownload';
import type * as Phone from './downloads';
import { serverAccess } from './serverAccess';

const saveAs = (href: string, name: string) =>
  Object.assign(document.createElement('a'), { href, download: name }).click();

async function download(file: NamedFile, options?: FetchOptions) {
  if (file.secret || mediaCache.peek(file)) {
    return saveAs(await mediaCache.fetch(file, options), file.name);
  }
  // The browser streams it to disk itself, and sends the cookie.
  await checkDownload(file.path);
  saveAs(serverAccess.source(file.path).uri, file.name);
}

export const downloads: typeof Phone.downloads = {
  open: download,

  async save(file, options) {
    await download(file, options);
    return 'browser';
  },

  async savePicked({ uri, name }) {
    saveAs(uri, name);
    return 'browser';
  },

  canShare: 'canShare' in navigator,

  async share(file, options) {
    const response = await fetch(await mediaCache.fetch(file, options));
    const files = [
      new File([await response.blob()], file.name, { type: file.mime }),
    ];
    // Browsers share only some types, and only soon after the tap.
    await openShareSheet({ files }).catch(() => download(file));
  },
};
