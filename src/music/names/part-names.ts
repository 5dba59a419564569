import type { Part } from '../score';
import { PROGRAM_NAMES } from './program-names';
import { isCleanText, isPlaceholder, isStaffName } from './track-names';

export type UnnamedPart = Omit<Part, 'name'>;

/** A longer name is a title or a remark. */
const LONGEST_LABEL = 40;
/** With more keyboard parts than this, their order of pitch tells a listener nothing. */
const MOST_VOICES = 6;
const ORGAN_FAMILY = 2;

const HANDS = ['Right hand', 'Left hand'] as const;
const UPPER = /\b(rh|r h|md|rightt?|rechts|droite|destra|derecha|up|upper[a-d]?|top)\b/;
const LOWER =
  /\b(lh|l h|mg|leftt?|links|gauche|sinistra|izquierda|down|lower(staff|[a-d])?|bottom)\b/;
/** What a keyboard's staves are called when their names say no more than their pitch does. */
const PLAIN_STAFF = /^(piano|one|two|three|four|treble|bass|dessus|basse)$/;
/** Names that engravers and sequencers shorten or write in their own language. */
const SPELLED_OUT: readonly (readonly [RegExp, string])[] = [
  [/^sa$/, 'Soprano and alto'],
  [/^tb$/, 'Tenor and bass'],
  [/^(piano )?mid(dle)?$/, 'Middle voice'],
  [/^fuga$/, 'Fugue voice'],
  [/^triller$/, 'Trills'],
  [/^pedale$/, 'Pedal'],
];

const isKeyboard = ({ kind, program }: UnnamedPart): boolean =>
  kind === 'piano' || (kind === 'other' && program >> 3 === ORGAN_FAMILY);

/**
 * Names parts as a listener would. `trackNameOf` gives the name that the file has for a part, if
 * any, and `byPitch` sorts parts from the highest to the lowest.
 */
export function nameParts(
  parts: readonly UnnamedPart[],
  trackNameOf: (part: UnnamedPart, index: number) => string,
  byPitch: (parts: UnnamedPart[]) => UnnamedPart[],
): string[] {
  const given = parts.map((part, index) => {
    const name = trackNameOf(part, index);
    const isUseful = name.length <= LONGEST_LABEL && isCleanText(name) && !isPlaceholder(name);
    return isUseful ? { part, name, words: wordsIn(name) } : { part, name: '', words: '' };
  });
  // "Down by the Riverside" names no hand, as no other part is called "up".
  const hasBothSides = [UPPER, LOWER].every((side) => given.some(({ words }) => side.test(words)));

  const labels = new Map<UnnamedPart, string>();
  const plainStaves: UnnamedPart[] = [];
  for (const { part, name, words } of given) {
    const label = name && labelOf(part, name, words, hasBothSides);
    if (label) labels.set(part, label);
    if (isKeyboard(part) && (!label || PLAIN_STAFF.test(words))) plainStaves.push(part);
  }

  const count = plainStaves.length;
  const keyboards = parts.filter(isKeyboard);
  if (hasBothSides) {
    for (const part of plainStaves) if (!labels.has(part)) labels.set(part, 'Extra voice');
  } else if (count === 1 && keyboards.length === 2) {
    const hand = HANDS.findIndex((name) => keyboards.some((part) => labels.get(part) === name));
    if (hand >= 0) labels.set(plainStaves[0]!, HANDS[1 - hand]!);
  } else if (count > 1 && count <= MOST_VOICES && isOneInstrument(plainStaves)) {
    const [top, bottom] = count === 2 ? HANDS : ['Upper voice', 'Lower voice'];
    byPitch(plainStaves).forEach((part, rank) => {
      labels.set(part, rank === 0 ? top : rank === count - 1 ? bottom : 'Middle voice');
    });
  }
  return numberNamesakes(
    parts.map((part) => labels.get(part) ?? (part.isKit ? 'Drums' : PROGRAM_NAMES[part.program]!)),
  );
}

const isOneInstrument = (parts: readonly UnnamedPart[]): boolean =>
  parts.every(({ program }) => program === parts[0]!.program);

/**
 * Gives a name's words in lower case with single spaces, so "Staff_pfUpper:1" is "staff pf upper".
 */
function wordsIn(name: string): string {
  return name
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z\u00c0-\uffff]+/g, ' ')
    .trim();
}

/** The label is empty if the name tells a listener nothing. */
function labelOf(part: UnnamedPart, name: string, words: string, hasBothSides: boolean): string {
  const spelledOut = SPELLED_OUT.find(([pattern]) => pattern.test(words));
  if (spelledOut) return spelledOut[1];

  const isCode = isStaffName(name) || /^(\w*staff\w*|uniqueContext\d+)$/i.test(name);
  const mayNameSide = isCode || !words.includes(' ') || (hasBothSides && isKeyboard(part));
  if (mayNameSide && part.kind !== 'drums') {
    // LilyPond writes "staff:voice", and a lower staff may well have a voice that is called "up".
    const side = sideOf(wordsIn(name.split(':')[0]!)) ?? sideOf(words);
    if (side) return sideLabel(part, side, words);
  }
  return isCode ? '' : name.charAt(0).toUpperCase() + name.slice(1);
}

function sideOf(words: string): 'upper' | 'lower' | undefined {
  if (UPPER.test(words)) return 'upper';
  return LOWER.test(words) ? 'lower' : undefined;
}

function sideLabel(part: UnnamedPart, side: 'upper' | 'lower', words: string): string {
  if (!isKeyboard(part)) return side === 'upper' ? 'Upper voice' : 'Lower voice';
  const hand = HANDS[side === 'upper' ? 0 : 1];
  if (/\b(pri|primo)\b/.test(words)) return `${hand}, first player`;
  return /\b(sec|secondo)\b/.test(words) ? `${hand}, second player` : hand;
}

function numberNamesakes(names: string[]): string[] {
  const counts = new Map<string, number>();
  const numbers = names.map((name) => {
    const number = (counts.get(name) ?? 0) + 1;
    counts.set(name, number);
    return number;
  });
  return names.map((name, index) =>
    counts.get(name) === 1 ? name : `${name} (${numbers[index]})`,
  );
}
