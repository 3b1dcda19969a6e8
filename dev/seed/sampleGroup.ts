import { addDays } from 'date-fns/addDays';
import { encodePolyline } from '../../src/domain/polyline';
import { createBoundary } from '../../src/groups/area';
import type { Coordinate } from '../../src/types/geo';
import { formatLocalDate } from '../../src/utils/format';
import { BELFAST } from '../streets/cities';
import { TEST_LOGINS } from './testLogins';

export const SAMPLE_GROUP_EMAILS = {
  organiser: TEST_LOGINS.belfast.email,
  member: TEST_LOGINS.dublin.email,
};

export function encodeCircle(center: Coordinate, radiusM: number): string {
  return encodePolyline(
    createBoundary({ shape: 'circle', center, radiusM, corners: [] }),
  );
}

export const SAMPLE_GROUP = {
  name: 'Every street in Ormeau',
  boundary_polyline: encodeCircle(BELFAST, 900),
};

export function getSampleGroupDates(nowMs: number): {
  starts_on: string;
  ends_on: string;
} {
  return {
    starts_on: formatLocalDate(addDays(nowMs, -22)),
    ends_on: formatLocalDate(addDays(nowMs, 18)),
  };
}
