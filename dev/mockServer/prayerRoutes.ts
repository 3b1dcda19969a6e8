import { Router } from 'express';
import { z } from 'zod/v3';
import type {
  Prayer,
  PrayerChanges,
  PrayerUpload,
} from '../../src/api/generated';
import { zPrayerUpload } from '../../src/api/generated/zod.gen';
import { MAX_PRAYER_TEXT_LENGTH } from '../../src/config/limits';
import { createTextSchema } from '../../src/utils/createTextSchema';
import { authenticateUser, type MockDatabase } from './database';
import { createError } from './errors';
import { cursorQuerySchema } from './validation';

const pathSchema = z.object({ id: z.string().uuid() });
const uploadSchema = zPrayerUpload.extend({
  text: createTextSchema(MAX_PRAYER_TEXT_LENGTH).pipe(z.string().min(1)),
});

/** The last request wins. Only the Rust server resolves conflicts. */
function editPrayer(prayer: Prayer, upload: PrayerUpload): Prayer {
  const editTimes = upload.field_updated_at;
  return {
    ...prayer,
    text: (editTimes.text ? upload : prayer).text,
    sort_key: (editTimes.sort_key ? upload : prayer).sort_key,
    answer: (editTimes.answer ? upload : prayer).answer,
    field_updated_at: { ...prayer.field_updated_at, ...editTimes },
  };
}

export function createPrayerRoutes(database: MockDatabase): Router {
  const router = Router();

  router.get('/prayers', (request, response) => {
    const { prayers } = authenticateUser(database, request);
    const { cursor } = cursorQuerySchema.parse(request.query);
    const page = prayers.listChanges(cursor);
    response.json({
      prayers: page.items,
      deleted_ids: page.deletedIds,
      next_cursor: page.nextCursor,
      has_more: page.remainingCount > 0,
    } satisfies PrayerChanges);
  });

  router.put('/prayers/:id', (request, response) => {
    const { prayers } = authenticateUser(database, request);
    const { id } = pathSchema.parse(request.params);
    const upload = uploadSchema.parse(request.body);
    const storedPrayer = prayers.findItem(id);
    if (storedPrayer === null) {
      throw createError('prayer_deleted', `prayer ${id} was deleted`);
    }
    const prayer = storedPrayer
      ? editPrayer(storedPrayer, upload)
      : { id, ...upload };
    prayers.writeItem(id, prayer);
    response.json(prayer);
  });

  router.delete('/prayers/:id', (request, response) => {
    const { prayers } = authenticateUser(database, request);
    prayers.writeItem(pathSchema.parse(request.params).id, null);
    response.sendStatus(204);
  });

  return router;
}
