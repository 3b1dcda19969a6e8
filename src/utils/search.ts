import { memoizeByIdentity } from './memoizeByIdentity';
import { normalizeForSearch } from './text';

/** ASCII, Latin-1 and general punctuation, which includes the zero-width characters. */
const PUNCTUATION = /[!-/:-@[-`{-~\u00a1-\u00bf\u200b-\u206f]/g;

export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(word => word !== '');
}

/** Splits at punctuation, so that `o'brien` also matches "O Brien". */
export function parseSearchTerms(query: string): string[] {
  return splitWords(normalizeForSearch(query).replace(PUNCTUATION, ' '));
}

/** Drops punctuation, so that "O’Brien" contains the term `obrien`. */
export function createSearchText(text: string): string {
  return normalizeForSearch(text).replace(PUNCTUATION, '');
}

/** Returns the items that contain every term of `query`. `getSearchText` returns the result of `createSearchText`. */
export function filterByQuery<Item>(
  items: readonly Item[],
  query: string,
  getSearchText: (item: Item) => string,
): Item[] {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) {
    return query.trim() === '' ? [...items] : [];
  }
  return items.filter(item =>
    terms.every(term => getSearchText(item).includes(term)),
  );
}

/** Returns a `filterByQuery` that creates each item's search text once. Items must be immutable. */
export function createSearchFilter<Item extends object>(
  getText: (item: Item) => string,
): (items: readonly Item[], query: string) => Item[] {
  const getSearchText = memoizeByIdentity((item: Item) =>
    createSearchText(getText(item)),
  );
  return (items, query) => filterByQuery(items, query, getSearchText);
}
