import type { Page } from '@playwright/test';
import { photo, silence } from '../../../server/src/media/testing/fixtures';
import { upload } from '../../../server/src/media/testing/uploads';
import {
  attach,
  attachAndSend,
  holdUploads,
  named,
} from '../../support/attachments';
import { chatRow } from '../../support/chatList';
import { expectStored } from '../../support/device';
import { expect, expectAccessible, test } from '../../support/fixtures';
import { answer, button, seen } from '../../support/locators';
import { bubble, choose, composer, mark, write } from './locators';

/** Ana has a group with Ben open, on a link that can be spoilt. */
async function inChat(kith) {
  const [ana, ben] = await kith.family('Ana', 'Ben');
  const chat = await ana.group('Family', [ben]);
  await ana.say(chat, 'Picnic at noon');
  const { page, link } = await kith.openLinked(ana, `chat/${chat.id}`);
  await expect(bubble(page, 'Picnic at noon')).toBeVisible();
  const latest = async () => (await ben.messages(chat)).at(-1);
  return { ana, ben, chat, page, link, latest };
}

const jpeg = async (name: string) => named(name, 'image/jpeg', await photo());

async function searchInChat(page: Page) {
  await button(page, 'Chat options').click();
  await answer(page, 'Search in chat');
  await expect(page.getByRole('searchbox')).toBeFocused();
}

test('the field grows with wrapped text, up to a limit, and shrinks again', async ({
  kith,
}) => {
  const { page } = await inChat(kith);
  const height = async () => (await composer(page).boundingBox())!.height;
  await expect(composer(page)).toHaveCSS('field-sizing', 'fixed');
  await composer(page).fill('and so on '.repeat(7));
  await expect.poll(height).toBeGreaterThan(60);
  const hidden = await composer(page).evaluate(
    box => box.scrollHeight - box.clientHeight,
  );
  expect(hidden).toBe(0);
  await composer(page).fill('and so on '.repeat(100));
  await expect.poll(height).toBe(140);
  await composer(page).fill('Hi');
  await expect.poll(height).toBe(44);
  await button(page, 'Emoji').click();
  await expectAccessible(page);
  await answer(page, '🥳');
  await expect(composer(page)).toHaveValue('Hi🥳');
});

test('a chat has one draft, also by way of a search', async ({ kith }) => {
  const { page, latest } = await inChat(kith);
  await composer(page).fill('Half a thought');
  await searchInChat(page);
  await page.keyboard.type('picnic');
  await button(page, /Picnic at noon/).click();
  await expect(composer(page)).toHaveValue('Half a thought');
  await button(page, 'Send').click();
  await expect.poll(latest).toMatchObject({ text: 'Half a thought' });
  await composer(page).fill('Another');
  await button(page, 'Back').click();
  await expect(chatRow(page, 'Family')).toContainText('Draft:Another');
});

test('a reply goes after its quote was deleted for me', async ({ kith }) => {
  const { page, latest } = await inChat(kith);
  await choose(page, 'Picnic at noon', 'Quote');
  await choose(page, 'Picnic at noon', 'Delete for me');
  await answer(page, 'Delete');
  await expect(button(page, 'Remove quote')).toBeHidden();
  await write(page, 'Never mind');
  await expect.poll(latest).toMatchObject({ text: 'Never mind' });
});

test('an edit made while chats are being chosen is not forwarded', async ({
  kith,
}) => {
  const { ana, ben, chat, page } = await inChat(kith);
  const code = await ben.say(chat, 'door code 1234');
  await choose(page, 'door code 1234', 'Forward');
  await page.getByRole('checkbox', { name: /^Ben/ }).click();
  await ben.call('editMessage', { params: code, body: { text: 'private' } });
  await expect(page.getByText('private')).toBeAttached();
  await answer(page, 'Send to 1 chat');
  const direct = await ana.direct(ben);
  await expect.poll(() => ana.texts(direct)).toEqual(['door code 1234']);
});

test('picks and their caption outlast a stray tap, a drag and a cancelled upload', async ({
  kith,
}) => {
  const { ben, page, latest } = await inChat(kith);
  const letThrough = await holdUploads(page);
  await composer(page).pressSequentially('@B');
  await button(page, 'Ben').click();
  await attach(page, 'Photos', [await jpeg('a.jpg')]);
  await page.getByLabel('Caption').fill('Look, @Ben ');
  await page.mouse.click(195, 20);
  await answer(page, 'Cancel');
  const grip = (await button(page, 'Close').boundingBox())!;
  await page.mouse.move(60, grip.y + 30);
  await page.mouse.down();
  await page.mouse.move(60, grip.y + 250, { steps: 8 });
  await page.mouse.up();
  await answer(page, 'Cancel');
  await expect(page.getByLabel('Caption')).toHaveValue('Look, @Ben ');

  await answer(page, 'Send');
  await expect(composer(page)).toHaveValue('');
  await button(page, 'Cancel upload').click();
  await expect(composer(page)).toHaveValue('Look, @Ben');
  letThrough();
  await attachAndSend(page, 'Photos', [await jpeg('b.jpg')]);
  await expect.poll(latest).toMatchObject({
    text: 'Look, @Ben',
    mentions: [{ userId: ben.id, start: 6 }],
    attachments: [{ fileName: 'b.jpg' }],
  });
});

test('the damaged photo of an album is named, and can be left out', async ({
  kith,
}) => {
  const { page, latest } = await inChat(kith);
  await attachAndSend(page, 'Photos', [
    await jpeg('a.jpg'),
    named('torn.jpg', 'image/jpeg', Buffer.from('torn')),
    await jpeg('c.jpg'),
  ]);
  await expect(page.getByRole('alert')).toContainText('torn.jpg');
  await button(page, 'Leave it out').click();
  await expect.poll(latest).toMatchObject({
    attachments: [{ fileName: 'a.jpg' }, { fileName: 'c.jpg' }],
  });
});

