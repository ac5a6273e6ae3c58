import { Linking } from 'react-native';
import { getBundleId } from 'react-native-device-info';
import * as v from 'valibot';
import type { PickedFile } from './pickedFile';
import { fromDocument } from './pickers';

/** What another app hands to Kith. */
export interface Share {
  text: string;
  files: PickedFile[];
}

/** Android's send intents come as such a link, from `SendIntents.kt`. */
const SCHEME = 'kith-share:';

const Sent = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    id: v.string(),
    text: v.string(),
    files: v.array(
      v.object({
        uri: v.string(),
        name: v.nullish(v.string(), null),
        type: v.nullish(v.string(), null),
      }),
    ),
  }),
);

/** The link that opened the app is told again to each who asks. */
const taken = new Set<string>();

/** Another app must not have Kith offer Kith's own files. */
function isAnotherApps({ uri }: { uri: string }): boolean {
  const authority = /^content:\/\/([\w.@-]+)\//.exec(uri)?.[1];
  return authority !== undefined && !authority.includes(getBundleId());
}

async function shareAt(url: string | null): Promise<Share | null> {
  if (!url?.startsWith(SCHEME)) return null;
  const sent = v.parse(Sent, decodeURIComponent(url.slice(SCHEME.length)));
  if (taken.has(sent.id)) return null;
  taken.add(sent.id);
  // With no size it is copied at once, while Kith may still read it.
  const copies = sent.files
    .filter(isAnotherApps)
    .map(file => fromDocument({ ...file, size: null }));
  return { text: sent.text, files: await Promise.all(copies) };
}

/** Tells of the share that waits, and of later ones. The promise answers null if it was none. */
export function followShares(
  listener: (share: Promise<Share | null>) => void,
): () => void {
  listener(Linking.getInitialURL().then(shareAt));
  const following = Linking.addEventListener('url', ({ url }) =>
    listener(shareAt(url)),
  );
  return () => following.remove();
}
