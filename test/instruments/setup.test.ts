import { expect, test } from 'vitest';
import { PIANO } from '../../dev/simulation/rig';
import {
  callsForSoftestStep,
  chosenMakeOf,
  profileForMake,
  softestToStartFrom,
  strikesToTry,
  withChangeUndone,
} from '../../src/instruments/setup-rules';
import { DEFAULT_PROFILE } from '../../src/music/profile';
import { withThreePieces } from '../application/three-pieces';

const pianoWith = (settings = {}, more = {}) => ({
  pianoVolumePct: 100,
  profile: { ...DEFAULT_PROFILE, ...settings },
  ...more,
});

test.each([
  ['player-piano', 25],
  ['disklavier', 25],
  ['pianodisc', 25],
  ['qrs', 25],
  ['digital-piano', 1],
  ['general-midi', 1],
])('choosing %s starts at a softest strike of %i, and keeps the channel', (kind, softest) => {
  const piano = pianoWith({ channel: 3 });
  const profile = profileForMake(piano, kind);
  expect(profile).toMatchObject({ kind, softest, channel: 3 });
  expect([chosenMakeOf(piano), chosenMakeOf({ profile })]).toEqual([undefined, kind]);
});

test.each([
  pianoWith({ kind: 'disklavier', softest: 35, keysAtOnce: 24 }),
  pianoWith({ softest: 1 }, { softestStep: 'done' }),
])('choosing the same make again changes nothing', (piano) => {
  expect(profileForMake(piano, piano.profile.kind)).toEqual(piano.profile);
});

test('undoing a change of make keeps what was set after it', () => {
  const before = pianoWith({ softest: 40, loudest: 60 }).profile;
  const after = profileForMake({ profile: before }, 'qrs');
  const undone = (since) => withChangeUndone({ ...after, ...since }, { before, after });
  expect(undone({ channel: 2 })).toEqual({ ...before, channel: 2 });
  expect(undone({ softest: 70 })).toEqual({ ...before, softest: 60 });
});

test('the softest-note step starts from the saved strike, and offers none above the loudest', () => {
  expect(softestToStartFrom(pianoWith({ softest: 33 }))).toBe(33);
  expect(strikesToTry(pianoWith({ softest: 33 })).join()).toContain('30,33,35');
  expect(softestToStartFrom(pianoWith({ loudest: 21 }))).toBe(21);
  expect(strikesToTry(pianoWith({ loudest: 21 }))).toEqual([1, 5, 10, 15, 20, 21]);
});

test.each([
  ['a skipped set-up', true, {}, {}],
  ['a volume that is only a little down', false, {}, { pianoVolumePct: 80 }],
  ['a softest strike that is set', false, { softest: 25 }, {}],
  ['a digital piano', false, { kind: 'digital-piano' }, {}],
  ['an earlier offer', false, {}, { softestStep: 'offered' }],
])('with %s, the softest-note step is offered: %s', (_, isOffered, settings, more) => {
  const now = pianoWith(settings, { pianoVolumePct: 40, ...more });
  expect(callsForSoftestStep({ ...now, pianoVolumePct: 100 }, now)).toBe(isOffered);
});

async function connected() {
  const device = await withThreePieces();
  await device.connectPiano();
  const saved = () => device.app.outputs.state.getState().remembered[0];
  const change = (settings) =>
    device.app.outputs.setProfile(PIANO.id, { ...saved().profile, ...settings });
  return { device, saved, change };
}

test('a channel that is tried is not stored, but the next connection would lift its keys', async () => {
  const { device, saved } = await connected();
  device.app.outputs.playTestNotes(64, 2);
  await device.wait(3000);
  expect(device.piano.strikes().map(({ channel }) => channel)).toEqual([2, 2, 2, 2, 2]);
  expect(saved()).toMatchObject({ profile: { channel: 1 }, channelsUsed: [1] });
});

test("the speaker test plays a note of velocity 60 on each of the band's channels", async () => {
  const { device } = await connected();
  device.app.outputs.playBandTest();
  await device.wait(10_000);
  expect(device.piano.strikes()).toMatchObject(
    [4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16].map((channel) => ({ channel, velocity: 60 })),
  );
  expect(device.piano.held()).toEqual([]);
});

test.each([{ channel: 2 }, { kind: 'qrs' }, { bandTest: undefined }])(
  'tested speakers outlast a relaunch, but not the change %o',
  async (settings) => {
    const { device, saved, change } = await connected();
    change({ band: 'speakers', bandTest: { kind: 'player-piano', channel: 1 } });
    device.app.outputs.setSoftestStep(PIANO.id, 'offered');
    await device.wait(100);
    await device.launch();
    expect(saved()).toMatchObject({ profile: { band: 'speakers' }, softestStep: 'offered' });
    change(settings);
    expect(saved().profile.band).toBe('keys');
    expect(device.toasts.at(-1).text).toMatch(/^The band is back on the keys/);
  },
);
