import alea from 'alea';
import { calculateDistanceM } from '../../src/domain/geometry';
import type { Coordinate } from '../../src/types/geo';
import { isInIreland } from './coastline';
import { getDistricts, type District } from './districts';
import { getDistance, getEdgeAngle, type Edge, type Point } from './plane';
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
  /** Selects one of the routes from `start`. */
  seed?: string;
}

interface RouteStep {
  point: Point;
  coordinate: Coordinate;
  heading: number;
  distanceM: number;
}

/** The vectors from `point` to the two ends must be collinear and opposed. */
function containsPoint(street: Edge, point: Point): boolean {
  const startX = street[0][0] - point[0];
  const startY = street[0][1] - point[1];
  const endX = street[1][0] - point[0];
  const endY = street[1][1] - point[1];
  return (
    startX * endX + startY * endY <= 0 &&
    Math.abs(startX * endY - startY * endX) < TOLERANCE_M ** 2
  );
}

function findNearestPoint(origin: Point, points: Point[]): Point {
  return points.reduce((nearest, point) =>
    getDistance(origin, point) < getDistance(origin, nearest) ? point : nearest,
  );
}

function getStreets(district: District): Edge[] {
  return district.mainRoads.concat(district.streets);
}

function findAdjacentJunctions(junction: Point): Point[] {
  const streetsByDistrict = getDistricts([junction]).map(getStreets);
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
    getDistricts([origin]).flatMap(getStreets).flat(),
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
