import { asTitle, rollField } from '../../music/names/title';
import { isCleanText, onlyNamesTrack, tidyName } from '../../music/names/track-names';
import type { Score } from '../../music/score';
import type { SongRecord } from '../../storage/records';

/** Credits stand at the top of a file, and what comes later is mostly the words of a song. */
const TEXTS_READ = 150;
const LONGEST_NAME = 80;

/** `C:` is the composer's field in ABC notation, and `@T` or `@I` begins a karaoke file's heading. */
const COMPOSER =
  /^(?:@[TI]? ?)?(?:(?:composer|komponist|compositeur|compositor|music|musik|musique) ?:|(?:composed|music) by\b:?|C:(?!\\))(.+)/i;
/** A bare "by" is as often the sequencer, who does not add years of birth and death. */
const COMPOSER_WITH_YEARS = /^by ([^(]+)\(\d{4} ?[-–] ?\d{4}\)/i;
const PERFORMER =
  /^(?:@[TI]? ?)?(?:performer|pianist|artist) ?:(.+)|\b(?:performed|played|play) by\b:?(.+)/i;
const FULL_NAME = /^(?:(?:[A-ZÀ-Þ][^\s\d:,]*|van|von|de) ){1,3}[A-ZÀ-Þ][^\s\d:,]+$/;
/** "Chopin, Frédéric", as a library's catalogue writes it. */
const SURNAME_FIRST = /^([^,]+), (?![JS]r\b)([^,]+)$/;

export type StatedDetails = Pick<SongRecord, 'composer' | 'performer' | 'subtitle'>;

function asName(text: string | undefined): string | undefined {
  const name = text
    ?.replace(/[(<[].*/, '')
    .trim()
    .replace(SURNAME_FIRST, '$2 $1');
  if (!name || name.length > LONGEST_NAME || /[\d:@/?]/.test(name)) return undefined;
  // A template that nobody filled in says "Composer: name", "Composer: Composer" or "unknown".
  const isFilledIn = !/^[a-z ]+$/.test(name) && !/^(composer|artist|unknown)$/i.test(name);
  return isFilledIn && isCleanText(name) ? name : undefined;
}

function credited(lines: readonly string[], credit: RegExp): string | undefined {
  return lines.map((line) => asName(credit.exec(line)?.slice(1).find(Boolean))).find(Boolean);
}

/**
 * A name that stands alone may be anyone's. It is the composer's if a track is named after it too,
 * as "Robert Schumann" is by "Schumann: Scenes from Childhood".
 */
function namedTwice(lines: readonly string[], trackNames: readonly string[]): string | undefined {
  const prefixes = trackNames.map((name) => /^([^\s:]+) ?:/.exec(name)?.[1]);
  return lines.find(
    (line) =>
      FULL_NAME.test(line) &&
      prefixes.includes(line.split(' ').pop()) &&
      isCleanText(line) &&
      !onlyNamesTrack(line),
  );
}

/** What a file says about its music beside the title. A field that it does not state is left out. */
export function statedDetails({ texts, trackNames }: Score): StatedDetails {
  const opening = texts.slice(0, TEXTS_READ).filter(({ kind }) => kind !== 'lyric');
  const names = trackNames.slice(0, TEXTS_READ);
  const lines = opening.map(({ text }) => tidyName(text)).concat(names);
  const composer =
    asName(rollField({ texts: opening }, 'COMPOSER')) ??
    credited(lines, COMPOSER) ??
    credited(lines, COMPOSER_WITH_YEARS) ??
    namedTwice(lines, names);
  const performer =
    asName(rollField({ texts: opening }, 'PERFORMER')) ?? credited(lines, PERFORMER);
  const second = lines[opening.findIndex(({ kind }) => kind === 'name')] ?? '';
  const subtitle = second.length <= LONGEST_NAME && asTitle(second);
  return {
    ...(composer && { composer }),
    ...(performer && { performer }),
    ...(subtitle && { subtitle }),
  };
}
