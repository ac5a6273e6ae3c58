import { holdBlob, releaseBlob } from './browser/heldBlobs';
import { withSpool } from './browser/spool';
import type * as Phone from './localFiles';
import type { PickedFile } from './pickedFile';

async function lend<T>(blob: Blob, work: (file: PickedFile) => Promise<T>) {
  const file = holdBlob(blob, 'file');
  return work(file).finally(() => releaseBlob(file.uri));
}

export const withLocalFile: typeof Phone.withLocalFile = async (uri, work) =>
  lend(await (await fetch(uri)).blob(), work);

export const withNewFile: typeof Phone.withNewFile = (fill, work) =>
  withSpool(fill, blob => lend(blob, work));
