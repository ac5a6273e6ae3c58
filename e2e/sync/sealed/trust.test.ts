import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  merged,
  NO_ROSTER,
  taken,
} from '../../../app/src/redux/features/sealing/trust';

const names = (least = 0) =>
  fc.uniqueArray(fc.constantFrom('a', 'b', 'c'), { minLength: least });
const rows = <T>(row: fc.Arbitrary<T>) =>
  fc.dictionary(fc.constantFrom('x', 'y'), row);
const trusts = fc.record({
  pins: rows(fc.record({ identities: names(1), verified: fc.boolean() })),
  chats: rows(
    fc
      .record({ memberIds: names(), rosterIds: names(), changes: fc.nat(3) })
      .map(row => ({ ...NO_ROSTER, ...row })),
  ),
  choices: fc.constant({}),
});
const SEEDED = { seed: 1, numRuns: 300 };

test("no vault takes a pin's keys away, or changes a chat that the device follows", () => {
  fc.assert(
    fc.property(trusts, trusts, (own, vault) => {
      const { pins, chats } = taken(own, vault);
      for (const [id, pin] of Object.entries(own.pins)) {
        expect(pins[id].identities).toEqual(
          expect.arrayContaining(pin.identities),
        );
      }
      for (const [id, chat] of Object.entries(own.chats)) {
        if (chat.rosterIds.length > 0) expect(chats[id]).toBe(chat);
      }
    }),
    SEEDED,
  );
});

test('devices that differ stop writing the vault', () => {
  fc.assert(
    fc.property(trusts, trusts, trusts, (one, other, vault) => {
      const devices = [one, other];
      const round = () =>
        devices.map((own, at) => {
          devices[at] = taken(own, vault);
          return (vault = merged(devices[at], vault));
        });
      const [, settled] = round();
      expect(round()).toEqual([settled, settled]);
    }),
    SEEDED,
  );
});
