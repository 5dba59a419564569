import { zipSync } from 'fflate';
import { melody, midiFile, program, track } from '../support/midi-file';
import { Sweep } from './support/double-tap-sweep';
import { fileOf, PRELUDE, songFile } from './support/music';
import { expect, test } from './support/test';
import { plugInPiano, USB_PIANO } from './support/usb-piano';

const PLACES_ACROSS = [0.15, 0.45, 0.7];

test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Goes to the top of a tab, and presses these controls, on the screen or in its sheets. */
const tab =
  (name, ...controls) =>
  async (sweep) => {
    for (const exit of ['Close Now Playing', 'Skip'])
      if (await sweep.inPage('has', exit)) await sweep.press(exit);
    // A tab opens where it was left, and a second press goes to its top.
    await sweep.press(name, name, ...controls);
  };

const myMidi =
  (...controls) =>
  async (sweep) => {
    const zip = zipSync({ 'Rags/Slow Rag.mid': midiFile(melody('C4 E4')) });
    await tab('Library', /^My MIDI/)(sweep);
    await sweep.ensure('Actions for Waltz', () => sweep.app.drop(songFile('Waltz')));
    await sweep.ensure(/^Rags, folder/, () => sweep.app.drop(fileOf('Rags.zip', zip)));
    await sweep.press(...controls);
  };

const output =
  (...controls) =>
  async (sweep) => {
    await tab('Output')(sweep);
    await sweep.ensure(/^Piano Settings/, () => sweep.press(new RegExp(`^${USB_PIANO}`), 'Skip'));
    await sweep.press(...controls);
  };

async function playlists(sweep) {
  await tab('Library', /^Playlists/)(sweep);
  await sweep.ensure('Actions for Evening', async () => {
    await sweep.press('New Playlist');
    await sweep.app.giveName('Evening');
  });
}

async function concertGrand(sweep) {
  await tab('Output')(sweep);
  await sweep.ensure(/^Delete.*Grand/, () => sweep.press(/^Download.*Grand/));
}

async function playerWithParts(sweep) {
  const parts = [0, 56].map((instrument, channel) =>
    track(program(instrument, { channel }), melody(Array(1000).fill('C4'), { channel })),
  );
  await output()(sweep);
  await tab('Library', /^My MIDI/)(sweep);
  await sweep.ensure(/^Duet/, () => sweep.app.drop(songFile('Duet', parts)));
  await sweep.press(/^Duet/, 'Pause', /^Open Now Playing/);
}

const importTwo = ({ app }) =>
  app.drop(['Polka', 'March'].map((title) => songFile(`${title} ${Date.now()}`, melody('C4'))));

async function twoPiecesPlayed(sweep) {
  await tab('Catalog', /^Romantic/, 'Play All', 'Pause')(sweep);
  await tab('Catalog', /^Baroque/, 'Play All')(sweep);
}

/** The invitation and the analytics notice never come back once they have been answered. */
async function newInstall({ app, finger }) {
  const { origin } = new URL(app.page.url());
  await app.page.goto('about:blank');
  await finger.devTools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'indexeddb' });
  await app.open();
}

const firstLaunch = (control) => async (sweep) => {
  await tab('Catalog')(sweep);
  await sweep.ensure(control, () => newInstall(sweep));
  await sweep.inPage('waitFor', /^Play Station/);
};

const baroque = tab('Catalog', /^Baroque/);
const player = tab('Catalog', /^Baroque/, new RegExp(`^${PRELUDE}`), 'Pause', /^Open Now Playing/);
const pianoSettings = output(/^Piano Settings/);
const setup = (...by) => ({ from: pianoSettings, by: [/^Guided set-up/, ...by] });
const speakerTest = (...by) => ({ from: pianoSettings, by: [/^Test the speakers/, ...by] });
const lastTestNote = (sweep) => sweep.inPage('tick');
const afterPlaying = (list, button) => ({
  async from(sweep) {
    await twoPiecesPlayed(sweep);
    await tab('Library', list)(sweep);
  },
  by: [button],
});

/**
 * How to reach each sheet, set-up step and card, as `Sweep.run` describes. A sheet that opens from one
 * of these is found by the sweep, if it has a title of its own.
 */
const WAYS_IN = {
  "an import's menu": { from: myMidi(), by: ['Actions for Waltz'] },
  "a piece's menu": { from: baroque, by: [`Actions for ${PRELUDE}`] },
  "a selection's menu": { from: myMidi('Select', 'Select All'), by: ['Actions'] },
  "a folder's menu": { from: myMidi(), by: ['Folder actions for Rags'] },
  "a piece's details": { from: baroque, by: [`Actions for ${PRELUDE}`, 'Details'] },
  "an import's details": { from: myMidi(), by: ['Actions for Waltz', 'Details'] },
  'Jump to a Composer': { from: baroque, by: ['Jump to a Composer'] },
  'Sort By': { from: myMidi(), by: [/^Sort by/] },
  "an import's summary": { from: importTwo },
  "a playlist's menu": { from: playlists, by: ['Actions for Evening'] },
  "a queue row's menu": { from: player, by: [`Actions for ${PRELUDE}`] },
  'Save as Playlist': { from: player, by: [/^Save .*Playlist/] },
  Adjust: { from: playerWithParts, by: [/^Adjust/] },
  Sleep: { from: player, by: [/^Sleep timer/] },
  'the stations': { from: tab('Catalog'), only: /^Play Station/ },
  "a station's bar": {
    from: tab('Catalog', /^Play Station/, 'Pause', /^Open Now Playing/),
    only: /^(Never Play This|End Station)$/,
  },
  'the invitation': {
    from: firstLaunch('Connect Your Piano'),
    only: /^(Connect Your Piano|Dismiss the invitation)/,
  },
  'the analytics notice': {
    from: firstLaunch('Got It'),
    only: /^(About Privacy|Got It)$/,
  },
  Privacy: { from: tab('Settings', /^Privacy/), only: /^Back|analytics/i },
  'Clear Recently Played': afterPlaying(/^Recently Played/, 'Clear'),
  'Clear Downloads': afterPlaying(/^Downloaded/, 'Clear Downloads'),
  Forget: { from: output(), by: [/^Forget/] },
  'Starting Point': { from: pianoSettings, by: [/^Starting point/] },
  'Delete Concert Grand': { from: concertGrand, by: [/^Delete.*Grand/] },
  'Test the Speakers': speakerTest(),
  "the speaker test's notes": speakerTest('Play Test Notes'),
  "the speaker test's first question": speakerTest('Play Test Notes', lastTestNote),
  "the speaker test's second question": speakerTest(
    'Play Test Notes',
    lastTestNote,
    'No Key Moved',
  ),
  "the set-up's make": setup(),
  "the set-up's keys": setup(/^QRS/),
  "the set-up's question": setup(/^QRS/, 'Play Test Notes'),
  "the set-up's help": setup(/^QRS/, 'Play Test Notes', 'No'),
  "the set-up's first soft notes": setup(/^QRS/, 'Play Test Notes', 'Yes'),
  "the set-up's softest note": setup(/^QRS/, 'Play Test Notes', 'Yes', 'Play Test Notes'),
};

for (const [name, way] of Object.entries(WAYS_IN)) {
  test(`each control of ${name} acts once on a double tap`, async ({ app, context }) => {
    test.slow();
    const sweep = await Sweep.on(app, PLACES_ACROSS);
    await plugInPiano(context);
    await app.open();
    const tapped = await sweep.run(way);
    expect(tapped.length).toBeGreaterThan(1);
  });
}
