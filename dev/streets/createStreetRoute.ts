import alea from 'alea';
import { calculateDistanceM } from '../../src/domain/geometry';
import type { Coordinate } from '../../src/types/geo';
import { isInIreland } from './coastline';
import { getDistricts } from './districts';
import { getEdgeAngle, getEdgeLength, type Edge, type Point } from './plane';
import {
  convertToCoordinate,
  convertToPath,
  convertToPoint,
} from './projection';
import { truncatePath } from './samplePath';

const TOLERANCE_M = 0.01;
/** The preferred heading turns by this angle over a route, which forms an open loop. */
const TOTAL_TURN_ANGLE = 1.5 * Math.PI;

export interface StreetRouteOptions {
  start: Coordinate;
  distanceM: number;
  seed: string;
}

interface RouteStep {
  point: Point;
  coordinate: Coordinate;
  heading: number;
  distanceM: number;
}

function getNearbyStreets(point: Point): Edge[] {
  return getDistricts([point]).flatMap(district =>
    district.mainRoads.concat(district.streets),
  );
}

function containsPoint(street: Edge, point: Point): boolean {
  const detourM =
    getEdgeLength([street[0], point]) +
    getEdgeLength([point, street[1]]) -
    getEdgeLength(street);
  return detourM < TOLERANCE_M ** 2;
}

function findNearestPoint(origin: Point, points: Point[]): Point {
  return points.reduce((nearest, point) =>
    getEdgeLength([origin, point]) < getEdgeLength([origin, nearest])
      ? point
      : nearest,
  );
}

function findAdjacentJunctions(junction: Point): Point[] {
  const streets = getNearbyStreets(junction);
  const isDistinct = (point: Point): boolean =>
    getEdgeLength([junction, point]) > TOLERANCE_M;
  const otherJunctions = streets.flat().filter(isDistinct);

  return streets
    .filter(street => containsPoint(street, junction))
    .flat()
    .filter(isDistinct)
    .map(streetEnd =>
      findNearestPoint(
        junction,
        otherJunctions.filter(point =>
          containsPoint([junction, streetEnd], point),
        ),
      ),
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
  seed,
}: StreetRouteOptions): Coordinate[] {
  const getRandom = alea(seed);
  const initialHeading = getRandom() * 2 * Math.PI;
  const turnAngle = getRandom() < 0.5 ? TOTAL_TURN_ANGLE : -TOTAL_TURN_ANGLE;
  const origin = convertToPoint(start);
  const point = findNearestPoint(origin, getNearbyStreets(origin).flat());
  const coordinate = convertToCoordinate(point);
  const steps = [{ point, coordinate, heading: initialHeading, distanceM: 0 }];
  const visitedPoints = new Set<string>();

  function scoreStep(current: RouteStep, next: RouteStep): number {
    const preferredHeading =
      initialHeading + (turnAngle * current.distanceM) / distanceM;
    return (
      Math.cos(next.heading - preferredHeading) +
      0.2 * Math.cos(next.heading - current.heading) +
      1.1 * getRandom() +
      (isInIreland(next.coordinate) ? 10 : 0)
    );
  }

  for (let current = steps.at(-1); current; current = steps.at(-1)) {
    if (current.distanceM >= distanceM) {
      const path = convertToPath(steps.map(step => step.point));
      return truncatePath(path, distanceM);
    }
    visitedPoints.add(String(current.point));
    const [bestCandidate] = findAdjacentJunctions(current.point)
      .filter(junction => !visitedPoints.has(String(junction)))
      .map(junction => createStep(current, junction))
      .map(step => ({ step, score: scoreStep(current, step) }))
      .sort((first, second) => second.score - first.score);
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
