const mockSecrets = new Map();
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only' },
  getGenericPassword: jest.fn(
    async ({ service }) => mockSecrets.get(service) ?? false,
  ),
  setGenericPassword: jest.fn(async (username, password, options) =>
    mockSecrets.set(options.service, { username, password, ...options }),
  ),
}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

/** The app as the system starts it anew. */
function launch() {
  jest.resetModules();
  return {
    ...require('./recordStore'),
    ...require('react-native-mmkv'),
    ...require('react-native-keychain'),
    fs: require('@dr.pogodin/react-native-fs'),
  };
}

beforeEach(() => mockSecrets.clear());

test('records are written, removed and cleared', async () => {
  const { recordStore } = launch();
  await recordStore.write({ 'drafts/a': { text: 'é' }, 'drafts/b': 1 });
  await recordStore.write({ 'drafts/b': null });
  expect(await recordStore.readAll()).toEqual({ 'drafts/a': { text: 'é' } });
  await recordStore.clear();
  expect(await recordStore.readAll()).toEqual({});
});

test('they are encrypted with one key that stays on the device, and left out of backups', async () => {
  await launch().recordStore.readAll();
  const { password, accessible } = mockSecrets.get('app.kith.records');
  expect(password).toHaveLength(32);
  expect(accessible).toBe('this device only');

  const { recordStore, createMMKV, fs } = launch();
  await recordStore.readAll();
  const [options] = createMMKV.mock.lastCall;
  expect(options).toMatchObject({
    encryptionKey: password,
    encryptionType: 'AES-256',
  });
  expect(fs.mkdir).toHaveBeenCalledWith(options.path, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('a locked keychain is an error, and no reason to make a new key', async () => {
  const { recordStore, getGenericPassword } = launch();
  getGenericPassword.mockRejectedValueOnce(new Error('Locked'));
  await expect(recordStore.readAll()).rejects.toThrow('Locked');
  expect(mockSecrets.size).toBe(0);
  await expect(recordStore.readAll()).resolves.toEqual({});
});
