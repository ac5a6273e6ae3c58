import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useServer } from '../testing/server';

const server = useServer();

const RUN = { title: 'Run', target: '10', unit: 'km', deadline: '2999-01-01' };

const set = (person, more = {}) =>
  person.call('createGoal', { body: { ...RUN, ...more } });
const log = (person, { id }, amount, more = {}) =>
  person.call('addGoalEntry', { params: { id }, body: { amount, ...more } });
const read = (person, { id }) => person.call('getGoal', { params: { id } });
const change = (person, { id }, body) =>
  person.try('updateGoal', { params: { id }, body });
const achievements = async person =>
  (await person.call('listAchievements')).goals;

test('0,7 and 0,1 complete a goal of 0.8, which joins Achievements with its timeline', async () => {
  const ana = await server.person('Ana');
  const [first, second] = [await set(ana), await set(ana, { target: '0.8' })];
  expect(await log(ana, second, '0,7')).toMatchObject({
    state: 'active',
    percent: 87,
  });
  expect(await log(ana, second, '0,1', { note: 'Done' })).toMatchObject({
    state: 'completed',
    current: '0.8',
    percent: 100,
  });
  server.advance(1000);
  expect((await log(ana, first, '25')).percent).toBe(100);
  expect(await achievements(ana)).toMatchObject([
    { id: first.id, entries: [{ amount: '25' }] },
    { id: second.id, entries: [{ amount: '0.7' }, { note: 'Done' }] },
  ]);
});

test('correcting or removing an entry, or moving the target, recomputes the state', async () => {
  const ana = await server.person('Ana');
  const goal = await set(ana);
  await log(ana, goal, '4');
  const { completedAt } = await log(ana, goal, '6', { note: 'Hill' });
  const { entries } = await read(ana, goal);
  const params = { id: goal.id, entryId: entries[1].id };
  const correct = body => ana.call('updateGoalEntry', { params, body });
  expect(await correct({ amount: '7' })).toMatchObject({ completedAt });
  expect(await correct({ amount: '5' })).toMatchObject({
    state: 'active',
    current: '9',
    completedAt: null,
  });
  expect((await read(ana, goal)).entries[1].note).toBe('Hill');
  expect((await change(ana, goal, { target: '9' })).body.percent).toBe(100);
  expect(await ana.call('deleteGoalEntry', { params })).toMatchObject({
    state: 'active',
    current: '4',
  });
  expect(await achievements(ana)).toEqual([]);
});

test('a retried entry counts once, and simultaneous ones all count', async () => {
  const ana = await server.person('Ana');
  const goal = await set(ana);
  const clientId = randomUUID();
  await Promise.all([
    ...[1, 2, 3].map(() => log(ana, goal, '4', { clientId })),
    ...[1, 2, 3].map(() => log(ana, goal, '0.1')),
  ]);
  expect((await read(ana, goal)).current).toBe('4.3');
});

test('steps are ticked, and an abandoned goal waits until it is resumed', async () => {
  const ana = await server.person('Ana');
  const goal = await set(ana, { steps: [{ title: 'Shoes' }, { title: 'Go' }] });
  const tick = index =>
    ana.try('markGoalStep', {
      params: { id: goal.id, index },
      body: { done: true },
    });
  expect((await tick(1)).body.steps).toMatchObject([
    { title: 'Shoes', done: false },
    { title: 'Go', done: true },
  ]);
  expect((await tick(2)).status).toBe(404);
  const abandon = abandoned => change(ana, goal, { abandoned });
  expect((await abandon(true)).body.state).toBe('abandoned');
  await expect(log(ana, goal, '1')).rejects.toThrow('goal_abandoned');
  expect((await abandon(false)).body.state).toBe('active');
  await log(ana, goal, '10');
  expect((await abandon(true)).code).toBe('goal_completed');
});

