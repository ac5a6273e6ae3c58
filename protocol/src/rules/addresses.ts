import { type CountryCode, findPhoneNumbersInText } from 'libphonenumber-js';
import { find } from 'linkifyjs';
import type { Link } from './links';

// Most messages hold neither, and these spare them the parsers.
const MAYBE_MAIL = /\S@\S/;
const MAYBE_PHONE = /\d(?:[\s().-]{0,2}\d){6}/;

/** Signs that an address may begin with, but which people mean as emphasis. */
const EMPHASIS = /^[*_~`]*/;

/** The mail addresses in a text, as `mailto:` links that can carry no subject or copy. */
export function findMailAddresses(text: string): Link[] {
  if (!MAYBE_MAIL.test(text)) return [];
  return find(text, 'email').map(({ value, end }) => {
    const address = value.replace(EMPHASIS, '');
    const parts = address.split('@').map(encodeURIComponent);
    return {
      href: `mailto:${parts.join('@')}`,
      start: end - address.length,
      end,
    };
  });
}

/** The phone numbers in a text, as `tel:` links. One with no country code is read as `region`'s. */
export function findPhoneNumbers(text: string, region?: CountryCode): Link[] {
  if (!MAYBE_PHONE.test(text)) return [];
  return findPhoneNumbersInText(text, region).map(
    ({ number, startsAt, endsAt }) => ({
      href: `tel:${number.number}`,
      start: startsAt,
      end: endsAt,
    }),
  );
}
