// The app's real outbox and catch-up against real servers that keep being killed.
// FAULTS_SCALE=0.1 runs a tenth of the messages and faults.
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import {
  scratchFolder,
  type Service,
} from '../../server/src/testing/processes';
import { type Reachable, startKith } from '../../server/src/testing/command';
import { startPostgres, startRedis } from '../cluster/services';
import { type Member, signUp } from './clients';
import { tally } from './tally';

const SCALE = Number(process.env.FAULTS_SCALE ?? 1);
const CLIENTS = 50;
const EACH = Math.ceil((20_000 * SCALE) / CLIENTS);
const KILLS = Math.ceil(20 * SCALE);
/** The run fails if no message gets through for this long. */
const STALL_MS = 120_000;

const LIMITS = ['codeResend', 'codesPerAddress', 'messages']
  .map(name => `${name}=100000/1`)
  .join();

interface Rig {
  servers: Reachable[];
  /** One is restarted after each kill, in turn. */
  stores: Service[];
}

const serveFrom = (folder: string, ...flags: string[]) =>
  startKith([`--data=${folder}`, `--limits=${LIMITS}`, ...flags]);

const RIGS: Record<string, () => Promise<Rig>> = {
  SQLite: async () => ({
    servers: [await serveFrom(scratchFolder('faults'))],
    stores: [],
  }),
  async PostgreSQL() {
    const [postgres, redis] = [await startPostgres(), await startRedis()];
    const folder = scratchFolder('faults');
    const shared = [
      `--database-url=${postgres.url}`,
      `--redis-url=${redis.url}`,
    ];
    const first = await serveFrom(folder, ...shared);
    const secret = `--secret-file=${join(folder, 'secret')}`;
    const second = await serveFrom(folder, ...shared, secret);
    return { servers: [first, second], stores: [redis, postgres] };
  },
};

const BREAKS = ['down', 'stalled', 'deaf'] as const;

/** Each round breaks a fifth of the links, kills a server and reopens two apps. */
async function causeFaults({ servers, stores }: Rig, members: Member[]) {
  const written = () =>
    members.reduce((sum, one) => sum + one.written.length, 0);
  const rounds = KILLS + 1;
  async function reach(round: number) {
    for (
      const since = Date.now();
      written() < (CLIENTS * EACH * round) / rounds;
    ) {
      if (Date.now() - since > STALL_MS) throw new Error('Sending has stalled');
      await pause(5);
    }
  }

  for (let round = 1; round <= KILLS; round++) {
    const unlucky = members.filter((_, at) => at % 5 === round % 5);
    await reach(round - 0.25);
    unlucky.forEach(({ wire }, at) => wire.set(BREAKS[at % BREAKS.length]));
    await Promise.race([reach(round), pause(3000)]);
    const server = servers[Math.floor(round / 2) % servers.length];
    await server.stop('SIGKILL');
    await server.start();
    unlucky.forEach(({ wire }) => wire.set('up'));
    unlucky.slice(0, 2).forEach(member => (member.restartDue = true));

    const store = stores[round % stores.length];
    await reach(round + 0.4);
    await store?.stop();
    await store?.start();
  }
  await reach(rounds);
}

async function run(name: string) {
  const rig = await RIGS[name]();
  const members = await signUp(rig.servers, CLIENTS);
  const began = Date.now();
  await Promise.all([
    causeFaults(rig, members),
    ...members.map(member => member.chatter(EACH)),
  ]);
  const { acked, lost, doubled, outOfOrder, unequal } = await tally(members);
  console.log(
    `${name}: ${CLIENTS} clients, ${KILLS} kills, ${Math.round((Date.now() - began) / 1000)} s.`,
    `Acked ${acked} of ${CLIENTS * EACH}, lost ${lost}, doubled ${doubled},`,
    `out of order ${outOfOrder}, devices unlike the server ${unequal}.`,
  );
  for (const { device, wire } of members) {
    device.kill();
    wire.close();
  }
  for (const service of [...rig.servers, ...rig.stores]) await service.stop();
  return (
    acked === CLIENTS * EACH && lost + doubled + outOfOrder + unequal === 0
  );
}

const asked = process.argv.slice(2);
let passed = true;
for (const name of asked.length > 0 ? asked : Object.keys(RIGS)) {
  passed = (await run(name)) && passed;
}
process.exit(passed ? 0 : 1);
