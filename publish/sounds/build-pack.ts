import { readFile } from 'node:fs/promises';
import { SAMPLE_RATE } from '../../src/sampler/pack';
import { measure, MEASURED_FRAMES } from './measure';
import { decodeMp3, FRAMES_PER_PACKET, soundPacketsOf } from './mp3';
import {
  CENTS_SHARP,
  LAYER_VELOCITIES,
  RECORDED_KEYS,
  recordingPath,
  secondsOf,
  type Layer,
  type Recipe,
} from './recipes';
import { writePack, type Recording } from './write-pack';

/** A fade over this share of a sample sounds like the string's own decay. */
const FADE_SHARE = 0.35;
/** Some decoders keep back the last packet or two. */
const SPARE_PACKETS = 2;

async function cutRecording(key: number, layer: Layer, seconds: number): Promise<Recording> {
  const packets = soundPacketsOf(await readFile(recordingPath(key, layer)));
  const upTo = (frames: number): Buffer =>
    Buffer.concat(packets.slice(0, Math.ceil(frames / FRAMES_PER_PACKET) + SPARE_PACKETS));

  const { firstFrame, ...measures } = measure(await decodeMp3(upTo(MEASURED_FRAMES)));
  const recordedFrames = (packets.length - SPARE_PACKETS) * FRAMES_PER_PACKET - firstFrame;
  const frameCount = Math.min(Math.round(seconds * SAMPLE_RATE), recordedFrames);
  return {
    ...measures,
    key,
    velocity: LAYER_VELOCITIES[layer],
    cents: CENTS_SHARP[key] ?? 0,
    frameCount,
    fadeFrames: Math.round(frameCount * FADE_SHARE),
    mp3: upTo(firstFrame + frameCount),
  };
}

/** Recordings are cut short and never encoded again, so they lose nothing and need no encoder. */
export async function buildPack(recipe: Recipe): Promise<Buffer> {
  const recordings: Recording[] = [];
  for (const key of RECORDED_KEYS) {
    for (const layer of recipe.layers) {
      recordings.push(await cutRecording(key, layer, secondsOf(recipe, key)));
    }
  }
  const pack = writePack(recordings);
  if (pack.length > recipe.maxBytes) {
    throw new Error(`The pack takes ${pack.length} bytes, over its limit of ${recipe.maxBytes}.`);
  }
  return pack;
}
