import { Decoder, Encoder, type Packet, PacketType } from 'socket.io-parser';

class JsonEncoder extends Encoder {
  override encode(packet: Packet): unknown[] {
    const { type, nsp, id } = packet;
    return type === PacketType.EVENT && nsp === '/' && id === undefined
      ? [`${type}${JSON.stringify(packet.data)}`]
      : super.encode(packet);
  }
}

/** Socket.IO's own format, without its search of each event for binary data: ours hold none. */
export const jsonParser = { Encoder: JsonEncoder, Decoder };
