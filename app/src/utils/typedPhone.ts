import {
  type CountryCode,
  normaliseDigits,
  normalisePhone,
  regionOf,
} from '@kith/protocol';
import {
  getCountries,
  getCountryCallingCode,
  isSupportedCountry,
} from 'libphonenumber-js';
import * as v from 'valibot';

export function callingCodeOf(locale: string): string {
  const region = /-([A-Z]{2})\b/.exec(locale)?.[1] ?? '';
  return `+${isSupportedCountry(region) ? getCountryCallingCode(region) : 1}`;
}

/** The number in the two sign-in fields. A full number pasted into the second one wins. */
export function typedPhone(callingCode: string, number: string): string | null {
  const digits = normaliseDigits(callingCode);
  const region: CountryCode | undefined = getCountries().find(
    country => getCountryCallingCode(country) === digits,
  );
  if (/[+＋]/.test(number)) return normalisePhone(number);
  if (!region) return null;
  return (
    normalisePhone(`+${digits} ${number}`) ?? normalisePhone(number, region)
  );
}

/** A field for a number, which with no country code is in the country of `known`. */
export const phoneNear = (known: string): v.GenericSchema<string> =>
  v.pipe(
    v.string(),
    v.transform(text => normalisePhone(text, regionOf(known)) ?? ''),
    v.nonEmpty('invalid.phone'),
  );
