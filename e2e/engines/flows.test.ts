import { writeFileSync } from 'node:fs';
import { Key } from 'selenium-webdriver';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { photo } from '../../server/src/media/testing/fixtures';
import { Person } from '../../server/src/testing/client';
import { startKith } from '../../server/src/testing/command';
import { scratchFolder } from '../../server/src/testing/processes';
import { ENGINES, startEngine } from './engines';
import { Tab } from './tab';

const CODE = '123456';
const COMPOSER = 'textarea[aria-label=Message]';
const PHOTO = `${scratchFolder('photo')}/beach.jpg`;
let server;
let phones = 0;

const person = (name: string) =>
  Person.signIn(server.url, name, `+1202555010${phones++}`, CODE);

beforeAll(async () => {
  writeFileSync(PHOTO, await photo());
  server = await startKith(['--stand-in', '--reserve-mb=0']);
});
afterAll(() => server.stop());

// Each test goes on from the one before, as a browser takes seconds to start.
describe.each(Object.keys(ENGINES))('%s', (name: any) => {
  let engine, tab: Tab, ana, ben, chat;
  const openChat = () => tab.browser.get(`${server.url}/app/chat/${chat.id}`);
  const carried = async () =>
    (await ben.messages(chat)).flatMap(message => message.attachments);

  beforeAll(async () => {
    [ana, ben] = [await person('Ana'), await person('Ben')];
    await ana.save(ben);
    await ben.save(ana);
    chat = await ben.direct(ana);
    await ben.say(chat, 'Show me the beach');
    engine = await startEngine(name);
    tab = new Tab(engine.browser);
  });

  afterAll(async () => {
    ana.close();
    ben.close();
    await engine?.stop();
  });

  test('a person signs in', async () => {
    await tab.browser.get(`${server.url}/app/`);
    await tab.type('[aria-label="Phone number"]', ana.phone, Key.ENTER);
    await tab.type('[autocomplete=one-time-code]', CODE);
    await tab.shows('Show me the beach');
  });

  test('they chat, and the composer grows with wrapped text', async () => {
    await openChat();
    const oneLine = await tab.read(COMPOSER, 'offsetHeight');
    const words = 'On my way to the water with everyone. '.repeat(5).trim();
    await tab.type(COMPOSER, words);
    await expect
      .poll(() => tab.read(COMPOSER, 'offsetHeight'))
      .toBeGreaterThan(oneLine);
    expect(await tab.read(COMPOSER, 'scrollTop')).toBe(0);
    await tab.tap('Send');
    await expect.poll(() => ben.texts(chat)).toContain(words);
    await ben.say(chat, 'See you there');
    await tab.shows('See you there');
  });

  test('they send a photo, and see it', async () => {
    await tab.attach('Photos', PHOTO);
    await tab.type('[aria-label=Caption]', 'At the beach');
    await tab.tap('Send');
    await expect.poll(carried).toMatchObject([{ kind: 'photo' }]);
    await expect
      .poll(() => tab.read('article img', 'naturalWidth'))
      .toBeGreaterThan(0);
  });

  test('they record a voice note, send it and play it', async () => {
    await tab.tap('Record a voice note');
    await expect
      .poll(() => tab.read('[role=timer]', 'textContent'))
      .toMatch(/0:(0[3-9]|[1-5])/);
    await tab.tap('Send voice note');
    await expect.poll(carried).toHaveLength(2);
    const note = (await carried()).find(({ kind }) => kind === 'voice');
    expect(note.durationMs).toBeGreaterThan(1000);

    await openChat();
    await tab.tap('Play');
    await expect
      .poll(() => tab.read('[role=slider]', 'getAttribute("aria-valuenow")'))
      .not.toBe('0');
  });

  test('they scroll into the past, and no new row moves what they read', async () => {
    // Or the page might keep the group as it stood before it was read.
    await tab.browser.get('about:blank');
    const group = await ben.group('Notes', [ana]);
    const notes = [];
    for (let n = 1; n <= 150; n++) {
      notes.push(await ben.say(group, `note ${n}`));
    }
    await ana.read(notes.at(-1));
    await tab.browser.get(`${server.url}/app/chat/${group.id}`);
    await tab.shows('note 150');
    const row = `[...document.querySelectorAll('article span')].find(one => one.textContent === arguments[0])`;
    const topOf = (text: string) =>
      tab.run(`${row}?.getBoundingClientRect().top ?? -1`, text);
    const scrollUp = () =>
      tab.run(
        `document.querySelector('[data-testid=thread] > div').scrollBy(0, -100)`,
      );
    await expect
      .poll(() => scrollUp().then(() => topOf('note 80')), { timeout: 90_000 })
      .toBeGreaterThan(150);

    const before = await topOf('note 80');
    const text = 'Taller\nby\nthree\nlines';
    await ben.call('editMessage', { params: notes[104], body: { text } });
    await expect.poll(() => topOf(text)).toBeGreaterThan(0);
    expect(Math.abs((await topOf('note 80')) - before)).toBeLessThan(2);
  });
});
