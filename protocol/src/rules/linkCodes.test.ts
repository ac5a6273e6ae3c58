import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  formatLinkCode,
  LINK_CODE_LETTERS,
  linkQrText,
  readLinkQr,
  tidyLinkCode,
} from './linkCodes';

const codes = fc.stringMatching(new RegExp(`^[${LINK_CODE_LETTERS}]{8}$`));
const keys = fc.option(fc.stringMatching(/^[\w-]{1,90}$/), { nil: undefined });

test('a code reads back from its QR code, and as people type it', () => {
  fc.assert(
    fc.property(codes, keys, (code, key) => {
      expect(readLinkQr(linkQrText({ code, key }))).toEqual({ code, key });
      const typed = formatLinkCode(code).toLowerCase().replace('-', ' – ');
      expect(tidyLinkCode(`\u200e${typed} `)).toBe(code);
    }),
    { seed: 18 },
  );
  expect(readLinkQr('https://example.org/kith-device:BCDF')).toBeUndefined();
});
