import type { SavedWalk } from '../types/walk';
import { normalizeForSearch } from '../utils/text';
import { memoizeByIdentity } from '../utils/memoizeByIdentity';

const EXCERPT_LEADING_WORD_COUNT = 3;

function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(word => word !== '');
}

function listNoteTexts({ note, markers }: SavedWalk): string[] {
  return [note, ...markers.map(marker => marker.text)].filter(
    text => text !== null,
  );
}

const getSearchText = memoizeByIdentity((walk: SavedWalk) =>
  normalizeForSearch([walk.focus, ...listNoteTexts(walk)].join(' ')),
);

/** Returns the walks whose focus, note and markers together contain every word of `query`. */
export function searchWalks(
  walks: readonly SavedWalk[],
  query: string,
): SavedWalk[] {
  const terms = splitWords(normalizeForSearch(query));
  return walks.filter(walk =>
    terms.every(term => getSearchText(walk).includes(term)),
  );
}

/** Returns the first note or marker text that matches `query`, from just before the match. */
export function findExcerpt(walk: SavedWalk, query: string): string | null {
  const terms = splitWords(normalizeForSearch(query));
  for (const words of listNoteTexts(walk).map(splitWords)) {
    const matchIndex = words.findIndex(word =>
      terms.some(term => normalizeForSearch(word).includes(term)),
    );
    if (matchIndex >= 0) {
      const startIndex = Math.max(0, matchIndex - EXCERPT_LEADING_WORD_COUNT);
      return (startIndex > 0 ? '…' : '') + words.slice(startIndex).join(' ');
    }
  }
  return null;
}
