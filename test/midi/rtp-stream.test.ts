import fc from 'fast-check';
import { expect, test } from 'vitest';
import { writeDataPacket } from '../../src/instruments/rtp/data-packet';
import { Journal } from '../../src/instruments/rtp/journal';
import { controlChange, noteOff, noteOn } from '../../src/music/message';
import { commandOf, messagesIn, simplestPeer } from '../support/fake-rtp-peer';
import { chord, note, pedalDown, pedalUp } from '../support/midi-file';
import { pianoOf } from '../support/piano';
import { seeded } from '../support/seeded';
import { busyMusic, phoneWith } from './phone';

async function playingOverUdp(...music) {
  const network = { isDown: false, packets: [] };
  const phone = await phoneWith('android', 'network', {
    peer(bytes, ports) {
      if (!commandOf(bytes)) network.packets.push(Buffer.from(bytes));
      if (!network.isDown) simplestPeer(bytes, ports);
    },
  });
  phone.choose(phone.destination);
  await phone.wait(500);
  phone.play(...music);
  return Object.assign(phone, { network });
}

function packetAfter(history, sequence = 2, messages = []) {
  const journal = new Journal();
  for (const message of history) journal.record(message);
  const packet = { ssrc: 7, sequence, timestamp: 0, messages, journal: journal.bytes() };
  return Buffer.from(writeDataPacket(packet));
}

test('a journal names the pedal values and the lifted keys', () => {
  const packet = packetAfter([noteOn(0, 60, 80), noteOff(0, 60), controlChange(0, 64, 0)]);
  expect(packet.subarray(13).toString('hex')).toBe('200001000948004000007708');
});

test('the checkpoint stays behind the packet when its number wraps', () => {
  const packet = packetAfter([], 65_536);
  expect([packet.readUint16BE(2), packet.readUint16BE(14)]).toEqual([0, 0xc000]);
});

test('the fullest packet fits in one Ethernet frame', () => {
  const history = Array.from({ length: 16 * 128 }, (_, index) => {
    const [channel, key] = [index >> 7, index % 128];
    const programAndWheel = [0xc0, 0xe0].map((kind) => (kind | channel) << 16);
    const noteMessage = key % 2 ? noteOn(channel, key, 1) : noteOff(channel, key);
    return [noteMessage, controlChange(channel, key % 120, 1), ...programAndWheel];
  }).flat();
  expect(packetAfter(history, 2, Array(12).fill(noteOff(0, 1))).length).toBeLessThan(1452);
});

test('however the player cancels, numbers rise and each journal tells just what went before', () => {
  const command = fc.record({
    afterMs: fc.nat(700),
    name: fc.constantFrom('pause', 'play', 'play', 'seek', 'volume', 'volume', 'stall'),
    amount: fc.nat(6000),
  });
  const property = fc.asyncProperty(fc.array(command, { minLength: 4 }), async (commands) => {
    const phone = await playingOverUdp(busyMusic(3), note('C6', { atMs: 8000 }));
    for (const { afterMs, name, amount } of commands) {
      await phone.wait(afterMs);
      if (name === 'volume') phone.setVolume(10 + (amount % 140));
      else if (name === 'stall') phone.jsClock.stall(amount);
      else phone.session[name](amount);
    }
    phone.session.pause();
    await phone.wait(500);
    expect(phone.piano.held()).toEqual([]);

    const told = new Journal();
    const faults = phone.network.packets.filter((packet, index, all) => {
      const channels = told.bytes().subarray(3);
      for (const message of messagesIn(packet)) told.record(message);
      // A repeat leaves the controllers' logs in the order that they had.
      const [sent, meant] = [packet.subarray(packet.length - channels.length), channels].map(
        (bytes) => Uint8Array.from(bytes).sort(),
      );
      const rises = index === 0 || packet.readUint16BE(2) > all[index - 1].readUint16BE(2);
      return !rises || Buffer.compare(sent, meant) !== 0;
    });
    expect(faults).toEqual([]);
  });
  return fc.assert(property, seeded(20));
});

test('no repeat cuts a note or a pedal short: the piano moves exactly as over a cable', async () => {
  const movesOver = async (transport) => {
    const phone = await phoneWith('android', transport);
    phone.choose(phone.destination);
    await phone.wait(500);
    phone.play(busyMusic(6));
    for (const positionMs of [0, 3000, 2900]) {
      await phone.wait(1170);
      phone.session.pause();
      await phone.wait(200);
      phone.session.seek(positionMs);
      phone.session.play();
    }
    await phone.wait(6000);
    const last = new Map();
    return pianoOf(phone.native.sent)
      .heard()
      .filter(({ kind, channel, key, value }) => {
        const part = `${kind === 0xb0} ${channel} ${key}`;
        return (last.get(part) ?? 0) !== value && last.set(part, value);
      })
      .filter(({ atMs }) => atMs > 500 + 3 * 1370)
      .map((move) => ({ ...move, atMs: Math.round(move.atMs * 10) }));
  };
  const overCable = await movesOver('usb');
  expect(overCable.length).toBeGreaterThan(50);
  expect(await movesOver('network')).toEqual(overCable);
});

test('an outage of seconds, too short to be a drop, is repaired when it ends', async () => {
  const phone = await playingOverUdp(
    [pedalDown(), chord('C4 E4', { forMs: 300 }), pedalUp({ atMs: 300 })],
    note('C6', { atMs: 20_000 }),
  );
  await phone.wait(200);
  phone.network.isDown = true;
  await phone.wait(4300);
  phone.network.isDown = false;
  expect(phone.piano.held()).toEqual(['C4', 'E4', 'sustain']);
  await phone.wait(2500);
  expect([phone.piano.held(), phone.status()]).toEqual([[], 'connected']);
});

test('a lost release is said again, and some seconds later the line is quiet', async () => {
  const phone = await playingOverUdp(pedalDown(), chord('C4 E4', { forMs: 9000 }));
  await phone.wait(200);
  phone.network.isDown = true;
  phone.session.pause();
  await phone.wait(500);
  phone.network.isDown = false;
  await phone.wait(500);
  expect([phone.piano.struck(), phone.piano.held()]).toEqual([['C4', 'E4'], []]);
  await phone.wait(7000);
  const { length } = phone.network.packets;
  await phone.wait(60_000);
  expect(phone.network.packets).toHaveLength(length);
});

test('the sostenuto pedal is never pressed twice, which would catch later keys', async () => {
  const phone = await playingOverUdp(
    note('C2', { forMs: 2000 }),
    pedalDown({ pedal: 66, atMs: 9 }),
  );
  await phone.wait(1900);
  const presses = phone.piano.heard().filter((e) => e.kind === 0xb0 && e.key === 66 && e.value);
  expect(presses).toHaveLength(1);
});

test('an app ended in a long chord lifts the keys before it goes, though packets are lost', async () => {
  const phone = await playingOverUdp(pedalDown(), chord('C4 E4', { forMs: 9000 }));
  await phone.wait(200);
  let count = 0;
  phone.instrument.peer = (...heard) => ++count > 5 && simplestPeer(...heard);
  phone.native.disconnect();
  await phone.wait(450);
  expect([phone.piano.struck(), phone.piano.held()]).toEqual([['C4', 'E4'], []]);
});
