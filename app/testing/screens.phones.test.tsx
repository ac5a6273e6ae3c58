// The whole app as a phone runs it, less the native code, against the real server.
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native/pure';
import { readdirSync } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';
import { BackHandler, Linking } from 'react-native';
import Contacts from 'react-native-contacts';
import { check } from 'react-native-permissions';
import { ScreenStackItem } from 'react-native-screens';
import { App } from '../App';
import { screens } from '../src/navigation/screens';
import { store } from '../src/redux/appStore';
import { signOut } from '../src/redux/features/session/sessionThunks';
import { crashReports } from '../src/services/device/crashReports';
import { CODE, startFamily } from './family';

// Until the test types its own server's address, the app must have none.
jest.mock('../src/services/devicePlatform', () => {
  const { devicePlatform } = jest.requireActual(
    '../src/services/devicePlatform',
  );
  return { devicePlatform: { ...devicePlatform, defaultAddress: '' } };
});

// Compiling a screen on a cold cache blocks for so long that a request under way would time out.
const SCREENS = `${__dirname}/../src/screens`;
for (const file of readdirSync(SCREENS, { recursive: true })) {
  if (file.endsWith('Screen.tsx')) require(`${SCREENS}/${file}`);
}

// A real server answers when it likes, not inside act().
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

// A test waits several times, each with this patience.
jest.setTimeout(180_000);
const PATIENCE = { timeout: 30_000 };
const crashes = jest.spyOn(crashReports, 'capture');
const backHandlers = jest.spyOn(BackHandler, 'addEventListener');
let family;

const press = async name =>
  fireEvent.press(await screen.findByRole('button', { name }, PATIENCE));
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENCE), text);

async function tapLink(path) {
  const address = path.replace(/:(\w+)/g, (_, name) => family.params[name]);
  for (const [, listener] of Linking.addEventListener.mock.calls) {
    await act(async () => listener({ url: `kith://app/${address}` }));
  }
}

async function followLink(path) {
  await tapLink(path);
  await waitFor(
    () => expect(screen.queryAllByLabelText('Loading').length).toBe(0),
    PATIENCE,
  );
}

beforeAll(async () => {
  family = await startFamily();
  render(<App />);
});

afterAll(async () => {
  await act(() => store.dispatch(signOut()));
  screen.unmount();
  await family.stop();
  // RTK Query notes the ended subscriptions half a second later, and Jest would take its timer for a leak.
  await pause(500);
});

afterEach(() => expect(crashes.mock.calls.splice(0)).toEqual([]));

test('a new user signs in, refuses the address book, and later allows it', async () => {
  check.mockResolvedValue('blocked');
  await type('Server', family.url);
  await type('Phone number', '+1 202 555 0103');
  await press('Send code');
  await type('Six-digit code', CODE);
  await screen.findByRole('button', { name: 'Settings' }, PATIENCE);
  await type('Your name', 'Cy');

  check.mockResolvedValue('granted');
  Contacts.getAllWithoutPhotos.mockResolvedValue([
    { givenName: 'Aunt Ana', phoneNumbers: [{ number: '(202) 555-0101' }] },
    { givenName: 'Dentist', phoneNumbers: [{ number: '(202) 555-0199' }] },
  ]);
  await press('Continue');
  await screen.findByText('No chats yet', {}, PATIENCE);
  fireEvent.press(await screen.findByRole('tab', { name: 'Circle' }, PATIENCE));
  await screen.findByText('Aunt Ana', {}, PATIENCE);
  expect(screen.getAllByTestId('contact')).toHaveLength(1);
  Contacts.getAllWithoutPhotos.mockResolvedValue([]);
});

test('an invite link that is tapped during sign-in names its server and group', async () => {
  await act(() => store.dispatch(signOut()));
  await screen.findByLabelText('Server', {}, PATIENCE);
  const server = family.url.replace('127.0.0.1', 'localhost');
  await tapLink(`join/:code?server=${encodeURIComponent(server)}`);
  await type('Your name', 'Di');
  await type('Phone number', '+1 202 555 0104');
  await press('Send code');
  await type('Six-digit code', CODE);
  await screen.findByText('Waiting for an admin to approve', {}, PATIENCE);
  expect(store.getState().session.address).toBe(server);

  await tapLink('invitation?server=https%3A%2F%2Fkith.example#abc');
  await screen.findByText('This link is for kith.example', {}, PATIENCE);
});

describe('signed in', () => {
  beforeAll(async () => {
    await act(() => store.dispatch(signOut()));
    await type('Phone number', family.ana.phone);
    await press('Send code');
    await type('Six-digit code', CODE);
    await screen.findByText('Picnic', {}, PATIENCE);
  });

  // Screens that piled up would make every later search of the tree slower.
  afterEach(() => tapLink(screens.Chats.path));

  test("a key renders none of the composer's buttons again", async () => {
    await followLink(screens.Conversation.path);
    const drawn = () =>
      ['Attach', 'Send'].map(
        name => screen.getByRole('button', { name }).props,
      );
    await type('Message', 'H');
    const before = drawn();
    await type('Message', 'Hi');
    expect(screen.getByLabelText('Message').props.value).toBe('Hi');
    drawn().forEach((props, at) => expect(props).toBe(before[at]));
  });

  test('a swipe goes back only from the edge', async () => {
    await followLink(screens.Conversation.path);
    const swipes = screen
      .UNSAFE_getAllByType(ScreenStackItem)
      .map(({ props }) => props.fullScreenSwipeEnabled);
    // From iOS 26 the library takes undefined for true.
    expect(new Set(swipes)).toEqual(new Set([false]));
  });

  test("the system's Back leads from a new group's name to its members", async () => {
    await followLink(screens.CreateGroup.path);
    await press('Continue without members');
    await screen.findByLabelText('Group name', {}, PATIENCE);
    await act(async () =>
      backHandlers.mock.calls.findLast(([, handle]) => handle()),
    );
    await screen.findByRole(
      'button',
      { name: 'Continue without members' },
      PATIENCE,
    );
  });

  test.each(Object.entries(screens))(
    '%s opens from its link',
    async (_, { path, component }) => {
      await followLink(path);
      const shown = (await component.preload?.()) ?? component;
      expect(screen.UNSAFE_queryAllByType(shown).length).toBeGreaterThan(0);
      expect(screen.queryByText('This could not be loaded')).toBeNull();
    },
  );
});
