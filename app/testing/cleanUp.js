const { rmSync } = require('node:fs');

// The fake file system may be loaded in the middle of a test, too late for a hook.
globalThis.foldersToRemove = [];

afterAll(() => {
  for (const folder of globalThis.foldersToRemove) {
    rmSync(folder, { recursive: true, force: true });
  }
});
