import { routes } from '@kith/protocol';
import { expect, test } from 'vitest';
import { api, mutation, query } from '../../app/src/redux/api';
import { needPeople } from '../../app/src/redux/features/people/peopleThunks';
import { selectTypists } from '../../app/src/redux/features/typing/typingSlice';
import { notifyTyping } from '../../app/src/redux/features/drafts/draftThunks';
import { eventually } from './testing/agreement';
import { useWorld } from './testing/world';

const { server, phoneOf, pair } = useWorld();

const { circle, leave } = api.injectEndpoints({
  endpoints: build => ({
    circle: query(build, routes.getCircle, ['circle'], { keep: true }),
    leave: mutation(build, routes.removeMember, ['chats']),
  }),
}).endpoints;

const groupsOn = phone =>
  circle
    .select()(phone.state)
    .data?.groups.map(group => group.name);

test('a query follows its topic, also when the event is lost, and a kept one opens offline', async () => {
  const ana = await server.person('Ana');
  const addGroup = (name: string) =>
    ana.call('createContactGroup', { body: { name } });
  const phone = await phoneOf(ana);
  await phone.dispatch(circle.initiate());
  await addGroup('Transaction');
  await eventually(() => expect(groupsOn(phone)).toEqual(['Transaction']));
  phone.losesIncoming = event => event === 'account.changed';
  await addGroup('Choir');
  await eventually(() => expect(groupsOn(phone)).toHaveLength(2));
  await phone.engine.persistence.flush();

  phone.setAirplaneMode(true);
  await phone.restart();
  await addGroup('Chess');
  await phone.dispatch(circle.initiate());
  expect(groupsOn(phone)).toHaveLength(2);
  phone.setAirplaneMode(false);
  await eventually(() => expect(groupsOn(phone)).toHaveLength(3));
});

test('a mutation of chats resolves with the list up to date', async () => {
  const { ana, ben } = await pair();
  const group = await ben.group('Picnic', [ana]);
  const phone = await phoneOf(ana);
  phone.losesIncoming = () => true;
  const params = { id: group.id, userId: ana.id };
  await phone.dispatch(leave.initiate({ params })).unwrap();
  expect(phone.chat(group)).toBeUndefined();
});

test('people are fetched together, and follow a rename', async () => {
  const [ana, ben, cy] = await server.family('Ana', 'Ben', 'Cy');
  const stranger = await server.person('Max');
  const phone = await phoneOf(ana);
  for (const { id } of [ben, cy, stranger, ben]) {
    phone.dispatch(needPeople([id]));
  }
  await eventually(() => expect(phone.state.people[stranger.id]).toBeNull());
  expect(
    phone.wire.requests.filter(line => line.includes('/people')),
  ).toHaveLength(1);

  await ben.call('updateMe', { body: { displayName: 'Benjamin' } });
  await eventually(() =>
    expect(phone.state.people[ben.id].displayName).toBe('Benjamin'),
  );
});

test('typing is throttled, shown, and fades by itself', async () => {
  const { ana, ben, chat } = await pair();
  await ana.say(chat, 'hello');
  const [writer, reader] = [await phoneOf(ana), await phoneOf(ben)];
  const emitted = [];
  writer.losesOutgoing = event => event === 'typing' && !emitted.push(event);
  for (let key = 0; key < 20; key++) writer.dispatch(notifyTyping(chat.id));
  expect(emitted).toHaveLength(1);
  const typists = () => selectTypists(reader.state, chat.id);
  await eventually(() => expect(typists()).toEqual([ana.id]));
  await eventually(() => expect(typists()).toEqual([]));
});
