import { z } from 'zod/v3';
import type { Owner } from '../offline/collection';
import {
  createPersistedStore,
  type PersistedStore,
} from '../offline/persistedStore';
import type { KeyValueStorage } from '../services/storage';

const feedPositionSchema = z.object({
  formatVersion: z.literal(2),
  cursor: z.string().nullable(),
  /** The number of changes after `cursor`, when it was received. */
  remainingCount: z.number(),
  /** True once the feed has been read to its end. */
  hasHistory: z.boolean(),
});

type FeedPosition = z.infer<typeof feedPositionSchema>;

/** How far the server's change feed has been applied. */
export type FeedPositionStore = PersistedStore<FeedPosition>;

const START_POSITION: FeedPosition = {
  formatVersion: 2,
  cursor: null,
  remainingCount: 0,
  hasHistory: false,
};

/** Version 1 dropped the fields that it did not know, so the feed is read again. */
const version1Schema = z
  .object({ formatVersion: z.literal(1), remainingCount: z.number() })
  .transform(({ remainingCount }) => ({
    ...START_POSITION,
    hasHistory: remainingCount === 0,
  }));

export function createFeedPositionStore(
  storage: KeyValueStorage,
  owner: Owner,
): FeedPositionStore {
  return createPersistedStore({
    storage,
    key: `${owner.keyPrefix}feedPosition`,
    schema: feedPositionSchema.or(version1Schema),
    initialState: START_POSITION,
  });
}
