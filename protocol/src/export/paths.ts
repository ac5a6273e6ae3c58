import type { Attachment } from '../api/media';

const NAME_CHARACTERS = 40;

/**
 * A user's text as the end of a file name that is safe on every system. What
 * goes before it keeps it apart from others, and from names such as `CON`.
 */
export function safeName(text: string): string {
  const plain = text.replace(/[^\p{L}\p{M}\p{N}._-]+/gu, '_');
  return [...plain].slice(-NAME_CHARACTERS).join('').replace(/\.+$/, '');
}

export const mediaPath = ({ id, fileName }: Attachment): string =>
  `media/${id}-${safeName(fileName)}`;

export const chatStem = (index: number, title: string): string =>
  `chats/${index + 1}-${safeName(title)}`;
