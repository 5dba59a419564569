import { screen } from '@testing-library/react-native';
import { melody, midiFile } from '../support/midi-file';
import { Listener } from './support/listener';
import { TestPhone } from './support/phone';

test("a station, a piece's details and its composer work on the phone's own screens", async () => {
  const warnings = ['warn', 'error'].map((level) => jest.spyOn(console, level));
  const phone = new TestPhone();
  const listener = new Listener(phone);
  const tune = midiFile(melody(Array(60).fill('C4'), { everyMs: 1000 }));
  const bach = { composerName: 'Johann Sebastian Bach', composerYears: '1685–1750' };
  phone.backend.addPiece('Air', tune, { ...bach, fame: 3, key: 'D major' });
  phone.backend.addPiece('Largo', tune, { composer: 'G. F. Handel' });
  await listener.launch();

  await listener.tapThrough('Play Station: Dinner', 'Dinner station, playing');
  expect(screen.getByText('Dinner station is on')).toBeOnTheScreen();
  await listener.tap('Air');
  expect(screen.getByText('D major')).toBeOnTheScreen();
  await listener.tapThrough(/^Johann Sebastian Bach/, 'Play Station: Johann Sebastian Bach');
  expect(screen.getByText('Station Playing')).toBeOnTheScreen();

  await listener.tapThrough('Back', /^Baroque/, 'Jump to a Composer', 'Handel');
  await listener.tapThrough('Actions for Largo', 'Never Play on Stations', 'Back', /^Never Play,/);
  await listener.tap('Allow Largo');
  expect(screen.getByText('Stations may play any piece')).toBeOnTheScreen();
  expect(warnings.flatMap((spy) => spy.mock.calls)).toEqual([]);
});
