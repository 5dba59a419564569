import { expect } from '@playwright/test';
import { buttonIn, SongList } from './song-list';

export const BUILT_IN = 'This device (Built-in)';

/** Now Playing: a tablet's pane, or what the mini-player opens. */
class NowPlaying {
  constructor(page) {
    this.miniPlayer = buttonIn(page, /^Open Now Playing/);
    this.pane = page.getByRole('region', { name: 'Now Playing' });
    this.status = buttonIn(this.pane, /change output$/);
    this.position = this.pane.getByRole('slider', { name: 'Position' });
    this.volume = this.pane.getByRole('slider', { name: 'Piano Volume' });
    this.shuffle = this.pane.getByRole('switch', { name: 'Shuffle' });
    this.queue = new SongList(this.pane);
  }

  press(name) {
    return buttonIn(this.pane, name).click();
  }

  async positionS() {
    return Number(await this.position.getAttribute('aria-valuenow'));
  }

  async expectSong(title, status) {
    await expect(this.pane.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await expect(this.status).toContainText(status);
  }
}

/** The app as a listener finds their way about it: by roles and spoken labels. */
export class AppPage {
  constructor(page) {
    this.page = page;
    this.screen = page.getByRole('main');
    this.title = this.screen.getByRole('heading', { level: 1 });
    this.dialog = page.getByRole('dialog');
    this.notices = page.getByRole('log', { name: 'Notices' });
    this.songs = new SongList(this.screen);
    this.player = new NowPlaying(page);
  }

  async open(address = '/') {
    await this.page.goto(address);
    await expect(this.page.getByRole('tablist')).toBeVisible();
  }

  button(name) {
    return buttonIn(this.screen, name);
  }

  switch(name) {
    return this.screen.getByRole('switch', { name });
  }

  radio(name) {
    return this.screen.getByRole('radio', { name });
  }

  /** Goes to the top of a tab, and from there into each of `rows` in turn. */
  async goTo(tabName, ...rows) {
    const tab = this.page.getByRole('tab', { name: tabName });
    await tab.click();
    await expect(tab).toHaveAttribute('aria-selected', 'true');
    // A tab opens where it was left, and a second press goes to its top.
    if ((await this.title.innerText()) !== tabName) await tab.click();
    await expect(this.title).toHaveText(tabName);
    for (const row of rows) await this.enter(row);
  }

  async enter(title) {
    await this.screen.getByRole('button').getByText(title, { exact: true }).click();
    await expect(this.title).toHaveText(title);
  }

  async search(query) {
    await this.goTo('Search');
    await this.screen.getByRole('searchbox').fill(query);
  }

  answer(name) {
    return buttonIn(this.dialog, name).click();
  }

  async giveName(name) {
    await this.dialog.getByRole('textbox').fill(name);
    await this.dialog.getByRole('textbox').press('Enter');
  }

  expectToast(text) {
    return expect(this.notices.getByText(text, { exact: true }).last()).toBeVisible();
  }

  /** Where several toasts offer Undo, `text` says which. */
  async undo(text = /./) {
    const toast = this.notices.getByTestId('toast').filter({ hasText: text });
    await buttonIn(toast, 'Undo').click();
  }

  /** Presses a button that opens the document picker, and picks `files` there. */
  async pick(buttonName, files) {
    const [picker] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.button(buttonName).click(),
    ]);
    await picker.setFiles(files);
  }

  drop(files) {
    return this.screen.drop({ files });
  }

  /** Chooses an instrument for the first time, and skips its set-up. */
  async connect(name) {
    await this.goTo('Output');
    await this.radio(name).click();
    await this.button('Skip').click();
    await expect(this.radio(name)).toContainText('Connected');
  }
}