test('a goal is out of reach for everyone but its owner', async () => {
  const [ana, ben] = await server.family('Ana', 'Ben');
  const [goal, bens] = [await set(ana), await set(ben)];
  await log(ana, goal, '1');
  const entryId = (await read(ana, goal)).entries[0].id;
  const body = { amount: '2' };
  for (const [name, params, sent] of [
    ['getGoal', { id: goal.id }],
    ['deleteGoal', { id: goal.id }],
    ['updateGoal', { id: goal.id }, { title: 'Mine' }],
    ['addGoalEntry', { id: goal.id }, body],
    ['updateGoalEntry', { id: bens.id, entryId }, body],
  ]) {
    expect((await ben.try(name, { params, body: sent })).status).toBe(404);
  }
  await ana.call('deleteGoal', { params: { id: goal.id } });
  expect((await ana.call('listGoals')).goals).toEqual([]);
});

test.each([
  [{ target: '0,0' }, 'invalid.positive'],
  [{ target: '' }, 'invalid.required'],
  [{ target: '1,00,0' }, 'invalid.decimal'],
  [{ deadline: '2999-02-30' }, 'invalid.date'],
  [{ deadline: '2001-01-01' }, 'invalid.deadline'],
  [{ timeZone: 'Mars/Olympus' }, 'invalid.timeZone'],
])('%o is refused', async (fields, issue) => {
  const ana = await server.person('Ana');
  const { body } = await ana.try('createGoal', { body: { ...RUN, ...fields } });
  expect(body.error).toMatchObject({ field: Object.keys(fields)[0], issue });
});

test("a deadline ends at the owner's midnight, and an overdue goal can still complete", async () => {
  const year = new Date().getFullYear() + 1;
  const goTo = time =>
    server.advance(Date.parse(`${year}-03-11T${time}Z`) - server.ctx.now());
  goTo('02:00');
  const ana = await server.person('Ana');
  const goal = await set(ana, {
    deadline: `${year}-03-10`,
    timeZone: 'America/Los_Angeles',
  });
  expect(goal).toMatchObject({ state: 'active', daysLeft: 0 });
  goTo('08:00');
  expect((await read(ana, goal)).state).toBe('overdue');
  expect((await change(ana, goal, { title: 'Jog' })).status).toBe(200);
  const earlier = await change(ana, goal, { deadline: `${year}-03-09` });
  expect(earlier.body.error.issue).toBe('invalid.deadline');
  expect((await log(ana, goal, '10')).state).toBe('completed');
});

test("changes to steps leave another device's alone, and can be repeated", async () => {
  const ana = await server.person('Ana');
  const steps = ['Run', 'Run', 'Rest'].map(title => ({ title }));
  const goal = await set(ana, { steps });
  const [first, second, third] = goal.steps.map(step => step.id);
  const change = (...stepChanges) =>
    ana.try('updateGoal', { params: goal, body: { stepChanges } });
  await change({ id: third, done: true }, { id: 'a', title: 'Stretch' });
  for (let tries = 0; tries < 2; tries++) {
    await change(
      { id: first, title: null },
      { id: third, title: 'Sleep' },
      { id: 'b', title: 'Eat' },
    );
  }
  expect((await read(ana, goal)).steps).toEqual([
    { id: second, title: 'Run', done: false },
    { id: third, title: 'Sleep', done: true },
    { id: 'a', title: 'Stretch', done: false },
    { id: 'b', title: 'Eat', done: false },
  ]);
  expect((await change({ id: first, done: true })).status).toBe(404);
});

test('an entry can be dated in the past, and takes its place there', async () => {
  const ana = await server.person('Ana');
  const goal = await set(ana);
  const logOn = date =>
    ana.try('addGoalEntry', { params: goal, body: { amount: '1', date } });
  await logOn(undefined);
  await logOn('2001-02-03');
  expect((await logOn('2999-01-01')).body.error.issue).toBe(
    'invalid.futureDate',
  );
  const { entries } = await read(ana, goal);
  expect(entries.map(entry => entry.date)).toEqual([
    '2001-02-03',
    goal.createdOn,
  ]);
});
