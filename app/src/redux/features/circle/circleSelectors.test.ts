import { searchContacts } from './circleSelectors';

const contacts = [
  ['ben', '+447911123456'],
  ['ivan', '+79161234567'],
  ['flat 12', '+5491123456789'],
].map(([name, phone]) => ({ name, phone }));

test.each([
  ['07911 123456', ['ben']],
  ['07911', ['ben']],
  ['0044 7911', ['ben']],
  ['+44 (0)7911 123456', ['ben']],
  ['٠٧٩١١', ['ben']],
  ['8 916 123-45-67', ['ivan']],
  ['011 15-2345-6789', ['flat 12']],
  ['12 Flat', ['flat 12']],
  ['07911 123457', []],
])('%s finds %j', (text, names) => {
  expect(searchContacts(contacts, text).map(one => one.name)).toEqual(names);
});
