import { describe, expect, test, vi } from 'vitest';
import { examineFile } from '../../src/library/import/examine-file';
import { MAX_FILE_BYTES } from '../../src/music/read-score';
import { midiFile, pedalDown } from '../support/midi-file';
import { failure, incoming, launched, livedIn, tune, zipOf } from './install';

const TEXT = new TextEncoder().encode('Dear Clara, here are the notes that I promised you.');

describe('examining a file', () => {
  test.each([
    ['a.mid'],
    ['A.MIDI'],
    ['a.Kar', 'text/plain'],
    ['a.rmi'],
    ['attachment', 'Audio/MIDI; name=x'],
    ['attachment.bin', 'application/octet-stream'],
    [''],
  ])('takes %j of type %s', async (name, mimeType) => {
    const { title } = await examineFile(incoming(name, tune(1, 'Reverie'), { mimeType }));
    expect(title).toBe('Reverie');
  });

  test.each([
    ['renamed text', incoming('a.mid', TEXT), 'not-midi'],
    ['nameless text', incoming('', TEXT), 'not-midi'],
    ['an empty file', incoming('a.mid', new Uint8Array()), 'not-midi'],
    ['music with the wrong name and type', incoming('a.txt', tune(1)), 'not-midi'],
    ['a file with no notes', incoming('a.mid', midiFile(pedalDown())), 'no-notes'],
    [
      'a file that is gone',
      incoming('a.mid', TEXT, { read: () => Promise.reject(new Error()) }),
      'file-unreadable',
    ],
  ])('refuses %s', async (_, file, reason) => {
    await expect(examineFile(file)).rejects.toEqual(failure(reason));
  });

  test('takes exactly 5 MB, and refuses a byte more without reading it', async () => {
    const padded = new Uint8Array(MAX_FILE_BYTES);
    padded.set(tune(1));
    expect((await examineFile(incoming('Big.mid', padded))).title).toBe('Big');
    const file = { name: 'a.mid', sizeBytes: MAX_FILE_BYTES + 1, read: vi.fn() };
    await expect(examineFile(file)).rejects.toEqual(failure('file-too-large'));
    expect(file.read).not.toHaveBeenCalled();
  });

  test('cuts a long title between characters', async () => {
    const { title } = await examineFile(incoming(`${'🎹'.repeat(300)}.mid`, tune(1)));
    expect(title).toBe('🎹'.repeat(200));
  });
});

