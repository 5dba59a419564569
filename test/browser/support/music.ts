import { chord, melody, midiFile, pedalDown, trackName } from '../../support/midi-file';

/** One bar for ten minutes: any key tells which piece plays, and no test outlasts it. */
const looped = (bar) => melody(Array(300).fill(bar).join(' '));

export const piece = (catalogId, title, composer, genre, ...music) => ({
  ...{ catalogId, title, composer, genre, license: 'Public Domain' },
  midi: midiFile(music),
});

export const PRELUDE = 'Prelude in C';
export const SARABANDE = 'Sarabande in D minor';
export const NOCTURNE = 'Nocturne in E minor';

export const PIECES = [
  piece('prelude', PRELUDE, 'J. S. Bach', 'Baroque', looped('C3 E3 G3 E3')),
  piece('sarabande', SARABANDE, 'G. F. Handel', 'Baroque', looped('D4 F4 A4 F4')),
  piece('nocturne', NOCTURNE, 'F. Chopin', 'Romantic', looped('E5 G5 B5 G5')),
];

/** A file as Playwright hands it to a picker. */
export const fileOf = (name, content) => ({
  name,
  mimeType: name.endsWith('.zip') ? 'application/zip' : 'audio/midi',
  buffer: Buffer.from(content),
});

/** A listener's own file, whose title is its track name. */
export const songFile = (title, music = looped('F3 A3 C4 A3')) =>
  fileOf('attachment.mid', midiFile(trackName(title), music));

/** As long as a player piano lets a key stay down. */
export const HELD_CHORD = [pedalDown(), chord('C4 E4 G4', { forMs: 30_000 })];
