import { randomUUID } from 'node:crypto';
import type {
  CommunityRoute,
  LeaderboardRow,
  Town,
} from '../../src/api/generated';
import { applyOffset } from '../../src/domain/geometry';
import { encodePolyline } from '../../src/domain/polyline';
import { BELFAST, CORK, DUBLIN, GALWAY } from '../streets/cities';

export const SAMPLE_COVERED_AREA_M2 = 1_200_000;

const ROUTE_OFFSETS_M = [
  { x: 0, y: 0 },
  { x: 0, y: 600 },
  { x: -700, y: 600 },
  { x: -700, y: -600 },
];

const SAMPLE_WALKERS = [
  { name: 'Lagan Pilgrim', town: 'Belfast', county: 'Antrim', start: BELFAST },
  { name: 'Liffey Pilgrim', town: 'Dublin', county: 'Dublin', start: DUBLIN },
  { name: null, town: 'Galway', county: 'Galway', start: GALWAY },
  { name: 'Lee Pilgrim', town: 'Cork', county: 'Cork', start: CORK },
].map(walker => ({ ...walker, handle: walker.name && randomUUID() }));

export const SAMPLE_ROUTES: CommunityRoute[] = SAMPLE_WALKERS.map(
  ({ name, handle, start }) => ({
    route_id: randomUUID(),
    display_name: name,
    walker_handle: handle,
    is_current_user: false,
    polylines: [
      encodePolyline(ROUTE_OFFSETS_M.map(offset => applyOffset(start, offset))),
    ],
  }),
);

export const SAMPLE_ROWS: Omit<LeaderboardRow, 'rank'>[] = SAMPLE_WALKERS.map(
  ({ name, handle }, index) => {
    const walkCount = SAMPLE_WALKERS.length - index;
    return {
      display_name: name,
      walker_handle: handle,
      points: 35 * walkCount,
      distance_m: 3000 * walkCount,
      walks: walkCount,
      is_current_user: false,
    };
  },
);

export const SAMPLE_TOWNS: Town[] = [
  ...SAMPLE_WALKERS.map(({ town, county, start }) => ({
    name: town,
    county,
    lat: start.latitude,
    lng: start.longitude,
    covered: true,
  })),
  { name: 'Larne', county: 'Antrim', lat: 54.85, lng: -5.82, covered: false },
  { name: 'Sligo', county: 'Sligo', lat: 54.27, lng: -8.47, covered: false },
].map((town, index) => ({ ...town, id: index + 1, radius_m: 1500 }));
