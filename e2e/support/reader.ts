import { expect } from '@playwright/test';
import type { App } from './app';
import { drag, type Point, pinch } from './touch';

/** The open document, as a person sees and touches it. */
export class Reader {
  constructor(readonly app: App) {}

  static async open(app: App, name: string, bytes: Uint8Array) {
    await app.addPdfs({ [name]: bytes });
    await app.openFile(name);
    return new Reader(app);
  }

  get frame() {
    return this.app.page.frameLocator('iframe[title="Document"]');
  }

  sheet(page: number) {
    return this.frame.locator(`[data-page="${page}"]`);
  }

  get indicator() {
    return this.app.text(/^\d+ \/ \d+$/);
  }

  async expectSharp(page: number) {
    await expect(this.sheet(page)).toHaveAttribute('aria-busy', 'false');
    await expect(this.sheet(page)).toBeInViewport();
  }

  /** Where a point of an A4 page, in points from its top left, is on screen. */
  async pointOn(page: number, x: number, y: number): Promise<Point> {
    const box = (await this.sheet(page).boundingBox())!;
    return { x: box.x + (x * box.width) / 595, y: box.y + (y * box.width) / 595 };
  }

  async search(query: string) {
    await this.app.tap('Search');
    await this.app.control('textbox', 'Search in document').fill(query);
  }

  async goTo(page: number) {
    await this.indicator.tap();
    await this.app.control('textbox', /^Page, from/).fill(String(page));
    await this.app.tap('Go');
  }

  drag(from: Point, to: Point) {
    return drag(this.app.page, from, to);
  }

  pinch(about: Point, from: number, to: number, steps?: number) {
    return pinch(this.app.page, about, from, to, steps);
  }
}
