import { expect, test } from 'vitest';
import { PIANO } from '../../dev/simulation/rig';
import { tinyPack } from '../support/fake-mixer';
import { playingThreePieces, withThreePieces } from './three-pieces';

const ON_DEVICE = 'Playing on This device (Built-in)';

test('changing output in mid-piece lifts the keys, and loses and repeats no note', async () => {
  const device = await playingThreePieces();
  device.unqueue(1);
  device.unqueue(1);
  device.app.outputs.selectDeviceSound('builtin');
  await device.wait(2000);
  expect([device.nowPlaying().statusLine, device.piano.held()]).toEqual([ON_DEVICE, []]);
  await device.connectPiano();
  await device.wait(20_000);
  const onDevice = new Set(device.mixer.starts().map(({ atFrame }) => atFrame)).size;
  expect([onDevice, device.piano.struck().length]).toEqual([4, 16]);
});

test('after two minutes the built-in sound is offered, and plays on from the same place', async () => {
  const device = await playingThreePieces();
  device.instrument.setPower(false);
  await device.wait(1000);
  expect([device.nowPlaying().statusLine, device.lockScreen.activity]).toEqual([
    'Reconnecting…',
    'waiting',
  ]);
  await device.wait(120_000);
  expect([device.app.outputs.state.getState().link.status, device.lockScreen.activity]).toEqual([
    'lost',
    'paused',
  ]);
  device.app.outputs.continueOnDevice();
  await device.wait(100);
  expect(device.nowPlaying()).toMatchObject({ statusLine: ON_DEVICE, positionMs: 1200 });
});

test('a piano that comes back takes over only when the listener starts a piece', async () => {
  const device = await playingThreePieces();
  device.instrument.setPower(false);
  await device.launch();
  device.app.player.play();
  await device.wait(1000);
  device.instrument.setPower(true);
  await device.wait(10_000);
  expect(device.nowPlaying()).toMatchObject({ title: 'D', statusLine: ON_DEVICE });
  device.app.player.next();
  await device.wait(200);
  expect(device.nowPlaying()).toMatchObject({ title: 'E', statusLine: 'Playing on Piano' });
});

test('a new instrument starts at the default Piano Volume, and then keeps its own', async () => {
  const device = await withThreePieces();
  const volume = () => device.app.outputs.state.getState().remembered[0].pianoVolumePct;
  device.app.settings.update({ defaultPianoVolumePct: 60 });
  expect([await device.connectPiano(), volume()]).toEqual(['new', 60]);
  device.app.outputs.setPianoVolume(PIANO.id, 45);
  await device.launch();
  expect([await device.connectPiano(), volume()]).toEqual(['known', 45]);
});

test('a forgotten instrument is not connected at the next launch', async () => {
  const device = await playingThreePieces();
  device.app.outputs.forget(PIANO.id);
  await device.wait(100);
  await device.launch();
  expect(device.app.outputs.state.getState()).toMatchObject({
    remembered: [],
    link: { status: 'none' },
  });
});

test('an instrument that does not answer says so, and is not remembered', async () => {
  const device = await withThreePieces();
  device.instrument.setPower(false);
  expect(await device.connectPiano()).toBe('failed');
  expect(device.toasts[0].text).toMatch(/didn't answer/);
  expect(device.app.outputs.state.getState().remembered).toEqual([]);
});

test('deleting the Concert Grand in mid-piece falls back to Built-in', async () => {
  const device = await playingThreePieces();
  device.backend.addSoundPack(tinyPack({ velocities: [20, 60, 100] }));
  await device.finish(device.app.grand.download());
  device.app.outputs.selectDeviceSound('grand');
  await device.wait(1000);
  expect(device.mixer.starts().at(-1).sound).toBe('grand');
  await device.finish(device.app.grand.remove());
  await device.wait(1000);
  expect([device.nowPlaying().statusLine, device.mixer.starts().at(-1).sound]).toEqual([
    ON_DEVICE,
    'builtin',
  ]);
});
