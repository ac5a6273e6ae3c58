import type * as Phone from './incomingShares';
import { fromFile } from './pickers.web';

// As in web/public/shareTarget.js.
const CACHE = 'kith-share';
const ADDRESS = '/app/share';
/** It may wait for a sign-in, but not for the browser's next user. */
const FRESH_MS = 15 * 60_000;

async function take(): Promise<Phone.Share | null> {
  // Private windows may have no caches, and then have no share target either.
  const kept = await globalThis.caches
    ?.match(ADDRESS, { cacheName: CACHE })
    .catch(() => undefined);
  if (!kept) return null;
  const form = (await kept
    .formData()
    .finally(() => caches.delete(CACHE))) as unknown as {
    getAll(name: string): unknown[];
  };
  const age = Date.now() - Date.parse(kept.headers.get('date') ?? '');
  if (age > FRESH_MS) return null;

  const files = form.getAll('files').filter(one => one instanceof File);
  const [title = '', text = '', url = ''] = ['title', 'text', 'url'].map(name =>
    form.getAll(name).join(' '),
  );
  // Apps differ in where they put a link, and some give a file's name as the title.
  const words = text || (files.length > 0 ? '' : title);
  return {
    text: words.includes(url) ? words : `${words} ${url}`.trim(),
    files: await Promise.all(files.map(fromFile)),
  };
}

/** Each share loads the page anew. */
export const followShares: typeof Phone.followShares = listener => {
  listener(take());
  return () => {};
};
