import type { TimedQueue } from '../../playback/output';
import type { Cancel, Clock } from '../../runtime/clock';
import { RtpQueue } from './rtp-queue';
import { exchangePacket, readSessionPacket, syncPacket } from './session-packets';
import { CONTROL_SOCKET, DATA_SOCKET, type UdpPort } from './udp-port';

/** With a tenth of all packets lost, three questions in a row go unanswered every few minutes. */
const TRIES = 12;
const INVITE_AGAIN_MS = 1000;
const SYNC_AGAIN_MS = 300;
const SYNC_EVERY_MS = 2000;

export interface SessionListener {
  onReady(queue: TimedQueue): void;
  /** The instrument refused, left or stopped answering. Nothing is reported after this. */
  onLost(silentForMs: number): void;
}

const randomUint32 = (): number => Math.floor(Math.random() * 2 ** 32);

const invitingOn = (socket: number): 'inviting-control' | 'inviting-data' =>
  socket === CONTROL_SOCKET ? 'inviting-control' : 'inviting-data';

/** Invites a network instrument, and keeps the session alive until cancelled. */
export function startRtpSession(udp: UdpPort, clock: Clock, listener: SessionListener): Cancel {
  const token = randomUint32();
  const ssrc = randomUint32();
  let stage: 'inviting-control' | 'inviting-data' | 'syncing' | 'ready' | 'ended';
  let peerSsrc: number | undefined;
  let heardAtMs = clock.nowMs();
  let cancelTimer: Cancel | undefined;

  function setTimer(delayMs: number, task: () => void): void {
    cancelTimer?.();
    cancelTimer = clock.after(delayMs, task);
  }

  /** Counts tries rather than time, so that a stall of our own is not taken for the instrument's. */
  function ask(socket: number, question: () => Uint8Array, againMs: number, left = TRIES): void {
    if (left === 0) return lose(clock.nowMs() - heardAtMs);
    setTimer(againMs, () => ask(socket, question, againMs, left - 1));
    udp.send(socket, question());
  }

  function invite(socket: number): void {
    stage = invitingOn(socket);
    ask(socket, () => exchangePacket('IN', token, ssrc), INVITE_AGAIN_MS);
  }

  function sync(): void {
    ask(DATA_SOCKET, () => syncPacket(ssrc, clock.nowMs()), SYNC_AGAIN_MS);
  }

  function end(): void {
    if (stage === 'ended') return;
    stage = 'ended';
    cancelTimer?.();
    stopListening();
  }

  function lose(silentForMs: number): void {
    end();
    listener.onLost(silentForMs);
  }

  function accepted(socket: number, bySsrc: number): void {
    if (stage === 'inviting-control' && socket === CONTROL_SOCKET) {
      peerSsrc = bySsrc;
      invite(DATA_SOCKET);
    } else if (stage === 'inviting-data' && socket === DATA_SOCKET) {
      stage = 'syncing';
      sync();
    }
  }

  function synced(step: number, bytes: Uint8Array): void {
    if (step < 2) udp.send(DATA_SOCKET, syncPacket(ssrc, clock.nowMs(), bytes));
    // Only an answer shows that the instrument still hears us.
    if (step === 0 || (stage !== 'syncing' && stage !== 'ready')) return;
    heardAtMs = clock.nowMs();
    setTimer(SYNC_EVERY_MS, sync);
    if (stage === 'ready') return;
    stage = 'ready';
    listener.onReady(new RtpQueue(udp.queue, clock, ssrc));
  }

  const stopListening = udp.onDatagram((socket, bytes) => {
    const packet = readSessionPacket(bytes);
    switch (packet?.command) {
      case 'OK':
        if (packet.token === token) accepted(socket, packet.ssrc);
        break;
      case 'NO':
        // An instrument may refuse a repeat of the invitation that it has already accepted.
        if (packet.token === token && stage === invitingOn(socket)) lose(0);
        break;
      case 'BY':
        if (packet.ssrc === peerSsrc) lose(0);
        break;
      case 'CK':
        if (packet.ssrc === peerSsrc) synced(packet.step, bytes);
        break;
    }
  });
  // Left to the port: an instrument that had heard it would ignore the failsafe, keys down.
  udp.setFarewell(exchangePacket('BY', token, ssrc));
  invite(CONTROL_SOCKET);
  return end;
}
