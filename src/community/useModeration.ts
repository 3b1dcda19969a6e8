import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  blockWalker,
  createReport,
  hideRoute,
  unblockWalker,
  type ReportRequest,
} from '../api/generated';
import { applyBlock, applyHiddenRoute, applyUnblock } from './cacheEdits';
import type { NamedWalker } from './namedWalker';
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

  return {
    async sendReport(report) {
      await createReport({ client, body: report });
      showToast(t('community.moderation.reported'));
    },
    async hideRoute(routeId) {
      await hideRoute({ client, path: { route_id: routeId } });
      await applyHiddenRoute(queryClient, routeId);
      showToast(t('community.moderation.hidden'));
    },
    async blockWalker(walker) {
      const { walker_handle, display_name: name } = walker;
      await blockWalker({ client, path: { walker_handle } });
      await applyBlock(queryClient, walker);
      showToast(t('community.moderation.blocked', { name }));
    },
    async unblockWalker(walker) {
      const { walker_handle, display_name: name } = walker;
      await unblockWalker({ client, path: { walker_handle } });
      await applyUnblock(queryClient, walker);
      showToast(t('community.blockedWalkers.unblocked', { name }));
    },
  };
}
