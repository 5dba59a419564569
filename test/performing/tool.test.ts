import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { readScore } from '../../src/music/read-score';
import { midiFile } from '../support/midi-file';
import { scratch } from '../support/scratch';
import { compare } from './listening';
import { played, song } from './music';

const folder = scratch({ 'song.mid': midiFile(song()), 'notes.mid': 'Buy milk' });
const [file, notMidi, out] = ['song.mid', 'notes.mid', 'out'].map((name) =>
  path.join(folder, name),
);

const run = (...words) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'dev/tools/perform.ts', ...words], {
    encoding: 'utf8',
  });

test('the tool writes what the app would play, and goes on past a file that it cannot read', () => {
  const { stdout, status } = run('--out', out, '--period', 'romantic', notMidi, file);
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line).ok),
  ).toEqual([false, true]);
  expect(status).toBe(1);
  const saved = readScore(readFileSync(path.join(out, 'song.mid')));
  for (const { played: read, ...note } of compare(played(song()).performed, saved).notes) {
    expect(read.velocity).toBe(note.velocity);
    expect(read.startMs).toBeCloseTo(note.startMs, 0);
    expect(read.endMs).toBeCloseTo(note.endMs, 0);
  }
});

test('it never writes over the file that it was given', () => {
  expect(run('--out', folder, file).stdout).toContain('It would be written over itself.');
  expect(new Uint8Array(readFileSync(file))).toEqual(new Uint8Array(midiFile(song())));
});

test('it names the periods when it is given another', () => {
  expect(run('--out', out, '--period', 'rococo', file).stderr).toContain('Try baroque, classical');
});
