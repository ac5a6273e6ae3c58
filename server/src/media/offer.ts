import { AttachmentKind, isBlank, withoutControls } from '@kith/protocol';
import { extname } from 'node:path';
import * as v from 'valibot';
import { parseInput } from '../platform/refusal';

/** What a sender says of an upload. */
export interface Offer {
  ownerId: string;
  kind: AttachmentKind;
  fileName: string;
}

const NAME_LENGTH = 255;
const EXTENSION_LENGTH = 16;

/** The name as it was given, unless it is a path, too long, or holds what no name can. */
export function safeFileName(given: string): string {
  // An override would show "gpj.exe" as "exe.jpg".
  const fit = withoutControls(given.replace(/\p{Cs}/gu, ''));
  const name = fit.split(/[/\\]/).at(-1) ?? '';
  if (isBlank(name.replaceAll('.', ''))) return 'file';
  const characters = [...name];
  if (characters.length <= NAME_LENGTH) return name;
  const extension = [...extname(name)].slice(0, EXTENSION_LENGTH);
  const stem = characters.slice(0, NAME_LENGTH - extension.length);
  return [...stem, ...extension].join('');
}

/** A photo or video is named for the format that it is stored in. */
export function withExtension(name: string, extension: string): string {
  const old = /\.[a-z][a-z0-9]{1,4}$|\.3gp$/i.exec(name)?.[0] ?? '';
  const same = old.toLowerCase().replace('jpeg', 'jpg') === `.${extension}`;
  if (same) return name;
  return safeFileName(
    `${name.slice(0, name.length - old.length)}.${extension}`,
  );
}

const Fields = v.object({
  kind: AttachmentKind,
  fileName: v.pipe(v.nullish(v.string(), ''), v.transform(safeFileName)),
});

export const offerOf = (ownerId: string, fields: object): Offer => ({
  ownerId,
  ...parseInput(Fields, fields),
});
