import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ManualClock } from '../../dev/simulation/manual-clock';
import { startRtpSession } from '../../src/instruments/rtp/session';
import { commandOf, PEER_SSRC, simplestPeer } from '../support/fake-rtp-peer';
import { seeded } from '../support/seeded';
import { losingATenth } from './lossy';

const ZEROS = [0, 0, 0, 0];
const packetOf = (command, ...rest) => [0xff, 0xff, ...Buffer.from(command), ...rest.flat()];

function start(peer) {
  const session = { clock: new ManualClock(), sent: [], reports: [] };
  let listener;
  session.receive = (socket, bytes) => listener?.(socket, Uint8Array.from(bytes));
  const udp = {
    onDatagram(given) {
      listener = given;
      return () => (listener = undefined);
    },
    setFarewell: (bytes) => (session.farewell = commandOf(bytes)),
    send(socket, bytes) {
      session.sent.push({ socket, command: commandOf(bytes), bytes: Buffer.from(bytes) });
      peer(bytes, {
        reply: (answer) => session.clock.after(1, () => session.receive(socket, answer)),
      });
    },
  };
  session.end = startRtpSession(udp, session.clock, {
    onReady: () => session.reports.push('ready'),
    onLost: (silentForMs) => session.reports.push(silentForMs),
  });
  return session;
}

test('invites on both ports, synchronizes, and leaves its goodbye to the port', async () => {
  const { clock, sent, reports, end, farewell } = start(simplestPeer);
  await clock.advance(10);
  end();
  end();
  const exchange = sent.map(({ command, socket }) => `${command}@${socket}`);
  expect(exchange).toEqual(['IN@0', 'IN@1', 'CK@1', 'CK@1']);
  expect([reports, farewell, clock.timerCount]).toEqual([['ready'], 'BY', 0]);
});

test("answers the instrument's own synchronization with both times", async () => {
  const { clock, sent, receive } = start(simplestPeer);
  await clock.advance(1500);
  receive(1, packetOf('CK', PEER_SSRC, ZEROS, Array(24).fill(7)));
  const { bytes } = sent.at(-1);
  const times = [12, 20].map((at) => bytes.readBigUint64BE(at));
  expect([bytes[8], ...times]).toEqual([1, 0x0707070707070707n, 15_000n]);
});

test('a refusal or a goodbye ends it at once, but not one from a stranger', async () => {
  const refused = start((bytes, { reply }) => reply(packetOf('NO', [...bytes.subarray(4, 16)])));
  await refused.clock.advance(1);
  expect(refused.reports).toEqual([0]);

  const { clock, receive, reports } = start(simplestPeer);
  await clock.advance(10);
  receive(0, packetOf('BY', ZEROS, ZEROS, [9, 9, 9, 9]));
  expect(reports).toEqual(['ready']);
  receive(0, packetOf('BY', ZEROS, ZEROS, PEER_SSRC));
  expect(reports).toEqual(['ready', 0]);
});

test('the refusal of a repeated invitation does not undo its acceptance', async () => {
  const { clock, sent, receive, reports } = start(simplestPeer);
  await clock.advance(1);
  receive(0, packetOf('NO', [...sent[0].bytes.subarray(4, 16)]));
  await clock.advance(10);
  expect(reports).toEqual(['ready']);
});

test('silence is a drop within 6 s, dated from the last answer', async () => {
  const { clock, reports } = start((bytes, ports) => {
    if (commandOf(bytes) === 'IN' || reports.length === 0) simplestPeer(bytes, ports);
  });
  await clock.advance(6000);
  expect(reports).toEqual(['ready', 5600]);
});

test('an hour with a tenth of the packets lost each way brings no false drop', async () => {
  const isLost = losingATenth(1);
  const { clock, reports } = start((bytes, { reply }) => {
    if (!isLost()) simplestPeer(bytes, { reply: (answer) => isLost() || reply(answer) });
  });
  await clock.advance(3_600_000);
  expect(reports).toEqual(['ready']);
});

test('no reply makes it throw, report twice, flood, or outlive the instrument', () => {
  const reply = fc.record({
    afterMs: fc.nat(400),
    socket: fc.nat(1),
    command: fc.constantFrom('OK', 'OK', 'OK', 'CK', 'CK', 'CK', 'NO', 'BY', 'RS', 'IN', 'noise'),
    step: fc.constantFrom(0, 1, 2, 3, 255),
    noise: fc.uint8Array({ maxLength: 48, size: 'max' }),
    length: fc.oneof(fc.constant(99), fc.nat(40)),
  });
  const replies = fc.array(reply, { maxLength: 30, size: 'max' });
  const property = fc.asyncProperty(fc.boolean(), replies, async (startsWell, all) => {
    let peer = startsWell ? simplestPeer : undefined;
    const { clock, sent, reports, receive } = start((...heard) => peer?.(...heard));
    await clock.advance(10);
    peer = undefined;
    const token = [...sent[0].bytes.subarray(8, 12)];
    for (const { afterMs, socket, command, step, noise, length } of all) {
      await clock.advance(afterMs);
      const head = command === 'CK' ? [PEER_SSRC, step] : [ZEROS, token, PEER_SSRC];
      const bytes = command === 'noise' ? noise : packetOf(command, ...head, [...noise]);
      const sentBefore = sent.length;
      receive(socket, bytes.slice(0, length));
      expect(sent.length - sentBefore).toBeLessThanOrEqual(1);
    }
    await clock.advance(12_000);
    expect(reports.join()).toMatch(/^(ready,)?\d+$/);
    expect(clock.timerCount).toBe(0);
  });
  return fc.assert(property, seeded(200));
});
