import type { Coordinate } from '../../src/types/geo';
import { BELFAST, CORK, DUBLIN, GALWAY } from './cities';
import { isInIreland } from './coastline';
import { getDistricts, getRoads, type District } from './districts';
import type { OsmWay } from './osmPbf';
import { containsPoint, getDistance, type Edge, type Point } from './plane';
import { convertToPath, convertToPoint } from './projection';
import { getMainRoadNames, getStreetName } from './streetNames';

/** They contain the replay tracks and the walks of the test logins. */
const AREAS = [
  { center: BELFAST, radiusM: 3000 },
  { center: DUBLIN, radiusM: 3000 },
  { center: CORK, radiusM: 900 },
  { center: GALWAY, radiusM: 900 },
];

function findDistrictsInRadius(
  center: Coordinate,
  radiusM: number,
): District[] {
  const [x, y] = convertToPoint(center);
  return getDistricts([
    [x - radiusM, y - radiusM],
    [x + radiusM, y + radiusM],
  ]).filter(district =>
    district.mainRoads.some(
      ([corner]) => getDistance(corner, [x, y]) < radiusM,
    ),
  );
}

/** Returns the ends of `road` and the junctions between them, in order. */
function findJunctions(road: Edge): Point[] {
  return getDistricts(road)
    .flatMap(district => getRoads(district).flat())
    .filter(point => containsPoint(road, point))
    .sort(
      (first, second) =>
        getDistance(road[0], first) - getDistance(road[0], second),
    );
}

function createWay(road: Edge, highway: string, name: string): OsmWay {
  return { tags: { highway, name }, path: convertToPath(findJunctions(road)) };
}

/** Neighbouring districts repeat the main road between them, which the import counts once. */
function createDistrictWays(district: District): OsmWay[] {
  const mainRoadNames = getMainRoadNames(district);
  return [
    ...district.mainRoads.map((road, index) =>
      createWay(road, 'secondary', mainRoadNames[index]),
    ),
    ...district.streets.map((road, index) =>
      createWay(road, 'residential', getStreetName(district, index)),
    ),
  ];
}

/** Returns the streets that the preview's map draws, by default around four cities. */
export function createSampleWays(areas = AREAS): OsmWay[] {
  return areas
    .flatMap(({ center, radiusM }) => findDistrictsInRadius(center, radiusM))
    .flatMap(createDistrictWays)
    .filter(way => way.path.some(isInIreland));
}
