import type { SavedWalk } from '../types/walk';
import {
  createSearchFilter,
  createSearchText,
  parseSearchTerms,
  splitWords,
} from '../utils/search';
import { getWalkTitle } from './walkTitle';

const EXCERPT_LEADING_WORD_COUNT = 3;

/** Translating a title costs more than the rest of a walk's search text. */
const defaultTitlesByHour: string[] = [];

function getCachedTitle(walk: SavedWalk): string {
  const hour = parseInt(walk.localTime, 10);
  return walk.focus ?? (defaultTitlesByHour[hour] ??= getWalkTitle(walk));
}

function listQuotedTexts({ note, markers, streetNames }: SavedWalk): string[] {
  const markerTexts = markers.flatMap(({ text, answer }) => [
    text,
    answer?.text ?? null,
  ]);
  return [note, ...markerTexts, ...streetNames].filter(text => text !== null);
}

/** Returns the walks whose title, note, markers and streets together contain every word of the query. */
export const searchWalks = createSearchFilter((walk: SavedWalk) =>
  [getCachedTitle(walk), ...listQuotedTexts(walk)].join(' '),
);

/** Returns a note, marker or street name from just before the longest term of `query` that one contains. */
export function findExcerpt(walk: SavedWalk, query: string): string | null {
  const terms = parseSearchTerms(query).sort(
    (first, second) => second.length - first.length,
  );
  for (const term of terms) {
    for (const words of listQuotedTexts(walk).map(splitWords)) {
      const matchIndex = words.findIndex(word =>
        createSearchText(word).includes(term),
      );
      if (matchIndex >= 0) {
        const startIndex = Math.max(0, matchIndex - EXCERPT_LEADING_WORD_COUNT);
        return (startIndex > 0 ? '…' : '') + words.slice(startIndex).join(' ');
      }
    }
  }
  return null;
}
