// The stand-in with a sample family. It takes the flags of `kith serve`.
import { STAND_IN_CODE } from '../../server/src/platform/sms';
import { FAMILY } from './people';
import { startDemo } from './server';

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => process.exit());
}
console.log('Writing the family’s last few weeks…');
const { url } = await startDemo(process.argv.slice(2)).catch(error => {
  console.error(error.message);
  process.exit(1);
});

console.log(`Kith is running at ${url}/app/`);
console.log(
  `Sign in with the code ${STAND_IN_CODE}, as one of these. A private window can be another.`,
);
for (const { name, phone } of Object.values(FAMILY).slice(0, 4)) {
  console.log(`  ${phone}  ${name}`);
}
console.log('Ctrl-C stops it, and nothing is kept.');
