import alea from 'alea';
import { calculateDistanceM } from '../../src/domain/geometry';
import type { Coordinate } from '../../src/types/geo';
import { isInIreland } from './coastline';
import { getDistricts, getRoads } from './districts';
import {
  containsPoint,
  getDistance,
  getEdgeAngle,
  TOLERANCE_M,
  type Edge,
  type Point,
} from './plane';
import {
  convertToCoordinate,
  convertToPath,
  convertToPoint,
} from './projection';
import { truncatePath } from './samplePath';

/** The preferred heading turns by this angle over a route, which forms an open loop. */
const TOTAL_TURN_ANGLE = 1.5 * Math.PI;

export interface StreetRouteOptions {
  start: Coordinate;
  distanceM: number;
  /** Selects one of the routes from `start`. */
  seed?: string;
}

interface RouteStep {
  point: Point;
  coordinate: Coordinate;
  heading: number;
  distanceM: number;
}

function findNearestPoint(origin: Point, points: Point[]): Point {
  return points.reduce((nearest, point) =>
    getDistance(origin, point) < getDistance(origin, nearest) ? point : nearest,
  );
}

function findAdjacentJunctions(junction: Point): Point[] {
  const streetsByDistrict = getDistricts([junction]).map(getRoads);
  const findStreetEnds = (predicate: (street: Edge) => boolean): Point[] =>
    streetsByDistrict
      .flatMap(streets => streets.filter(predicate).flat())
      .filter(point => getDistance(junction, point) > TOLERANCE_M);

  return findStreetEnds(street => containsPoint(street, junction)).map(
    streetEnd => {
      const section: Edge = [junction, streetEnd];
      const isOnSection = (point: Point): boolean =>
        containsPoint(section, point);
      const junctions = findStreetEnds(street => street.some(isOnSection));
      return findNearestPoint(junction, junctions.filter(isOnSection));
    },
  );
}

function createStep(previousStep: RouteStep, point: Point): RouteStep {
  const coordinate = convertToCoordinate(point);
  return {
    point,
    coordinate,
    heading: getEdgeAngle([previousStep.point, point]),
    distanceM:
      previousStep.distanceM +
      calculateDistanceM(previousStep.coordinate, coordinate),
  };
}

/** Returns `distanceM` along the preview's streets from near `start`, by depth-first search. */
export function createStreetRoute({
  start,
  distanceM,
  seed = '1',
}: StreetRouteOptions): Coordinate[] {
  const getRandom = alea(seed);
  const initialHeading = getRandom() * 2 * Math.PI;
  const turnAngle = getRandom() < 0.5 ? TOTAL_TURN_ANGLE : -TOTAL_TURN_ANGLE;
  const origin = convertToPoint(start);
  const point = findNearestPoint(
    origin,
    getDistricts([origin]).flatMap(getRoads).flat(),
  );
  const coordinate = convertToCoordinate(point);
  const steps = [{ point, coordinate, heading: initialHeading, distanceM: 0 }];
  const visitedPoints = new Set<string>();

  function scoreStep(current: RouteStep, next: RouteStep): number {
    const preferredHeading =
      initialHeading + (turnAngle * current.distanceM) / distanceM;
    return (
      Math.cos(next.heading - preferredHeading) +
      0.2 * Math.cos(next.heading - current.heading) +
      1.1 * getRandom()
    );
  }

  for (let current = steps.at(-1); current; current = steps.at(-1)) {
    if (current.distanceM >= distanceM) {
      const path = convertToPath(steps.map(step => step.point));
      return truncatePath(path, distanceM);
    }
    visitedPoints.add(String(current.point));
    const candidates = findAdjacentJunctions(current.point)
      .filter(junction => !visitedPoints.has(String(junction)))
      .map(junction => createStep(current, junction))
      .map(step => ({ step, score: scoreStep(current, step) }))
      .sort((first, second) => second.score - first.score);
    const bestCandidate =
      candidates.find(({ step }) => isInIreland(step.coordinate)) ??
      candidates.at(0);
    if (bestCandidate) {
      steps.push(bestCandidate.step);
    } else {
      steps.pop();
    }
  }
  throw new Error(
    `no street route of ${distanceM} m starts at ${start.latitude},${start.longitude}`,
  );
}
