import { createRequire } from 'node:module';
import { setImmediate as turn } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { commandOf, messageOf, messagesIn } from '../support/fake-rtp-peer';
import { pianoOf } from '../support/piano';
import { LOOPBACK, loopbackPair } from './loopback';
import { losingATenth, overstaysMs } from './lossy';
import { busyMusic, phoneWith } from './phone';

const require = createRequire(import.meta.url);
// The package would otherwise look for other sessions all over the network as soon as it loads.
require.cache[require.resolve('rtpmidi/src/mdns')] = { loaded: true, exports: {} };
require('rtpmidi/src/logger').silent = true;
const Session = require('rtpmidi/src/Session');

/** An instrument by other authors. It gets our sockets, as its own would bind every interface. */
async function independentInstrument() {
  const sockets = await loopbackPair();
  const session = new Session(sockets[0].address().port, 'Piano', 'Piano', 1234, false);
  session.controlChannel.close();
  session.messageChannel.close();
  [session.controlChannel, session.messageChannel] = sockets;
  for (const socket of sockets) socket.on('message', session.handleMessage.bind(session));
  session.on('streamAdded', ({ stream }) =>
    onTestFinished(() => clearTimeout(stream.receiverFeedbackTimeout)),
  );
  return { session, sockets };
}

/** Plays through real sockets on a simulated clock, which waits while a datagram is on its way. */
async function playOverLoopback(seconds, isLost) {
  const [instrument, ours] = [await independentInstrument(), await loopbackPair()];
  const [meant, heard, sentAtMs] = [[], [], []];
  let travelling = 0;
  let replyToPhone;
  const phone = await phoneWith('android', 'network', {
    peer(bytes, { socket, reply }) {
      const atMs = phone.clock.nowMs();
      replyToPhone = reply;
      if (!commandOf(bytes)) meant.push(...messagesIn(bytes).map((message) => ({ message, atMs })));
      if (isLost()) return;
      if (!commandOf(bytes)) sentAtMs.push(atMs);
      travelling++;
      ours[socket].send(bytes, instrument.session.port + socket, LOOPBACK);
    },
  });
  ours.forEach((each, socket) =>
    each.on('message', (bytes) => isLost() || replyToPhone(bytes, socket)),
  );
  for (const socket of instrument.sockets) socket.on('message', () => travelling--);
  instrument.session.on('midi', () => sentAtMs.shift());
  instrument.session.on('message', (_, bytes) =>
    heard.push({ message: messageOf(bytes), atMs: sentAtMs[0] }),
  );

  async function step() {
    await phone.wait(20);
    do await turn();
    while (travelling > 0);
  }
  phone.choose(phone.destination);
  while (phone.status() === 'connecting') await step();
  phone.play(busyMusic(seconds));
  while (phone.session.playWhenReady && phone.status() === 'connected') await step();
  for (let count = 0; count < 50; count++) await step();
  expect(phone.status()).toBe('connected');
  return { meant, heard };
}

test('an independent implementation hears every message, in order', async () => {
  const { meant, heard } = await playOverLoopback(10, () => false);
  expect(pianoOf(heard).struck()).toHaveLength(100);
  expect(heard).toEqual(meant);
  expect(pianoOf(heard).held()).toEqual([]);
});

test('with a tenth of all packets lost, nothing stays down a second past its time', async () => {
  const { meant, heard } = await playOverLoopback(60, losingATenth(1));
  const overstays = overstaysMs(meant, heard);
  expect(overstays.filter((ms) => ms > 0).length).toBeGreaterThan(20);
  expect(overstays[0]).toBeLessThan(1000);
  expect(pianoOf(heard).held()).toEqual([]);
});
