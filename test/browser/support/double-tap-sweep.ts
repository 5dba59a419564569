import { expect } from '@playwright/test';
import { BAND_TEST_STEP_MS } from '../../../src/instruments/test-notes';
import { Finger } from './finger';
import { installSweeper } from './sweep-in-page';

/** Three places on so narrow a control would be within a fingertip of each other, so it gets two. */
const NARROW_PX = 100;
/**
 * On a busy machine, what the first tap began can end after the second. So a failed attempt is made
 * again with a longer wait for the page to settle. A real fault shows in every attempt.
 */
const QUIET_FRAMES_BY_ATTEMPT = [2, 10, 40, 120];
const BETWEEN_DOUBLE_TAPS_MS = 2000;

/** A sheet that many menus lead to is swept only once by each worker. */
const sheetsSeen = new Set();

/** Double-taps each control of a sheet or screen, and expects the second tap to change nothing. */
export class Sweep {
  /** `places` are how far across each control it is tapped, from 0 to 1. */
  static async on(app, places) {
    await app.page.addInitScript(installSweeper, { heldIntervalMs: BAND_TEST_STEP_MS });
    const finger = await Finger.on(app.page, { hasTouch: false });
    return Object.assign(new Sweep(), { app, finger, places, tapAtMs: Date.now() });
  }

  /** Calls one of the methods in sweep-in-page.ts. */
  inPage(method, ...args) {
    return this.app.page.evaluate(
      ([name, values]) => globalThis.sweeper[name](...values),
      [method, args],
    );
  }

  press(...names) {
    return this.inPage('press', ...names);
  }

  /** Calls `make` unless a control of that name is there. An earlier tap may have deleted it. */
  async ensure(name, make) {
    if (await this.inPage('has', name)) return;
    await make();
    await this.inPage('waitFor', name);
  }

  /**
   * `from` goes to a screen, and pressing the controls named in `by` opens the sheet or step there.
   * `only` chooses among a screen's controls by name. The sweep goes on into each further sheet that
   * a control opens. Returns the names of the controls that it tapped.
   */
  async run({ from, by = [], only }) {
    const open = async (wholeWay) => {
      await this.inPage('tidy');
      if (wholeWay || !by[0] || !(await this.inPage('has', by[0]))) await from(this);
      for (const step of by) await (typeof step === 'function' ? step(this) : this.press(step));
      await this.inPage('waitFor', only ?? /^(Close|Skip)$/);
    };
    await this.withRetries(() => open(true));
    await this.inPage('settled', QUIET_FRAMES_BY_ATTEMPT[1]);
    const names = await this.inPage('names', only);
    const title = await this.inPage('sheetTitle');
    sheetsSeen.add(title);
    const isAsFound = async () =>
      String(await this.inPage('names', only)) === String(names) &&
      (await this.inPage('sheetTitle')) === title;

    const tapped = [];
    for (const [index, name] of names.entries()) {
      let width = Infinity;
      for (const [turn, across] of this.places.entries()) {
        if (turn === 1 && width < NARROW_PX) continue;
        await this.withRetries(async (isRetry) => {
          if (isRetry || !(await isAsFound())) await open(isRetry);
          const control = await this.inPage('reach', only, name, index);
          ({ width } = control);
          await this.doubleTap(control, across, `${name}, ${across} across`);
        });
      }
      tapped.push(name);
      const sheet = await this.inPage('sheetTitle');
      if (sheet && !sheetsSeen.has(sheet)) {
        const within = await this.run({ from, by: [...by, name] });
        tapped.push(...within.map((inner) => `${name} > ${inner}`));
      }
    }
    return tapped;
  }

  async doubleTap({ x, y, width, height, isSlider, admitted }, across, label) {
    // The guard goes by the times that the events carry, so there is no need to wait between taps.
    this.tapAtMs += BETWEEN_DOUBLE_TAPS_MS;
    await this.finger.send({ x: x + width * across, y: y + height / 2, atMs: this.tapAtMs });
    const afterOneTap = await this.inPage('settled');
    // A slider takes its own quick taps, so it raises no shield, and is tapped twice on one spot.
    if (!isSlider) expect(afterOneTap.admitted, `${label} takes the first tap`).toBe(admitted + 1);
    await this.finger.tapAgain(isSlider ? { asidePx: 0 } : {});
    expect(await this.inPage('settled'), label).toEqual(afterOneTap);
  }

  async withRetries(attempt) {
    const [usual, ...longer] = QUIET_FRAMES_BY_ATTEMPT;
    let outcome = attempt(false);
    for (const frames of longer) {
      outcome = outcome.catch(async () => {
        await this.inPage('setQuietFrames', frames);
        await attempt(true);
        await this.inPage('setQuietFrames', usual);
      });
    }
    await outcome;
  }
}
