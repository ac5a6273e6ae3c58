// The stand-in with a sample family. Flags go on to `kith serve`.
import { STAND_IN_CODE } from '../../server/src/platform/sms';
import { Service } from '../../server/src/testing/processes';
import { KITH } from '../../server/src/testing/command';
import { addFamily, FAMILY } from './family';

const RUNNING = /running at (\S+)\/app\/\n/;

const server = new Service(
  [process.execPath, KITH, 'serve', '--stand-in', ...process.argv.slice(2)],
  RUNNING,
  { quit: 'SIGTERM' },
);
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void server.stop().then(() => process.exit()));
}
await server.start().catch(() => {
  console.error(server.output.trim());
  process.exit(1);
});
const [, url] = RUNNING.exec(server.output);
await addFamily(url);

console.log(`Kith is running at ${url}/app/`);
console.log(
  `Sign in with the code ${STAND_IN_CODE}, as one of these. A private window can be another.`,
);
for (const [name, phone] of Object.entries(FAMILY)) {
  console.log(`  ${phone}  ${name}`);
}
console.log('Ctrl-C stops it, and nothing is kept.');
