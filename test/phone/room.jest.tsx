import { screen } from '@testing-library/react-native';
import { deactivateKeepAwake } from 'expo-keep-awake';
import { BackHandler, StatusBar } from 'react-native';
import { sung } from '../music/sung';
import { melody, midiFile } from '../support/midi-file';
import { Listener } from './support/listener';
import { TestPhone } from './support/phone';

let phone, listener;
beforeEach(async () => {
  for (const level of ['warn', 'error']) jest.spyOn(console, level).mockClear();
  phone = new TestPhone();
  listener = new Listener(phone);
  const words = sung('Si|lent |night,\r|ho|ly |night', { everyMs: 2000 });
  phone.backend.addPiece('Carol', midiFile(melody(Array(6).fill('C4'), { everyMs: 2000 }), words));
  phone.backend.addPiece('Vigil', midiFile(melody(Array(100).fill('D4'), { everyMs: 10_000 })));
  await listener.launch();
  await listener.tapThrough('Catalog', /^Baroque/, /^Carol/, /^Open Now Playing/);
});
afterEach(() => expect([...console.warn.mock.calls, ...console.error.mock.calls]).toEqual([]));

test('the room view follows the words, hides the status bar, keeps the screen on, and Back leaves it', async () => {
  // Expo keeps the screen on all the time in a development build, which this is.
  await deactivateKeepAwake();
  const onBack = jest.spyOn(BackHandler, 'addEventListener');
  const isBarHidden = () => screen.UNSAFE_getAllByType(StatusBar).some(({ props }) => props.hidden);
  expect([phone.window.staysOn, isBarHidden()]).toEqual([false, false]);
  await listener.tap('Room View');
  expect([phone.window.staysOn, isBarHidden()]).toEqual([true, true]);
  await listener.wait(2000);
  expect(screen.getAllByTestId('syllable').at(-1)).toHaveTextContent('lent');
  await listener.tap('Pause');
  expect(phone.window.staysOn).toBe(false);
  await listener.tap('Play');
  await listener.settle(onBack.mock.lastCall[1]);
  expect([phone.window.staysOn, isBarHidden()]).toEqual([false, false]);
  expect(listener.control('Close Now Playing')).toBeOnTheScreen();
});

test.each([
  ['End of This Piece', 5000],
  ['15 min', 890_000],
])('Sleep set to %s pauses a locked phone', async (choice, playsForMs) => {
  await listener.tapThrough('Sleep timer', choice);
  await listener.settle(() => phone.lock());
  await listener.wait(playsForMs);
  expect(phone.sampler.nowPlaying.rate).toBe(1);
  await listener.wait(15_000);
  expect(phone.sampler.nowPlaying).toMatchObject({ title: 'Vigil', rate: 0 });
});
