import { randomUUID } from 'node:crypto';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { buildSegment } from '../../__tests__/support/walkBuilders';
import type { ApiClient } from '../../src/api/createApiClient';
import { upsertWalk, type WalkUpload } from '../../src/api/generated';
import {
  formatTimestamp,
  serializeSegment,
} from '../../src/api/walkConversion';

export const FEED_PAGE_SIZE = 100;

/** Returns a time on a fixed date in the past, where no other test's walks are. */
export function getTimeAtHour(hour: number) {
  return Date.parse('2024-01-15T00:00:00Z') + hour * millisecondsInHour;
}

export function formatTimeAtHour(hour: number) {
  return formatTimestamp(getTimeAtHour(hour));
}

/** Defaults to 2.4 km in 20 minutes, from 08:00. */
export function buildSegments(
  overrides: Parameters<typeof buildSegment>[0] = {},
) {
  return [
    serializeSegment(
      buildSegment({ startedAtMs: getTimeAtHour(8), ...overrides }),
    ),
  ];
}

/** `updated_at` defaults to 12:00. */
export async function uploadWalk(
  client: ApiClient,
  {
    local_id = randomUUID(),
    ...overrides
  }: Partial<WalkUpload> & { local_id?: string } = {},
) {
  const { data } = await upsertWalk({
    client,
    path: { local_id },
    body: {
      time_zone: 'Europe/Dublin',
      updated_at: formatTimeAtHour(12),
      segments: buildSegments(),
      ...overrides,
    },
  });
  return data;
}

/** Uploads one walk for each of the `walkCount` days before the fixed date. */
export async function uploadHistory(client: ApiClient, walkCount: number) {
  for (let dayCount = walkCount; dayCount > 0; dayCount--) {
    const startedAtMs = getTimeAtHour(8) - dayCount * millisecondsInDay;
    await uploadWalk(client, { segments: buildSegments({ startedAtMs }) });
  }
}
