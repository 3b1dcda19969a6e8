import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  blockWalker,
  createReport,
  hideRoute,
  unblockWalker,
  type ReportRequest,
} from '../api/generated';
import type { NamedWalker } from './namedWalker';
import { COMMUNITY_QUERY_KEY } from './queries';
import { useRuntime } from '../context/RuntimeContext';
import { useToast } from '../context/ToastContext';

/** Each method confirms its success with a toast, and rejects with `ApiError`. */
interface Moderation {
  sendReport(report: ReportRequest): Promise<void>;
  hideRoute(routeId: string): Promise<void>;
  blockWalker(walker: NamedWalker): Promise<void>;
  unblockWalker(walker: NamedWalker): Promise<void>;
}

export function useModeration(): Moderation {
  const { t } = useTranslation();
  const { api: client } = useRuntime();
  const queryClient = useQueryClient();
  const showToast = useToast();

  function refreshQueries(): Promise<void> {
    // A stored copy would show the hidden content again.
    queryClient.removeQueries({
      queryKey: COMMUNITY_QUERY_KEY,
      type: 'inactive',
    });
    return queryClient.invalidateQueries({ queryKey: COMMUNITY_QUERY_KEY });
  }

  return {
    async sendReport(report) {
      await createReport({ client, body: report });
      showToast(t('community.moderation.reported'));
    },
    async hideRoute(routeId) {
      await hideRoute({ client, path: { route_id: routeId } });
      await refreshQueries();
      showToast(t('community.moderation.hidden'));
    },
    async blockWalker({ walker_handle, display_name: name }) {
      await blockWalker({ client, path: { walker_handle } });
      await refreshQueries();
      showToast(t('community.moderation.blocked', { name }));
    },
    async unblockWalker({ walker_handle, display_name: name }) {
      await unblockWalker({ client, path: { walker_handle } });
      await refreshQueries();
      showToast(t('community.blockedWalkers.unblocked', { name }));
    },
  };
}
