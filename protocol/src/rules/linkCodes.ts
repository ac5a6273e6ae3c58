/** No vowels and no digits, so that a code spells nothing and has no look-alikes (RFC 8628). */
export const LINK_CODE_LETTERS = 'BCDFGHJKLMNPQRSTVWXZ';
export const LINK_CODE_LENGTH = 8;
/** Of each value that one device hands the other. */
export const LINK_VALUE_LENGTH = 8192;

/** A code however it was typed: in either case, with any spaces or dashes. */
export const tidyLinkCode = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .toUpperCase();

export const formatLinkCode = (code: string): string =>
  `${code.slice(0, LINK_CODE_LENGTH / 2)}-${code.slice(LINK_CODE_LENGTH / 2)}`;

export interface LinkQr {
  code: string;
  /** The new device's public key, in base64url. It reaches the other by sight alone. */
  key?: string;
}

/** No web address, so that only the scanner under "Link a device" acts on it. */
export const linkQrText = ({ code, key }: LinkQr): string =>
  key ? `kith-device:${code}:${key}` : `kith-device:${code}`;

export function readLinkQr(text: string): LinkQr | undefined {
  const [, code, key] = /^kith-device:([A-Z]+)(?::([\w-]+))?$/.exec(text) ?? [];
  return code ? { code, key } : undefined;
}
