import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getDataExport,
  requestDataExport,
  type DataExport,
} from '../api/generated';
import { useRuntime } from '../context/RuntimeContext';

const QUERY_KEY = ['dataExport'];
const POLL_INTERVAL_MS = 2000;

interface DataExportResult {
  query: UseQueryResult<DataExport>;
  requestExport(): Promise<void>;
}

/** Polls the export while the server prepares it. */
export function useDataExport(): DataExportResult {
  const { api } = useRuntime();
  const queryClient = useQueryClient();

  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await getDataExport({ client: api })).data,
    refetchInterval: ({ state }) =>
      state.data?.status === 'pending' && POLL_INTERVAL_MS,
    // Offline, the request must fail rather than pause behind the skeleton.
    networkMode: 'always',
  });

  return {
    query,
    async requestExport() {
      const { data } = await requestDataExport({ client: api });
      queryClient.setQueryData(QUERY_KEY, data);
    },
  };
}
