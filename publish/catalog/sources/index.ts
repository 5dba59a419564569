import type { Source } from '../source';
import { arrangements } from './arrangements';
import { hymnal } from './hymnal';
import { mutopia } from './mutopia';
import { pianoMidi } from './piano-midi';

/** Where two sources have the same music, the earlier one has the better version. */
export const SOURCES: readonly Source[] = [pianoMidi, hymnal, arrangements, mutopia];
