const CREDITS = [
  /©|\(c\)\s*\d|\bcopyright\b|\ball rights reserved\b/i,
  /https?:\/\/|\bwww\.|\w@[\w-]+\.\w/i,
  /\b(sequenced|arranged|transcribed|synchroni[sz]ed|karaoke|midi( file)?) by\b/i,
  /^\W*((words|lyrics|music)( (and|&) \w+)?|written|composed|performed) by\b/i,
  /^\W*(title|artist|composer|author|words|lyrics|music|tempo|key)\s*:/i,
];

const PART_OF_SONG =
  '(intro(duction)?|verse|chorus|refrain|bridge|interlude|instrumental|solo|outro|coda)( ?\\d+)?';
/** A bare word such as "bridge" may be sung, so a heading needs brackets, a colon or a number. */
const HEADING = new RegExp(
  `^([(*]+ ?${PART_OF_SONG} ?[)*]+|${PART_OF_SONG}:|(verse|chorus) ?\\d+)$`,
  'i',
);

const CHORD_NAME =
  /^[A-G][#b]?(?:maj|min|dim|aug|sus|add|dom|[mM\d_+#()-]|b(?=\d))*(?:\/[A-G][#b]?)?$/;
const NO_CHORD = /^N\.?C\.?$/;

/** True of a credit, an address, or a heading such as "(Chorus)". */
export function isRemark(text: string): boolean {
  return HEADING.test(text.trim()) || CREDITS.some((credit) => credit.test(text));
}

export const isChordName = (text: string): boolean =>
  CHORD_NAME.test(text.trim()) || NO_CHORD.test(text.trim());
