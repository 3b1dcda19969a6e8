import { z } from 'zod/v3';
import type { PrivacyUpdate } from './types';

/** From the most private to the most public. */
const VISIBILITIES = ['private', 'public_anonymous', 'public_named'] as const;
/** Matches no version, so the server applies only the settings that reveal less. */
const UNKNOWN_PRIVACY_VERSION = -1;

// The stored format is not the generated schema, which changes with the API.
const privacySchema = z.object({
  // A newer server's value is read as the most public one, so the app never promises too much.
  route_visibility: z.enum(VISIBILITIES).catch('public_named'),
  trim_ends: z.boolean(),
});

export const profileSchema = privacySchema.extend({
  id: z.string(),
  email: z.string(),
  email_confirmed: z.boolean().default(false),
  pending_email: z.string().nullable().default(null),
  display_name: z.string(),
  privacy_version: z.number(),
  sync_generation: z.string().nullable().default(null),
  awaiting_resync: z.boolean().default(false),
  total_points: z.number(),
  created_at: z.string(),
});

export const profileRecordSchema = z.object({
  formatVersion: z.literal(1),
  serverProfile: profileSchema,
  queuedUpdate: privacySchema
    .partial()
    .extend({ base_privacy_version: z.number() })
    .nullable(),
  /** True from the server's restore until the collections have queued their items again. */
  isRequeueRequired: z.boolean().default(false),
});

export type ProfileRecord = z.infer<typeof profileRecordSchema>;
type StoredProfile = ProfileRecord['serverProfile'];

/** Returns whether the queued update hides something that the server still shows. */
export function isQueuedUpdateStricter({
  serverProfile,
  queuedUpdate,
}: ProfileRecord): boolean {
  const { route_visibility, trim_ends } = { ...serverProfile, ...queuedUpdate };
  return (
    VISIBILITIES.indexOf(route_visibility) <
      VISIBILITIES.indexOf(serverProfile.route_visibility) ||
    (trim_ends && !serverProfile.trim_ends)
  );
}

export function addQueuedUpdate(
  { serverProfile, queuedUpdate }: ProfileRecord,
  update: PrivacyUpdate,
): Partial<ProfileRecord> {
  return {
    queuedUpdate: {
      ...queuedUpdate,
      ...update,
      base_privacy_version: serverProfile.privacy_version,
    },
  };
}

/** Keeps the values that were queued during the request, based on the request's result. */
export function acknowledgeUpdate(
  { queuedUpdate }: ProfileRecord,
  sentUpdate: Record<string, unknown>,
  serverProfile: StoredProfile,
): Partial<ProfileRecord> {
  const entries = Object.entries(queuedUpdate ?? {}).filter(
    ([field, value]) => value !== sentUpdate[field],
  );
  const remainingUpdate = {
    ...Object.fromEntries(entries),
    base_privacy_version: serverProfile.privacy_version,
  };
  return {
    serverProfile,
    queuedUpdate: entries.length > 0 ? remainingUpdate : null,
  };
}

/** After a restore, also queues the privacy settings that the backup may lack. */
export function mergeServerProfile(
  record: ProfileRecord,
  serverProfile: StoredProfile,
): Partial<ProfileRecord> {
  if (serverProfile.sync_generation === record.serverProfile.sync_generation) {
    return { serverProfile };
  }
  const { route_visibility, trim_ends } = {
    ...record.serverProfile,
    ...record.queuedUpdate,
  };
  return {
    serverProfile,
    queuedUpdate: {
      route_visibility,
      trim_ends,
      base_privacy_version: UNKNOWN_PRIVACY_VERSION,
    },
    isRequeueRequired: true,
  };
}
