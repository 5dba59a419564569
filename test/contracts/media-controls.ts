import { expect } from 'chai';

// A subject is `{ controls, shown(), press(command) }`. `shown` resolves to what the system displays,
// as `{ title, composer, paused }`, or to undefined. `press` acts as the system's own button.

const PIECE = {
  title: 'Für Elise',
  composer: 'Beethoven',
  durationMs: 9e4,
  positionMs: 0,
};

export const mediaControlsContract = [
  {
    name: 'it shows the latest piece, as paused only when it is',
    async run({ controls, shown }) {
      for (const activity of ['waiting', 'playing', 'paused']) {
        controls.show({ ...PIECE, title: 'Skipped', activity: 'playing' });
        controls.show({ ...PIECE, activity });
        const paused = activity === 'paused';
        expect(await shown()).to.include({ title: 'Für Elise', composer: 'Beethoven', paused });
      }
    },
  },
  {
    name: 'a piece with no composer does not keep the one before',
    async run({ controls, shown }) {
      controls.show({ ...PIECE, activity: 'playing' });
      controls.show({ ...PIECE, title: 'My roll', composer: undefined, activity: 'playing' });
      expect(await shown()).to.include({ title: 'My roll', composer: '' });
    },
  },
  {
    name: 'clearing is safe at any time',
    async run({ controls, shown }) {
      controls.show(undefined);
      controls.show({ ...PIECE, activity: 'playing' });
      controls.show(undefined);
      expect(await shown()).to.equal(undefined);
    },
  },
  {
    name: 'buttons arrive as commands until the listener leaves',
    async run({ controls, shown, press }) {
      const heard = [];
      const leave = controls.onCommand((command) => heard.push(command));
      controls.show({ ...PIECE, activity: 'playing' });
      await shown();
      const plain = ['pause', 'play', 'next', 'previous', 'stop'].map((kind) => ({ kind }));
      const commands = [...plain, { kind: 'seek', positionMs: 61_500 }];
      commands.forEach(press);
      leave();
      press({ kind: 'play' });
      expect(heard).to.deep.equal(commands);
    },
  },
];
