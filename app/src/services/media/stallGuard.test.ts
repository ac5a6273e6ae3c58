import { UPLOAD_STALL_MS } from '@kith/protocol';
import { unlessStalled } from './stallGuard';

test('an upload times out on a stall, not for being slow', async () => {
  jest.useFakeTimers();
  const caller = { signal: new AbortController().signal, onProgress() {} };
  let transfer;
  const upload = unlessStalled(caller, given => {
    transfer = given;
    return new Promise((_, reject) => {
      given.signal.addEventListener('abort', reject);
    });
  });
  for (let sent = 1; sent < 10; sent++) {
    jest.advanceTimersByTime(UPLOAD_STALL_MS - 1);
    transfer.moved(sent, 100);
  }
  expect(transfer.signal.aborted).toBe(false);
  jest.advanceTimersByTime(UPLOAD_STALL_MS);
  await expect(upload).rejects.toMatchObject({ code: 'timeout' });
  jest.useRealTimers();
});
