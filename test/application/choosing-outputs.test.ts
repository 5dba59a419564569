import { describe, expect, test } from 'vitest';
import { PIANO } from '../../dev/simulation/rig';
import { isNoteOff } from '../../src/music/message';
import { DEFAULT_PROFILE } from '../../src/music/profile';
import { playingThreePieces, withThreePieces } from './three-pieces';

const ON_DEVICE = 'Playing on This device (Built-in)';
const absent = (transport) => ({ id: 'organ', name: 'Organ', transport });

test.each([true, false])(
  'a piano that was tapped while off plays once it is on (auto-reconnect: %s)',
  async (autoReconnect) => {
    const device = await playingThreePieces();
    device.app.settings.update({ autoReconnect });
    device.instrument.setPower(false);
    await device.wait(100);
    expect(await device.connectPiano()).toBe('failed');
    device.instrument.setPower(true);
    await device.wait(5000);
    expect(device.piano.struck()).toHaveLength(3);
    device.app.player.play();
    await device.wait(1000);
    expect([device.nowPlaying().statusLine, device.mixer.starts()]).toEqual([
      'Playing on Piano',
      [],
    ]);
  },
);

test('tapping an instrument that is not plugged in leaves the working one playing', async () => {
  const device = await playingThreePieces();
  expect(await device.finish(device.app.outputs.connect(absent('usb')))).toBe('failed');
  expect([device.nowPlaying().statusLine, device.piano.held()]).toEqual([
    'Playing on Piano',
    ['C4'],
  ]);
});

test('a wireless instrument that does not answer two taps gives way to the one that worked', async () => {
  const device = await playingThreePieces();
  device.instrument.searchable = ['bluetooth'];
  const tap = () => device.app.outputs.connect(absent('bluetooth'));
  await device.finish(Promise.all([tap(), tap()]));
  await device.wait(2000);
  expect([device.nowPlaying().statusLine, device.piano.held()]).toEqual(['Paused on Piano', []]);
  expect(device.toasts).toHaveLength(1);
});

test('a chosen device sound stays the output across a relaunch, until the piano is tapped', async () => {
  const device = await playingThreePieces();
  device.app.outputs.selectDeviceSound('builtin');
  await device.launch();
  device.app.player.playList(device.catalogIds(), { startIndex: 1 });
  await device.wait(1000);
  expect([device.nowPlaying().statusLine, device.piano.struck().length]).toEqual([ON_DEVICE, 3]);
  await device.connectPiano();
  await device.launch();
  expect(device.nowPlaying().statusLine).toBe('Paused on Piano');
});

test.each(['playing', 'paused'])(
  'Stop lifts a key whose note-off was lost (%s)',
  async (status) => {
    const device = await playingThreePieces();
    const { log } = device.instrument;
    device.app.player.next();
    log.splice(
      log.findLastIndex(({ message }) => isNoteOff(message)),
      1,
    );
    await device.wait(1000);
    if (status === 'paused') device.app.player.pause();
    expect(device.piano.held()).toContain('C4');
    device.app.player.stop();
    await device.wait(100);
    expect(device.piano.held()).toEqual([]);
  },
);

test('Stop that is pressed fifty times delays the next note by under half a second', async () => {
  const device = await playingThreePieces();
  for (let press = 0; press < 50; press++) device.app.player.stop();
  device.app.player.play();
  await device.wait(500);
  expect(device.piano.struck()).toHaveLength(4);
});

test('keys that an unplugging left down lift on plugging in, though the device was chosen', async () => {
  const device = await playingThreePieces();
  device.instrument.setPower(false);
  await device.wait(100);
  device.app.outputs.selectDeviceSound('builtin');
  await device.wait(1000);
  expect(device.piano.held()).toEqual(['C4']);
  device.instrument.setPower(true);
  await device.wait(1000);
  expect([device.piano.held(), device.piano.struck().length]).toEqual([[], 3]);
  expect(device.nowPlaying().statusLine).toBe(ON_DEVICE);
});

test('music that was paused stays paused when the built-in sound is accepted', async () => {
  const device = await playingThreePieces();
  device.app.player.pause();
  device.instrument.setPower(false);
  await device.wait(121_000);
  device.app.outputs.continueOnDevice();
  await device.wait(1000);
  expect(device.nowPlaying().statusLine).toBe('Paused on This device (Built-in)');
});

test('a piano that is switched on after a relaunch gets the piece that was paused', async () => {
  const device = await playingThreePieces();
  device.instrument.setPower(false);
  await device.launch();
  device.instrument.setPower(true);
  await device.wait(1000);
  expect(device.nowPlaying().statusLine).toBe('Paused on Piano');
});

describe('an instrument that is first connected while music plays', () => {
  async function inSetup() {
    const device = await withThreePieces();
    device.app.player.playList(device.catalogIds(), { startIndex: 0 });
    await device.wait(1000);
    expect(await device.connectPiano()).toBe('new');
    await device.wait(5000);
    return device;
  }

  test('is silent until its set-up is done or skipped', async () => {
    const device = await inSetup();
    expect([device.nowPlaying().statusLine, device.piano.struck()]).toEqual([
      'Paused on Piano',
      [],
    ]);
    device.app.outputs.playTestNotes(30);
    await device.wait(100);
    device.app.outputs.finishSetup();
    await device.wait(1000);
    expect(device.nowPlaying().statusLine).toBe('Playing on Piano');
    expect(new Set(device.piano.struck())).toEqual(new Set(['C3', 'C4']));
  });

  test('stays silent after its set-up if the listener has paused since', async () => {
    const device = await inSetup();
    device.press({ kind: 'pause' });
    device.app.outputs.finishSetup();
    await device.wait(1000);
    expect(device.piano.struck()).toEqual([]);
  });
});

test('Stop lifts the keys of a connected piano while the device sound is the output', async () => {
  const device = await playingThreePieces();
  const { log } = device.instrument;
  device.app.outputs.selectDeviceSound('builtin');
  log.splice(
    log.findLastIndex(({ message }) => isNoteOff(message)),
    1,
  );
  await device.wait(1000);
  expect(device.piano.held()).toEqual(['C4']);
  device.app.player.stop();
  await device.wait(200);
  expect(device.piano.held()).toEqual([]);
});

test('test notes that follow a change of settings are played to their end', async () => {
  const device = await playingThreePieces();
  device.app.outputs.setProfile(PIANO.id, { ...DEFAULT_PROFILE, channel: 2 });
  device.app.outputs.playTestNotes(30);
  await device.wait(3000);
  expect(device.piano.strikes().filter(({ velocity }) => velocity === 30)).toHaveLength(5);
});

test('an instrument that is forgotten while it is tried does not spoil the next choice', async () => {
  const device = await playingThreePieces();
  device.instrument.searchable = ['bluetooth'];
  const trying = device.app.outputs.connect(absent('bluetooth'));
  device.app.outputs.forget('organ');
  await device.finish(trying);
  device.instrument.setPower(false);
  await device.connectPiano();
  await device.wait(5000);
  expect(device.nowPlaying().statusLine).toBe('Piano is not connected');
});
