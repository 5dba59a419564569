import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import abcjs from 'abcjs';
import { parseMidi, writeMidi, type MidiEvent } from 'midi-file';
import type { CatalogPiece } from '../../publish/catalog/write-catalog';
import { SUSTAIN_PEDAL } from '../../src/music/message';
import { strikeVelocity } from '../../src/music/touch';

const PIECES_DIR = path.join(__dirname, 'pieces');
/** abcjs plays from 20, which may not sound on a real piano, to 105, which is too hard for a room. */
const TOUCH = { volumePct: 100, softest: 20, loudest: 98 };
/** The pedal lifts on the beat and is back down this part of a beat later. */
const PEDAL_CHANGE_BEATS = 1 / 4;

/**
 * The music of a fresh clone, from ABC notation. In each file `G:` gives the genre, and an optional
 * `N:Pedal every 3 beats` the pedalling, for which ABC has no sign that abcjs plays.
 */
export function starterPieces(): CatalogPiece[] {
  return readdirSync(PIECES_DIR).map((fileName) => {
    const abc = readFileSync(path.join(PIECES_DIR, fileName), 'utf8');
    const [tune] = abcjs.parseOnly(abc);
    const { title, composer, group, notes } = tune.metaText;
    if (tune.warnings || !title || !composer || !group) {
      throw new Error(`${fileName}: ${tune.warnings?.join('\n') ?? 'T:, C: and G: are needed'}`);
    }

    const midi = parseMidi(abcjs.synth.getMidiFile(tune, { midiOutputType: 'binary' }));
    for (const event of midi.tracks.flat()) {
      if (event.type === 'noteOn') event.velocity = strikeVelocity(event.velocity, TOUCH);
    }
    const pedalBeats = Number(/Pedal every (\d)/.exec(String(notes))?.[1]);
    if (pedalBeats) {
      const beatTicks = midi.header.ticksPerBeat!;
      const endTick = midi.tracks.at(-1)!.reduce((tick, event) => tick + event.deltaTime, 0);
      const firstBarTick = tune.getPickupLength() * 4 * beatTicks;
      midi.tracks.push(pedalTrack(firstBarTick, endTick, pedalBeats, beatTicks));
    }

    return {
      catalogId: `starter-${path.basename(fileName, '.abc')}`,
      ...{ title, composer, genre: group, license: 'Public Domain' },
      attribution: 'Written out for Midi Piano Player.',
      midi: Uint8Array.from(writeMidi(midi)),
    };
  });
}

function pedalTrack(
  fromTick: number,
  toTick: number,
  beats: number,
  beatTicks: number,
): MidiEvent[] {
  const pedal = (deltaTime: number, value: number): MidiEvent => {
    return { deltaTime, type: 'controller', channel: 0, controllerType: SUSTAIN_PEDAL, value };
  };
  const change = [
    pedal(PEDAL_CHANGE_BEATS * beatTicks, 127),
    pedal((beats - PEDAL_CHANGE_BEATS) * beatTicks, 0),
  ];
  const length = Math.round((toTick - fromTick) / (beats * beatTicks));
  const changes = Array.from({ length }, () => change).flat();
  return [pedal(fromTick, 0), ...changes, { deltaTime: 0, type: 'endOfTrack', meta: true }];
}
