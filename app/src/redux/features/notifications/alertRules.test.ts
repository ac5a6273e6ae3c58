import fc from 'fast-check';
import { deservesAlert } from './alertRules';

const NOW = Date.parse('2026-03-10T12:00:00Z');
const MENTION = [{ userId: 'ana', start: 0, length: 4 }];

const alerts = ({ message = {}, chat = {}, listener = {} }: any) =>
  deservesAlert(
    { seq: 5, senderId: 'ben', ...message },
    {
      type: 'group',
      request: false,
      lastReadSeq: 4,
      mutedUntil: null,
      ...chat,
    },
    {
      userId: 'ana',
      blockedIds: [],
      choices: { direct: true, groups: true },
      now: NOW,
      ...listener,
    },
  );

test('a mute holds until it ends, except for a mention of the user', () => {
  const chat = { mutedUntil: '2026-03-10T12:00:01Z' };
  expect(alerts({ chat })).toBe(false);
  expect(alerts({ chat, listener: { now: NOW + 1000 } })).toBe(true);
  expect(alerts({ chat, message: { mentions: MENTION } })).toBe(true);
  expect(
    alerts({
      chat,
      message: { mentions: MENTION },
      listener: { userId: 'cy' },
    }),
  ).toBe(false);
});

test('each kind of chat has its own switch', () => {
  const listener = { choices: { direct: true, groups: false } };
  expect(alerts({ listener })).toBe(false);
  expect(alerts({ listener, chat: { type: 'direct' } })).toBe(true);
});

test('nothing gets through from a request or a blocked person, or once read or deleted', () => {
  const bar = fc.constantFrom<any>(
    { chat: { request: true } },
    { listener: { blockedIds: ['ben'] } },
    { chat: { lastReadSeq: 5 } },
    { message: { deleted: 'message' } },
  );
  fc.assert(
    fc.property(
      bar,
      fc.constantFrom('direct', 'group'),
      fc.option(fc.constant(MENTION)),
      ({ chat, message, listener }, type, mentions) =>
        !alerts({
          chat: { type, ...chat },
          message: { mentions, ...message },
          listener,
        }),
    ),
    { seed: 1 },
  );
});
