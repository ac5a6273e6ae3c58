import { expect, onTestFinished, test, vi } from 'vitest';
import { MailServer } from '../../server/src/testing/mailServer';
import { useBacking } from './backing';

const backing = useBacking();

test('each reminder leaves once, whichever server took the message', async () => {
  const smtp = await new MailServer().start();
  onTestFinished(async () => void (await smtp.stop()));
  const { ana, ben, cy, dee } = await backing.twoServers(backing.redis.url, [
    `--smtp-url=${smtp.url}`,
    '--mail-from=kith@example.org',
  ]);
  const group = await ana.group('Family', [ben, cy, dee]);
  const addresses = [await smtp.enrol(ben, 2), await smtp.enrol(cy, 2)];
  const lateAddress = await smtp.enrol(dee, 8);
  await ana.say(group, 'Picnic?');

  await vi.waitFor(
    () => expect(smtp.remindersTo(lateAddress)).toHaveLength(1),
    40_000,
  );
  expect(addresses.map(one => smtp.remindersTo(one).length)).toEqual([1, 1]);
});
