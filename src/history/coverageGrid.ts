import { getBoundsCenter, wrapLongitude } from '../domain/geometry';
import { getMetersPerDegree, measureViewport } from '../domain/mapLayout';
import type { Bounds, Coordinate } from '../types/geo';

/** Along the longer side of the viewport. A cell is then about as wide as a drawn line. */
const MAX_CELL_COUNT = 160;
/** Smaller cells would tell apart two recordings of one street. */
const MIN_CELL_SIZE_M = 12;

// Global lookups would dominate the loops below, which visit about 250,000 cells for 2,000 walks.
const { abs, ceil, max } = Math;

/** Records which parts of a viewport the added paths have passed through. */
export interface CoverageGrid {
  cellSizeM: number;
  /** Returns the length of `path`, in cells, that no earlier path covers, or null when it is out of view. */
  addPath(path: readonly Coordinate[]): number | null;
}

export function createCoverageGrid(viewport: Bounds): CoverageGrid {
  const { widthM, heightM } = measureViewport(viewport);
  const cellSizeM = max(MIN_CELL_SIZE_M, max(widthM, heightM) / MAX_CELL_COUNT);
  // A border of one cell includes the paths along the viewport's edge.
  const columnCount = ceil(widthM / cellSizeM) + 2;
  const rowCount = ceil(heightM / cellSizeM) + 2;
  const cells = new Uint8Array(columnCount * rowCount);
  const center = getBoundsCenter(viewport);
  const metersPerDegree = getMetersPerDegree(center);
  const columnsPerDegree = metersPerDegree.x / cellSizeM;
  const rowsPerDegree = metersPerDegree.y / cellSizeM;

  const getX = ({ longitude }: Coordinate): number =>
    columnCount / 2 +
    wrapLongitude(longitude - center.longitude) * columnsPerDegree;
  const getY = ({ latitude }: Coordinate): number =>
    rowCount / 2 + (latitude - center.latitude) * rowsPerDegree;

  function addPath(path: readonly Coordinate[]): number | null {
    let isInView = false;
    let newCellCount = 0;
    let previousNewCell = -1;

    function markLeg(
      startX: number,
      startY: number,
      endX: number,
      endY: number,
    ): void {
      const stepCount = ceil(max(abs(endX - startX), abs(endY - startY), 1));
      const stepX = (endX - startX) / stepCount;
      const stepY = (endY - startY) / stepCount;
      for (let step = 1; step <= stepCount; step++) {
        const x = startX + stepX * step;
        const y = startY + stepY * step;
        if (x < 0 || y < 0 || x >= columnCount || y >= rowCount) {
          continue;
        }
        isInView = true;
        // eslint-disable-next-line no-bitwise -- Truncates without a function call.
        const cell = (y | 0) * columnCount + (x | 0);
        if (cells[cell] === 1) {
          previousNewCell = -1;
          continue;
        }
        // One empty cell between covered ones is GPS noise, not another street.
        if (previousNewCell !== -1) {
          cells[previousNewCell] = cells[cell] = 1;
          newCellCount++;
        }
        previousNewCell = cell;
      }
    }

    let startX = getX(path[0]);
    let startY = getY(path[0]);
    for (let index = 0; index < path.length; index++) {
      const endX = getX(path[index]);
      const endY = getY(path[index]);
      const isOutside =
        (startX < 0 && endX < 0) ||
        (startY < 0 && endY < 0) ||
        (startX > columnCount && endX > columnCount) ||
        (startY > rowCount && endY > rowCount);
      if (!isOutside) {
        markLeg(startX, startY, endX, endY);
      }
      startX = endX;
      startY = endY;
    }
    return isInView ? newCellCount : null;
  }

  return { cellSizeM, addPath };
}
