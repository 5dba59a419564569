import { spawnSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { parseOptions } from '../../dev/tools/trace/options';
import { trace } from '../../dev/tools/trace/trace';
import { isStrike, valueOf } from '../../src/music/message';
import { perform } from '../../src/music/performing/perform';
import { readScore } from '../../src/music/read-score';
import { flatMusic } from '../support/flat-music';
import { melody, midiFile, note, program } from '../support/midi-file';
import { pianoOf } from '../support/piano';

const TUNE = melody('C4 D4 E4', { everyMs: 1000, velocity: 100, channel: 2 });

const optionsOf = (flags) => parseOptions(['tune.mid', ...flags.split(' ').filter(Boolean)]);
const traced = async (flags, music = TUNE) =>
  pianoOf(await trace(readScore(midiFile(music)), optionsOf(flags)));

describe('flags and actions', () => {
  test.each([
    ['keys', [1, 1]],
    ['speakers', [1, 5]],
    ['off', [1]],
  ])('"--band %s" plays a piano and a trumpet on the channels %j', async (band, channels) => {
    const duet = [note('C4'), program(56, { channel: 4 }), note('G4', { channel: 4 })];
    const piano = await traced(`--band ${band}`, duet);
    expect(piano.strikes().map(({ channel }) => channel)).toEqual(channels);
  });

  test.each([
    ['', 'atMs', [10, 1010, 2010]],
    ['--volume 50', 'velocity', [50, 50, 50]],
    ['--instrument piano', 'channel', [1, 1, 1]],
    ['--instrument general-midi', 'channel', [3, 3, 3]],
    ['--channel 5', 'channel', [5, 5, 5]],
    ['--softest 113', 'velocity', [124, 124, 124]],
    ['--loudest 15', 'velocity', [12, 12, 12]],
    ['--range 62-80', 'key', ['C5', 'D4', 'E4']],
    ['--tempo 200', 'atMs', [10, 510, 1010]],
    ['--transpose 12', 'key', ['C5', 'D5', 'E5']],
    ['--transpose -12', 'key', ['C3', 'D3', 'E3']],
    ['--at 510:pause', 'atMs', [10]],
    ['--at 5000:play --at 510:pause', 'atMs', [10, 5510, 6510]],
    ['--at 1500:stop --at 2000:play', 'key', ['C4', 'D4', 'C4', 'D4', 'E4']],
    ['--at 500:seek=2000', 'key', ['C4', 'E4']],
    ['--at 500:volume=40', 'velocity', [100, 40, 40]],
    ['--at 500:unplug', 'key', ['C4']],
    ['--at 500:unplug --at 60000:plug', 'key', ['C4', 'D4', 'E4']],
    ['--at 500:unplug --at 130000:plug', 'key', ['C4']],
    ['--at 100:stall=2500', 'atMs', [10, 1010, 2010]],
  ])('"%s" gives strikes whose %s is %j', async (flags, field, expected) => {
    const piano = await traced(flags);
    expect(piano.strikes().map((strike) => strike[field])).toEqual(expected);
    // A link that stays dead cannot carry the release.
    expect(piano.held()).toEqual(flags.endsWith(':unplug') ? ['C4'] : []);
  });

  test.each([
    ['--repeat-gap 200', melody('C4 C4'), 310],
    ['--keys-at-once 1', [note('C4', { forMs: 2000 }), note('E4', { atMs: 700 })], 710],
  ])('"%s" lifts the first key early', async (flags, music, liftedAtMs) => {
    const piano = await traced(flags, music);
    expect(piano.heard()[1]).toMatchObject({ kind: 0x80, key: 60, atMs: liftedAtMs });
  });
});

test.each([
  ['--perform', { speed: 1 }],
  ['--perform --period baroque', { speed: 1, period: 'baroque' }],
  ['--period romantic --tempo 200', { speed: 2, period: 'romantic' }],
])('"%s" sends the performance for %j', async (flags, options) => {
  const music = flatMusic(8);
  const performed = perform(readScore(midiFile(music)), { expression: 'full', ...options });
  const sent = (await traced(flags, music)).strikes().map(({ velocity }) => velocity);
  expect(sent).toEqual([...performed.messages].filter(isStrike).map(valueOf));
});

test.each([
  ['other.mid', /^Usage/],
  ['--period jazz', /--period must be one of baroque/],
  ['--speed 2', /--speed/],
  ['-5', /-5/],
  ['--volume 151', /--volume must be a whole number from 10 to 150/],
  ['--volume loud', /--volume must be/],
  ['--instrument organ', /piano or general-midi/],
  ['--softest 90 --loudest 80', /must not be above/],
  ['--range 21-108-5', /such as 21-108/],
  ['--range 60-65', /highest key must be a whole number from 71/],
  ['--at pause', /such as 1500:pause/],
  ['--at -5:pause', /time must be/],
  ['--at 5:jump', /Unknown action/],
  ['--at 5:pause=100', /Unknown action/],
  ['--at 5:seek', /seek must be/],
  ['--at 5:seek=1:30', /seek must be/],
])('"%s" is refused, with the cause', (flags, message) => {
  expect(() => optionsOf(flags)).toThrow(message);
});

test('the command prints one JSON object a line, for a file in the folder it is run from', async () => {
  const cwd = await mkdtemp(path.join(tmpdir(), 'trace-'));
  onTestFinished(() => rm(cwd, { recursive: true }));
  await writeFile(path.join(cwd, 'tune.mid'), midiFile(TUNE));
  const args = ['--prefix', process.cwd(), 'run', '-s', 'trace', '--', 'tune.mid', '--volume=50'];
  const { status, stdout } = spawnSync('npm', args, { cwd, encoding: 'utf8' });
  const lines = stdout
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect([status, lines[0], lines.at(-1)]).toEqual([
    0,
    { atMs: 10, bytes: [0x90, 60, 50] },
    { atMs: 3010, bytes: [0xbf, 123, 0] },
  ]);
});
