import type { TimedQueue } from '../../playback/output';
import type { Cancel, Clock } from '../../runtime/clock';
import { RtpQueue } from './rtp-queue';
import { exchangePacket, readSessionPacket, syncPacket } from './session-packets';
import { CONTROL_SOCKET, DATA_SOCKET, type UdpPort } from './udp-port';

/**
 * This many tries are needed because, with a tenth of all packets lost, three requests in a row go
 * unanswered every few minutes.
 */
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
  const farewell = exchangePacket('BY', token, ssrc);
  let stage: 'inviting-control' | 'inviting-data' | 'syncing' | 'ready' | 'ended';
  let peerSsrc: number | undefined;
  let heardAtMs = clock.nowMs();
  let cancelTimer: Cancel | undefined;

  function setTimer(delayMs: number, task: () => void): void {
    cancelTimer?.();
    cancelTimer = clock.after(delayMs, task);
  }

  /**
   * Repeats a request until it is answered. It counts tries rather than time, so that a stall of
   * the app is not mistaken for a silent instrument.
   */
  function ask(send: () => void, againMs: number, left = TRIES): void {
    if (left === 0) return lose(clock.nowMs() - heardAtMs);
    setTimer(againMs, () => ask(send, againMs, left - 1));
    send();
  }

  function invite(socket: number): void {
    stage = invitingOn(socket);
    let staleFarewells = [udp.lastFarewell];
    ask(() => {
      // Arduino's AppleMIDI keeps a dead session for a minute, and ignores a repeated invitation
      // even if its answer to the first was lost. So both are ended before it is invited again.
      for (const bytes of staleFarewells) {
        if (bytes && socket === CONTROL_SOCKET) udp.send(socket, bytes);
      }
      staleFarewells = [udp.lastFarewell, farewell];
      udp.send(socket, exchangePacket('IN', token, ssrc));
    }, INVITE_AGAIN_MS);
  }

  function sync(): void {
    ask(() => udp.send(DATA_SOCKET, syncPacket(ssrc, clock.nowMs())), SYNC_AGAIN_MS);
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
  // The port sends the farewell after the failsafe, as an instrument ignores whatever follows a
  // farewell.
  udp.setFarewell(farewell);
  invite(CONTROL_SOCKET);
  return end;
}
