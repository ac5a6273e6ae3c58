import { execFileSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';
import { afterEach, expect } from 'vitest';
import { openChat } from '../../../app/src/redux/features/messages/messageThunks';
import type { Platform } from '../../../app/src/services/platform';
import { issueCode } from '../../../server/src/accounts/codes';
import { tempFolder } from '../../../server/src/cli/testing/kith';
import type { Person } from '../../../server/src/testing/client';
import { useServer } from '../../../server/src/testing/server';
import { eventually } from './agreement';
import { Device } from './device';
import { Wire } from './wire';

const UNLIMITED = { points: 1_000_000, seconds: 1 };

/** A device with a link of its own. */
class Phone extends Device {
  constructor(
    readonly wire: Wire,
    overrides?: Partial<Platform>,
  ) {
    super(wire.url, overrides);
  }

  setAirplaneMode(on: boolean) {
    this.wire.set(on ? 'down' : 'up');
    this.online.set(!on);
  }

  synced() {
    return eventually(() =>
      expect(this.state.connection.status).toBe('online'),
    );
  }

  /** Answers the function that closes it. */
  async open(chat: { id: string }) {
    const close = this.dispatch(openChat(chat.id));
    await eventually(() => expect(this.thread(chat).status).toBe('ready'));
    return close;
  }

  shows(chat: { id: string }, texts: (string | null)[]) {
    return eventually(() => expect(this.texts(chat)).toEqual(texts));
  }

  hasSentAll() {
    return eventually(() => expect(this.outbox).toEqual([]));
  }
}

/** The real server, and phones that are put away after each test. */
export function useWorld(rates: object = { messages: UNLIMITED }) {
  const server = useServer({ rates } as any);
  const phones: Phone[] = [];

  function putAway() {
    for (const phone of phones.splice(0)) {
      phone.kill();
      phone.wire.close();
    }
  }
  afterEach(putAway);

  async function newPhone(overrides?: Partial<Platform>) {
    const phone = new Phone(await new Wire(server.url).open(), overrides);
    phones.push(phone);
    return phone;
  }

  async function signIn(phone: Phone, { phone: number }: Person) {
    await phone.signIn(number, await issueCode(server.ctx, number));
    await phone.synced();
    return phone;
  }

  return {
    server,
    newPhone,
    signIn,
    phoneOf: async (person: Person, overrides?: Partial<Platform>) =>
      signIn(await (await newPhone(overrides)).start(), person),
    /** Copies the data folder as a VM snapshot would, and answers what puts it back. */
    async snapshotData() {
      const [{ dataDir }, copy] = [server.config, tempFolder()];
      // With the connection in hand, nothing is being written. A copy from this process would drop its locks.
      await server.ctx.db
        .connection()
        .execute(async () => execFileSync('cp', ['-a', `${dataDir}/.`, copy]));
      return async () => {
        await server.ctx.close();
        rmSync(dataDir, { recursive: true });
        cpSync(copy, dataDir, { recursive: true });
        await server.restart();
      };
    },
    async pair() {
      const [ana, ben] = await server.family('Ana', 'Ben');
      return { ana, ben, chat: await ana.direct(ben) };
    },
  };
}
