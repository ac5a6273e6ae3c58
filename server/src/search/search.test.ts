import { matchesTerms, searchTerms } from '@kith/protocol';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { upload } from '../media/testing/uploads';
import { foldFileNames } from '../platform/database/format2/fileNames';
import { useServer } from '../testing/server';

const server = useServer();
const TEXTS = [
  'Подарок уже дома',
  '明天去公园野餐吧',
  'en el café',
  'A PICNIC on Sunday',
  '100% sure!',
  'a_b "c" \\d\' OR 1=1',
];
let ana, chats;

const search = query => ana.call('search', { query });

beforeAll(async () => {
  const [first, ben, cy] = await server.family('Ana', 'Ben', 'Cy');
  ana = first;
  chats = [await ana.direct(ben), await ana.group('Picnic', [ben])];
  for (const text of TEXTS) await ana.say(chats[0], text);
  await ben.say(await ben.direct(cy), 'a picnic that is not hers');
});

test.each([
  ['подар', 0],
  ['公园', 1],
  ['cafe', 2],
  ['ｐｉｃ', 3],
  ['sunday picnic', 3],
  ['"picnic on" sun', 3],
  ['0%', 4],
  ['e!', 4],
  ['a_', 5],
  ["\\d' or", 5],
])('%s finds one message', async (q, at) => {
  const { results } = await search({ q });
  expect(results.map(message => message.text)).toEqual([TEXTS[at]]);
});

test('a query has at least two characters', async () => {
  for (const q of ['', 'a', ' a ', '😀']) {
    expect((await ana.try('search', { query: { q } })).status).toBe(400);
  }
});

test('any query finds what a plain scan finds', async () => {
  const query = fc
    .string({
      unit: fc.constantFrom(...'a%_!\\en" '),
      minLength: 2,
      maxLength: 5,
    })
    .filter(q => q.trim().length > 1);
  await fc.assert(
    fc.asyncProperty(query, async q => {
      const { results } = await search({ q });
      const expected = TEXTS.filter(text =>
        matchesTerms({ text }, searchTerms(q)),
      );
      expect(results.map(message => message.text).sort()).toEqual(
        expected.sort(),
      );
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('results come newest first, in pages, from all chats or one', async () => {
  const sent = [];
  for (let n = 0; n < 9; n++) {
    server.advance(1000);
    const pair = [1, 2].map(() => ana.say(chats[n % 2], `paging ${n}`));
    sent.push(...(await Promise.all(pair)));
  }
  const seen = [];
  let cursor;
  do {
    const page = await search({ q: 'paging', limit: 5, cursor });
    seen.push(...page.results);
    cursor = page.nextCursor;
  } while (cursor);
  expect(seen).toEqual(sent.reverse());
  const one = await search({ q: 'paging', chatId: chats[1].id });
  expect(one.results).toHaveLength(8);
});

test('pages hold each hit once, however the clock has stepped', async () => {
  const step = fc.tuple(fc.nat(1), fc.constantFrom(-3_600_000, -1000, 0, 1000));
  let round = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 8, maxLength: 8 }),
      fc.integer({ min: 1, max: 4 }),
      async (steps, limit) => {
        const q = `stepped${round++}x`;
        const sent = [];
        for (const [chat, ms] of steps) {
          server.advance(ms);
          sent.unshift(await ana.say(chats[chat], q));
        }
        const seen = [];
        let cursor;
        do {
          const page = await search({ q, limit, cursor });
          seen.push(...page.results);
          cursor = page.nextCursor;
        } while (cursor);
        for (const { id } of chats) {
          const inChat = message => message.chatId === id;
          expect(seen.filter(inChat)).toEqual(sent.filter(inChat));
        }
      },
    ),
    { seed: 1, numRuns: 15 },
  );
});

test('file names are found, also of messages stored before, and a sender narrows', async () => {
  const [dee, eli] = await server.family('Dee', 'Eli');
  const chat = await dee.direct(eli);
  const file = await upload(dee, 'file', Buffer.from('soup'), 'Menú final.txt');
  const sent = await dee.say(chat, {
    text: 'For Sunday',
    attachmentIds: [file.id],
  });
  const reply = await eli.say(chat, 'A fine menu');
  const found = async query =>
    (await dee.call('search', { query })).results.map(one => one.seq);
  expect(await found({ q: 'menu' })).toEqual([reply.seq, sent.seq]);
  expect(await found({ q: 'menu', senderId: dee.id })).toEqual([sent.seq]);
  await dee.call('editMessage', { params: sent, body: { text: 'For Monday' } });
  expect(await found({ q: 'final monday' })).toEqual([sent.seq]);

  const db: any = server.ctx.db;
  await db
    .updateTable('messages')
    .set({ folded: 'x' })
    .where('chat_id', '=', chat.id)
    .execute();
  await foldFileNames(db);
  expect(await found({ q: 'final.txt monday' })).toEqual([sent.seq]);
});
