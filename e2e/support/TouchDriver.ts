import { type CDPSession, expect, type Locator, type Page } from '@playwright/test';

/** The middle radii of the rings of a two-layer dial, in dial units. */
const OUTER_RING_RADIUS = 132;
export const INNER_RING_RADIUS = 92;
const DIAL_SIZE = 366;
const STEP_COUNT = 12;
/** A swipe that ends in motion starts a fling, and Chromium drops the tap that interrupts one. */
const SWIPE_DWELL_MS = 150;

/** Sends real touch events. Dial positions are an hour, which may be fractional, and a radius. */
export class TouchDriver {
  private position = { x: 0, y: 0 };

  constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  async tapDial(hour: number, radius = OUTER_RING_RADIUS) {
    await this.waitForDial();
    const { x, y } = await this.getDialPoint(hour, radius);
    await this.page.touchscreen.tap(x, y);
  }

  async longPressDial(hour: number, radius = OUTER_RING_RADIUS) {
    await this.waitForDial();
    await this.dispatchTouch('touchStart', await this.getDialPoint(hour, radius));
    await expect(this.page.getByTestId('drag-label')).toBeVisible();
  }

  async pressElement(locator: Locator) {
    const box = (await locator.boundingBox())!;
    await this.dispatchTouch('touchStart', { x: box.x + box.width / 2, y: box.y + box.height / 2 });
  }

  /** Moves the touch around the centre of the dial; a positive `hourCount` is clockwise. */
  async rotateTouch(hourCount: number) {
    const center = await this.getDialPoint(0, 0);
    const radius = Math.hypot(this.position.x - center.x, this.position.y - center.y);
    const startAngle = Math.atan2(this.position.y - center.y, this.position.x - center.x);
    for (let step = 1; step <= STEP_COUNT; step++) {
      const angle = startAngle + (((hourCount * Math.PI) / 12) * step) / STEP_COUNT;
      await this.dispatchTouch('touchMove', {
        x: center.x + radius * Math.cos(angle),
        y: center.y + radius * Math.sin(angle),
      });
    }
  }

  async swipeElement(locator: Locator, deltaX: number, deltaY: number) {
    await locator.hover({ trial: true });
    await this.pressElement(locator);
    for (let step = 0; step < STEP_COUNT; step++) {
      await this.dispatchTouch('touchMove', {
        x: this.position.x + deltaX / STEP_COUNT,
        y: this.position.y + deltaY / STEP_COUNT,
      });
    }
    await this.page.waitForTimeout(SWIPE_DWELL_MS);
    await this.releaseTouch();
  }

  async releaseTouch(type: 'touchEnd' | 'touchCancel' = 'touchEnd') {
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints: [] });
  }

  /** Resolves once nothing covers the dial. */
  private async waitForDial() {
    await this.page.getByTestId('dial').hover({ trial: true });
  }

  private async getDialPoint(hour: number, radius: number) {
    const box = (await this.page.getByTestId('dial').boundingBox())!;
    const angle = (hour * Math.PI) / 12;
    const distance = (radius * box.width) / DIAL_SIZE;
    return {
      x: box.x + box.width / 2 + distance * Math.sin(angle),
      y: box.y + box.height / 2 - distance * Math.cos(angle),
    };
  }

  private async dispatchTouch(
    type: 'touchStart' | 'touchMove',
    position: { x: number; y: number },
  ) {
    this.position = position;
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints: [position] });
  }
}
