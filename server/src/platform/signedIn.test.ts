import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { upload } from '../media/testing/uploads';
import { useServer } from '../testing/server';
import { actFor } from './signedIn';
import { transact } from './transaction';

const server = useServer();

test('a transaction is refused if its sign-in has ended since the call began', async () => {
  const ana = await server.person('Ana');
  const [{ id: sessionId }] = (await ana.call('listSessions')).sessions;
  const { ctx } = server;
  const call = actFor(ctx.db, { userId: ana.id, sessionId }, async () => {
    await transact(ctx, async () => {});
    await ana.call('signOut');
    await transact(ctx, async () => {});
  });
  await expect(call).rejects.toMatchObject({ status: 401 });
});

test('calls that race a deletion leave no group and no name behind', async () => {
  const [ana, ben] = await server.family('Ana', 'Ben');
  const tablet = await server.person('Ana', ana.phone);
  const body = { type: 'group', title: 'Ours', memberIds: [ben.id] };
  const calls = () =>
    Array.from({ length: 4 }, () => [
      tablet.try('createChat', { body }),
      tablet.try('updateMe', { body: { displayName: 'Still here' } }),
    ]).flat();
  await Promise.all([...calls(), ana.call('deleteMe'), ...calls()]);
  for (const chat of await ben.chats()) expect(chat.role).toBe('admin');
  const user = await server.ctx.db
    .selectFrom('users')
    .select('display_name')
    .where('id', '=', ana.id)
    .executeTakeFirst();
  expect(user).toEqual({ display_name: null });
});

test('an export that is read slowly breaks off at the sign-out', async () => {
  const [ana, ben] = await server.family('Ana', 'Ben');
  // More than the link's buffers hold.
  const file = await upload(ana, 'file', randomBytes(30_000_000));
  await ana.say(await ana.direct(ben), { attachmentIds: [file.id] });
  const response = await ana.request('exportMe');
  await ana.call('signOut');
  await expect(response.arrayBuffer()).rejects.toThrow('terminated');
});
