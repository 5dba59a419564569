import { expect, test } from 'vitest';
import { commandOf, PEER_SSRC, simplestPeer } from '../support/fake-rtp-peer';
import { note } from '../support/midi-file';
import { phoneWith } from './phone';

const BUFFER_BYTES = 64;
const HEADER_BYTES = 14;

/**
 * Behaves as Arduino's AppleMIDI library does with room for one session. It ignores an invitation
 * from the session that it has, and refuses any other until that one says goodbye.
 */
async function smallInterface() {
  const box = { session: undefined, isInReach: true, answersToLose: 0, longestBytes: 0 };
  function peer(bytes, { socket, reply, play }) {
    if (!box.isInReach) return;
    const command = commandOf(bytes);
    const sender = String(bytes.subarray(12, 16));
    if (command === 'BY' && sender === box.session) box.session = undefined;
    if (command === 'IN' && socket === 0) {
      if (box.session === sender) return;
      if (box.session) return reply([0xff, 0xff, 78, 79, ...bytes.subarray(4, 12), ...PEER_SSRC]);
      box.session = sender;
      if (box.answersToLose-- > 0) return;
    }
    if (!command && bytes[12] >= 0x80) {
      box.longestBytes = Math.max(box.longestBytes, HEADER_BYTES + bytes[13]);
    }
    simplestPeer(bytes, { reply, play });
  }
  return { box, phone: await phoneWith('android', 'network', { peer }) };
}

test("a large chord goes in packets whose MIDI ends within the interface's buffer", async () => {
  const { box, phone } = await smallInterface();
  phone.choose(phone.destination);
  await phone.wait(1000);
  phone.play(Array.from({ length: 16 }, (_, key) => note(48 + key)));
  await phone.wait(3000);
  expect(phone.piano.struck()).toHaveLength(16);
  expect(box.longestBytes).toBe(BUFFER_BYTES - 3);
});

test('an acceptance that is lost costs one second', async () => {
  const { box, phone } = await smallInterface();
  box.answersToLose = 1;
  phone.choose(phone.destination);
  await phone.wait(1500);
  expect([phone.status(), phone.native.link.number]).toEqual(['connected', 1]);
});

test('a session whose goodbye was lost with the Wi-Fi does not keep the next one out', async () => {
  const { box, phone } = await smallInterface();
  phone.choose(phone.destination);
  await phone.wait(1000);
  box.isInReach = false;
  await phone.wait(30_000);
  expect(phone.status()).toBe('reconnecting');
  box.isInReach = true;
  await phone.wait(6000);
  expect(phone.status()).toBe('connected');
});
