import {
  getBoundsCenter,
  getLongitudeSpan,
  wrapLongitude,
} from '../domain/geometry';
import type { Bounds, Coordinate } from '../types/geo';

/** Cells along each side of the viewport, from the finest grid to the coarsest. */
const GRID_SIZES = [64, 32, 16, 8];
const MAX_SAMPLES_PER_LEG = 256;

// Global lookups dominate the loops below, which run about 100,000 times for 2,000 walks.
const { ceil, floor, hypot, max, min } = Math;

/** A position relative to the viewport, which spans 0 to 1 on both axes. */
interface ViewportPoint {
  x: number;
  y: number;
}

export interface CoverageSelector<Shape> {
  addShape(shape: Shape, path: readonly Coordinate[]): void;
  selectShapes(): Shape[];
}

/** Marks the cell of each grid at (`x`, `y`), and returns how many were unmarked. */
function markPoint(grids: Uint8Array[], x: number, y: number): number {
  if (x < 0 || x >= 1 || y < 0 || y >= 1) {
    return 0;
  }
  for (let gridIndex = 0; gridIndex < grids.length; gridIndex++) {
    const size = GRID_SIZES[gridIndex];
    const cellIndex = floor(y * size) * size + floor(x * size);
    if (grids[gridIndex][cellIndex] === 1) {
      // The coarser cells contain this one, so they are marked too.
      return gridIndex;
    }
    grids[gridIndex][cellIndex] = 1;
  }
  return grids.length;
}

/** Marks the cells from after `start` to `end`, and returns the highest result of `markPoint`. */
function markLeg(
  grids: Uint8Array[],
  start: ViewportPoint,
  end: ViewportPoint,
): number {
  const { x, y } = start;
  const isOutside =
    (x < 0 && end.x < 0) ||
    (x > 1 && end.x > 1) ||
    (y < 0 && end.y < 0) ||
    (y > 1 && end.y > 1);
  if (isOutside) {
    return 0;
  }
  const sampleCount = min(
    ceil(hypot(end.x - x, end.y - y) * GRID_SIZES[0]),
    MAX_SAMPLES_PER_LEG,
  );
  const stepX = (end.x - x) / sampleCount;
  const stepY = (end.y - y) / sampleCount;
  let priority = 0;
  for (let sample = 1; sample <= sampleCount; sample++) {
    priority = max(
      priority,
      markPoint(grids, x + stepX * sample, y + stepY * sample),
    );
  }
  return priority;
}

/**
 * Selects at most `maxCount` of the added shapes. When there are more, it prefers
 * those that enter a cell of `viewport` which no earlier shape entered, and larger
 * cells before smaller ones. So repeats of a street are dropped first, and every
 * occupied cell of a grid with at most `maxCount` cells keeps a shape.
 */
export function createCoverageSelector<Shape>(
  viewport: Bounds,
  maxCount: number,
): CoverageSelector<Shape> {
  const center = getBoundsCenter(viewport);
  const longitudeSpan = getLongitudeSpan(viewport);
  const latitudeSpan = viewport.north - viewport.south;
  const grids = GRID_SIZES.map(size => new Uint8Array(size * size));
  const candidates: { shape: Shape; priority: number }[] = [];

  function projectCoordinate({
    latitude,
    longitude,
  }: Coordinate): ViewportPoint {
    return {
      x: 0.5 + wrapLongitude(longitude - center.longitude) / longitudeSpan,
      y: 0.5 + (latitude - center.latitude) / latitudeSpan,
    };
  }

  return {
    addShape(shape, path) {
      const points = path.map(projectCoordinate);
      let priority = markPoint(grids, points[0].x, points[0].y);
      for (let index = 1; index < points.length; index++) {
        priority = max(
          priority,
          markLeg(grids, points[index - 1], points[index]),
        );
      }
      candidates.push({ shape, priority });
    },
    selectShapes() {
      const minPriority = candidates.length > maxCount ? 1 : 0;
      const selection = new Set(
        candidates
          .filter(({ priority }) => priority >= minPriority)
          .sort((first, second) => second.priority - first.priority)
          .slice(0, maxCount),
      );
      // A constant order keeps the map from moving its native views after each pan.
      return candidates
        .filter(candidate => selection.has(candidate))
        .map(({ shape }) => shape);
    },
  };
}
