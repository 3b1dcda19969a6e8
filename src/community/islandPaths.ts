import type { Town } from '../api/generated';
import irelandOutline from '../assets/ireland-outline.json';
import { IRELAND_BOUNDS } from '../config/irelandBounds';
import { calculateOffset, getBoundsCenter } from '../domain/geometry';
import { measureViewport } from '../domain/mapLayout';
import type { Bounds, Coordinate, Point } from '../types/geo';
import { memoizeByIdentity } from '../utils/memoizeByIdentity';
import { getTownCenter } from './townProgress';

const ORIGIN = getBoundsCenter(IRELAND_BOUNDS);

/** The part of the island that a drawing of `width` by `height` points shows. */
export interface IslandFrame {
  width: number;
  height: number;
  pointsPerKm: number;
  /** The top left corner, in path coordinates. */
  origin: Point;
}

/** Path coordinates are kilometres east and south of the island's centre. */
function projectCoordinate(coordinate: Coordinate): Point {
  const { x, y } = calculateOffset(ORIGIN, coordinate);
  return { x: x / 1000, y: -y / 1000 };
}

export const getTownPoint = memoizeByIdentity((town: Town) =>
  projectCoordinate(getTownCenter(town)),
);

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function buildPolygonsPath(polygons: readonly Point[][]): string {
  return polygons
    .map(points => `M${points.map(formatPoint).join('L')}Z`)
    .join('');
}

let coastlinePath: string | undefined;

export function getCoastlinePath(): string {
  coastlinePath ??= buildPolygonsPath(
    irelandOutline.map(ring =>
      ring.map(([longitude, latitude]) =>
        projectCoordinate({ latitude, longitude }),
      ),
    ),
  );
  return coastlinePath;
}

/** A very short line, which a round line cap draws as a dot. */
const getTownPath = memoizeByIdentity(
  (town: Town) => `M${formatPoint(getTownPoint(town))}h.01`,
);

export function buildTownsPath(towns: readonly Town[]): string {
  return towns.map(getTownPath).join('');
}

export function fitIslandFrame(
  size: { width: number; height: number },
  bounds: Bounds = IRELAND_BOUNDS,
  marginKm = 0,
): IslandFrame {
  const { widthM, heightM } = measureViewport(bounds);
  const pointsPerKm = Math.min(
    size.width / (widthM / 1000 + 2 * marginKm),
    size.height / (heightM / 1000 + 2 * marginKm),
  );
  const center = projectCoordinate(getBoundsCenter(bounds));
  const origin = {
    x: center.x - size.width / pointsPerKm / 2,
    y: center.y - size.height / pointsPerKm / 2,
  };
  return { ...size, pointsPerKm, origin };
}

/** Returns the position of `town` in points from the top left corner of `frame`. */
export function locateTown(
  town: Town,
  { origin, pointsPerKm }: IslandFrame,
): Point {
  const { x, y } = getTownPoint(town);
  return { x: (x - origin.x) * pointsPerKm, y: (y - origin.y) * pointsPerKm };
}

export function findNearestTown(
  towns: readonly Town[],
  frame: IslandFrame,
  { point, maxDistance }: { point: Point; maxDistance: number },
): Town | undefined {
  let nearestTown: Town | undefined;
  let minDistance = maxDistance;
  for (const town of towns) {
    const { x, y } = locateTown(town, frame);
    const distance = Math.hypot(x - point.x, y - point.y);
    if (distance < minDistance) {
      nearestTown = town;
      minDistance = distance;
    }
  }
  return nearestTown;
}
