import { plainText, surnameOf } from '../../../../src/catalog/order';
import { ADJUSTMENT_LIMITS, AS_WRITTEN } from '../../../../src/music/adjustments';
import { readScore } from '../../../../src/music/read-score';
import { placedStrikes } from '../../strikes';
import { isNamedBy } from '../../title';
import type { CatalogPiece } from '../../write-catalog';
import { MISSING_TEMPOS, WRONG_TEMPOS, type ByPiece } from './known-tempos';

// Tempos are in quarter notes a minute.

/** What LilyPond, which made the archive's files, writes where the typesetter set no tempo. */
const DEFAULT_TEMPO = 60;
/** A rule is too rough to be trusted over a smaller difference from that. */
const SLOWEST_BY_RULE = 69;

type Piece = Pick<CatalogPiece, 'title' | 'composer' | 'genre' | 'midi'>;

/**
 * A tempo marking means a slower beat where the notes are shorter, so each rule also limits the
 * number of onsets a second. A chord is one onset.
 */
type Rule = readonly [name: RegExp, mostOnsets: number, byMetre: Readonly<Record<string, number>>];

/** The first rule that matches the genre and the last part of the title decides. */
// prettier-ignore
const RULES: readonly Rule[] = [
  [/\b(grave|largo|larghetto|lento|adagio|andante|andantino)\b/, 0, {}],
  [/\b(presto|prestissimo)\b/, 9.5, { '2/4': 132, '3/4': 180, '4/4': 150, '2/2': 200, '6/8': 180 }],
  [/\b(allegro|vivace|scherzo|scherzino)\b/, 7, { '2/4': 108, '3/4': 132, '4/4': 120, '2/2': 160, '6/8': 132 }],
  [/\ballegretto\b/, 4.5, { '2/4': 84, '3/4': 168, '4/4': 100, '6/8': 100 }],
  [/\ballemande\b/, 5, { '4/4': 72 }],
  [/\b(courante|corrente)\b/, 6.8, { '3/4': 100, '3/8': 100 }],
  [/\bgavott[ae]\b/, 7, { '2/2': 138, '4/4': 138 }],
  [/\bbourree\b/, 6, { '2/2': 168, '4/4': 168 }],
  [/\bloure\b/, 3, { '6/4': 72 }],
  [/\bm[ei]nuet(to)?\b/, 5.5, { '3/4': 114 }],
  [/\bgigue\b/, 6.2, { '6/8': 150, '12/8': 180, '12/16': 100 }],
  [/\b(polonaise|mazurka)\b/, 4.5, { '3/4': 96 }],
  [/\bwaltz\b/, 5, { '3/4': 150, '3/8': 84 }],
  [/^ragtime\b/, 5, { '2/4': 75, '4/4': 150 }],
  [/^hymns\b/, 1.8, { '2/4': 96, '3/4': 96, '4/4': 96, '6/4': 108, '2/2': 108, '3/2': 156, '6/8': 72, '9/8': 96 }],
];

function lookUp<Value>(table: ByPiece<Value>, { composer, title }: Piece): Value | undefined {
  const pieces = Object.entries(table[surnameOf(composer)] ?? {});
  return pieces.find(([words]) => isNamedBy(title, words))?.[1];
}

const theOnly = <Value>(values: readonly Value[]): Value | undefined =>
  new Set(values).size === 1 ? values[0] : undefined;

/** `tempo` and `metre` are undefined if they change during the piece. */
export function motionOf(midi: Uint8Array) {
  const score = readScore(midi);
  const tempos = score.tempos.map(({ quarterMs }) => Math.round(60_000 / quarterMs));
  const metres = score.metres.map(({ beats, beatUnit }) => `${beats}/${beatUnit}`);
  const onsets = [...new Set(placedStrikes(score).map(({ atQuarters }) => atQuarters))];
  const onsetsAQuarter = (onsets.length - 1) / (onsets.at(-1)! - onsets[0]!);
  return { tempo: theOnly(tempos), firstTempo: tempos[0]!, metre: theOnly(metres), onsetsAQuarter };
}

function tempoByRule({ genre, title }: Piece, motion: ReturnType<typeof motionOf>) {
  const name = plainText(`${genre} ${title.split(': ').at(-1)}`);
  const [, mostOnsets = 0, byMetre = {}] = RULES.find(([pattern]) => pattern.test(name)) ?? [];
  const usual = byMetre[motion.metre ?? ''] ?? 0;
  const tempo = Math.min(usual, (60 * mostOnsets) / motion.onsetsAQuarter);
  return tempo >= SLOWEST_BY_RULE ? tempo : undefined;
}

/**
 * The suggested tempo as a percentage of the file's own. It is undefined where there is no good
 * reason to change the tempo.
 */
export function suggestedTempoPctOf(piece: Piece): number | undefined {
  const motion = motionOf(piece.midi);
  const [written, better] =
    motion.tempo === DEFAULT_TEMPO
      ? [DEFAULT_TEMPO, lookUp(MISSING_TEMPOS, piece) ?? tempoByRule(piece, motion)]
      : (lookUp(WRONG_TEMPOS, piece) ?? []);
  if (!written || !better || written !== motion.firstTempo) return undefined;
  const { step } = ADJUSTMENT_LIMITS.tempoPct;
  const pct = Math.floor((100 * better) / written / step) * step;
  return pct === AS_WRITTEN.tempoPct ? undefined : pct;
}