test('Discard does not say "never sent" of what may have arrived', async ({
  kith,
}) => {
  const { page, link, latest } = await inChat(kith);
  await write(page, 'Are you there?');
  await expect(mark(page, 'Are you there?', 'Sent')).toBeVisible();
  link.stall('down');
  await write(page, 'Arrived');
  await expect.poll(latest).toMatchObject({ text: 'Arrived' });
  await choose(page, 'Arrived', 'Discard');
  await expect(seen(page, /If it has already arrived/)).toBeVisible();
  await answer(page, 'Discard');
  link.mend();
  await expect(bubble(page, 'Arrived')).toBeVisible();
});

test.describe('the microphone', () => {
  /** Answers how many of the page's microphones are on. */
  async function watchMicrophones(page: Page) {
    const tracks = await page.evaluateHandle(() => {
      const opened: MediaStreamTrack[] = [];
      const { mediaDevices } = navigator;
      const open = mediaDevices.getUserMedia.bind(mediaDevices);
      mediaDevices.getUserMedia = async wanted => {
        const stream = await open(wanted);
        opened.push(...stream.getTracks());
        return stream;
      };
      return opened;
    });
    return () =>
      tracks.evaluate(
        all => all.filter(one => one.readyState === 'live').length,
      );
  }

  const longEnough = (page: Page) =>
    expect(page.getByRole('timer')).toHaveText(/0:(0[2-9]|[1-5])/);

  async function record(page: Page) {
    await button(page, 'Record a voice note').click();
    await longEnough(page);
  }

  test('goes off with Back, and its note waits in the chat', async ({
    kith,
  }) => {
    const { page, latest } = await inChat(kith);
    const on = await watchMicrophones(page);
    await record(page);
    expect(await on()).toBe(1);
    await button(page, 'Back').click();
    await expect.poll(on).toBe(0);
    await expect(chatRow(page, 'Family')).toContainText('Draft:Voice note');
    await chatRow(page, 'Family').click();
    await expect(button(page, 'Play')).toBeVisible();
    await expectStored(page, 'audio/mpeg');
    await page.waitForURL(/chat\//);
    await page.reload();
    await expect(button(page, 'Play')).toBeVisible();
    await button(page, 'Send voice note').click();
    await expect
      .poll(latest)
      .toMatchObject({ attachments: [{ kind: 'voice' }] });
    await expect(composer(page)).toBeVisible();
  });

  test('goes off behind a screen or a menu, and lets nothing play', async ({
    kith,
  }) => {
    const { ben, chat, page } = await inChat(kith);
    const { id } = await upload(ben, 'voice', silence(5000));
    await ben.say(chat, { attachmentIds: [id] });
    const on = await watchMicrophones(page);
    await record(page);
    await button(page, 'Play').click();
    await expect(seen(page, /Stop recording to play/)).toBeVisible();
    await expect(button(page, 'Pause')).toBeHidden();

    await choose(page, 'Picnic at noon', 'Edit');
    await expect(composer(page)).toHaveValue('Picnic at noon');
    await expect.poll(on).toBe(0);
    await button(page, 'Cancel edit').click();
    await expect(button(page, 'Play')).toHaveCount(2);
    await button(page, 'Discard voice note').click();

    await record(page);
    await button(page, /^Family/).click();
    await expect.poll(on).toBe(0);
  });

  test('takes a double tap for one', async ({ kith }) => {
    const { ben, chat, page } = await inChat(kith);
    const on = await watchMicrophones(page);
    await button(page, 'Record a voice note').dblclick({ delay: 80 });
    await longEnough(page);
    await button(page, 'Send voice note').dblclick({ delay: 120 });
    await expect(button(page, 'Record a voice note')).toBeVisible();
    await expect.poll(on).toBe(0);
    const notes = async () =>
      (await ben.messages(chat)).flatMap(one => one.attachments);
    await expect.poll(notes).toHaveLength(1);
    expect((await notes())[0].durationMs).toBeGreaterThan(1000);
  });

  test('is named when it is refused', async ({ kith }) => {
    const { page } = await inChat(kith);
    await page.evaluate(() => {
      navigator.mediaDevices.getUserMedia = () =>
        Promise.reject(new DOMException('', 'NotAllowedError'));
    });
    await button(page, 'Record a voice note').click();
    await expect(seen(page, /may not use the microphone/)).toBeVisible();
  });
});

test('Enter in the very moment of the last key sends all that was typed', async ({
  kith,
}) => {
  const { page, latest } = await inChat(kith);
  await composer(page).fill('See you');
  await composer(page).evaluate(box => {
    document.execCommand('insertText', false, ' there');
    const enter = { key: 'Enter', bubbles: true, cancelable: true };
    box.dispatchEvent(new KeyboardEvent('keydown', enter));
  });
  await expect.poll(async () => (await latest()).text).toBe('See you there');
  await expect(composer(page)).toHaveValue('');
});

test('typing in the middle keeps the caret there, also for an emoji', async ({
  kith,
}) => {
  const { page } = await inChat(kith);
  await composer(page).pressSequentially('ad');
  await composer(page).press('ArrowLeft');
  await composer(page).pressSequentially('bc');
  await button(page, 'Emoji').click();
  await answer(page, '🥳');
  await expect(composer(page)).toBeFocused();
  await page.keyboard.type('!');
  await expect(composer(page)).toHaveValue('abc🥳!d');
});
