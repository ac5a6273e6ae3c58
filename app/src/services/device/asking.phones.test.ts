import notifee, { EventType } from '@notifee/react-native';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Linking, Platform } from 'react-native';
import Contacts from 'react-native-contacts';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { check, checkNotifications, request } from 'react-native-permissions';
import { addressBook } from './addressBook';
import { openAddress, openLink } from './links';
import { notifier, registerNotifier } from './notifier';
import { pickDocuments, pickMedia, takePhoto } from './pickers';

const android = Platform.OS === 'android';
beforeEach(() => jest.clearAllMocks());

test('the address book is never read without access, and a refusal is remembered', async () => {
  check.mockResolvedValue('denied');
  expect(await addressBook.access()).toBe('unasked');
  expect(await addressBook.read()).toEqual([]);
  expect(Contacts.getAllWithoutPhotos).not.toHaveBeenCalled();

  // Android's check never says "blocked".
  request.mockResolvedValueOnce('blocked');
  check.mockResolvedValue(android ? 'denied' : 'blocked');
  expect(await addressBook.ask()).toBe('denied');
  expect(await addressBook.access()).toBe('denied');
});

test('a partly shared book is read, under the names that each system gives', async () => {
  check.mockResolvedValue('limited');
  const phoneNumbers = [{ label: 'mobile', number: '1' }];
  Contacts.getAllWithoutPhotos.mockResolvedValueOnce([
    { displayName: 'Ana R.', givenName: 'Ana', phoneNumbers },
    { givenName: 'Ben', middleName: '', familyName: 'Lee', phoneNumbers },
    { givenName: '', familyName: null, company: 'Bakery', phoneNumbers },
  ]);
  expect(await addressBook.read()).toEqual(
    ['Ana R.', 'Ben Lee', 'Bakery'].map(name => ({ name, numbers: ['1'] })),
  );
});

test('a cancelled picker answers nothing, and a failed one says why', async () => {
  expect(await pickMedia({ kind: 'video', limit: 10 })).toEqual([]);
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect(await pickDocuments({ limit: 10 })).toEqual([]);

  request.mockResolvedValueOnce('blocked');
  await expect(takePhoto()).rejects.toMatchObject({ reason: 'permission' });
  expect(launchCamera).not.toHaveBeenCalled();

  pick.mockResolvedValueOnce([{ uri: 'content://a', size: null }]);
  keepLocalCopy.mockResolvedValueOnce([{ status: 'error', copyError: 'Gone' }]);
  await expect(pickDocuments({ limit: 1 })).rejects.toThrow('Gone');
});

test('a picker hands over every pixel, for the preparing step to decide', async () => {
  const asset = {
    uri: 'file:///a',
    fileName: 'a.mov',
    fileSize: 9,
    duration: 1.5,
  };
  launchImageLibrary.mockResolvedValueOnce({ assets: [asset] });
  expect(await pickMedia({ kind: 'video', limit: 10 })).toMatchObject([
    { name: 'a.mov', size: 9, durationMs: 1500 },
  ]);
  const [options] = launchImageLibrary.mock.lastCall;
  expect(options).toMatchObject({ mediaType: 'video', selectionLimit: 10 });
  expect([options.quality, options.maxWidth]).toEqual([undefined, undefined]);
});

test("a notice needs permission, and a sender's text stays text", async () => {
  const notice = {
    id: 'chat',
    title: 'Ben',
    body: '<b>a & b',
    channelName: 'Messages',
  };
  checkNotifications.mockResolvedValueOnce({ status: 'blocked' });
  await notifier.show(notice);
  expect(notifee.displayNotification).not.toHaveBeenCalled();

  await notifier.show(notice);
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    body: android ? '&lt;b>a &amp; b' : '<b>a & b',
    android: { pressAction: { id: 'default' } },
  });
});

test('a tap from before the app was ready is reported, once', async () => {
  notifee.getInitialNotification.mockResolvedValue(null);
  registerNotifier();
  const [inBackground] = notifee.onBackgroundEvent.mock.lastCall;
  await inBackground({
    type: EventType.PRESS,
    detail: { notification: { id: 'chat' } },
  });
  const handler = jest.fn();
  notifier.onTap(handler)();
  notifier.onTap(handler)();
  expect(handler.mock.calls).toEqual([['chat']]);
});

test('only web links are opened', async () => {
  await expect(openLink('tel:123')).rejects.toThrow();
  await openLink('HTTPS://example.com/A');
  expect(Linking.openURL.mock.calls).toEqual([['https://example.com/A']]);
});

test('only numbers and mail addresses are handed to other apps', async () => {
  Linking.openURL.mockClear();
  await expect(openAddress('sms:123')).rejects.toThrow();
  await openAddress('tel:+12025550143');
  expect(Linking.openURL.mock.calls).toEqual([['tel:+12025550143']]);
});
