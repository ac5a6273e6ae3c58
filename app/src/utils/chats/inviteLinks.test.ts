import { isLoopback, joinLinkIn, phonePath, webLink } from './inviteLinks';

const server = 'https://kith.example:8443';

describe.each(['group', 'invitation'] as const)('a link of kind %s', kind => {
  const link = { kind, token: 'a-B_9', server };
  test.each([
    webLink(server, link),
    `Join “Picnic” on Kith: ${webLink(server, link)}.`,
    `kith://app/${phonePath(server, link)}`,
  ])('is found in %j, with its server', text =>
    expect(joinLinkIn(text)).toEqual(link),
  );
});

test.each([
  ' kith://join/a-B_9\n',
  'https://kith.example/app/join/a-B_9/?from=mail',
  'https://kith.example/app/invitation?fbclid=1#a-B_9',
  'kith://app/join/a-B_9?server=%E0%A4',
])('%j holds the token', text => expect(joinLinkIn(text)?.token).toBe('a-B_9'));

test.each([
  '',
  'https://kith.example/app/chat/1',
  'https://kith.example/app/invitation',
  `/app/join/${'a'.repeat(65)}`,
])('%j holds none', text => expect(joinLinkIn(text)).toBeNull());

test.each([
  ['http://127.0.0.1:4400', true],
  ['http://localhost', true],
  ['http://[::1]:4400', true],
  ['https://localhost.example.org', false],
  ['https://192.168.1.4', false],
])('only this machine reaches %s: %s', (origin, local) =>
  expect(isLoopback(origin)).toBe(local),
);
