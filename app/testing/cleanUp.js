const { rmSync } = require('node:fs');

// The fake file system may be loaded in the middle of a test, too late for a hook.
globalThis.foldersToRemove = [];

// A frame that is drawn after a file's last test would fail the whole run.
let over = false;
globalThis.requestAnimationFrame = draw =>
  setTimeout(() => over || draw(Date.now()), 0);

afterAll(() => {
  over = true;
  for (const folder of globalThis.foldersToRemove) {
    rmSync(folder, { recursive: true, force: true });
  }
});
