import { expect, type CDPSession, type Locator, type Page } from '@playwright/test';

const MOVE_STEP_COUNT = 8;

interface Point {
  x: number;
  y: number;
}

export function getColumn(page: Page, stageName: string): Locator {
  return page.getByTestId(`board-column-${stageName}`);
}

export function getCard(page: Page, stageName: string, pieceName: string): Locator {
  return getColumn(page, stageName).getByRole('button', { name: new RegExp(`^${pieceName},`) });
}

export function getChip(page: Page, stageName: string): Locator {
  return page.getByRole('radio', { name: new RegExp(`^${stageName} \\d+$`) });
}

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`locator ${locator.toString()} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** One finger, driven through the browser's own touch input. */
export class TouchDrag {
  private constructor(
    private readonly session: CDPSession,
    private point: Point,
  ) {}

  /** Touches `card` and holds until it lifts. */
  static async liftCard(page: Page, card: Locator): Promise<TouchDrag> {
    // A trial tap waits until the card is in view and has stopped moving.
    await card.tap({ trial: true });
    const drag = new TouchDrag(await page.context().newCDPSession(page), await getCenter(card));
    await drag.session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [drag.point],
    });
    await expect(page.getByTestId('board-drag-preview')).toBeVisible();
    return drag;
  }

  async moveTo({ x, y }: Point): Promise<void> {
    for (let stepsLeft = MOVE_STEP_COUNT; stepsLeft > 0; stepsLeft--) {
      this.point = {
        x: this.point.x + (x - this.point.x) / stepsLeft,
        y: this.point.y + (y - this.point.y) / stepsLeft,
      };
      await this.session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [this.point],
      });
    }
  }

  async release(): Promise<void> {
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
}
