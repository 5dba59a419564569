/**
 * The part of the double-tap sweep that runs in the page, where a step costs a frame and not several
 * round trips. It is installed before the app starts, and uses nothing from outside itself.
 */
export function installSweeper({ heldIntervalMs }) {
  const { document, location, setTimeout, setInterval, clearInterval, IDBDatabase } = globalThis;
  const TOAST_MS_AT_LEAST = 5000;
  const GIVE_UP_MS = 30_000;
  /** Steppers are left out. They act on every tap, which another test shows. */
  const CONTROLS =
    ':is([role=button], [role=radio], [role=switch], [role=checkbox], [role=slider], [role=link], [role=tab])' +
    ':not([aria-disabled=true], [role=log] *, [aria-label^="Increase "], [aria-label^="Decrease "])';

  // Time changes nothing between two taps: a toast stays until it is dismissed, and the speaker test
  // goes on only when `tick` is called.
  globalThis.setTimeout = (task, ms, ...rest) =>
    setTimeout(ms >= TOAST_MS_AT_LEAST ? () => undefined : task, ms, ...rest);
  const heldIntervals = new Map();
  globalThis.setInterval = (task, ms) => {
    const id = setInterval(ms === heldIntervalMs ? () => undefined : task, ms);
    if (ms === heldIntervalMs) heldIntervals.set(id, task);
    return id;
  };
  globalThis.clearInterval = (id) => {
    heldIntervals.delete(id);
    clearInterval(id);
  };

  const openTransactions = new Set();
  const { transaction } = IDBDatabase.prototype;
  IDBDatabase.prototype.transaction = function (...args) {
    const opened = transaction.apply(this, args);
    openTransactions.add(opened);
    for (const end of ['complete', 'abort'])
      opened.addEventListener(end, () => openTransactions.delete(opened));
    return opened;
  };

  // The tap guard raises a shield for each click that it admits. Taking the shield away at once lets
  // the second click reach whatever is there, as it does on a phone.
  let admitted = 0;
  document.addEventListener('DOMContentLoaded', () => {
    new globalThis.MutationObserver(() => {
      const shield = document.getElementById('tap-shield');
      if (shield) admitted++;
      shield?.remove();
    }).observe(document.body, { childList: true });
  });

  const frame = () => new Promise(globalThis.requestAnimationFrame);
  const shown = (selector, scope = document) =>
    [...scope.querySelectorAll(selector)].filter(
      (one) =>
        one.checkVisibility({ visibilityProperty: true }) && !one.closest('[aria-hidden=true]'),
    );
  const dialog = () => shown('[aria-modal=true]')[0];
  const nameOf = (control) => control.ariaLabel ?? control.innerText.split('\n')[0];
  const isNamed = (control, name) =>
    typeof name === 'string' ? nameOf(control) === name : name.test(nameOf(control));
  const named = (name) => shown(CONTROLS, dialog()).filter((one) => isNamed(one, name));
  const scope = () => dialog() ?? shown('[role=main]').at(-1);
  const swept = (only) => (only ? named(only) : shown(CONTROLS, scope()));

  /** All that the page shows and says, but for the passing of time. */
  function view() {
    const states = ['aria-label', 'aria-checked', 'aria-pressed', 'aria-valuetext'];
    const spoken = [...document.querySelectorAll('[role]:not([aria-label=Position])')].map((one) =>
      states.map((state) => one.getAttribute(state)).join(' '),
    );
    const lines = document.body.innerText.replace(/\d+:\d\d/g, '').split('\n');
    return [location.href, ...spoken, ...lines]
      .filter((line) => line.trim())
      .sort()
      .join('\n');
  }

  async function waitFor(name) {
    for (const startMs = Date.now(); Date.now() - startMs < GIVE_UP_MS; await frame()) {
      const found = named(name).at(-1);
      if (found) return found;
    }
    throw new Error(`No control is named ${name}, only: ${named(/./).map(nameOf).join('; ')}`);
  }

  const sweeper = {
    /** For how many frames nothing must change, or be saved, before the page counts as settled. */
    quietFrames: 2,
    setQuietFrames(count) {
      sweeper.quietFrames = count;
    },
    async settled(frames = sweeper.quietFrames) {
      let last = view();
      for (let quiet = 0; quiet < frames;) {
        await frame();
        const now = view();
        quiet = now === last && openTransactions.size === 0 ? quiet + 1 : 0;
        last = now;
      }
      return { view: last, admitted };
    },
    has: (name) => named(name).length > 0,
    /** Presses as a screen reader does, which is never taken for part of a double tap. */
    async press(...names) {
      for (const name of names) {
        (await waitFor(name)).click();
        await sweeper.settled();
      }
    },
    async tick() {
      for (; heldIntervals.size > 0; await frame()) heldIntervals.forEach((task) => task());
    },
    /** Closes any sheet, takes back whatever offers Undo, and pauses the music. */
    async tidy() {
      while (dialog()) await sweeper.press('Close');
      const buttons = shown('[role=log] [role=button], [aria-label=Pause]');
      for (const button of buttons) button.click();
      if (buttons.length > 0) await sweeper.settled();
    },
    /** Tells sheets apart by their titles, whatever number those name. */
    sheetTitle: () => dialog()?.querySelector('[role=heading]').innerText.replace(/\d+/g, 'N'),
    names: (only) => swept(only).map(nameOf),
    /** Scrolls to a control. Earlier taps may have added a row to its sheet, or changed its words. */
    async reach(only, name, index) {
      const controls = swept(only);
      const control = controls.find((one) => nameOf(one) === name) ?? controls[index];
      control.scrollIntoView({ block: 'center' });
      const { x, y, width, height } = control.getBoundingClientRect();
      return { x, y, width, height, isSlider: control.role === 'slider', admitted };
    },
    waitFor: async (name) => void (await waitFor(name)),
  };
  globalThis.sweeper = sweeper;
}
