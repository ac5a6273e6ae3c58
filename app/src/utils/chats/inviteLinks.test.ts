import { inviteCodeIn, inviteLink } from './inviteLinks';

test.each([
  inviteLink('https://kith.example', 'a-B_9'),
  ' kith://join/a-B_9\n',
  'Join “Picnic” on Kith: https://kith.example/app/join/a-B_9.',
  'https://kith.example/app/join/a-B_9/?from=mail',
])('%j holds the code', text => expect(inviteCodeIn(text)).toBe('a-B_9'));

test.each([
  '',
  'https://kith.example/app/chat/1',
  `/app/join/${'a'.repeat(65)}`,
])('%j holds none', text => expect(inviteCodeIn(text)).toBeUndefined());
