import alea from 'alea';
import { polygonArea, polygonCentroid } from 'd3-polygon';
import {
  cutCorners,
  getEdgeAngle,
  getEdgeLength,
  getPolygonEdges,
  getPolygonExtent,
  interpolatePoint,
  splitPolygon,
  type Edge,
  type Point,
} from './plane';

const DISTRICT_SIZE_M = 900;
const MAX_CORNER_OFFSET_M = 240;
const COLUMNS_PER_RIVER = 6;
const RIVER_COLUMN_OFFSET = 4;
const RIVER_HALF_WIDTH_M = 34;
const QUAY_OFFSET_M = 58;
const MAX_NEIGHBORHOOD_AREA_M2 = 190_000;
const PARK_PROBABILITY = 0.13;
const MIN_BLOCK_AREA_M2 = 7000;
const MIN_BLOCK_LENGTH_M = 85;
const MIN_BLOCK_WIDTH_M = 44;

/** One cell of an infinite, deterministic street pattern. */
export interface District {
  column: number;
  row: number;
  mainRoads: Edge[];
  streets: Edge[];
  parks: Point[][];
  rivers: Point[][];
}

const districtCache = new Map<string, District>();

export function hasRiver(column: number): boolean {
  return (column + RIVER_COLUMN_OFFSET) % COLUMNS_PER_RIVER === 0;
}

/** Beside a river, the corner lies `riverOffsetM` east of the centre line. */
function getCorner(column: number, row: number, riverOffsetM: number): Point {
  const getRandom = alea('corner', column, row);
  const [x, y] = [column, row].map(
    index =>
      index * DISTRICT_SIZE_M + (2 * getRandom() - 1) * MAX_CORNER_OFFSET_M,
  );
  return [hasRiver(column) ? column * DISTRICT_SIZE_M + riverOffsetM : x, y];
}

function getLongestEdge(polygon: Point[]): Edge {
  return getPolygonEdges(polygon).reduce((longest, edge) =>
    getEdgeLength(edge) > getEdgeLength(longest) ? edge : longest,
  );
}

function splitNearCenter(
  polygon: Point[],
  angle: number,
  getRandom: () => number,
): ReturnType<typeof splitPolygon> {
  const origin = interpolatePoint(
    [polygonCentroid(polygon), polygon[0]],
    getRandom() / 4,
  );
  return splitPolygon(polygon, origin, angle);
}

/** Splits `polygon` recursively into terraces: long blocks that run along `angle`. */
function addBlocks(
  district: District,
  polygon: Point[],
  angle: number,
  getRandom: () => number,
): void {
  const areaM2 = Math.abs(polygonArea(polygon));
  const widthM = getPolygonExtent(polygon, angle + Math.PI / 2);
  const isTooLong =
    areaM2 / widthM > MIN_BLOCK_LENGTH_M * (2 + 2 * getRandom());
  if (
    areaM2 < 2 * MIN_BLOCK_AREA_M2 ||
    (!isTooLong && widthM < 2 * MIN_BLOCK_WIDTH_M)
  ) {
    return;
  }

  const cutAngle = isTooLong ? angle + Math.PI / 2 : angle;
  const { halves, cut } = splitNearCenter(polygon, cutAngle, getRandom);
  const isDeadEnd = areaM2 < 5 * MIN_BLOCK_AREA_M2 && getRandom() < 0.3;
  if (isDeadEnd) {
    district.streets.push([cut[0], interpolatePoint(cut, 0.7)]);
  } else {
    district.streets.push(cut);
    halves.forEach(half => addBlocks(district, half, angle, getRandom));
  }
}

/** Splits `polygon` recursively into parks and neighbourhoods, each with its own orientation. */
function addNeighborhoods(
  district: District,
  polygon: Point[],
  getRandom: () => number,
): void {
  const angle = getEdgeAngle(getLongestEdge(polygon)) + Math.PI / 2;
  if (Math.abs(polygonArea(polygon)) > MAX_NEIGHBORHOOD_AREA_M2) {
    const skewedAngle = angle + getRandom() - 0.5;
    const { halves, cut } = splitNearCenter(polygon, skewedAngle, getRandom);
    district.streets.push(cut);
    halves.forEach(half => addNeighborhoods(district, half, getRandom));
  } else if (getRandom() < PARK_PROBABILITY) {
    district.parks.push(cutCorners(cutCorners(polygon)));
  } else {
    addBlocks(district, polygon, angle, getRandom);
  }
}

function createDistrict(column: number, row: number): District {
  const boundary = [
    getCorner(column, row, QUAY_OFFSET_M),
    getCorner(column + 1, row, -QUAY_OFFSET_M),
    getCorner(column + 1, row + 1, -QUAY_OFFSET_M),
    getCorner(column, row + 1, QUAY_OFFSET_M),
  ];
  const district: District = {
    column,
    row,
    mainRoads: getPolygonEdges(boundary),
    streets: [],
    parks: [],
    rivers: [],
  };
  if (hasRiver(column)) {
    const bridge: Edge = [getCorner(column, row, -QUAY_OFFSET_M), boundary[0]];
    district.mainRoads.push(bridge);
    district.rivers.push([
      getCorner(column, row, -RIVER_HALF_WIDTH_M),
      getCorner(column, row, RIVER_HALF_WIDTH_M),
      getCorner(column, row + 1, RIVER_HALF_WIDTH_M),
      getCorner(column, row + 1, -RIVER_HALF_WIDTH_M),
    ]);
  }
  addNeighborhoods(district, boundary, alea('district', column, row));
  return district;
}

export function getRoads(district: District): Edge[] {
  return district.mainRoads.concat(district.streets);
}

function getIndexRange(valuesM: number[]): number[] {
  const [first, last] = [
    Math.min(...valuesM) - MAX_CORNER_OFFSET_M,
    Math.max(...valuesM) + MAX_CORNER_OFFSET_M,
  ].map(valueM => Math.floor(valueM / DISTRICT_SIZE_M));
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Returns every district that may overlap the bounding box of `points`. */
export function getDistricts(points: Point[]): District[] {
  const rows = getIndexRange(points.map(([, y]) => y));
  return getIndexRange(points.map(([x]) => x)).flatMap(column =>
    rows.map(row => {
      const key = `${column},${row}`;
      const district = districtCache.get(key) ?? createDistrict(column, row);
      districtCache.set(key, district);
      return district;
    }),
  );
}
