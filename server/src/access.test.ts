// Every route and event, tried by those who have no right to Ana's things.
import { clientEvents, routes } from '@kith/protocol';
import { unzipSync } from 'fflate';
import { beforeAll, expect, test } from 'vitest';
import { everyEvent } from './testing/calls/events';
import { everyRoute } from './testing/everyCall';
import { callWithBodyHeld } from './testing/heldCall';
import { furnish, SECRET, type World } from './testing/world';
import { useServer } from './testing/server';

const server = useServer();
let world: World;

beforeAll(async () => {
  world = await furnish(server);
});

const textOf = body =>
  body instanceof ArrayBuffer && body.byteLength > 0
    ? Buffer.concat(Object.values(unzipSync(new Uint8Array(body)))).toString()
    : JSON.stringify(body);

async function allThatAnaHas() {
  const { ana, group, goal } = world;
  const lists = [
    'listChats',
    'listSessions',
    'listMyWishes',
    'listCards',
    'listInvitations',
    'listNewcomers',
  ] as const;
  return [
    await Promise.all(lists.map(name => ana.call(name))),
    (await ana.call('getCircle')).groups,
    await ana.messages(group),
    await ana.call('getGoal', { params: goal }),
    await ana.call('getResumable', { params: world.resumable }),
  ];
}

test('the tables hold every route and event', () => {
  const names = table => Object.keys(table).sort();
  expect(names(everyRoute(world))).toEqual(names(routes));
  expect(names(everyEvent(world, ''))).toEqual(names(clientEvents));
});

test('a signed-out caller gets 401 from all but the public routes, and no socket', async () => {
  const guest = server.guest();
  for (const [name, { kind, input }] of Object.entries(everyRoute(world))) {
    expect([name, routes[name].auth === 'public']).toEqual([
      name,
      kind === 'open',
    ]);
    if (kind === 'open') continue;
    expect([name, (await guest.try(name, input)).status]).toEqual([name, 401]);
  }
  await expect(guest.connect()).rejects.toThrow('Sign in again');
});

test.each(['stranger', 'removed', 'blocked'])(
  'a %s person learns nothing and changes nothing',
  async who => {
    const before = await allThatAnaHas();
    const anasLine = await world.ana.connect();
    let outsider = world.outsiders[who];

    const ownChat = await outsider.group('Mine', []);
    const line = await outsider.line();
    for (const [event, payloads] of Object.entries(
      everyEvent(world, ownChat.id),
    )) {
      for (const payload of payloads) {
        if (event !== 'message.send') line.socket.emit(event, payload);
        else expect((await line.send(payload)).status).toBe('failed');
      }
    }
    // Marks are stored in turn, so this one comes after those above.
    await outsider.read(ownChat.lastMessage);
    expect(JSON.stringify(line.events)).not.toContain(SECRET);

    for (const [name, { kind, input }] of Object.entries(everyRoute(world))) {
      if (name === 'deleteMe') {
        outsider = await server.person('', outsider.phone);
      }
      const { status, body } = await outsider.try(name, input);
      expect(textOf(body), name).not.toContain(SECRET);
      if (kind === 'hidden') expect([name, status]).toEqual([name, 404]);
      if (kind === 'forHosts') expect([name, status]).toEqual([name, 403]);
      if (kind === 'unproved') expect([name, status]).toEqual([name, 403]);
      if (kind === 'own') expect(status, name).toBeLessThan(300);
    }

    await anasLine.heartbeat();
    // She hears only that a contact of hers changed name, or left.
    const heard = new Set(anasLine.events.map(one => one.event));
    heard.delete('account.changed');
    expect([...heard]).toEqual(['heartbeat']);
    expect(await allThatAnaHas()).toEqual(before);
  },
);

test("a call of Ana's own does nothing if she signs out while its body is held back", async () => {
  const before = await allThatAnaHas();
  for (const [name, { kind, input }] of Object.entries(everyRoute(world))) {
    // A GET has no body to hold back.
    if (kind === 'open' || routes[name].method === 'GET') continue;
    const device = await server.person('', world.ana.phone);
    const { status, early } = await callWithBodyHeld(device, name, input, () =>
      device.call('signOut'),
    );
    if (early) expect(status, name).toBeGreaterThanOrEqual(400);
    else expect([name, status]).toEqual([name, 401]);
  }
  expect(await allThatAnaHas()).toEqual(before);
});
