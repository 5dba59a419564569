import { expect } from '@playwright/test';

/** The dev entry's piano. Its monitor is open in a window of a tablet's width. */
export class VirtualPianoPanel {
  constructor(page) {
    this.panel = page.getByRole('complementary', { name: 'Virtual piano' });
    this.power = this.panel.getByRole('switch', { name: 'Power' });
    this.monitor = this.panel.getByRole('log', { name: 'MIDI monitor' });
  }

  /** Oldest first, each like "Note on C4 velocity 50 · ch 1". */
  async received() {
    return (await this.monitor.innerText()).split('\n').filter(Boolean);
  }

  async strikes() {
    return (await this.received()).filter((line) => line.startsWith('Note on'));
  }

  eraseMonitor() {
    return this.panel.getByRole('button', { name: 'Erase MIDI monitor' }).click();
  }

  expectDown({ keys = 'none', pedals = 'none' }) {
    return expect(this.panel.getByRole('img', { name: /^Keys down/ })).toHaveAccessibleName(
      `Keys down: ${keys}. Pedals down: ${pedals}.`,
    );
  }

  expectNothingDown() {
    return this.expectDown({});
  }
}
