import { storableFileName, UploadKind } from '@kith/protocol';
import * as v from 'valibot';
import { parseInput } from '../platform/refusal';

/** What a sender says of an upload. */
export interface Offer {
  ownerId: string;
  kind: UploadKind;
  fileName: string;
}

/** A photo or video is named for the format that it is stored in. */
export function withExtension(name: string, extension: string): string {
  const old = /\.[a-z][a-z0-9]{1,4}$|\.3gp$/i.exec(name)?.[0] ?? '';
  const same = old.toLowerCase().replace('jpeg', 'jpg') === `.${extension}`;
  if (same) return name;
  return storableFileName(
    `${name.slice(0, name.length - old.length)}.${extension}`,
  );
}

const Fields = v.object({
  kind: UploadKind,
  fileName: v.pipe(v.nullish(v.string(), ''), v.transform(storableFileName)),
});

export const offerOf = (ownerId: string, fields: object): Offer => ({
  ownerId,
  ...parseInput(Fields, fields),
});
