import { expect, type Locator, type Page } from '@playwright/test';

import type { Touch } from './input';
import { button } from './projects';

type Box = NonNullable<Awaited<ReturnType<Locator['boundingBox']>>>;

const overlap = (a: Box, b: Box) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

/** Follows a tour as a newcomer does: by touching whatever it points at. */
export class Learner {
  readonly card: Locator;
  private readonly page: Page;
  private readonly touch: Touch;

  constructor(page: Page, touch: Touch) {
    this.page = page;
    this.touch = touch;
    this.card = page.getByRole('region', { name: /^Learn / });
  }

  async start(tour: string) {
    await this.page.getByRole('tab', { name: 'Help' }).tap();
    await button(this.page, tour).tap();
    await expect(this.card).toContainText('Step 1 of');
  }

  /** Waits for these words, and returns the middle of what they point at, which the card must leave clear. */
  async read(words: string) {
    await expect(this.card).toContainText(words);
    const ring = (await this.page.getByTestId('tour-pointer').boundingBox())!;
    const inside = { x: ring.x + 6, y: ring.y + 6, width: ring.width - 12, height: ring.height - 12 };
    expect(overlap((await this.card.boundingBox())!, inside), `the card is over "${words}"`).toBe(false);
    return { x: ring.x + ring.width / 2, y: ring.y + ring.height / 2 };
  }

  async tap(words: string) {
    await this.touch.tap(await this.read(words));
  }

  async drag(words: string, right: number, down: number) {
    const { x, y } = await this.read(words);
    await this.touch.drag([
      { x, y },
      { x: x + right, y: y + down },
    ]);
  }
}
