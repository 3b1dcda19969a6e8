import {
  keepPreviousData,
  skipToken,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { TimeSlicer } from '../utils/TimeSlicer';

/**
 * Runs a long computation once for all screens that pass the same `queryKey`. The previous
 * value stays until the next is ready, and while `computeValue` is undefined.
 */
export function useSlicedQuery<Value>(
  queryKey: QueryKey,
  computeValue: ((slicer: TimeSlicer) => Promise<Value>) | undefined,
): UseQueryResult<Value> {
  return useQuery({
    queryKey,
    queryFn: computeValue
      ? ({ signal }) => computeValue(new TimeSlicer(signal))
      : skipToken,
    networkMode: 'always',
    // Repeats only a failed computation, since a value is never stale.
    refetchOnReconnect: true,
    staleTime: Infinity,
    structuralSharing: false,
    placeholderData: keepPreviousData,
  });
}
