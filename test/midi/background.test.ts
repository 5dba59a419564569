import { describe, expect, test, vi } from 'vitest';
import { commandOf, simplestPeer } from '../support/fake-rtp-peer';
import { melody, pedalDown } from '../support/midi-file';
import { phoneWith, SYSTEMS } from './phone';

const SCALE = 'C4 D4 E4 F4 G4 A4 B4 C5'.split(' ');
const HOUR_MS = 3_600_000;

describe.each(SYSTEMS)('a locked %s phone with a network piano', (os) => {
  /** Locked in mid-piece. Like the simplest interfaces, the piano takes one session at a time. */
  async function locked() {
    const peerSession = { isOpen: false };
    function peer(bytes, ports) {
      if (commandOf(bytes) === 'IN' && ports.socket === 0) {
        if (peerSession.isOpen) return;
        peerSession.isOpen = true;
      }
      if (commandOf(bytes) === 'BY') peerSession.isOpen = false;
      if (peerSession.isOpen) simplestPeer(bytes, ports);
    }
    const phone = await phoneWith(os, 'network', { peer });
    phone.choose(phone.destination);
    await phone.wait(1000);
    phone.play(pedalDown(), melody(SCALE, { everyMs: 2000 }));
    phone.lock();
    await phone.wait(6200);
    return Object.assign(phone, { peerSession });
  }

  async function pauseAndSleep(phone) {
    phone.session.pause();
    await phone.wait(4000);
    phone.jsClock.stall(HOUR_MS);
    await phone.wait(HOUR_MS);
  }

  test('keeps the session while it plays, and through a short pause', async () => {
    const phone = await locked();
    const { link } = phone.native;
    phone.session.pause();
    await phone.wait(2000);
    phone.session.play();
    await phone.wait(5000);
    expect([link.number, phone.native.link]).toEqual([1, link]);
  });

  test('once paused, lifts the keys and says goodbye before it is put to sleep', async () => {
    const phone = await locked();
    expect(phone.piano.held()).toEqual(['F4', 'sustain']);
    phone.session.pause();
    await phone.wait(4000);
    expect([phone.piano.held(), phone.peerSession.isOpen]).toEqual([[], false]);
    expect(phone.clock.timerCount).toBe(0);
  });

  test.each([true, false])('goes on at Play, with auto-reconnect %s', async (autoReconnect) => {
    const phone = await locked();
    phone.settings.setState({ autoReconnect });
    await pauseAndSleep(phone);
    phone.session.play();
    await phone.wait(200);
    expect([phone.status(), phone.native.link.number]).toEqual(['connected', 2]);
    await phone.wait(10_000);
    expect(phone.piano.struck()).toEqual(SCALE);
  });

  test('is connected again, and silent, once it is unlocked', async () => {
    const phone = await locked();
    await pauseAndSleep(phone);
    await phone.comeToForeground();
    await phone.wait(10_000);
    expect([phone.status(), phone.peerSession.isOpen]).toEqual(['connected', true]);
    expect(phone.piano.struck()).toEqual(SCALE.slice(0, 4));
  });

  test('waits for a piano that was switched off meanwhile', async () => {
    const phone = await locked();
    await pauseAndSleep(phone);
    phone.native.setPower(phone.instrument, false);
    phone.session.play();
    await phone.wait(10_000);
    expect(phone.status()).toBe('reconnecting');
    phone.native.setPower(phone.instrument, true);
    await phone.wait(20_000);
    expect(phone.piano.struck()).toEqual(SCALE);
  });
});

describe.each(['bluetooth', 'network'])('a %s piano that is out of range', (transport) => {
  async function lockedAway() {
    const phone = await phoneWith('android', transport);
    phone.choose(phone.destination);
    await phone.wait(1000);
    phone.native.setPower(phone.instrument, false);
    await phone.wait(130_000);
    phone.lock();
    await phone.wait(30_000);
    return phone;
  }

  test('is not looked for from a pocket, and is at once when the app is in the foreground again', async () => {
    const phone = await lockedAway();
    const radioUses = ['startSearch', 'connectBluetooth'].map((use) => vi.spyOn(phone.native, use));
    await phone.wait(HOUR_MS);
    expect(radioUses.flatMap(({ mock }) => mock.calls)).toEqual([]);
    phone.native.setPower(phone.instrument, true);
    await phone.comeToForeground();
    await phone.wait(200);
    expect(phone.status()).toBe('connected');
  });

  test.each([
    [true, ['connecting', 'connected']],
    [false, ['connecting', 'none']],
  ])('is tried before Play on the lock screen gives it up (back: %s)', async (isBack, expected) => {
    const phone = await lockedAway();
    phone.native.setPower(phone.instrument, isBack);
    const statuses = [];
    phone.link.state.subscribe(({ status }) => statuses.push(status));
    phone.play(melody(SCALE));
    await phone.wait(4000);
    expect(statuses).toEqual(expected);
  });

  test('is looked for every two minutes while music plays', async () => {
    const phone = await lockedAway();
    phone.native.searchStartCount = 0;
    phone.play(melody(SCALE, { everyMs: 100_000 }));
    await phone.wait(610_000);
    expect(phone.native.searchStartCount).toBe(1 + 5);
    phone.native.setPower(phone.instrument, true);
    await phone.wait(121_000);
    expect(phone.status()).toBe('connected');
  });
});

describe.each(['usb', 'bluetooth'])('while iOS has the app suspended, a %s piano', (transport) => {
  async function switchUnseen(phone, isOn) {
    phone.lock();
    phone.native.isSuspended = true;
    phone.native.setPower(phone.instrument, isOn);
    await phone.wait(1000);
    phone.native.isSuspended = false;
  }

  async function switchedOffInAPause() {
    const phone = await phoneWith('ios', transport);
    phone.choose(phone.destination);
    await phone.wait(1000);
    phone.play(melody(SCALE, { everyMs: 2000 }));
    await phone.wait(3000);
    phone.session.pause();
    await phone.wait(1000);
    await switchUnseen(phone, false);
    expect(phone.status()).toBe('connected');
    return phone;
  }

  test('that is switched off is missed once the phone is unlocked', async () => {
    const phone = await switchedOffInAPause();
    await phone.comeToForeground();
    expect([phone.status(), phone.listed()]).toEqual(['reconnecting', []]);
  });

  test('that is switched off is waited for at Play on the lock screen', async () => {
    const phone = await switchedOffInAPause();
    phone.session.play();
    await phone.wait(20_000);
    expect(phone.status()).toBe('reconnecting');
    phone.native.setPower(phone.instrument, true);
    await phone.wait(40_000);
    expect([...new Set(phone.piano.struck())]).toEqual(SCALE);
  });
});
