import type { Town } from '../api/generated';
import { memoizeByIdentity } from '../utils/memoizeByIdentity';
import {
  createSearchFilter,
  createSearchText,
  parseSearchTerms,
} from '../utils/search';

const filterTowns = createSearchFilter(
  ({ name, county }: Town) => `${name} ${county}`,
);
const getSearchName = memoizeByIdentity(({ name }: Town) =>
  createSearchText(name),
);

/** Searches names and counties. Names that equal the first term come first, then those that start with it. */
export function searchTowns(towns: readonly Town[], query: string): Town[] {
  const [firstTerm] = parseSearchTerms(query);
  if (firstTerm === undefined) {
    return [];
  }
  const matches = filterTowns(towns, query);
  return [
    ...new Set([
      ...matches.filter(town => getSearchName(town) === firstTerm),
      ...matches.filter(town => getSearchName(town).startsWith(firstTerm)),
      ...matches,
    ]),
  ];
}
