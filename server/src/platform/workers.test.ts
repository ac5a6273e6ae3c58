import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { tempFolder } from '../cli/testing/kith';
import { openWorkers } from './workers';

const SLOW_TO_LOAD = `
  import { workerData as loaded } from 'node:worker_threads';
  Atomics.wait(loaded, 0, 0, 200);
  Atomics.store(loaded, 0, 1);
  export default task => task;
`;

function slowWorkers() {
  const filename = join(tempFolder(), 'slow.mjs');
  writeFileSync(filename, SLOW_TO_LOAD);
  const loaded = new Int32Array(new SharedArrayBuffer(4));
  const workers = openWorkers('slow', 1, { filename, workerData: loaded });
  return { workers, hasLoaded: () => loaded[0] === 1 };
}

test('closing lets a task finish', async () => {
  const { workers } = slowWorkers();
  const [answer] = await Promise.all([workers.run('echo'), workers.close()]);
  expect(answer).toBe('echo');
});

test('closing waits for a thread that is loading, even one with no task', async () => {
  const { workers, hasLoaded } = slowWorkers();
  const caller = new AbortController();
  const task = workers.run('echo', { signal: caller.signal });
  caller.abort();
  await expect(task).rejects.toThrow('aborted');
  await workers.close();
  expect(hasLoaded()).toBe(true);
});
