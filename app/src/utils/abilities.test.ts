import fc from 'fast-check';
import { abilitiesOf, ANSWERS } from './abilities';

const devices = fc.record({
  system: fc.constantFrom('android', 'ios', 'web'),
  permission: fc.constantFrom('granted', 'denied', 'unasked', 'unsupported'),
  checksAllowed: fc.boolean(),
  batteryExempt: fc.boolean(),
  stayConnected: fc.boolean(),
});

test('only an Android phone that is fully set up is promised news off the screen', () => {
  fc.assert(
    fc.property(devices, facts => {
      const { open, away, closed } = abilitiesOf(facts);
      const granted = facts.permission === 'granted';
      const ready =
        granted &&
        facts.system === 'android' &&
        facts.checksAllowed &&
        facts.batteryExempt &&
        facts.stayConnected;
      expect(ANSWERS[open][0]).toBe(granted ? 'yes' : 'no');
      for (const answer of [away, closed]) {
        expect(ANSWERS[answer][0] === 'yes').toBe(ready);
        if (!granted) expect(ANSWERS[answer][0]).toBe('no');
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
