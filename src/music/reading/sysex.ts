import { CHANNEL_COUNT, DRUM_CHANNEL } from '../message';

const ROLAND = 0x41;
const YAMAHA = 0x43;
const GS = 0x42;
const XG = 0x4c;
const GS_SET_DATA = 0x12;
const GS_PATCH = 0x40;
const GS_USE_FOR_RHYTHM = 0x15;
const XG_PART = 0x08;
const XG_PART_MODE = 0x07;

/** A message that turns a channel into a drum kit, or back into a pitched instrument. */
export interface KitSwitch {
  readonly atMs: number;
  readonly track: number;
  readonly channel: number;
  readonly isKit: boolean;
}

/** Collects what a file's system-exclusive messages say about drums. None of them is ever sent. */
export class SysexEvents {
  /** The file has a message for Yamaha's XG instruments. */
  isForXg = false;
  readonly kitSwitches: KitSwitch[] = [];

  /** `data` begins with the maker's id, which a device's id and a model's id follow. */
  add(data: Uint8Array, track: number, atMs: number): void {
    if (data[0] === YAMAHA && data[2] === XG) {
      this.isForXg = true;
      if (data[3] !== XG_PART || data[4]! >= CHANNEL_COUNT || data[5] !== XG_PART_MODE) return;
      this.kitSwitches.push({ atMs, track, channel: data[4]!, isKit: data[6]! > 0 });
    } else if (data[0] === ROLAND && data[2] === GS && data[3] === GS_SET_DATA) {
      if (data[4] !== GS_PATCH || data[5]! >> 4 !== 1 || data[6] !== GS_USE_FOR_RHYTHM) return;
      // Roland numbers its drum part 0, and the others from 1 in the order of their channels.
      const part = data[5]! & 0x0f;
      const channel = part === 0 ? DRUM_CHANNEL : part <= DRUM_CHANNEL ? part - 1 : part;
      this.kitSwitches.push({ atMs, track, channel, isKit: data[7]! > 0 });
    }
  }
}
