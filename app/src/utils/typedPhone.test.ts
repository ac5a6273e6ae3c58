import { callingCodeOf, typedPhone } from './typedPhone';

test.each([
  ['+1', '(202) 555-0143', '+12025550143'],
  ['44', '07400 123456', '+447400123456'],
  ['+۹۸', '۰۹۱۲۳۴۵۶۷۸۹', '+989123456789'],
  ['+1', '+61 491 570 156', '+61491570156'],
  ['+54', '011 15-2345-6789', '+5491123456789'],
  ['', '2025550143', null],
  ['+1', '555', null],
])('%s and %s make %s', (code, number, phone) => {
  expect(typedPhone(code, number)).toBe(phone);
});

test("the country code starts as the device's", () => {
  expect(['es-MX', 'en'].map(callingCodeOf)).toEqual(['+52', '+1']);
});
