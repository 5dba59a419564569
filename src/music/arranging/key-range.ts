import { inSteps, type Steps } from '../../runtime/steps';
import { KEY_COUNT } from '../message';
import type { InstrumentProfile } from '../profile';
import type { Notes } from './notes';

type KeyRange = Pick<InstrumentProfile, 'lowestKey' | 'highestKey'>;

/** Where each written key lands, once transposed and folded into the range by octaves. */
export function keyMap(transpose: number, { lowestKey, highestKey }: KeyRange): Uint8Array {
  return new Uint8Array(KEY_COUNT).map((_, written) => {
    let key = written + transpose;
    while (key > highestKey) key -= 12;
    while (key < lowestKey) key += 12;
    return key;
  });
}

export function fitToRange({ count, keys }: Notes, transpose: number, range: KeyRange): Steps {
  const mappedKeys = keyMap(transpose, range);
  return inSteps(count, (from, to) => {
    for (let note = from; note < to; note++) keys[note] = mappedKeys[keys[note]!]!;
  });
}
