import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { button, answer } from './locators';

export const named = (name: string, mimeType: string, buffer: Buffer) => ({
  name,
  mimeType,
  buffer,
});

/** Picks through the attach sheet, which then shows its preview. */
export async function attach(
  page: Page,
  source: string,
  files: ReturnType<typeof named>[] | string,
) {
  await button(page, 'Attach').click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('dialog').getByRole('button', { name: source }).click();
  await (await chooser).setFiles(files);
}

export async function attachAndSend(...picking: Parameters<typeof attach>) {
  await attach(...picking);
  await answer(picking[0], 'Send');
  await picking[0].getByRole('dialog').waitFor({ state: 'detached' });
}

/** Call it before picking, which starts a photo's upload. Answers what lets them through. */
export async function holdUploads(page: Page) {
  let letThrough!: () => void;
  const held = new Promise<void>(resolve => (letThrough = resolve));
  await page.route('**/uploads', route => held.then(() => route.continue()));
  return letThrough;
}

export async function downloadedBy(page: Page, name: string | RegExp) {
  const starting = page.waitForEvent('download');
  await button(page, name).click();
  const download = await starting;
  return {
    name: download.suggestedFilename(),
    bytes: readFileSync(await download.path()),
  };
}

/** A video that really plays, recorded by the browser itself. */
export async function recordWebm(page: Page) {
  const bytes = await page.evaluate(async () => {
    const stream = await navigator.mediaDevices.getUserMedia({
      video: { width: 320, height: 240 },
    });
    const recorder = new MediaRecorder(stream, {
      mimeType: 'video/webm;codecs=vp8',
    });
    const parts: Blob[] = [];
    await new Promise(resolve => {
      recorder.ondataavailable = ({ data }) => {
        if (data.size > 0 && parts.push(data) === 6) recorder.stop();
      };
      recorder.onstop = resolve;
      recorder.start(250);
    });
    stream.getTracks().forEach(track => track.stop());
    return [...new Uint8Array(await new Blob(parts).arrayBuffer())];
  });
  return Buffer.from(bytes);
}

/** The paths of a page's requests that match, as they are made. */
export function watchRequests(page: Page, pattern: RegExp) {
  const paths: string[] = [];
  page.on('request', request => {
    const { pathname } = new URL(request.url());
    if (pattern.test(pathname)) paths.push(pathname);
  });
  return paths;
}
