import { expect, test } from 'vitest';
import { serverForTest } from '../../../testing/serverForTest';
import { plainNames } from './plainNames';

test('stored names lose their controls, and blank ones can be seen', async () => {
  const server = await serverForTest();
  const [ana, ben] = await server.family('Ana', 'Ben');
  const group = await ana.group('Ours', [ben]);
  const db: any = server.ctx.db;
  const title = '\u202eOurs\x1b\x07';
  const notice = JSON.stringify({ kind: 'created', title });
  await db.updateTable('chats').set({ title }).execute();
  await db.updateTable('messages').set({ notice }).execute();
  await db.updateTable('contacts').set({ local_name: '\u2800' }).execute();
  await db
    .updateTable('users')
    .set({ display_name: '\u3164' })
    .where('id', '=', ben.id)
    .execute();

  await plainNames(db);
  const after = await ana.chat(group);
  expect(after.title).toBe('Ours');
  expect(after.lastMessage.notice.title).toBe('Ours');
  expect(after.memberRev).toBeGreaterThan(group.memberRev);
  expect((await ana.call('getMe')).displayName).toBe('Ana');
  expect((await ana.call('getCircle')).contacts).toMatchObject([
    { displayName: '?', localName: null },
  ]);
});
