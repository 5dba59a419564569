/** The General MIDI programs in plain words, a family of eight to a line. */
export const PROGRAM_NAMES: readonly string[] = [
  'Piano, Bright Piano, Electric Grand, Honky-tonk Piano, Electric Piano, Electric Piano, Harpsichord, Clavinet',
  'Celesta, Glockenspiel, Music Box, Vibraphone, Marimba, Xylophone, Tubular Bells, Dulcimer',
  'Drawbar Organ, Percussive Organ, Rock Organ, Church Organ, Reed Organ, Accordion, Harmonica, Tango Accordion',
  'Nylon Guitar, Steel Guitar, Jazz Guitar, Clean Guitar, Muted Guitar, Overdriven Guitar, Distortion Guitar, Guitar Harmonics',
  'Acoustic Bass, Fingered Bass, Picked Bass, Fretless Bass, Slap Bass, Slap Bass, Synth Bass, Synth Bass',
  'Violin, Viola, Cello, Contrabass, Tremolo Strings, Pizzicato Strings, Harp, Timpani',
  'Strings, Slow Strings, Synth Strings, Synth Strings, Choir Aahs, Voice Oohs, Synth Voice, Orchestra Hit',
  'Trumpet, Trombone, Tuba, Muted Trumpet, French Horn, Brass Section, Synth Brass, Synth Brass',
  'Soprano Sax, Alto Sax, Tenor Sax, Baritone Sax, Oboe, English Horn, Bassoon, Clarinet',
  'Piccolo, Flute, Recorder, Pan Flute, Blown Bottle, Shakuhachi, Whistle, Ocarina',
  'Square Lead, Sawtooth Lead, Calliope Lead, Chiff Lead, Charang Lead, Voice Lead, Fifths Lead, Bass and Lead',
  'New Age Pad, Warm Pad, Polysynth Pad, Choir Pad, Bowed Pad, Metallic Pad, Halo Pad, Sweep Pad',
  'Rain Effect, Soundtrack Effect, Crystal Effect, Atmosphere Effect, Brightness Effect, Goblins Effect, Echoes Effect, Sci-fi Effect',
  'Sitar, Banjo, Shamisen, Koto, Kalimba, Bagpipe, Fiddle, Shanai',
  'Tinkle Bell, Agogo, Steel Drums, Woodblock, Taiko Drum, Melodic Tom, Synth Drum, Reverse Cymbal',
  'Fret Noise, Breath Noise, Seashore Effect, Bird Tweet, Telephone Ring, Helicopter Effect, Applause Effect, Gunshot Effect',
].flatMap((family) => family.split(', '));

const AGOGO = 113;
const STEEL_DRUMS = 114;

/** The percussion and sound effects that end the list of programs have no pitch. */
export const hasPitch = (program: number): boolean => program < AGOGO || program === STEEL_DRUMS;
