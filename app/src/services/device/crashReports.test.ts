import { crashReports } from './crashReports';

const mockLoaded = jest.fn();
const mockSentry = {
  init: jest.fn(),
  setUser: jest.fn(),
  close: jest.fn(),
  captureException: jest.fn(),
};
jest.mock('@sentry/react-native', () => (mockLoaded(), mockSentry));

test('Sentry loads only with a DSN, and learns only the user id', async () => {
  crashReports.setUser('user-1');
  await crashReports.start(null);
  const logged = jest.spyOn(console, 'error').mockImplementation();
  const early = new Error('Early');
  crashReports.capture(early);
  crashReports.capture(early);
  expect(logged.mock.calls).toEqual([[early]]);
  expect(mockLoaded).not.toHaveBeenCalled();

  await crashReports.start('https://key@sentry.example/1');
  expect(mockSentry.init.mock.lastCall[0]).toMatchObject({
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    enableNetworkBreadcrumbs: false,
  });
  expect(mockSentry.captureException.mock.calls).toEqual([[early]]);
  expect(mockSentry.setUser.mock.calls).toEqual([[{ id: 'user-1' }]]);

  await crashReports.start(null);
  expect(mockSentry.close).toHaveBeenCalled();
});
