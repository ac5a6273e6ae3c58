import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { type AddressInfo, connect, createServer, type Server } from 'node:net';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { photo } from '../../server/src/media/testing/fixtures';
import { Person } from '../../server/src/testing/client';
import { KITH, startKith } from '../../server/src/testing/command';
import { MailServer } from '../../server/src/testing/mailServer';
import { scratchFolder } from '../../server/src/testing/processes';
import {
  attach,
  attachAndSend,
  downloadedBy,
  named,
  recordWebm,
} from '../support/attachments';
import { test as base, expect, freshPhone } from '../support/fixtures';
import { giveKeys } from '../support/keys';
import { answer, button, seen } from '../support/locators';
import { bubble, choose, composer, mark, write } from './conversation/locators';

/** In every text, file name and file. `OPEN` is said before the seal, to show that the search for it works. */
const WORD = 'zanzibar';
const OPEN = 'timbuktu';

const dataDir = scratchFolder('sealed');
const smtp = new MailServer();
const reports: string[] = [];
const traffic: Buffer[][] = [];
let logOf: () => string;

const sentry = createHttpServer(async (request, reply) => {
  reports.push(await text(request));
  reply.setHeader('access-control-allow-origin', '*').end('{}');
});

async function portOf(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

/** A way to the server that keeps every byte that is sent to it. It can send back only what it was sent. */
const tapTo = (url: string) =>
  createServer(near => {
    const far = connect(Number(new URL(url).port), '127.0.0.1');
    const sent: Buffer[] = [];
    traffic.push(sent);
    near.on('data', bytes => sent.push(bytes));
    near.pipe(far).pipe(near);
    near.on('error', () => far.destroy());
    far.on('error', () => near.destroy());
  });

const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
    async ({}, use) => {
      await smtp.start();
      const server = await startKith([
        `--data=${dataDir}`,
        '--reserve-mb=0',
        '--limits=codeResend=9/60',
        '--log-level=debug',
        `--smtp-url=${smtp.url}`,
        '--mail-from=kith@example.org',
        `--sentry-dsn=http://key@127.0.0.1:${await portOf(sentry)}/1`,
      ]);
      const lines: string[] = [];
      server.listen(line => lines.push(line));
      logOf = () => lines.join('');
      const tap = tapTo(server.url);
      await use({ url: `http://127.0.0.1:${await portOf(tap)}` } as never);
      await server.stop();
      await smtp.stop();
      sentry.close();
      tap.close();
    },
    { scope: 'worker' },
  ],
});

const bytesIn = (folder: string) =>
  Buffer.concat(
    readdirSync(folder, { recursive: true, withFileTypes: true })
      .filter(one => one.isFile())
      .map(one => readFileSync(join(one.parentPath, one.name))),
  );

const command = (...words: string[]) =>
  promisify(execFile)(process.execPath, [KITH, ...words, `--data=${dataDir}`]);

/** A server that keeps its data on disk takes no fixed code. */
const codeFor = async (phone: string) =>
  /\b\d{6}\b/.exec((await command('code', phone)).stdout)[0];

async function personOn(kith, name: string) {
  const phone = freshPhone();
  return Person.signIn(kith.url, name, phone, await codeFor(phone));
}

async function joining(kith, name: string) {
  const person = await personOn(kith, name);
  const { phone } = person;
  const page: Page = await kith.open(null);
  await page.getByLabel('Phone number').fill(phone);
  await button(page, 'Send code').click();
  const digits = page.getByLabel('Six-digit code');
  await digits.waitFor();
  await digits.fill(await codeFor(phone));
  await page.getByRole('tablist').waitFor();
  return [person, page] as const;
}

const shows = (page: Page, said: string | RegExp) =>
  expect(page.getByText(said).filter({ visible: true }).first()).toBeVisible();

