import { act, screen } from '@testing-library/react-native';
import { midiFile, note } from '../support/midi-file';
import { Listener } from './support/listener';
import { TestPhone } from './support/phone';

test('the second tap on Delete does not answer the question, and a screen reader can at once', async () => {
  const phone = new TestPhone();
  const listener = new Listener(phone);
  await listener.launch();
  phone.otherApps.toPick = [{ name: 'Waltz.mid', bytes: midiFile(note('C4')) }];
  await listener.tapThrough('Library', 'Import', /^My MIDI/, 'Actions for Waltz');

  await listener.touch('Delete', { pageX: 270, pageY: 790, timestamp: 1000 });
  await listener.touch('Delete', { pageX: 285, pageY: 780, timestamp: 1500 });
  expect(screen.getByText('Delete this song?')).toBeOnTheScreen();
  await listener.touch('Cancel', { pageX: 100, pageY: 780, timestamp: 1550 });
  expect(screen.queryByText('Delete this song?')).toBeNull();

  await listener.touch('Actions for Waltz', { pageX: 100, pageY: 790, timestamp: 1800 });
  expect(screen.queryByText('Add to Queue')).toBeNull();
  await listener.settle(listener.control('Actions for Waltz').props.onAccessibilityTap);
  expect(screen.getByText('Add to Queue')).toBeOnTheScreen();
});

test('a field under the second tap cannot take the focus, but one that is tapped later can', async () => {
  const listener = new Listener(new TestPhone());
  await listener.launch();
  await listener.touch('Search', { pageX: 150, pageY: 120, timestamp: 5000 });
  const field = () => screen.getByRole('searchbox');
  /** `fireEvent` sends nothing through a locked field, though a phone does. */
  async function send(handler, timestamp) {
    let view = field();
    while (!view.props[handler]) view = view.parent;
    await act(() => view.props[handler]({ nativeEvent: { pageX: 150, pageY: 120, timestamp } }));
    return field().props.readOnly;
  }
  expect(await send('onTouchStart', 5400)).toBe(true);
  expect(await send('onTouchEnd', 5500)).toBe(false);
  expect(await send('onTouchStart', 5700)).toBe(false);
});
