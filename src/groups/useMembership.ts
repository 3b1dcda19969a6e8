import { useQueryClient } from '@tanstack/react-query';
import { hasErrorCode } from '../api/ApiError';
import * as sdk from '../api/generated';
import { editCopies } from '../community/cacheEdits';
import { useRuntime } from '../context/RuntimeContext';
import { i18n } from '../locales/i18n';
import { UserFacingError } from '../utils/UserFacingError';
import { GROUPS_QUERY } from './queries';

/** The commands that change which groups the user is in. Each needs a connection. */
interface Membership {
  createGroup(creation: sdk.GroupCreation): Promise<sdk.Group>;
  joinGroup(request: sdk.JoinRequest): Promise<sdk.Group>;
  leaveGroup(id: string, options: { withdrawsStreets: boolean }): Promise<void>;
  deleteGroup(id: string): Promise<void>;
}

/** An earlier attempt may have succeeded without a response. */
function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) {
    throw error;
  }
}

function explainNotFound(error: unknown): never {
  throw hasErrorCode(error, 'not_found')
    ? new UserFacingError(
        'join_code matches no group',
        i18n.t('groups.join.notFoundMessage'),
      )
    : error;
}

export function useMembership(): Membership {
  const { api: client, services, syncQueue, unsentChanges } = useRuntime();
  const queryClient = useQueryClient();

  /** The server applies a change of membership only to the walks and manual completions that it has. */
  async function sendQueuedChanges(): Promise<void> {
    if (unsentChanges.getState().count > 0) {
      await syncQueue.flushSyncQueue();
    }
  }

  function replaceListedGroup(id: string, group?: sdk.Group): Promise<void> {
    return editCopies<sdk.Groups>(queryClient, GROUPS_QUERY.queryKey, list => {
      const others = list.groups.filter(other => other.id !== id);
      return { groups: group ? [group, ...others] : others };
    });
  }

  return {
    async createGroup(creation) {
      await sendQueuedChanges();
      const { data: group } = await sdk.createGroup({
        client,
        body: { ...creation, time_zone: services.clock.getTimeZone() },
      });
      await replaceListedGroup(group.id, group);
      return group;
    },
    async joinGroup(body) {
      await sendQueuedChanges();
      const { data: group } = await sdk
        .joinGroup({ client, body })
        .catch(explainNotFound);
      await replaceListedGroup(group.id, group);
      return group;
    },
    async leaveGroup(id, { withdrawsStreets }) {
      if (!withdrawsStreets) {
        await sendQueuedChanges();
      }
      await sdk
        .leaveGroup({
          client,
          path: { id },
          query: { withdraw_streets: withdrawsStreets },
        })
        .catch(ignoreNotFound);
      await replaceListedGroup(id);
    },
    async deleteGroup(id) {
      await sdk.deleteGroup({ client, path: { id } }).catch(ignoreNotFound);
      await replaceListedGroup(id);
    },
  };
}