test('after every feature in a sealed group, nothing of it is on the server or on its way there', async ({
  kith,
}) => {
  test.slow();
  const [[ana, anas], [ben, bens], cy, di] = await Promise.all([
    joining(kith, 'Ana'),
    joining(kith, 'Ben'),
    personOn(kith, 'Cy'),
    personOn(kith, 'Di'),
  ]);
  await Promise.all([ana.save(ben, cy), ben.save(ana), cy.save(ana)]);
  await Promise.all([cy, di].map(giveKeys));
  const chat = await ana.group('Trip', [ben]);
  const path = `./chat/${chat.id}`;
  const wish = await ana.call('createWish', {
    body: { title: 'Kite', visibility: 'circle' },
  });
  const email = await smtp.enrol(ben, 2);
  for (const page of [anas, bens]) {
    // On the wire these are masked.
    page.on('websocket', socket => {
      socket.on('framesent', ({ payload }) =>
        traffic.push([Buffer.from(payload)]),
      );
    });
  }
  await expect
    .poll(async () => (await ben.call('getOwnKeys')).identity)
    .toBeTruthy();
  await Promise.all([anas.goto(path), bens.goto(path)]);
  await write(anas, OPEN);
  await shows(bens, OPEN);
  await button(anas, 'Chat options').click();
  await answer(anas, 'Seal this chat');
  await answer(anas, 'Seal');
  await shows(bens, /sealed this chat/);
  await ana.call('updateGroup', {
    params: chat,
    body: { disappearAfter: 86_400 },
  });

  await test.step('texts and all that is done to them', async () => {
    await anas.context().setOffline(true);
    await write(anas, `${WORD} one`);
    await anas.context().setOffline(false);
    await choose(bens, `${WORD} one`, 'React with ❤️');
    await choose(bens, `${WORD} one`, 'Pin');
    await choose(bens, `${WORD} one`, 'Save');
    await choose(bens, `${WORD} one`, 'Quote');
    await write(bens, `@Ana see https://${WORD}.example.com/`);
    await choose(anas, `${WORD} one`, 'Edit');
    await composer(anas).fill(`${WORD} two`);
    await button(anas, 'Save edit').click();
    await shows(bens, `${WORD} two`);
    await choose(bens, `${WORD} two`, 'Forward');
    await bens
      .getByRole('dialog')
      .getByRole('checkbox', { name: /Trip/ })
      .click();
    await button(bens, /^Send to/).click();
    await shows(anas, 'Forwarded');

    await button(anas, 'Attach').click();
    await answer(anas, 'Poll');
    for (const name of ['Question', 'Option 1', 'Option 2']) {
      await anas.getByRole('textbox', { name }).fill(`${name} ${WORD}`);
    }
    await button(anas, 'Send poll').click();
    await bens.getByRole('radio', { name: /^Option 2/ }).click();
    await expect(anas.getByRole('radio', { name: /1 vote$/ })).toBeVisible();
  });

  await test.step('members come and go, and one is blocked', async () => {
    const info = `./group/${chat.id}`;
    const readers = async () =>
      (await ana.call('listRosters', { params: chat, query: {} })).rosters
        .at(-1)
        .roster.members.map(one => one.userId)
        .sort();
    const readBy = (...people: Person[]) =>
      expect.poll(readers).toEqual(people.map(one => one.id).sort());
    await anas.goto(info);
    await button(anas, 'Add members').click();
    await anas.getByRole('checkbox', { name: 'Cy' }).click();
    await button(anas, 'Add (1)').click();
    await readBy(ana, ben, cy);
    await write(bens, `${WORD} for Cy`);
    await expect(mark(bens, `${WORD} for Cy`, 'Sent')).toBeVisible();
    await button(anas, 'Cy').click();
    await answer(anas, 'Remove from group');
    await answer(anas, 'Remove');
    await readBy(ana, ben);

    const { code } = await ana.call('createInvite', { params: chat });
    await di.call('applyToJoin', { params: { code } });
    await anas.goto(`${info}/invite`);
    await button(anas, 'Approve Di').click();
    await readBy(ana, ben, di);

    await anas.goto(path);
    const params = { userId: ben.id };
    await ana.call('block', { params });
    await write(bens, `${WORD} while blocked`);
    await expect(mark(bens, `${WORD} while blocked`, 'Sent')).toBeVisible();
    await shows(anas, /from a blocked person/);
    await ana.call('unblock', { params });
    await ana.save(ben);
    await shows(anas, `${WORD} while blocked`);
    await di.call('removeMember', { params: { ...chat, userId: di.id } });
    await composer(bens).fill(`A draft of ${WORD}`);
  });

  const picture = await photo();
  const video = await recordWebm(anas);
  const file = Buffer.concat([Buffer.from(WORD), randomBytes(5 * 2 ** 20)]);
  await test.step('files', async () => {
    await attach(anas, 'Photos', [named(`${WORD}.jpg`, 'image/jpeg', picture)]);
    await anas.getByLabel('Caption').fill(`Dawn in ${WORD}`);
    await answer(anas, 'Send');
    await expect(bubble(bens, `Dawn in ${WORD}`)).toBeVisible();
    await attachAndSend(anas, 'Videos', [
      named(`${WORD}.webm`, 'video/webm', video),
    ]);
    await attachAndSend(anas, 'Files', [
      named(`${WORD}.bin`, 'application/octet-stream', file),
    ]);
    await button(anas, 'Record a voice note').click();
    await expect(anas.getByRole('timer')).toHaveText(/0:(0[2-9]|[1-5])/);
    await button(anas, 'Send voice note').click();
    await expect
      .poll(
        async () =>
          (await ben.messages(chat)).filter(one => one.attachments.length),
        { timeout: 60_000 },
      )
      .toHaveLength(4);
    await bens.goto(`${path}/shared`);
    await button(bens, /^Photo/).click();
    await shows(bens, / of 2$/);
    await answer(bens, 'Close');
    await bens.getByRole('radio', { name: 'Files' }).click();
    await shows(bens, `${WORD}.bin`);
    await bens.getByRole('radio', { name: 'Links' }).click();
    await shows(bens, `${WORD}.example.com`);
  });

  await test.step('search, a reminder, an export and a crash', async () => {
    await button(anas, 'Chat options').click();
    await answer(anas, 'Search in chat');
    await shows(anas, /stays on this device/);
    await anas.getByRole('searchbox').fill(`${WORD} dawn`);
    await expect(button(anas, /^Trip.*Dawn/)).toBeVisible();
    await anas.getByRole('searchbox').fill(WORD);
    await expect(button(anas, /^Trip.*two/)).toHaveCount(2);
    await anas.evaluate(
      `onerror('Boom', location.href, 1, 1, new Error('Boom in /media/${WORD}.jpg'))`,
    );
    await expect.poll(() => reports.join()).toContain('Boom');

    await bens.goto('./settings');
    const zip = await downloadedBy(bens, /^Export sealed chats/);
    const exported = Object.entries(unzipSync(zip.bytes)).map(
      ([name, bytes]) => ({ name, bytes: Buffer.from(bytes) }),
    );
    const ending = (end: string) =>
      exported.find(one => one.name.endsWith(end)).bytes;
    expect(ending(`${WORD}.bin`).equals(file)).toBe(true);
    expect(ending('Trip.html').toString()).toContain(`Dawn in ${WORD}`);
    expect(exported.filter(one => one.name.startsWith('media/'))).toHaveLength(
      4,
    );
    await bens.close();

    await anas.goto(`./wish/${wish.id}`);
    await button(anas, 'Hint').click();
    await anas.getByRole('checkbox', { name: 'Trip' }).click();
    await button(anas, /^Send/).click();
    await expect(seen(anas, 'Your hint is on its way')).toBeVisible();
    await expect
      .poll(() => smtp.remindersTo(email).length, { timeout: 60_000 })
      .toBeGreaterThan(0);
  });

  const backup = join(scratchFolder('backups'), 'today');
  await command('backup', backup);
  // Deleting the account erases much of it.
  const data = bytesIn(dataDir);
  expect(readdirSync(dataDir)).toContainEqual(expect.stringMatching(/-wal$/));
  await anas.goto('./settings');
  await button(anas, 'Delete account').click();
  await answer(anas, 'Delete my account');
  await expect(anas.getByLabel('Phone number')).toBeVisible();

  const places = {
    data: Buffer.concat([data, bytesIn(dataDir)]),
    backup: bytesIn(backup),
    traffic: Buffer.concat(traffic.flat()),
    logs: Buffer.from(logOf()),
    mail: Buffer.from(JSON.stringify(smtp.mails)),
    reports: Buffer.from(reports.join()),
  };
  const holding = (part: string | Buffer) =>
    Object.keys(places).filter(name => places[name].includes(part));
  expect(holding(OPEN)).toEqual(
    expect.arrayContaining(['data', 'backup', 'traffic']),
  );
  expect(places.traffic.length).toBeGreaterThan(file.length);
  const middles = [picture, video, file].map(bytes =>
    bytes.subarray(bytes.length >> 1).subarray(0, 24),
  );
  const kinds = ['❤️', 'image/jpeg', 'video/webm', 'audio/mpeg', 'WEBPVP8'];
  for (const part of [WORD, ...kinds, ...middles]) {
    expect(holding(part), `${part}`).toEqual([]);
  }
});
