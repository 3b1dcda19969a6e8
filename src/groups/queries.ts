import { z } from 'zod/v3';
import {
  getGroupInvitation,
  getGroupProgress,
  listGroupMembers,
  listGroups,
  listWalkContributions,
  previewGroupArea,
  type AreaPreview,
  type GroupInvitation,
  type GroupMembers,
  type GroupProgress,
  type Groups,
  type StreetGeometry,
  type WalkContributions,
} from '../api/generated';
import { zAreaPreview, zGroupInvitation } from '../api/generated/zod.gen';
import { COMMUNITY_QUERY_KEY, type CommunityQuery } from '../community/queries';
import type { SavedWalk } from '../types/walk';
import type { CompletionChange } from './manualCompletions';

export const PROGRESS_QUERY_KEY = [...COMMUNITY_QUERY_KEY, 'groupProgress'];
// The rest are outside `COMMUNITY_QUERY_KEY`, so they are never stored.
export const MEMBERS_QUERY_KEY = ['groupMembers'];
export const INVITATION_QUERY_KEY = ['groupInvitation'];
export const CONTRIBUTIONS_QUERY_KEY = ['walkContributions'];

/** A schema for each of 2,000 streets would block the JavaScript thread. */
export const geometrySchema = z.object({
  version: z.string(),
  streets: z.custom<StreetGeometry[]>(Array.isArray),
});

export interface ProgressCopy extends GroupProgress {
  /** The changes that the server confirmed after it sent this copy. */
  sentChanges?: CompletionChange[];
}

export const GROUPS_QUERY: CommunityQuery<Groups> = {
  queryKey: [...COMMUNITY_QUERY_KEY, 'groups'],
  sendRequest: options => listGroups(options),
};

export function createProgressQuery(id: string): CommunityQuery<ProgressCopy> {
  return {
    queryKey: [...PROGRESS_QUERY_KEY, id],
    sendRequest: options => getGroupProgress({ ...options, path: { id } }),
  };
}

export function createMembersQuery(id: string): CommunityQuery<GroupMembers> {
  return {
    queryKey: [...MEMBERS_QUERY_KEY, id],
    sendRequest: options => listGroupMembers({ ...options, path: { id } }),
  };
}

export function createInvitationQuery(
  joinCode: string,
): CommunityQuery<GroupInvitation> {
  return {
    queryKey: [...INVITATION_QUERY_KEY, joinCode],
    sendRequest: options =>
      getGroupInvitation({
        ...options,
        path: { join_code: joinCode },
        responseValidator: zGroupInvitation.extend({ geometry: geometrySchema })
          .parseAsync,
      }),
  };
}

export function createAreaPreviewQuery(
  boundaryPolyline: string,
): CommunityQuery<AreaPreview> {
  return {
    queryKey: ['areaPreview', boundaryPolyline],
    sendRequest: options =>
      previewGroupArea({
        ...options,
        body: { boundary_polyline: boundaryPolyline, include_geometry: true },
        responseValidator: zAreaPreview.extend({
          geometry: geometrySchema.nullable(),
        }).parseAsync,
      }),
  };
}

export function createContributionsQuery({
  localId,
  groupIds,
  adjustment,
}: SavedWalk): CommunityQuery<WalkContributions> {
  return {
    queryKey: [...CONTRIBUTIONS_QUERY_KEY, localId, groupIds, adjustment],
    sendRequest: options =>
      listWalkContributions({ ...options, path: { local_id: localId } }),
  };
}
