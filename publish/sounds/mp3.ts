import CodecParser from 'codec-parser';
import { MPEGDecoder } from 'mpg123-decoder';
import type { Stereo } from '../../src/sampler/trim';

/**
 * An MP3 is a sequence of packets, and can be cut short between any two. The format calls them
 * frames, but here a frame is one instant of sound.
 */
export const FRAMES_PER_PACKET = 1152;

/** Leaves out the Xing packet that comes first, which has no sound and states the uncut length. */
export function soundPacketsOf(mp3: Uint8Array): Uint8Array[] {
  const packets = new CodecParser('audio/mpeg', { enableFrameCRC32: false }).parseAll(mp3);
  return packets.slice(1).map((packet) => packet.data);
}

export async function decodeMp3(mp3: Uint8Array): Promise<Stereo> {
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const { channelData, errors } = decoder.decode(mp3);
  decoder.free();
  if (errors.length > 0) throw new Error(`An MP3 is damaged: ${errors[0]!.message}`);
  return [channelData[0]!, channelData[1]!];
}
