import { filterByQuery } from '../utils/search';
import { isPending, type Street } from './streets';

export type StreetFilter = 'pending' | 'own' | 'completed' | 'excluded';

const PREDICATES: Record<StreetFilter, (street: Street) => boolean> = {
  pending: isPending,
  own: ({ status, ownClaimExpiresAt, manualCompletion }) =>
    ownClaimExpiresAt !== null ||
    (status === 'completed' && manualCompletion === 'own'),
  completed: ({ status }) => status === 'completed',
  excluded: ({ status }) => status === 'excluded',
};

/** Returns, for each filter, the streets whose name contains every term of `query`. */
export function filterStreets(
  streets: readonly Street[],
  query: string,
): Record<StreetFilter, Street[]> {
  const matches = filterByQuery(streets, query, street => street.searchText);
  return {
    pending: matches.filter(PREDICATES.pending),
    own: matches.filter(PREDICATES.own),
    completed: matches.filter(PREDICATES.completed),
    excluded: matches.filter(PREDICATES.excluded),
  };
}
