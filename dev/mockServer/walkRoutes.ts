import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { z } from 'zod/v3';
import type { Walk, WalkUpload } from '../../src/api/generated';
import { zWalkUpload } from '../../src/api/generated/zod.gen';
import {
  deserializeAdjustment,
  deserializeMarker,
  deserializeSegment,
  formatTimestamp,
  serializeMarker,
} from '../../src/api/walkConversion';
import { MAX_FOCUS_LENGTH, MAX_NOTE_LENGTH } from '../../src/config/limits';
import { calculateWalkRange } from '../../src/domain/adjustment';
import { measureTrack } from '../../src/domain/track';
import {
  MAX_SEGMENT_COUNT,
  MAX_WALK_DURATION_MS,
  MAX_WALK_SPEED_MPS,
} from '../../src/domain/walkLimits';
import { overlayFields } from '../../src/walks/walkFields';
import { formatLocalStart } from '../seed/formatLocalStart';
import { authenticateUser, type MockDatabase } from './database';
import { createError } from './errors';
import {
  createFreeTextSchema,
  cursorQuerySchema,
  timeZoneSchema,
} from './validation';

const CLOCK_TOLERANCE_MS = 5 * 60_000;

const pathSchema = z.object({ local_id: z.string().uuid() });
const uploadSchema = zWalkUpload.extend({
  time_zone: timeZoneSchema.optional(),
  focus: createFreeTextSchema(MAX_FOCUS_LENGTH),
  note: createFreeTextSchema(MAX_NOTE_LENGTH),
  segments: zWalkUpload.shape.segments
    .unwrap()
    .min(1)
    .max(MAX_SEGMENT_COUNT)
    .optional(),
});

function createWalk(localId: string, upload: WalkUpload): Walk {
  const { segments, time_zone, updated_at } = upload;
  if (!segments || !time_zone) {
    throw createError(
      'invalid_value',
      'segments and time_zone are required on the first upload',
      'segments',
    );
  }
  const totals = measureTrack(segments.map(deserializeSegment));
  const { localDate, localTime } = formatLocalStart(
    Date.parse(segments[0].started_at),
    time_zone,
  );
  return {
    id: randomUUID(),
    local_id: localId,
    source: upload.source ?? 'recorded',
    time_zone,
    local_date: localDate,
    local_time: localTime,
    adjusted_started_at: null,
    adjusted_ended_at: null,
    started_at: segments[0].started_at,
    ended_at: segments[segments.length - 1].ended_at,
    moving_seconds: totals.movingSeconds,
    distance_m: totals.distanceM,
    segments,
    focus: upload.focus ?? null,
    note: upload.note ?? null,
    markers: upload.markers ?? [],
    shared: upload.shared ?? false,
    withdrawal_id: null,
    group_ids: upload.group_ids ?? [],
    field_updated_at: {},
    points: 0,
    qualifying: false,
    has_daily_bonus: false,
    newly_covered_towns: [],
    street_names: [],
    updated_at,
  };
}

/** The last request wins. Only the Rust server resolves conflicts. */
function editWalk(walk: Walk, upload: WalkUpload): Walk {
  const { focus = null, note = null, markers = [] } = upload;
  const content = overlayFields(
    { ...walk, markers: walk.markers.map(deserializeMarker) },
    { focus, note, markers: markers.map(deserializeMarker) },
    Object.keys(upload.field_updated_at ?? {}),
  );
  return {
    ...walk,
    ...content,
    markers: content.markers.map(serializeMarker),
    shared: upload.shared ?? walk.shared,
    group_ids: upload.group_ids ?? walk.group_ids,
  };
}

function adjustWalk(
  walk: Walk,
  { adjusted_started_at = null, adjusted_ended_at = null }: WalkUpload,
): Walk {
  const adjustedTimes = { adjusted_started_at, adjusted_ended_at };
  const range = calculateWalkRange(
    { localTime: walk.local_time, startedAtMs: Date.parse(walk.started_at) },
    walk.segments!.map(deserializeSegment),
    deserializeAdjustment(adjustedTimes),
  );
  return {
    ...walk,
    ...adjustedTimes,
    local_time: range.localTime,
    started_at: formatTimestamp(range.startedAtMs),
    ended_at: formatTimestamp(range.endedAtMs),
    moving_seconds: range.movingSeconds,
    distance_m: range.distanceM,
  };
}

function validateWalk(walk: Walk, nowMs: number): void {
  const endedAtMs = Date.parse(walk.ended_at);
  if (endedAtMs - Date.parse(walk.started_at) > MAX_WALK_DURATION_MS) {
    throw createError(
      'walk_too_long',
      `segments must span at most ${MAX_WALK_DURATION_MS} ms`,
    );
  }
  if (walk.distance_m > MAX_WALK_SPEED_MPS * walk.moving_seconds) {
    throw createError(
      'walk_too_fast',
      `segments must average at most ${MAX_WALK_SPEED_MPS} m/s`,
    );
  }
  if (endedAtMs > nowMs + CLOCK_TOLERANCE_MS) {
    throw createError(
      'walk_in_future',
      `segments must end in the past, got ${walk.ended_at}`,
    );
  }
}

export function createWalkRoutes(
  database: MockDatabase,
  getTimeMs: () => number,
): Router {
  const router = Router();

  router.get('/walks', (request, response) => {
    const { walks } = authenticateUser(database, request);
    response.json(
      walks.listChanges(cursorQuerySchema.parse(request.query).cursor),
    );
  });

  router.get('/walks/:local_id', (request, response) => {
    const { walks } = authenticateUser(database, request);
    response.json(walks.getWalk(pathSchema.parse(request.params).local_id));
  });

  router.put('/walks/:local_id', (request, response) => {
    const { walks } = authenticateUser(database, request);
    const localId = pathSchema.parse(request.params).local_id;
    const upload = uploadSchema.parse(request.body);
    const storedWalk = walks.findWalk(localId);
    const walk = storedWalk
      ? editWalk(storedWalk, upload)
      : createWalk(localId, upload);
    validateWalk(walk, getTimeMs());
    const setsAdjustment = !storedWalk || upload.field_updated_at?.adjustment;
    walks.saveWalk(setsAdjustment ? adjustWalk(walk, upload) : walk);
    response.json(walks.getWalk(localId));
  });

  router.delete('/walks/:local_id', (request, response) => {
    const { walks } = authenticateUser(database, request);
    const id = pathSchema.parse(request.params).local_id;
    const matchesId = (walk: Walk): boolean =>
      walk.id === id || walk.local_id === id;
    const ownWalk = walks.listWalks().find(matchesId);
    const users = [...database.usersByEmail.values()];
    if (
      !ownWalk &&
      users.some(user => user.walks.listWalks().some(matchesId))
    ) {
      throw createError('not_found', `walk ${id} does not exist`);
    }
    walks.deleteWalk(ownWalk?.local_id ?? id);
    response.sendStatus(204);
  });

  return router;
}
