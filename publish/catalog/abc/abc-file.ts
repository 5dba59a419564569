/** One printed line of one voice. */
export interface MusicLine {
  readonly music: string;
  /** The `w:` lines under it, which are one for each verse or one for a refrain. */
  readonly words: string[];
}

export interface AbcFile {
  /** The values of a field such as `T`, or of a named comment such as `%OHCATEGORY`, in order. */
  field(name: string): string[];
  /** The lines of each voice, by its id, in the order that the voices first appear. */
  readonly voices: ReadonlyMap<string, readonly MusicLine[]>;
}

/** Sorts the lines of an ABC file that holds one tune. It does not read the notes. */
export function readAbcFile(abc: string): AbcFile {
  const fields: [name: string, value: string][] = [];
  const voices = new Map<string, MusicLine[]>();
  let voice = '1';
  let isInBody = false;

  for (const written of abc.replace(/^%%begin(\w+)[^]*?^%%end\1/gm, '').split(/\r\n?|\n/)) {
    const comment = /^%(\w+) (.*)/.exec(written);
    if (comment) fields.push([comment[1]!, comment[2]!.trim()]);
    const line = written.replace(/%.*/, '').trim();
    const [, name, value = ''] = /^([A-Za-z]):(?!\|)\s*(.*)/.exec(line) ?? [];
    if (name) {
      fields.push([name, value]);
      if (name === 'K') isInBody = true;
      if (name === 'V') voice = value.split(' ')[0]!;
      if (name === 'w') voices.get(voice)?.at(-1)?.words.push(value);
    } else if (isInBody && line) {
      const [, named, music] = /^(?:\[V:\s*(\w+)\])?(.*)/.exec(line)!;
      voice = named ?? voice;
      if (music) voices.set(voice, [...(voices.get(voice) ?? []), { music, words: [] }]);
    }
  }
  return {
    field: (name) => fields.flatMap(([found, value]) => (found === name ? value : [])),
    voices,
  };
}
