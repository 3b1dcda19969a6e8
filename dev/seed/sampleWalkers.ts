import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod/v3';
import type { RouteVisibility } from '../../src/api/generated';
import type { Coordinate } from '../../src/types/geo';
import { numberCellSchema, parseCsv } from '../replay/parseCsv';
import { BELFAST, CORK, DUBLIN, GALWAY } from '../streets/cities';
import { isInIreland } from '../streets/coastline';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins';

const TOWNS_PATH = path.join(
  __dirname,
  '../../server/migration/data/ireland-towns.csv',
);
const NAME_SUFFIXES = ['Pilgrim', 'Rambler', 'Walker', 'Steps', 'Wayfarer'];

/** Each area gives its name to one walker. */
const CITIES = [
  {
    center: BELFAST,
    areas:
      'Lagan Cavehill Botanic Stranmillis Malone Ravenhill Rosetta Divis Belvoir Cregagh Windsor Woodvale Belmont Clonard',
  },
  {
    center: DUBLIN,
    areas:
      'Dodder Tolka Phoenix Rathmines Portobello Rialto Ranelagh Liberties Kimmage Crumlin Poddle Camac',
  },
  { center: CORK, areas: 'Lee Shandon Mardyke Togher' },
  { center: GALWAY, areas: 'Corrib Claddagh Salthill' },
];

export interface SampleWalker {
  email: string;
  password: string;
  displayName: string;
  routeVisibility: RouteVisibility;
  /** Each walk starts within `startRadiusM` of one of these. */
  startPoints: Coordinate[];
  startRadiusM: number;
  /** A test login walks more often, and has focuses, notes and markers. */
  isTestLogin: boolean;
}

function readTownsByCounty(): Map<string, Coordinate[]> {
  const towns = parseCsv(
    readFileSync(TOWNS_PATH, 'utf8'),
    z.object({
      county: z.string(),
      lat: numberCellSchema,
      lng: numberCellSchema,
    }),
  );
  const townsByCounty = new Map<string, Coordinate[]>();
  for (const { county, lat, lng } of towns) {
    const coordinate = { latitude: lat, longitude: lng };
    // The simplified coastline leaves some harbour towns in the sea.
    if (isInIreland(coordinate)) {
      townsByCounty.set(county, [
        ...(townsByCounty.get(county) ?? []),
        coordinate,
      ]);
    }
  }
  return townsByCounty;
}

export function createCommunityWalkers(): SampleWalker[] {
  const cityWalkers = CITIES.flatMap(({ center, areas }) =>
    areas
      .split(' ')
      .map(area => ({ area, startPoints: [center], startRadiusM: 2800 })),
  );
  const countyWalkers = [...readTownsByCounty()].map(([area, startPoints]) => ({
    area,
    startPoints,
    startRadiusM: 200,
  }));

  return [...cityWalkers, ...countyWalkers].map(
    ({ area, ...starts }, index) => ({
      ...starts,
      email: `${area.toLowerCase().replace(/\W/g, '')}@community.turas.test`,
      password: TEST_PASSWORD,
      displayName: `${area} ${NAME_SUFFIXES[index % NAME_SUFFIXES.length]}`,
      routeVisibility: index % 4 === 3 ? 'public_anonymous' : 'public_named',
      isTestLogin: false,
    }),
  );
}

const TEST_WALKER_DEFAULTS = { startRadiusM: 900, isTestLogin: true };

export const TEST_WALKERS: SampleWalker[] = [
  {
    ...TEST_WALKER_DEFAULTS,
    ...TEST_LOGINS.belfast,
    routeVisibility: 'public_anonymous',
    startPoints: [BELFAST],
  },
  {
    ...TEST_WALKER_DEFAULTS,
    ...TEST_LOGINS.dublin,
    routeVisibility: 'public_named',
    startPoints: [DUBLIN],
  },
  {
    ...TEST_WALKER_DEFAULTS,
    ...TEST_LOGINS.empty,
    routeVisibility: 'private',
    startPoints: [],
  },
];