describe('importing', () => {
  test('an import is there, and plays, after a relaunch', async () => {
    const install = await launched();
    const { imported } = await install.import(incoming('x.mid', tune(250, 'Reverie')));
    expect(imported).toMatchObject([{ title: 'Reverie', source: 'imported', durationMs: 750 }]);
    const { library } = await install.launch();
    expect(library.song(imported[0].id)).toEqual(imported[0]);
    expect(await library.fetch(imported[0].id)).toEqual(tune(250, 'Reverie'));
  });

  test('one summary counts the good, the known and the bad, and each file is let go once', async () => {
    const install = await launched();
    await install.import(incoming('Old.mid', tune(0)));
    const files = [
      incoming('Letter.mid', TEXT),
      incoming('Old again.mid', tune(0)),
      incoming('New.mid', tune(1)),
      incoming('New again.mid', tune(1)),
      zipOf({ 'Zipped.mid': tune(2) }),
    ].map((file) => ({ ...file, dispose: vi.fn() }));
    const summary = await install.import(...files);
    expect(summary).toMatchObject({
      imported: { length: 2 },
      alreadyThere: 2,
      refused: [{ name: 'Letter.mid', reason: 'not-midi' }],
      cancelled: false,
    });
    expect(install.titles()).toEqual(['New', 'Old', 'Zipped']);
    expect(await install.files.list('imports')).toHaveLength(3);
    for (const { dispose } of files) expect(dispose).toHaveBeenCalledOnce();
  });

  test('a downloaded piece is no duplicate', async () => {
    const install = await livedIn();
    expect((await install.import(incoming('Study.mid', tune(900)))).imported).toHaveLength(1);
  });

  test('a full disk is named, and leaves neither record nor file', async () => {
    const install = await launched();
    install.files.capacityBytes = 1;
    const { refused } = await install.import(incoming('a.mid', tune(1)));
    expect(refused).toEqual([{ name: 'a.mid', reason: 'not-enough-storage' }]);
    expect((await install.launch()).titles()).toEqual([]);
  });

  test('cancelling keeps what is in, drops what waits, and spares the next import', async () => {
    const install = await launched();
    const files = Array.from({ length: 200 }, (_, at) => incoming(`${at}.mid`, tune(at)));
    files[100].dispose = () => install.importer.cancel();
    const [first, waiting] = await Promise.all([
      install.import(...files),
      install.import(files[199]),
    ]);
    expect(first).toMatchObject({ cancelled: true, imported: { length: 101 }, refused: [] });
    expect(waiting).toMatchObject({ cancelled: true, imported: [], refused: [] });
    expect(install.importer.state.getState().progress).toBeUndefined();
    expect((await install.import(files[150])).imported).toHaveLength(1);
    expect((await install.launch()).titles()).toHaveLength(102);
  });

  test('a long import reports progress and keeps making way for other work', async () => {
    const install = await launched();
    const pausesAtMs = [0];
    let nowMs = 0;
    install.clock.nowMs = () => nowMs;
    install.clock.after = (_, task) => {
      pausesAtMs.push(nowMs);
      setImmediate(task);
    };
    const reports = [];
    install.importer.state.subscribe(({ progress }) => reports.push(progress?.done));
    const slowFile = (_, at) => incoming('a.mid', tune(at), { dispose: () => (nowMs += 2) });
    await install.import(...Array.from({ length: 150 }, slowFile));
    expect(reports).toEqual([0, 0, 50, 100, 150, undefined]);
    const gapsMs = pausesAtMs.map((atMs, at) => (pausesAtMs[at + 1] ?? nowMs) - atMs);
    expect(Math.max(...gapsMs)).toBeLessThanOrEqual(10);
  });

  test('a short list shows new songs as they come, and a long one many batches at a time', async () => {
    const install = await launched();
    const counts = new Set();
    install.library.changes.subscribe(() => counts.add(install.titles().length));
    await install.import(...Array.from({ length: 600 }, (_, at) => incoming('a.mid', tune(at))));
    expect([...counts]).toEqual([64, 128, 192, 256, 320, 448, 576, 600]);
  });
});

describe('files and records that disagree', () => {
  test('a song whose file is gone says so at launch, and importing the file mends it', async () => {
    const install = await livedIn();
    const before = await install.contents();
    await install.files.remove(install.library.song(install.air).fileUri);
    const { library, air } = await install.launch();
    expect(library.song(air).problem).toBe('file-missing');
    await expect(library.fetch(air)).rejects.toEqual(failure('file-missing'));
    const { imported } = await install.import(incoming('Other name.mid', tune(0)));
    expect(imported).toMatchObject([{ id: air, title: 'Air' }]);
    expect(await install.contents()).toEqual(before);
  });

  test('a file that has changed is not played, and is mended too', async () => {
    const install = await livedIn();
    const { library, air } = install;
    await install.files.write(library.song(air).fileUri, tune(77));
    await expect(library.fetch(air)).rejects.toEqual(failure('file-missing'));
    await install.import(incoming('a.mid', tune(0)));
    expect(await library.fetch(air)).toEqual(tune(0));
  });

  test('files with no record are taken back in, and an unreadable one is left alone', async () => {
    const install = await launched();
    await install.files.write('imports/a.mid', tune(1, 'Named'));
    await install.files.write('imports/b.mid', tune(2));
    await install.files.write('imports/c.mid', TEXT);
    await install.launch();
    const { library } = await install.launch();
    expect(install.titles()).toEqual(['Named', 'Recovered song']);
    expect(await library.fetch(library.myMidiWithin('title', '')[1])).toEqual(tune(2));
    expect(await install.files.list('imports')).toHaveLength(3);
  });
});
