import { heldBlob, holdBlob } from './browser/heldBlobs';
import type * as Phone from './pickedBytes';

export const pickedBytes: typeof Phone.pickedBytes = {
  read: async ({ uri }, start, end) =>
    new Uint8Array(await heldBlob(uri).slice(start, end).arrayBuffer()),

  create: async (bytes, { name, mime }) =>
    holdBlob(
      new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mime }),
      name,
    ),

  formPart: async (uri, { name, mime }) =>
    new File([heldBlob(uri)], name, { type: mime }),

  tusSource: async uri => ({ file: heldBlob(uri), options: {} }),
};
