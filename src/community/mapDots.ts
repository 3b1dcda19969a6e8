import type { Town } from '../api/generated';
import { applyOffset } from '../domain/geometry';
import { containsCoordinate, measureViewport } from '../domain/mapLayout';
import { MAX_MAP_DOTS, type MapDot, type MapLine } from '../services/map';
import type { Bounds, Coordinate } from '../types/geo';
import { getCellKey, thinByCell } from '../utils/geoGrid';
import { getTownCenter } from './townProgress';

/** In a wider viewport, a walk covers only a few pixels. */
const MIN_OVERVIEW_WIDTH_M = 60_000;
const DOT_RADIUS_FRACTION = 0.009;
const ROUTE_DOT_SCALE = 0.6;
const MAX_ROUTE_DOTS = 60;
const NEIGHBOR_STEPS = [-1, 0, 1];

export function isOverview(viewport: Bounds): boolean {
  return measureViewport(viewport).widthM >= MIN_OVERVIEW_WIDTH_M;
}

/** Changes in steps of half a zoom level, so that a pan replaces no dot. */
function calculateDotRadiusM(viewport: Bounds): number {
  const radiusM = measureViewport(viewport).widthM * DOT_RADIUS_FRACTION;
  return Math.round(2 ** (Math.round(2 * Math.log2(radiusM)) / 2));
}

function createDot(
  variant: MapDot['variant'],
  center: Coordinate,
  radiusM: number,
): MapDot {
  const id = [variant, center.latitude, center.longitude, radiusM].join();
  return { id, variant, center, radiusM };
}

/** Returns a dot for each covered town in `viewport`, and for each of `lines` that is near none. */
export function createOverviewDots(
  viewport: Bounds,
  towns: readonly Town[],
  lines: readonly MapLine[],
): MapDot[] {
  const radiusM = calculateDotRadiusM(viewport);
  const cellSizeM = 2 * radiusM;
  const townCenters = towns
    .filter(town => town.covered)
    .map(getTownCenter)
    .filter(center => containsCoordinate(viewport, center));
  const townCells = new Set(
    townCenters.map(center => getCellKey(center, cellSizeM)),
  );

  function isNearTown(point: Coordinate): boolean {
    return NEIGHBOR_STEPS.some(x =>
      NEIGHBOR_STEPS.some(y => {
        const neighbor = applyOffset(point, {
          x: x * cellSizeM,
          y: y * cellSizeM,
        });
        return townCells.has(getCellKey(neighbor, cellSizeM));
      }),
    );
  }

  function thinPoints(points: Coordinate[], maxCount: number): Coordinate[] {
    return thinByCell(points, point => point, { cellSizeM, maxCount });
  }

  const routePoints = lines
    .map(line => line.coordinates[0])
    .filter(point => !isNearTown(point));
  const routeDots = thinPoints(routePoints, MAX_ROUTE_DOTS).map(point =>
    createDot('route', point, radiusM * ROUTE_DOT_SCALE),
  );
  const townDots = thinPoints(townCenters, MAX_MAP_DOTS - routeDots.length).map(
    center => createDot('town', center, radiusM),
  );
  return [...routeDots, ...townDots];
}
