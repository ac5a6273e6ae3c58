import fc from 'fast-check';
import { Encoder, PacketType } from 'socket.io-parser';
import { expect, test } from 'vitest';
import { eventText, eventTextParser } from './eventText';

test('a payload goes out the same as text and as an object, and as Socket.IO writes it', () =>
  fc.assert(
    fc.property(fc.dictionary(fc.string(), fc.jsonValue()), payload => {
      const packetOf = (data: unknown) => ({
        type: PacketType.EVENT,
        nsp: '/',
        data: ['message.new', data],
      });
      const ours = new eventTextParser.Encoder();
      const expected = new Encoder().encode(packetOf(payload));
      expect(ours.encode(packetOf(eventText(payload)))).toEqual(expected);
      expect(ours.encode(packetOf(payload))).toEqual(expected);
    }),
    { seed: 1 },
  ));
