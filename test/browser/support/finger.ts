import { expect } from '@playwright/test';

/**
 * Taps with a finger or clicks with a mouse, at a point and with no regard to what is there. Each
 * event carries the time at which it is meant to happen, so a busy machine cannot stretch a double
 * tap into two single ones.
 */
export class Finger {
  static async on(page, { hasTouch }) {
    const devTools = await page.context().newCDPSession(page);
    return Object.assign(new Finger(), { page, hasTouch, devTools });
  }

  /** `across` is how far from the control's left edge, from 0 to 1. */
  async tap(control, across = 0.7) {
    await expect(this.page.locator('#tap-shield')).toHaveCount(0);
    const { width, height } = await control.boundingBox();
    // This scrolls to the control, and waits until it is at rest and nothing covers it.
    await control.hover({ position: { x: width * across, y: height / 2 }, trial: true });
    const { x, y } = await control.boundingBox();
    await this.send({ x: x + width * across, y: y + height / 2, atMs: Date.now() });
  }

  /** By default as late, and as far to one side, as an older hand's second tap. */
  tapAgain({ afterMs = 500, asidePx = 12 } = {}) {
    const { x, y, atMs } = this.last;
    return this.send({ x: x + asidePx, y, atMs: atMs + afterMs });
  }

  async doubleTap(control, across?, second?) {
    await this.tap(control, across);
    await this.tapAgain(second);
  }

  async send({ x, y, atMs }) {
    this.last = { x, y, atMs };
    const mouse = { x, y, button: 'left', clickCount: 1 };
    const events = this.hasTouch
      ? [
          { type: 'touchStart', touchPoints: [{ x, y }] },
          { type: 'touchEnd', touchPoints: [] },
        ]
      : [
          { type: 'mousePressed', ...mouse },
          { type: 'mouseReleased', ...mouse },
        ];
    const command = this.hasTouch ? 'Input.dispatchTouchEvent' : 'Input.dispatchMouseEvent';
    await Promise.all(
      events.map((event) => this.devTools.send(command, { ...event, timestamp: atMs / 1000 })),
    );
  }
}
