import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { pathOf, SCRATCH, uriOf } from './device/localPaths';
import { outboxFiles } from './device/outboxFiles';
import { devicePlatform } from './devicePlatform';

test('a sign-in that is ended from elsewhere leaves unsent files, and no download', async () => {
  const download = `${SCRATCH}/kith-export.zip`;
  mkdirSync(SCRATCH, { recursive: true });
  writeFileSync(download, 'zip');
  const picked = { uri: uriOf(download), name: 'a.zip', mime: '', size: 3 };
  const key = await outboxFiles.keep(picked);
  const unsent = pathOf(await outboxFiles.previewUri(key));

  await devicePlatform.wipe({ files: false });
  expect([download, unsent].map(existsSync)).toEqual([false, true]);
  await devicePlatform.wipe({ files: true });
  expect(existsSync(unsent)).toBe(false);
});
