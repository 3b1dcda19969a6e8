import { randomUUID } from 'node:crypto';
import type {
  CommunityRoute,
  LeaderboardRow,
  Town,
} from '../../src/api/generated';
import { encodePolyline } from '../../src/domain/polyline';
import { BELFAST, CORK, DUBLIN, GALWAY } from '../streets/cities';
import { createStreetRoute } from '../streets/createStreetRoute';

export const SAMPLE_ROUTE_LENGTH_M = 2500;

const SAMPLE_WALKERS = [
  { name: 'Lagan Pilgrim', town: 'Belfast', county: 'Antrim', start: BELFAST },
  { name: 'Liffey Pilgrim', town: 'Dublin', county: 'Dublin', start: DUBLIN },
  { name: null, town: 'Galway', county: 'Galway', start: GALWAY },
  { name: 'Lee Pilgrim', town: 'Cork', county: 'Cork', start: CORK },
].map(walker => ({ ...walker, handle: walker.name && randomUUID() }));

export function createSampleRoutes(): CommunityRoute[] {
  return SAMPLE_WALKERS.map(({ name, handle, start, town }) => ({
    route_id: randomUUID(),
    display_name: name,
    walker_handle: handle,
    is_current_user: false,
    polylines: [
      encodePolyline(
        createStreetRoute({
          start,
          distanceM: SAMPLE_ROUTE_LENGTH_M,
          seed: town,
        }),
      ),
    ],
  }));
}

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
].map((town, index) => ({ ...town, id: index + 1 }));
