import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { selectUploadProgress } from '../../app/src/redux/features/outbox/outboxSelectors';
import {
  discardItem,
  retryItem,
} from '../../app/src/redux/features/outbox/outboxThunks';
import { FailureError } from '../../app/src/services/failure';
import { backoffMs } from '../../app/src/services/scheduling';
import { expectErrors } from '../../server/src/testing/logged';
import { eventually } from './testing/agreement';
import { ScriptedSocket } from './testing/scriptedSocket';
import { useWorld } from './testing/world';

const { phoneOf, pair } = useWorld();

async function setUp() {
  const { ana, ben, chat } = await pair();
  const socket = new ScriptedSocket(ana.id);
  const uploads = [];
  const upload = (file, context) =>
    new Promise<any>((resolve, reject) => {
      uploads.push({ file, ...context, resolve, reject });
      // As unlessStalled does.
      context.signal.addEventListener('abort', () =>
        reject(new FailureError('timeout')),
      );
    });
  const phone = await phoneOf(ana, { openSocket: socket.open, upload });
  return { ana, ben, chat, socket, phone, uploads };
}

test('waits grow from 1 to 30 seconds', () => {
  expect(backoffMs(0)).toBeLessThanOrEqual(1250);
  expect(backoffMs(2000)).toBe(30_000);
  fc.assert(
    fc.property(fc.nat(40), failures => {
      expect(backoffMs(failures)).toBeGreaterThanOrEqual(1000);
      expect(backoffMs(failures + 1)).toBeGreaterThanOrEqual(
        backoffMs(failures),
      );
    }),
    { seed: 1 },
  );
});

test.each(['silence', 'hang up', 'retry'] as const)(
  'after %s a message goes again with the same id, and the next waits for it',
  async reply => {
    const { chat, socket, phone } = await setUp();
    socket.replay(reply);
    await phone.send(chat, 'one');
    await phone.send(chat, 'two');
    await phone.hasSentAll();
    expect(socket.texts).toEqual(['one', 'one', 'two']);
    expect(socket.sends[1].clientId).toBe(socket.sends[0].clientId);
  },
);

test('a stuck chat holds up no other', async () => {
  const { ana, ben, chat, socket, phone } = await setUp();
  const group = await ana.group('Picnic', [ben]);
  socket.script = send => (send.chatId === chat.id ? 'silence' : 'sent');
  await phone.send(chat, 'stuck');
  await phone.send(group, 'free');
  await eventually(() =>
    expect(phone.outbox).toMatchObject([{ text: 'stuck', error: null }]),
  );
});

test('a refused message waits for Retry while later ones go on', async () => {
  const { chat, socket, phone } = await setUp();
  socket.replay({ refuse: 'request_pending' });
  await phone.send(chat, 'one');
  await phone.send(chat, 'two');
  await eventually(() =>
    expect(phone.outbox).toMatchObject([
      { error: { code: 'request_pending' } },
    ]),
  );
  phone.dispatch(retryItem(phone.outbox[0].id));
  await phone.hasSentAll();
  expect(socket.texts).toEqual(['one', 'two', 'one']);
});

test('a send resolves only once it is on the device, and rejects if it cannot be', async () => {
  const { chat, socket, phone } = await setUp();
  socket.script = () => 'silence';
  await phone.send(chat, 'kept');
  expect(phone.disk.text).toContain('kept');

  expectErrors(console, 'The disk is full');
  phone.disk.full = true;
  await expect(phone.send(chat, 'no room')).rejects.toMatchObject({
    code: 'device_storage',
  });
  expect(phone.outbox).toMatchObject([{ text: 'kept' }]);
});

test.each([
  [' \u200b\n', 'empty_message'],
  ['x'.repeat(4001), 'message_too_long'],
])('bad text is refused before it is queued (%#)', async (text, code) => {
  const { chat, phone } = await setUp();
  await expect(phone.send(chat, text)).rejects.toMatchObject({ code });
  expect(phone.outbox).toEqual([]);
});

describe('a photo queued offline before two texts', () => {
  const photo = {
    key: 'k',
    kind: 'photo',
    fileName: 'a.jpg',
    mime: 'image/jpeg',
    sizeBytes: 10,
  };

  async function queued() {
    const world = await setUp();
    const { phone, chat, uploads } = world;
    phone.setAirplaneMode(true);
    await phone.send(chat, { attachments: [photo] });
    await phone.send(chat, 'one');
    await phone.send(chat, 'two');
    expect(uploads).toEqual([]);
    phone.setAirplaneMode(false);
    await vi.waitFor(() => expect(uploads).toHaveLength(1), 30_000);
    return { ...world, id: phone.outbox[0].id };
  }

  test('goes first, however long it takes', async () => {
    const { phone, socket, uploads, id } = await queued();
    uploads[0].onProgress(0.5);
    expect(selectUploadProgress(phone.state, id)).toBe(0.5);
    expect(socket.sends).toEqual([]);

    const attachment = { id: randomUUID() };
    uploads[0].resolve(attachment);
    await phone.hasSentAll();
    expect(socket.texts).toEqual([null, 'one', 'two']);
    expect(socket.sends[0].attachmentIds).toEqual([attachment.id]);
    expect(phone.removedFiles).toEqual(['k']);
  });

  test('fails by itself, and Retry resumes it after a restart', async () => {
    const { phone, socket, uploads, id } = await queued();
    uploads[0].onResumeUrl('/tus/1');
    uploads[0].reject(new FailureError('timeout'));
    await eventually(() =>
      expect(phone.outbox).toMatchObject([{ id, error: { code: 'timeout' } }]),
    );
    expect(socket.texts).toEqual(['one', 'two']);

    await phone.restart();
    phone.dispatch(retryItem(id));
    await eventually(() => expect(uploads[1].file.resumeUrl).toBe('/tus/1'));
  });

  test('can be cancelled, which is no fault', async () => {
    expectErrors(console);
    const { phone, socket, uploads, id } = await queued();
    phone.dispatch(discardItem(id));
    expect(uploads[0].signal.aborted).toBe(true);
    await phone.hasSentAll();
    expect(socket.texts).toEqual(['one', 'two']);
    expect(phone.removedFiles).toEqual(['k']);
  });
});
