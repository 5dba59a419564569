import type { MidiEvents, PianoMidiModule } from '../../../../modules/midi';
import type { PacketQueue, TimedPacket } from '../../../instruments/rtp/udp-port';
import { LATE_LIMIT_MS } from '../../../playback/output';
import type { Cancel } from '../../../runtime/clock';
import { Failure } from '../../../runtime/failure';
import { packPackets } from './midi-packets';

/** A link that has taken nothing for this long is as good as dropped, whatever the system says. */
const STUCK_LIMIT_MS = 3000;

type LinkEvent = Exclude<keyof MidiEvents, 'midiPortsChanged' | 'midiSearchChanged'>;

/**
 * One use of the module's link and queue, from the first step of connecting to the end. After that
 * its clock stands still and it leaves the module alone, which may be serving the next link.
 */
export class NativeLink implements PacketQueue {
  private readonly endings: Cancel[] = [];
  private last?: { readonly nowMs: number; committedCount: number };

  constructor(
    private readonly native: PianoMidiModule,
    readonly number: number,
    private readonly onLost: (silentForMs: number) => void,
  ) {}

  hasEnded(): boolean {
    return this.last !== undefined;
  }

  /** Endings run in reverse order, before the module is told to disconnect. */
  atEnd(ending: Cancel): void {
    if (this.last) ending();
    else this.endings.unshift(ending);
  }

  on<Name extends LinkEvent>(name: Name, listener: (event: MidiEvents[Name]) => void): Cancel {
    const subscription = this.native.addListener(name, (event) => {
      if (event.link === this.number) listener(event);
    });
    const cancel = (): void => subscription.remove();
    this.atEnd(cancel);
    return cancel;
  }

  /** Takes a step of connecting, unless the link has ended. Rejects if it ends before `done`. */
  step<Result = void>(start: (done: (result: Result) => void) => void): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.atEnd(() => reject(new Failure('instrument-unreachable')));
      if (!this.last) start(resolve);
    });
  }

  close(): void {
    if (this.last) return;
    this.last = { nowMs: this.native.nowMs(), committedCount: this.native.cancel() };
    for (const ending of this.endings) ending();
    this.native.disconnect();
  }

  lose(silentForMs: number): void {
    if (this.last) return;
    this.close();
    this.onLost(silentForMs);
  }

  nowMs(): number {
    return this.last?.nowMs ?? this.native.nowMs();
  }

  enqueue(packets: readonly TimedPacket[], failsafe: readonly TimedPacket[]): void {
    if (this.last) return;
    const taken = this.native.enqueue(packPackets(packets), packPackets(failsafe));
    // The queue's clock has waited at the packet that is stuck, so little music went unheard.
    if (!taken || this.native.stuckForMs() > STUCK_LIMIT_MS) this.lose(LATE_LIMIT_MS);
  }

  cancel(): number {
    if (!this.last) return this.native.cancel();
    const { committedCount } = this.last;
    this.last.committedCount = 0;
    return committedCount;
  }

  release(packets: readonly TimedPacket[]): number {
    const dueMs = this.last ? NaN : this.native.release(packPackets(packets));
    if (!Number.isNaN(dueMs)) return dueMs;
    this.lose(0);
    return this.nowMs();
  }
}
