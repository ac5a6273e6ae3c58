import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The Chromium on the PATH, else Playwright's own, with a pretend camera and microphone. */
export const chromiumOptions = {
  executablePath: (process.env.PATH ?? '')
    .split(delimiter)
    .map(folder => join(folder, 'chromium'))
    .find(path => existsSync(path)),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
  ],
};
