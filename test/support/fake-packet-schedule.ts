import { LONGEST_BACKLOG_MS } from '../../src/music/cable';
import { LATE_LIMIT_MS, LOOK_AHEAD_MS } from '../../src/playback/output';

/** Undefined for a list that the C refuses. */
function unpack(list) {
  const view = new DataView(list.buffer, list.byteOffset, list.length);
  const packets = [];
  for (let offset = 0; offset < list.length;) {
    if (offset + 10 > list.length) return undefined;
    const atMs = view.getFloat64(offset, true);
    const end = offset + 10 + view.getUint16(offset + 8, true);
    if (end === offset + 10 || end > list.length || !(Math.abs(atMs) < 1e11)) return undefined;
    packets.push({ atMs, bytes: list.slice(offset + 10, end) });
    offset = end;
  }
  return packets;
}

const firstTimeMs = (packets) => packets[0]?.atMs ?? Infinity;

/** Stands in for packet_schedule.c where there is no C compiler. A fuzz test holds the two equal. */
export class FakePacketSchedule {
  committed = [];
  pending = [];
  failsafe = [];
  committedCount = 0;
  nowMs = 0;
  lastCommittedMs = 0;
  cableFreeMs = 0;

  constructor(sendWhenDue, hostMs) {
    this.sendAheadMs = sendWhenDue ? 0 : LOOK_AHEAD_MS;
    this.originMs = hostMs;
  }

  commit({ bytes }, atMs) {
    this.lastCommittedMs = Math.max(this.lastCommittedMs, atMs);
    if (bytes.length <= 3) {
      this.cableFreeMs = Math.max(this.cableFreeMs, this.lastCommittedMs) + bytes.length / 3.125;
      this.lastCommittedMs = Math.max(this.lastCommittedMs, this.cableFreeMs - LONGEST_BACKLOG_MS);
    }
    this.committed.push({ bytes, atMs: this.lastCommittedMs });
  }

  nextTimeMs() {
    return this.committed[0]?.atMs ?? Math.max(this.lastCommittedMs, firstTimeMs(this.pending));
  }

  advance(hostMs) {
    this.nowMs = hostMs - this.originMs;
    if (this.nowMs > this.nextTimeMs() + LATE_LIMIT_MS) {
      this.nowMs = this.nextTimeMs();
      this.originMs = hostMs - this.nowMs;
    }
    for (; firstTimeMs(this.pending) <= this.nowMs + LOOK_AHEAD_MS; this.committedCount++) {
      const packet = this.pending.shift();
      this.commit(packet, packet.atMs);
    }
    while (this.pending.length === 0 && firstTimeMs(this.failsafe) <= this.nowMs) {
      this.commit(this.failsafe.shift(), this.nowMs);
    }
    return this.nowMs;
  }

  enqueue(packets, failsafe) {
    const [added, armed] = [unpack(packets), unpack(failsafe)];
    if (!added || !armed) return false;
    this.pending.push(...added);
    this.failsafe = armed;
    return true;
  }

  cancel() {
    const count = this.committedCount;
    this.committedCount = 0;
    this.pending = [];
    return count;
  }

  release(list) {
    const packets = unpack(list);
    if (!packets) return NaN;
    for (const packet of packets) this.commit(packet, this.nowMs);
    this.pending = [];
    this.failsafe = [];
    return Math.max(this.lastCommittedMs, this.nowMs);
  }

  end() {
    while (firstTimeMs(this.failsafe) < this.failsafe.at(-1)?.atMs - 300) this.failsafe.shift();
    const soonerMs = firstTimeMs(this.failsafe) - this.nowMs;
    for (const packet of this.failsafe.splice(0)) this.commit(packet, packet.atMs - soonerMs);
    this.pending = [];
  }

  /** Removes and returns what is to be sent by now, with times on the host's clock. */
  takeDue(aheadMs = this.sendAheadMs) {
    const due = this.committed.filter(({ atMs }) => atMs <= this.nowMs + aheadMs);
    this.committed.splice(0, due.length);
    return due.map(({ bytes, atMs }) => ({ bytes, atMs: this.originMs + atMs }));
  }

  idleMs() {
    const nextMs = this.nextTimeMs() - this.sendAheadMs;
    return (nextMs === Infinity ? firstTimeMs(this.failsafe) : nextMs) - this.nowMs;
  }
}
