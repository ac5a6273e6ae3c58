import { isBlank, withoutControls } from '../fields';

const NAME_LENGTH = 255;
const EXTENSION_LENGTH = 16;

/** The name as it was given, unless it is a path, too long, or holds what no name can. */
export function storableFileName(given: string): string {
  // An override would show "gpj.exe" as "exe.jpg".
  const fit = withoutControls(given.replace(/\p{Cs}/gu, ''));
  const name = fit.split(/[/\\]/).at(-1) ?? '';
  if (isBlank(name.replaceAll('.', ''))) return 'file';
  const characters = [...name];
  if (characters.length <= NAME_LENGTH) return name;
  const dot = characters.lastIndexOf('.');
  const extension =
    dot > 0 ? characters.slice(dot, dot + EXTENSION_LENGTH) : [];
  const stem = characters.slice(0, NAME_LENGTH - extension.length);
  return [...stem, ...extension].join('');
}
