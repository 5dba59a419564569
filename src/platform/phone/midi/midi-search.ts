import { createStore } from 'zustand/vanilla';
import type { SearchReport } from '../../../../modules/midi';
import type { Destination, MidiProblem, WirelessTransport } from '../../../instruments/midi-port';
import type { Cancel } from '../../../runtime/clock';
import type { State } from '../../../runtime/state';
import { wirelessDestination } from './midi-destinations';
import type { MidiPhone } from './midi-phone';

/** Android silently ignores a sixth Bluetooth scan started within 30 s. */
const SHORTEST_RUN_MS = 6500;

export interface SearchState {
  readonly condition: SearchReport['state'];
  readonly found: readonly Destination[];
  /** How many of those who hold the search are showing its results to the listener. */
  readonly shownCount: number;
}

/** Looks for one kind of wireless instrument, for as long as anyone holds it. */
export class WirelessSearch {
  private readonly store = createStore<SearchState>(() => ({
    condition: 'on',
    found: [],
    shownCount: 0,
  }));
  readonly state: State<SearchState> = this.store;
  private readonly holds = new Set<{ shown: boolean }>();
  private wasShown = false;
  /** Set while the search runs. */
  private cancelReview?: Cancel;

  constructor(
    private readonly transport: WirelessTransport,
    private readonly phone: MidiPhone,
  ) {
    phone.native.addListener('midiSearchChanged', (report) => {
      if (report.transport !== transport) return;
      const results = this.cancelReview ? report.found : [];
      const found = results.map((result) => wirelessDestination(transport, result));
      this.store.setState({ condition: report.state, found });
    });
    // The listener may be back from the system's settings.
    phone.appState.subscribe(({ inForeground }) => {
      if (inForeground && this.problem()) void this.start({ ask: false });
    });
  }

  problem(): MidiProblem | undefined {
    // A remembered adapter is reached without Location, so only a listener who has searched is told.
    const lacksLocation = this.wasShown && this.store.getState().condition === 'location-off';
    return lacksLocation ? 'location-off' : this.obstacle();
  }

  /** A problem that rules out connecting too. */
  obstacle(): MidiProblem | undefined {
    const { condition } = this.store.getState();
    if (condition === 'denied') return `${this.transport}-denied`;
    return condition === 'off' ? 'bluetooth-off' : undefined;
  }

  /** Keeps a search that has started from stopping. */
  hold({ shown }: { shown: boolean }): Cancel {
    const hold = { shown };
    const count = (): void =>
      this.store.setState({ shownCount: [...this.holds].filter((each) => each.shown).length });
    this.holds.add(hold);
    this.wasShown ||= shown;
    count();
    return () => {
      this.holds.delete(hold);
      count();
    };
  }

  async start(options: { ask: boolean }): Promise<void> {
    const allowed = await this.phone.isAllowed(this.transport, options).catch(() => false);
    if (!allowed) return this.store.setState({ condition: 'denied' });
    // Android has just granted the permission. On iOS, only the search's next report can tell that.
    if (this.phone.os === 'android' && this.store.getState().condition === 'denied') {
      this.store.setState({ condition: 'on' });
    }
    this.run();
  }

  /** Starting again also revives a search that the system has ended. */
  private run(): void {
    this.phone.native.startSearch(this.transport);
    this.cancelReview?.();
    this.cancelReview = this.phone.clock.after(SHORTEST_RUN_MS, () => {
      if (this.holds.size > 0) return this.run();
      this.cancelReview = undefined;
      this.phone.native.stopSearch(this.transport);
      this.store.setState({ found: [] });
    });
  }
}
