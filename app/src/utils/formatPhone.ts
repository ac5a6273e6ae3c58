import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** An E.164 number in groups, which stay on one line. */
export const formatPhone = (phone: string): string =>
  (
    parsePhoneNumberFromString(phone)?.formatInternational() ?? phone
  ).replaceAll(' ', '\u00a0');
