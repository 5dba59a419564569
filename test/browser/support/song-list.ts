import { expect } from '@playwright/test';

export const buttonIn = (scope, name) => scope.getByRole('button', { name, exact: true });

/** A song's row is told from other buttons by the length that its label speaks. */
const SONG_ROW = /, (\d+ minutes? )?\d+ seconds?(,|$)/;

/** The songs within `scope`: a screen's list, or the queue. */
export class SongList {
  constructor(scope) {
    this.scope = scope;
    this.page = scope.page();
    this.rows = buttonIn(scope, SONG_ROW);
  }

  row(title) {
    return this.rows.filter({ has: this.page.getByText(title, { exact: true }) });
  }

  /** From the top. Rows are recycled, so their order in the page says nothing. */
  titles() {
    return this.rows.evaluateAll((rows) =>
      rows
        .map((row) => ({ top: row.getBoundingClientRect().top, text: row.innerText }))
        .sort((one, other) => one.top - other.top)
        .map(({ text }) => text.split('\n')[0]),
    );
  }

  expectTitles(...titles) {
    return expect.poll(() => this.titles()).toEqual(titles);
  }

  openMenu(title) {
    return buttonIn(this.scope, `Actions for ${title}`).click();
  }

  /** Opens a row's menu, and presses these buttons in it and in the sheets that follow. */
  async choose(title, ...buttons) {
    await this.openMenu(title);
    for (const name of buttons) await buttonIn(this.page.getByRole('dialog'), name).click();
  }

  /** Drags a row by its handle to where another is. */
  async drag(title, ontoTitle) {
    const handles = this.page.getByTestId('drag-handle');
    const row = this.scope.locator('div', { hasText: title, has: handles }).last();
    await row.locator(handles).hover();
    const from = await row.locator(handles).boundingBox();
    const onto = await this.row(ontoTitle).boundingBox();
    await this.page.mouse.down();
    await this.page.mouse.move(from.x + from.width / 2, onto.y + onto.height / 2, { steps: 5 });
    await this.page.mouse.up();
  }
}
