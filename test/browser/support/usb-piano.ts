import { fakeWebMidi } from '../../support/fake-web-midi';
import { pianoOf } from '../../support/piano';

export const USB_PIANO = 'Parlour Upright';

/** What a tab sends is kept in local storage, which outlasts the tab and is written at once. */
function install(makeFake, name) {
  const fake = makeFake(name);
  const { timeOrigin } = performance;
  fake.onSend = ({ message, atMs, sentAtMs }) => {
    const order = fake.sent.length;
    const entry = { message, order, atMs: timeOrigin + Math.max(atMs, sentAtMs) };
    globalThis.localStorage.setItem(`sent ${timeOrigin} ${order}`, JSON.stringify(entry));
  };
  globalThis.navigator.requestMIDIAccess = fake.requestMIDIAccess;
  globalThis.setPlugged = fake.setPlugged;
}

/** Gives every tab of `context` one and the same piano, behind the browser's Web MIDI. */
export async function plugInPiano(context) {
  await context.addInitScript(`(${install})(${fakeWebMidi}, ${JSON.stringify(USB_PIANO)})`);
  async function seenFrom(page) {
    const stored = await page.evaluate(() => Object.entries(globalThis.localStorage));
    const sent = stored
      .filter(([key]) => key.startsWith('sent '))
      .map(([, one]) => JSON.parse(one));
    return pianoOf(sent.sort((one, other) => one.atMs - other.atMs || one.order - other.order));
  }
  const newestTab = () => context.pages().at(-1);
  return {
    held: async () => (await seenFrom(newestTab())).held(),
    struck: async () => (await seenFrom(newestTab())).struck(),
    setPlugged: (plugged) => newestTab().evaluate((on) => globalThis.setPlugged(on), plugged),
  };
}
