import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { listedPorts } from '../../src/platform/phone/midi/midi-destinations';
import { Phone, phoneWith, SYSTEMS } from './phone';

const namesOf = (destinations) => destinations.map(({ name }) => name);

describe('ports', () => {
  const blank = { maker: '', deviceName: '', serial: '', portName: '', bluetoothAddress: '' };
  const listed = (...ports) =>
    listedPorts(ports.map((port) => ({ ...blank, driver: 'usb', ...port }))).map(
      ({ destination }) => destination,
    );

  test('two of one model, and two sockets of one interface, are told apart', () => {
    const destinations = listed(
      { deviceName: 'UM-ONE' },
      { deviceName: 'UM-ONE' },
      { deviceName: 'mio', portName: 'Port 1' },
      { deviceName: 'mio', portName: 'mio Port 2' },
    );
    expect(namesOf(destinations)).toEqual(['UM-ONE', 'UM-ONE (2)', 'mio Port 1', 'mio Port 2']);
    expect(new Set(destinations.map(({ id }) => id)).size).toBe(4);
  });

  test("another app's port is listed, and iOS's own network session is not", () => {
    expect(
      listed(
        { driver: '', portName: 'MIDI Monitor' },
        { driver: 'com.apple.AppleMIDIRTPDriver', portName: 'Network Session 1' },
        { driver: 'com.apple.AppleMIDINetworkDriver', portName: 'Network Session 1' },
      ),
    ).toMatchObject([{ name: 'MIDI Monitor', transport: 'midi' }]);
  });

  test('a phone with no MIDI says so', async () => {
    const phone = new Phone('android');
    phone.native.listPorts = () => Promise.reject(new Error('This device has no MIDI'));
    await phone.midi.open();
    expect(phone.problems()).toEqual(['midi-unsupported']);
  });
});

describe.each(['bluetooth', 'network'])('a %s search', (transport) => {
  async function searching(os, prepare = undefined) {
    const phone = new Phone(os);
    phone.native.add(transport, 'Piano');
    prepare?.(phone);
    const stop = phone.midi.search(transport);
    await phone.wait(0);
    return Object.assign(phone, { stop });
  }

  test('lists what it finds until it is cancelled, and then leaves nothing running', async () => {
    const phone = await searching('ios');
    await phone.wait(20_000);
    phone.native.add(transport, 'Latecomer');
    await phone.wait(0);
    expect(namesOf(phone.listed())).toEqual(['Piano', 'Latecomer']);
    phone.stop();
    expect(phone.listed()).toEqual([]);
    await phone.wait(7000);
    expect([phone.native.searching.size, phone.clock.timerCount]).toEqual([0, 0]);
  });

  test('refused on Android, goes on by itself once Settings allows it', async () => {
    const phone = await searching('android', ({ permission }) =>
      Object.assign(permission, { isGranted: false, answer: false }),
    );
    expect(phone.problems()).toEqual([`${transport}-denied`]);
    expect(phone.native.searching.size).toBe(0);
    await phone.comeToForeground();
    expect(phone.permission.askedCount).toBe(1);
    phone.permission.isGranted = true;
    await phone.comeToForeground();
    expect([phone.problems(), namesOf(phone.listed())]).toEqual([[], ['Piano']]);
  });

  test('refused on iOS, says so until Settings allows it, even after the search', async () => {
    const phone = await searching('ios', ({ native }) =>
      native.setSearchState(transport, 'denied'),
    );
    phone.stop();
    await phone.wait(60_000);
    expect(phone.problems()).toEqual([`${transport}-denied`]);
    phone.native.setSearchState(transport, 'on');
    await phone.comeToForeground();
    expect(phone.problems()).toEqual([]);
  });

  test('reconnecting never raises a prompt', async () => {
    const phone = await phoneWith('android', transport);
    phone.permission.isGranted = false;
    expect(await phone.connect(phone.destination)).toBe(`${transport}-denied`);
    expect(phone.permission.askedCount).toBe(0);
  });
});

test.each(SYSTEMS)('on %s, Bluetooth being off is told until it is on', async (os) => {
  const phone = await phoneWith(os, 'bluetooth');
  phone.native.setSearchState('bluetooth', 'off');
  expect(await phone.connect(phone.destination)).toBe('bluetooth-off');
  expect(phone.problems()).toEqual(['bluetooth-off']);
  phone.native.setSearchState('bluetooth', 'on');
  await phone.wait(0);
  expect(phone.problems()).toEqual([]);
});

test('Location being off is told to one who searches, and stops no reconnecting', async () => {
  const { destination } = await phoneWith('android', 'bluetooth');
  const phone = new Phone('android');
  phone.native.add('bluetooth', 'Piano');
  phone.native.setSearchState('bluetooth', 'location-off');
  const connecting = phone.connect(destination);
  await phone.wait(3000);
  expect(await connecting).toHaveProperty('queue');
  expect(phone.problems()).toEqual([]);
  phone.midi.search('bluetooth')();
  await phone.wait(60_000);
  expect(phone.problems()).toEqual(['location-off']);
  phone.native.setSearchState('bluetooth', 'on');
  await phone.wait(0);
  expect(phone.problems()).toEqual([]);
});

test('a connected adapter is listed once, under the id that it was found by', async () => {
  const phone = await phoneWith('android', 'bluetooth');
  phone.midi.search('bluetooth');
  await phone.connect(phone.destination);
  await phone.wait(0);
  expect(phone.listed()).toEqual([phone.destination]);
});

test.each([1000, 5000, 6600])('a tap every %i ms starts at most five scans in 30 s', async (ms) => {
  const phone = new Phone('android');
  while (phone.clock.nowMs() <= 30_000) {
    phone.midi.search('bluetooth')();
    await phone.wait(ms);
  }
  expect(phone.native.searchStartCount).toBeLessThanOrEqual(5);
});

test('the manifest asks for the local network exactly when the app targets Android 17', () => {
  const versions = readFileSync('node_modules/react-native/gradle/libs.versions.toml', 'utf8');
  const manifest = readFileSync('modules/midi/android/src/main/AndroidManifest.xml', 'utf8');
  const targetSdk = Number(/^targetSdk = "(\d+)"/m.exec(versions)[1]);
  expect(manifest.includes('ACCESS_LOCAL_NETWORK')).toBe(targetSdk >= 37);
});
