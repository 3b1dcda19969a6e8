import type { Locator, Page } from '@playwright/test';
import type { MapDot, MapLine, MapPin } from '../../src/services/map';

/** The map on the visible screen. */
export class TestMap {
  readonly container: Locator;

  constructor(private readonly page: Page) {
    this.container = page.getByRole('img').locator('.leaflet-container');
  }

  getLines(variant: MapLine['variant']): Locator {
    return this.container.locator(`.map-line.${variant}`);
  }

  getPins(variant: MapPin['variant']): Locator {
    return this.container.locator(`.map-pin.${variant}`);
  }

  getDots(variant: MapDot['variant']): Locator {
    return this.container.locator(`.map-dot.${variant}`);
  }

  /** Taps the middle of the part of `line` that is in view and that nothing covers. */
  async pressLine(line: Locator): Promise<void> {
    const points = await line.evaluate((path: SVGPathElement) =>
      Array.from({ length: 100 }, (_, index) =>
        path
          .getPointAtLength((path.getTotalLength() * index) / 100)
          .matrixTransform(path.getScreenCTM()!),
      )
        .map(({ x, y }) => ({ x, y }))
        .filter(({ x, y }) =>
          document.elementFromPoint(x, y)?.closest('.leaflet-container'),
        ),
    );
    if (points.length === 0) {
      throw new Error(`${line} has no uncovered point in the viewport`);
    }
    const { x, y } = points[Math.floor(points.length / 2)];
    await this.page.mouse.click(x, y);
  }
}
