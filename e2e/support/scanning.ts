import type { Locator, Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/full';

export { readBarcodes, writeBarcode } from 'zxing-wasm/full';

// Left alone, the library would fetch its WebAssembly from a CDN.
const wasm = createRequire(import.meta.url).resolve(
  'zxing-wasm/full/zxing_full.wasm',
);
prepareZXingModule({
  overrides: { wasmBinary: new Uint8Array(readFileSync(wasm)).buffer },
});

/** What a scanner reads off this part of the screen. */
export const qrTextOn = async (card: Locator) =>
  (await readBarcodes(await card.screenshot()))[0]?.text;

/** From now on the page's camera sees this picture. */
export const showToCamera = (page: Page, image: Uint8Array) =>
  page.evaluate(
    async bytes => {
      const picture = await createImageBitmap(
        new Blob([new Uint8Array(bytes)]),
      );
      const { width, height } = picture;
      const view = Object.assign(document.createElement('canvas'), {
        width,
        height,
      });
      setInterval(() => view.getContext('2d').drawImage(picture, 0, 0), 100);
      navigator.mediaDevices.getUserMedia = async () => view.captureStream();
    },
    [...image],
  );
