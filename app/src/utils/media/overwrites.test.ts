import fc from 'fast-check';
import { stretchesOf } from './overwrites';

test('the stretches spell what writing in place would leave', () => {
  const write = fc.tuple(fc.nat(30), fc.uint8Array({ minLength: 1 }));
  fc.assert(
    fc.property(fc.array(write), writes => {
      const file = [];
      for (const [position, bytes] of writes) {
        bytes.forEach((byte, at) => (file[position + at] = byte));
      }
      const log = writes.flatMap(([, bytes]) => [...bytes]);
      const stretches = stretchesOf(
        writes.map(([position, { length }]) => ({ position, length })),
      );
      expect(
        stretches.flatMap(({ from, length }) =>
          from === null
            ? Array(length).fill(0)
            : log.slice(from, from + length),
        ),
      ).toEqual(Array.from(file, byte => byte ?? 0));
    }),
    { seed: 1 },
  );
});
