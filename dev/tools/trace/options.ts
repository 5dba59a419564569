import { parseArgs } from 'node:util';
import {
  ADJUSTMENT_LIMITS,
  AS_WRITTEN,
  type SongAdjustments,
} from '../../../src/music/adjustments';
import { KEY_COUNT } from '../../../src/music/message';
import { PERIODS, type Period } from '../../../src/music/performing/period';
import {
  BANDS,
  DEFAULT_PROFILE,
  PIANO_VOLUME_LIMITS,
  PROFILE_LIMITS,
  type InstrumentProfile,
  type Limits,
} from '../../../src/music/profile';

const USAGE = `Usage: npm run -s trace -- FILE [--volume PCT] [--instrument piano|general-midi]
  [--channel N] [--softest N] [--loudest N] [--repeat-gap MS] [--keys-at-once N] [--range LO-HI]
  [--tempo PCT] [--transpose N] [--perform] [--period P] [--band keys|speakers|off]
  [--at MS:ACTION]...
Periods: ${PERIODS.join(', ')}
Actions: pause, play, stop, seek=MS, volume=PCT, unplug, plug, stall=MS`;

const PLAIN_ACTIONS = ['pause', 'play', 'stop', 'unplug', 'plug'] as const;
const A_DAY_MS = { min: 0, max: 86_400_000 };

export type Action =
  | { readonly kind: (typeof PLAIN_ACTIONS)[number] }
  | { readonly kind: 'seek' | 'volume' | 'stall'; readonly amount: number };

export interface TraceOptions {
  readonly volumePct: number;
  readonly profile: InstrumentProfile;
  readonly adjustments: SongAdjustments;
  readonly period?: Period;
  /** The actions, in time order. */
  readonly actions: readonly (Action & { readonly atMs: number })[];
}

export function parseOptions(args: string[]): TraceOptions & { file: string } {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    args: withNegativesJoined(args),
    allowPositionals: true,
    options: {
      volume: text,
      instrument: text,
      band: text,
      channel: text,
      softest: text,
      loudest: text,
      'repeat-gap': text,
      'keys-at-once': text,
      range: text,
      tempo: text,
      transpose: text,
      perform: { type: 'boolean' },
      period: text,
      at: { ...text, multiple: true },
    },
  });
  const [file, ...surplus] = positionals;
  if (file === undefined || surplus.length > 0) throw new Error(USAGE);
  const { instrument = 'piano', range, at = [] } = values;
  if (instrument !== 'piano' && instrument !== 'general-midi') {
    throw new Error('--instrument must be piano or general-midi');
  }
  const band = BANDS.find((name) => name === (values.band ?? 'keys'));
  if (!band) throw new Error('--band must be keys, speakers or off');
  const period = PERIODS.find((name) => name === values.period);
  if (period !== values.period) throw new Error(`--period must be one of ${PERIODS.join(', ')}`);
  const option = (
    name: Exclude<keyof typeof values, 'at' | 'perform'>,
    limits: Bounds,
    otherwise: number,
  ) => (values[name] === undefined ? otherwise : wholeNumber(`--${name}`, values[name], limits));
  const setting = (name: Parameters<typeof option>[0], field: keyof typeof PROFILE_LIMITS) =>
    option(name, PROFILE_LIMITS[field], DEFAULT_PROFILE[field]);

  const profile: InstrumentProfile = {
    ...DEFAULT_PROFILE,
    ...(instrument === 'general-midi' && { kind: instrument }),
    ...(range !== undefined && keyRange(range)),
    band,
    channel: setting('channel', 'channel'),
    softest: setting('softest', 'softest'),
    loudest: setting('loudest', 'loudest'),
    repeatGapMs: setting('repeat-gap', 'repeatGapMs'),
    keysAtOnce: option('keys-at-once', { min: 1, max: KEY_COUNT }, DEFAULT_PROFILE.keysAtOnce),
  };
  if (profile.softest > profile.loudest) throw new Error('--softest must not be above --loudest');
  return {
    file,
    profile,
    volumePct: option('volume', PIANO_VOLUME_LIMITS, 100),
    adjustments: {
      ...AS_WRITTEN,
      tempoPct: option('tempo', ADJUSTMENT_LIMITS.tempoPct, AS_WRITTEN.tempoPct),
      transpose: option('transpose', ADJUSTMENT_LIMITS.transpose, AS_WRITTEN.transpose),
      expression: values.perform || period ? 'full' : 'as-written',
    },
    period,
    actions: at.map(timedAction).sort((a, b) => a.atMs - b.atMs),
  };
}

/** `parseArgs` takes a negative number only in the form `--transpose=-2`. */
function withNegativesJoined(args: string[]): string[] {
  const takesNegative = (index: number): boolean =>
    /^--[^=]+$/.test(args[index] ?? '') && /^-\d/.test(args[index + 1] ?? '');
  return args.flatMap((arg, index) => {
    if (takesNegative(index - 1)) return [];
    return takesNegative(index) ? `${arg}=${args[index + 1]}` : arg;
  });
}

type Bounds = Pick<Limits, 'min' | 'max'>;

function wholeNumber(name: string, text: string | undefined, { min, max }: Bounds): number {
  const value = text?.trim() ? Number(text) : NaN;
  if (Number.isInteger(value) && value >= min && value <= max) return value;
  throw new Error(`${name} must be a whole number from ${min} to ${max}`);
}

function keyRange(range: string): Pick<InstrumentProfile, 'lowestKey' | 'highestKey'> {
  const [, low, high] = /^(\d+)-(\d+)$/.exec(range) ?? [];
  if (!low) throw new Error('--range must be two key numbers, such as 21-108');
  const lowestKey = wholeNumber("--range's lowest key", low, { min: 0, max: 116 });
  // Folding by octaves needs a key for each of the twelve notes.
  const highestKey = wholeNumber("--range's highest key", high, { min: lowestKey + 11, max: 127 });
  return { lowestKey, highestKey };
}

function timedAction(text: string): Action & { atMs: number } {
  const [, time, kind, amount] = /^([^:]*):([^=]*)(?:=(.*))?$/.exec(text) ?? [];
  if (!kind) throw new Error('--at must be a time and an action, such as 1500:pause');
  const atMs = wholeNumber("--at's time", time, A_DAY_MS);
  const plain = PLAIN_ACTIONS.find((action) => action === kind);
  if (plain && amount === undefined) return { atMs, kind: plain };
  if (kind === 'seek' || kind === 'stall' || kind === 'volume') {
    const limits = kind === 'volume' ? PIANO_VOLUME_LIMITS : A_DAY_MS;
    return { atMs, kind, amount: wholeNumber(kind, amount, limits) };
  }
  throw new Error(`Unknown action in --at ${text}\n${USAGE}`);
}
