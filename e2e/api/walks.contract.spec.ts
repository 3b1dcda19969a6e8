import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { buildMarker } from '../../__tests__/support/walkBuilders';
import {
  deleteWalk,
  getProfile,
  getWalk,
  listWalkChanges,
  type WalkUpload,
} from '../../src/api/generated';
import {
  deserializeMarker,
  serializeMarker,
} from '../../src/api/walkConversion';
import {
  describeForEachServer,
  registerAccount,
  test,
} from './contractFixtures';
import {
  buildSegments,
  FEED_PAGE_SIZE,
  getTimeAtHour,
  uploadHistory,
  uploadWalk,
} from './walkUploads';

const FUTURE_TIMESTAMP = '2999-01-01T00:00:00Z';

describeForEachServer(() => {
  test('derives the totals and the score from the segments', async ({
    client,
  }) => {
    expect(await uploadWalk(client)).toMatchObject({
      distance_m: 2400,
      moving_seconds: 1200,
      points: 25,
      qualifying: true,
      has_daily_bonus: true,
      shared: false,
    });
  });

  test("derives the date in the walk's time zone", async ({ client }) => {
    const segments = buildSegments({
      startedAtMs: Date.parse('2024-03-31T23:30Z'),
    });

    expect(await uploadWalk(client, { segments })).toMatchObject({
      local_date: '2024-04-01',
      local_time: '00:30',
    });
  });

  test('returns the same walk for a repeated upload', async ({ client }) => {
    const walk = await uploadWalk(client);

    expect(await uploadWalk(client, { local_id: walk.local_id })).toEqual(walk);
  });

  test('gives one bonus to 20 concurrent uploads for one day', async ({
    client,
  }) => {
    await Promise.all(
      Array.from({ length: 20 }, (_, hour) =>
        uploadWalk(client, {
          segments: buildSegments({ startedAtMs: getTimeAtHour(hour) }),
        }),
      ),
    );

    expect((await getProfile({ client })).data.total_points).toBe(20 * 20 + 5);
  });

  test('keeps the segments of the first upload', async ({ client }) => {
    const { local_id } = await uploadWalk(client);

    const walk = await uploadWalk(client, {
      local_id,
      segments: buildSegments({ distanceM: 5000 }),
    });

    expect(walk.distance_m).toBe(2400);
  });

  test('keeps shared and markers when an upload omits them', async ({
    client,
  }) => {
    const marker = buildMarker({ text: 'For the school' });
    const { local_id } = await uploadWalk(client, {
      shared: true,
      markers: [serializeMarker(marker)],
    });

    const walk = await uploadWalk(client, { local_id });

    expect(walk.shared).toBe(true);
    expect(walk.markers.map(deserializeMarker)).toEqual([marker]);
  });

  for (const [description, overrides, expectedError] of [
    ['no segment', { segments: [] }, { code: 'invalid_value' }],
    [
      'an unknown time zone',
      { time_zone: 'Europe/Galway' },
      { code: 'invalid_value' },
    ],
    [
      'a note of 501 characters',
      { note: 'a'.repeat(501) },
      { code: 'invalid_value', field: 'note' },
    ],
    [
      'vehicle speed',
      { segments: buildSegments({ movingSeconds: 120 }) },
      { code: 'walk_too_fast' },
    ],
    [
      'a span of 13 hours',
      { segments: buildSegments({ movingSeconds: 13 * 3600 }) },
      { code: 'walk_too_long' },
    ],
    [
      'an end in the future',
      {
        segments: buildSegments({ startedAtMs: Date.parse(FUTURE_TIMESTAMP) }),
      },
      { code: 'walk_in_future' },
    ],
  ] satisfies [string, Partial<WalkUpload>, object][]) {
    test(`refuses a walk with ${description}`, async ({ client }) => {
      await expect(uploadWalk(client, overrides)).rejects.toMatchObject({
        status: 422,
        ...expectedError,
      });
    });
  }

  for (const idField of ['id', 'local_id'] as const) {
    test(`refuses the upload of a walk that was deleted by its ${idField}`, async ({
      client,
    }) => {
      const walk = await uploadWalk(client);

      await deleteWalk({ client, path: { local_id: walk[idField] } });

      await expect(
        uploadWalk(client, { local_id: walk.local_id }),
      ).rejects.toMatchObject({ status: 410, code: 'walk_deleted' });
    });
  }

  test('refuses an upload that arrives after its deletion', async ({
    client,
  }) => {
    const path = { local_id: randomUUID() };

    await deleteWalk({ client, path });

    await expect(uploadWalk(client, path)).rejects.toMatchObject({
      status: 410,
    });
  });

  test("answers 404 for another user's walk", async ({ server, client }) => {
    const owner = await registerAccount(server);
    const { local_id } = await uploadWalk(owner.client);

    for (const sendRequest of [getWalk, deleteWalk]) {
      await expect(
        sendRequest({ client, path: { local_id } }),
      ).rejects.toMatchObject({ status: 404, code: 'not_found' });
    }
  });

  test('lists a deletion and the walk that it rescored after the cursor', async ({
    client,
  }) => {
    const { local_id } = await uploadWalk(client);
    const laterWalk = await uploadWalk(client, {
      segments: buildSegments({ startedAtMs: getTimeAtHour(10) }),
    });
    const { data: firstPage } = await listWalkChanges({ client });

    await deleteWalk({ client, path: { local_id } });

    const { data } = await listWalkChanges({
      client,
      query: { cursor: firstPage.next_cursor },
    });
    expect(data).toMatchObject({
      walks: [{ id: laterWalk.id, points: 25 }],
      deleted_local_ids: [local_id],
    });
  });

  test('pages the change feed', async ({ client }) => {
    await uploadHistory(client, FEED_PAGE_SIZE + 1);

    const { data: firstPage } = await listWalkChanges({ client });
    const { data: lastPage } = await listWalkChanges({
      client,
      query: { cursor: firstPage.next_cursor },
    });

    expect(firstPage).toMatchObject({ has_more: true, remaining_count: 1 });
    expect(lastPage).toMatchObject({ has_more: false, remaining_count: 0 });
    expect(lastPage.walks).toHaveLength(1);
  });
});
