import {
  getBoundsCenter,
  getLongitudeSpan,
  wrapLongitude,
} from '../domain/geometry';
import type { Bounds, Coordinate } from '../types/geo';

/** Cells along each side of the viewport, from the finest grid to the coarsest. */
const GRID_SIZES = [64, 32, 16, 8];
const MAX_SAMPLES_PER_LEG = 256;

/** A position in the viewport, which spans 0 to 1 on both axes. */
interface ViewportPoint {
  x: number;
  y: number;
}

/** Marks the cell of each grid at (`x`, `y`), and returns how many were unmarked. */
function markPoint(grids: Uint8Array[], x: number, y: number): number {
  if (x < 0 || x >= 1 || y < 0 || y >= 1) {
    return 0;
  }
  for (let gridIndex = 0; gridIndex < grids.length; gridIndex++) {
    const size = GRID_SIZES[gridIndex];
    const cellIndex = Math.floor(y * size) * size + Math.floor(x * size);
    if (grids[gridIndex][cellIndex] === 1) {
      // The coarser cells contain this one, so they are marked too.
      return gridIndex;
    }
    grids[gridIndex][cellIndex] = 1;
  }
  return grids.length;
}

/** Marks the cells along `path`, and returns the highest result of `markPoint`. */
function markPath(grids: Uint8Array[], path: ViewportPoint[]): number {
  let priority = markPoint(grids, path[0].x, path[0].y);
  for (let index = 1; index < path.length; index++) {
    const { x, y } = path[index - 1];
    const width = path[index].x - x;
    const height = path[index].y - y;
    const sampleCount = Math.min(
      Math.ceil(Math.hypot(width, height) * GRID_SIZES[0]),
      MAX_SAMPLES_PER_LEG,
    );
    for (let sample = 1; sample <= sampleCount; sample++) {
      const fraction = sample / sampleCount;
      priority = Math.max(
        priority,
        markPoint(grids, x + width * fraction, y + height * fraction),
      );
    }
  }
  return priority;
}

/**
 * Returns at most `maxCount` of `shapes`. When there are more, it prefers those
 * that enter a cell of `viewport` which no earlier shape entered, and larger
 * cells before smaller ones. So repeats of a street are dropped first, and every
 * occupied cell of a grid with at most `maxCount` cells keeps a shape.
 */
export function selectByCoverage<Shape>(
  shapes: readonly Shape[],
  getPath: (shape: Shape) => readonly Coordinate[],
  viewport: Bounds,
  maxCount: number,
): readonly Shape[] {
  if (shapes.length <= maxCount) {
    return shapes;
  }
  const center = getBoundsCenter(viewport);
  const longitudeSpan = getLongitudeSpan(viewport);
  const latitudeSpan = viewport.north - viewport.south;
  const grids = GRID_SIZES.map(size => new Uint8Array(size * size));

  function projectCoordinate(coordinate: Coordinate): ViewportPoint {
    return {
      x:
        0.5 +
        wrapLongitude(coordinate.longitude - center.longitude) / longitudeSpan,
      y: 0.5 + (coordinate.latitude - center.latitude) / latitudeSpan,
    };
  }

  return shapes
    .map(shape => ({
      shape,
      priority: markPath(grids, getPath(shape).map(projectCoordinate)),
    }))
    .filter(({ priority }) => priority > 0)
    .sort((first, second) => second.priority - first.priority)
    .slice(0, maxCount)
    .map(({ shape }) => shape);
}
