import type { Page } from '@playwright/test';
import type { Position } from '@/common/geometry';

/** The map, handled as a person handles it, with eyes for what its canvas shows. */
export class PhoneMap {
  constructor(private readonly page: Page) {}

  /** Waits until the map has stopped moving and has drawn all that it has been given. */
  async idle() {
    await this.page.waitForFunction(() => window.preview.map.isIdle(), null, { polling: 50 });
  }

  async jumpTo(center: Position, zoom: number, bearing = 0) {
    await this.idle();
    await this.page.evaluate((to) => window.preview.map.jumpTo(to), { center, zoom, bearing });
    await this.idle();
  }

  async camera() {
    await this.idle();
    return this.page.evaluate(() => window.preview.map.camera());
  }

  /** Where a position lies on the screen. */
  async project(position: Position) {
    await this.idle();
    return this.page.evaluate((at) => window.preview.map.project(at), position);
  }

  /** What is drawn on screen from one source or layer. Data arrives late, so use `expect.poll`. */
  async rendered(sourceOrLayerId: string) {
    await this.idle();
    return this.page.evaluate(async (id) => {
      const drawn = await window.preview.map.rendered();
      return drawn.filter((it) => it.sourceId === id || it.layerId === id);
    }, sourceOrLayerId);
  }

  async tap(position: Position) {
    const { x, y } = await this.project(position);
    await this.page.mouse.click(x, y);
  }

  async longPress(position: Position) {
    const { x, y } = await this.project(position);
    await this.page.mouse.click(x, y, { delay: 600 });
  }

  /** Drags the map by so many points, from above its middle, where no sheet lies. */
  async pan(right: number, down: number) {
    await this.idle();
    const { width, height } = this.page.viewportSize()!;
    const [x, y] = [width / 2, height * 0.4];
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    await this.page.mouse.move(x + right, y + down, { steps: 4 });
    await this.page.mouse.up();
    await this.idle();
  }
}
