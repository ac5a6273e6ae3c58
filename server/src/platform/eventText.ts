// An event's payload is turned into JSON where it is made, which for messages is
// the writing thread. Text passes between threads far quicker than objects do.
import { Decoder, Encoder, type Packet, PacketType } from 'socket.io-parser';

/** A payload as JSON. No event's own payload is a string. */
export type EventText<Payload = unknown> = string & { readonly of?: Payload };

export const eventText = <Payload>(payload: Payload): EventText<Payload> =>
  JSON.stringify(payload);

class EventTextEncoder extends Encoder {
  override encode(packet: Packet): unknown[] {
    const [event, payload] =
      packet.type === PacketType.EVENT ? packet.data : [];
    return typeof payload === 'string'
      ? [`${packet.type}["${event}",${payload}]`]
      : super.encode(packet);
  }
}

/** Socket.IO's own format, for payloads that may be `EventText` already. */
export const eventTextParser = { Encoder: EventTextEncoder, Decoder };
