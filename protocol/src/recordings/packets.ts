import { EncodedPacketSink, type InputTrack } from 'mediabunny';

/** The index of a video is held in memory. This is over four hours at 60 frames a second. */
const MAX_PACKETS = 1_000_000;

/** Gaps included, since a copy fills those with silence. Each takes a byte or more. */
async function uncompressedSamplesOf(track: InputTrack): Promise<number> {
  if (!track.isAudioTrack()) return 0;
  if (!(await track.getCodec())?.startsWith('pcm')) return 0;
  const start = await track.getFirstTimestamp();
  const seconds = (await track.computeDuration()) - start;
  const channels = await track.getNumberOfChannels();
  return seconds * channels * (await track.getSampleRate());
}

/**
 * Throws if a track is empty or too long, or claims more than its file holds:
 * a small file could otherwise be copied into one that fills the disk.
 */
export async function countPackets(track: InputTrack): Promise<number> {
  const sink = new EncodedPacketSink(track);
  const unread = { metadataOnly: true };
  let count = 0;
  let bytes = 0;
  // The library's own count is slower, and passes any limit if the packets take no time.
  let packet = await sink.getFirstPacket(unread);
  while (packet && ++count < MAX_PACKETS) {
    bytes += packet.byteLength;
    packet = await sink.getNextPacket(packet, unread);
  }
  if (count === 0 || packet) throw new Error(`A track of ${count} packets`);
  const claimed = Math.max(bytes, await uncompressedSamplesOf(track));
  if (claimed > (await track.input.source.getSize())) {
    throw new Error('A track is larger than its file');
  }
  return count;
}
