// A phone with no screen, started and killed as its system would, against the real server.
import { Platform } from 'react-native';
import { Link } from '../../e2e/support/link';
import { CODE, startFamily } from './family';

jest.mock('react-native-mmkv', () => ({
  createMMKV: ({ id }) =>
    (globalThis.disk[id] ??= jest
      .requireActual('react-native-mmkv')
      .createMMKV({ id })),
}));
jest.mock('../src/services/device/keychain', () => ({
  keychain: {
    read: async name => globalThis.disk[`secret ${name}`] ?? null,
    write: async (name, text) =>
      void (globalThis.disk[`secret ${name}`] = text),
    remove: async name => void delete globalThis.disk[`secret ${name}`],
  },
}));
globalThis.disk = {};

const FETCH = 'react-native-background-fetch';
const ALARM = 'app.kith.reconnect';
const android = Platform.OS === 'android';
let family, link, direct, app;

const tray = () => [...globalThis.notifeeSystem.tray.values()];
const texts = () => tray().map(one => `${one.title} | ${one.body}`);

async function until(holds) {
  while (!(await holds())) await new Promise(done => setTimeout(done, 50));
}

const timers = jest.spyOn(globalThis, 'setTimeout');

/** The end of a process takes its timers with it. */
function kill() {
  app?.store.dispatch((_dispatch, _getState, engine) => engine.stop());
  if (app) globalThis.notifeeSystem.service = null;
  for (const { value } of timers.mock.results) clearTimeout(value);
  timers.mockClear();
}

/** As index.js and App.tsx do. */
function launch(state: 'active' | 'background') {
  kill();
  jest.resetModules();
  const native = require('react-native');
  native.AppState.currentState = state;
  if (android) Object.defineProperty(native.Platform, 'Version', { value: 36 });
  const { store } = require('../src/redux/appStore');
  const session = require('../src/redux/features/session/sessionThunks');
  const notifee = require('@notifee/react-native').default;
  notifee.getInitialNotification.mockResolvedValue(null);
  require('../src/services/device/preferences').preferences.set(
    'serverAddress',
    link.url,
  );
  require('../src/redux/notifications').startNotifications();
  require('../src/redux/backgroundWork').startBackgroundWork();
  const started = store.dispatch(session.startSession());
  require('../src/services/device/notifier').registerNotifier();
  const [hear] = notifee.onBackgroundEvent.mock.lastCall;
  app = { store, session, started, hear };
}

function wakeFor(taskId) {
  launch('background');
  return globalThis.fetchSystem.fire(taskId, { headless: android });
}

function press(title, id, input?) {
  const notification = tray().find(one => one.title.startsWith(title));
  const offered = android
    ? notification.android.actions.map(action => action.pressAction.id)
    : globalThis.notifeeSystem.categories
        .find(category => category.id === notification.ios.categoryId)
        .actions.map(action => action.id);
  expect(offered).toContain(id);
  launch('background');
  globalThis.notifeeSystem.tray.delete(notification.id);
  const detail = { notification, pressAction: { id }, input };
  return app.hear({ type: 2, detail });
}

const saved = () =>
  app.store.dispatch((_dispatch, _getState, engine) =>
    engine.persistence.flush(),
  );

// Compiled here, where a cold cache counts against no test's time.
require('../src/redux/backgroundWork');

beforeAll(async () => {
  family = await startFamily();
  link = await Link.to(family.url);
  direct = await family.ben.direct(family.ana);
  launch('active');
  await app.started;
  const proof = { phone: family.ana.phone, code: CODE };
  await app.store.dispatch(app.session.signIn(proof));
  await until(() => app.store.getState().connection.status === 'online');
  await saved();
});

afterAll(async () => {
  kill();
  link.close();
  await family.stop();
});

test('a check tells of what came, and keeps what an earlier one told', async () => {
  const group = { id: family.params.chatId };
  kill();
  await family.ben.say(direct, 'Are you there?');
  await wakeFor(FETCH);
  expect(texts()).toEqual(['Ben | Are you there?']);

  kill();
  await family.ben.say(group, 'And plates');
  await wakeFor(FETCH);
  expect(texts()).toEqual(['Ben | Are you there?', 'Picnic | Ben: And plates']);
  const { rung, badge } = globalThis.notifeeSystem;
  expect(rung).toEqual(['Are you there?', 'Ben: And plates']);
  if (!android) expect(badge).toBe(3);
});

test('Mark as read reaches the server before the app is let go', async () => {
  await press('Picnic', 'read');
  const chat = await family.ana.chat({ id: family.params.chatId });
  expect(chat.unreadCount).toBe(0);
  expect(texts()).toEqual(['Ben | Are you there?']);
});

test('a reply with no link says that it waits, and a later check sends it once', async () => {
  link.cut();
  await press('Ben', 'reply', 'On my way');
  expect(texts()).toEqual(['Ben | Your reply is waiting for a connection.']);
  kill();
  link.mend();
  await wakeFor(FETCH);
  expect(await family.ben.texts(direct)).toEqual([
    'Are you there?',
    'On my way',
  ]);
  expect((await family.ana.chat(direct)).unreadCount).toBe(0);
  expect(texts()).toEqual([]);
});

test('a reply that is too long is kept as a draft', async () => {
  await family.ben.say(direct, 'Tell me all');
  await until(() => tray().length > 0);
  await saved();
  const story = 'a'.repeat(4001);
  await press('Ben', 'reply', story);
  expect(texts()[0]).toContain('Your reply was not sent');
  expect(app.store.getState().drafts[direct.id].text).toBe(story);
});

test('Stay connected comes back after a kill, on Android and with the battery exemption', async () => {
  const { notifeeSystem: phone, fetchSystem } = globalThis;
  launch('active');
  await app.started;
  const {
    notificationChoices: choices,
  } = require('../src/redux/features/notifications/alertRules');
  const chosen = choices.select(app.store.getState());
  app.store.dispatch(choices.set({ ...chosen, stayConnected: true }));
  await saved();
  if (!android) {
    await wakeFor(FETCH);
    return expect([phone.service, fetchSystem.tasks.size]).toEqual([null, 1]);
  }
  await until(() => phone.service !== null);
  expect(fetchSystem.tasks.get(ALARM)).toMatchObject({
    forceAlarmManager: true,
    startOnBoot: true,
    periodic: false,
  });
  await wakeFor(ALARM);
  expect(phone.service).toBeNull();
  phone.savesBattery = false;
  await wakeFor(ALARM);
  expect(phone.service).not.toBeNull();
  expect(fetchSystem.tasks.has(ALARM)).toBe(true);
});

test('a check calls people what the user calls them', async () => {
  await family.ana.call('updateContact', {
    params: { userId: family.ben.id },
    body: { localName: 'Dad' },
  });
  launch('active');
  await app.started;
  const { circleApi } = require('../src/redux/features/circle/circleApi');
  await app.store.dispatch(circleApi.endpoints.getCircle.initiate());
  await saved();
  kill();
  await family.ben.say(direct, 'Call me');
  await wakeFor(FETCH);
  expect(texts()).toContainEqual(expect.stringMatching(/^Dad \| .*Call me/s));
});

test('signing out ends every check', async () => {
  const { notifeeSystem: phone, fetchSystem } = globalThis;
  await app.store.dispatch(app.session.signOut());
  await until(() => fetchSystem.tasks.size === 0 && !phone.service);
  expect([tray(), phone.badge]).toEqual([[], 0]);
});
