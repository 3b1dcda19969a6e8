import type {
  Group,
  GroupGeometry,
  GroupProgress,
  StreetGeometry,
} from '../../src/api/generated';
import { applyOffset } from '../../src/domain/geometry';
import { encodePolyline } from '../../src/domain/polyline';
import { getSampleGroupDates, SAMPLE_GROUP } from '../seed/sampleGroup';
import { TEST_LOGINS } from '../seed/testLogins';
import { BELFAST } from '../streets/cities';

export const SAMPLE_JOIN_CODE = 'K7M4Q2XP';
const SECTION_LENGTH_M = 500;
const GRID_OFFSETS_M = [-SECTION_LENGTH_M, 0, SECTION_LENGTH_M];
const STREET_NAMES = [
  'Abbey Road',
  'Castle Road',
  'Chapel Lane',
  'Mill Street',
  'St Brigid’s Park',
  'Station Road',
];

/** The streets form a grid, and have 2 sections each. */
function createStreet(name: string, index: number): StreetGeometry {
  const positionM = GRID_OFFSETS_M[Math.floor(index / 2)];
  const [start, middle, end] = GRID_OFFSETS_M.map(offsetM =>
    applyOffset(
      BELFAST,
      index % 2 === 0
        ? { x: offsetM, y: positionM }
        : { x: positionM, y: offsetM },
    ),
  );
  return {
    street_id: index + 1,
    name,
    polyline: encodePolyline([start, middle, middle, end]),
    point_counts: [2, 2],
    lengths_m: [SECTION_LENGTH_M, SECTION_LENGTH_M],
  };
}

export const SAMPLE_GEOMETRY: GroupGeometry = {
  version: '1',
  streets: STREET_NAMES.map(createStreet),
};

/** The first 2 streets and half of the third are complete, and the fourth is claimed. */
export const SAMPLE_BITSETS: Omit<GroupProgress, 'group'> = {
  completed_sections: 'f10',
  claimed_streets: '80',
  excluded_streets: '00',
  marked_streets: '00',
  own_marked_streets: '00',
};

export function createSampleGroup(isOrganiser: boolean, nowMs: number): Group {
  return {
    ...SAMPLE_GROUP,
    ...getSampleGroupDates(nowMs),
    id: '5c0f6a52-7d0b-4c1e-9a53-2f6f0b8d41c7',
    time_zone: 'Europe/Dublin',
    join_code: SAMPLE_JOIN_CODE,
    invitation_url: `turas://join/${SAMPLE_JOIN_CODE}`,
    member_count: 2,
    organiser_names: [TEST_LOGINS.belfast.displayName],
    is_organiser: isOrganiser,
    can_narrow_dates: false,
    public_page: null,
    street_count: 6,
    completed_street_count: 2,
    length_m: 12 * SECTION_LENGTH_M,
    completed_length_m: 5 * SECTION_LENGTH_M,
    geometry_version: SAMPLE_GEOMETRY.version,
    own_claims: [],
  };
}
