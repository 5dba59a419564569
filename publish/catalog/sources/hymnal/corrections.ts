import type { AbcFile } from '../../abc/abc-file';

interface Correction {
  readonly quartersPerMinute?: number;
  /** The metre that is heard, where another is written. */
  readonly metre?: string;
  /** The printed lines that make one verse, in the order that they are sung, without repeats. */
  readonly lines?: readonly number[];
}

const REPEAT_SIGN = /:?\|:?(\["[-\d]+")?/g;

/**
 * The corrections are keyed by the name of the hymn's file, up to its first hyphen. The tempos are
 * model-labelled.
 */
const CORRECTIONS = new Map(
  Object.entries<Correction>({
    Amazing_Grace: { quartersPerMinute: 88 },
    Away_In_A_Manger: { quartersPerMinute: 92 },
    // The file goes on to a second setting, for a choir to sing the middle verses.
    For_All_The_Saints: { lines: [0, 1, 2, 3], quartersPerMinute: 116 },
    Gentle_Mary_Laid_Her_Child: { quartersPerMinute: 126 },
    God_Rest_Ye_Merry_Gentlemen: { quartersPerMinute: 152 },
    Hark_The_Herald_Angels_Sing: { quartersPerMinute: 108 },
    He_Was_Not_Willing: { quartersPerMinute: 69 },
    // The repeat sign ends the first verse, which is half as long as the others.
    I_Bind_Unto_Myself_Today: { lines: [0, 1, 2, 3, 4, 5] },
    In_The_Bleak_MidWinter: { quartersPerMinute: 88 },
    It_Came_Upon_A_Midnight_Clear: { quartersPerMinute: 69 },
    Joy_To_The_World: { quartersPerMinute: 84 },
    // The refrain is printed first, but it has to come last for the hymn to end in its own key.
    Lift_High_The_Cross: { lines: [2, 3, 0, 1] },
    O_Come_All_Ye_Faithful: { quartersPerMinute: 112 },
    Rescue_the_Perishing: { quartersPerMinute: 92 },
    Silent_Night: { quartersPerMinute: 48, metre: '6/8' },
    // The Alleluias of the first and the last line are not sung between the verses.
    The_Strife_Is_Oer_The_Battle_Done: { lines: [1, 2], quartersPerMinute: 126 },
    Were_You_There: { quartersPerMinute: 88 },
    What_Child_Is_This: { quartersPerMinute: 69, metre: '6/8' },
    When_the_Roll_is_Called_Up_Yonder: { quartersPerMinute: 100 },
  }),
);

export const correctionOf = (name: string): Correction =>
  CORRECTIONS.get(name.split('-')[0]!) ?? {};

export function corrected(file: AbcFile, correction: Correction): AbcFile {
  const { metre, lines, quartersPerMinute: tempo } = correction;
  const fields: Partial<Record<string, string>> = {
    M: metre,
    Q: tempo ? `1/4=${tempo}` : undefined,
  };
  const voices = [...file.voices].map(([id, printed]) => {
    const chosen = lines
      ?.flatMap((index) => printed[index] ?? [])
      .map((line) => ({ ...line, music: line.music.replace(REPEAT_SIGN, '|') }));
    return [id, chosen ?? printed] as const;
  });
  return {
    field: (name) => (fields[name] ? [fields[name]] : file.field(name)),
    voices: new Map(voices),
  };
}
