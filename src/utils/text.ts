/** The server drops U+0000, and refuses a request with an unpaired surrogate. */
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTERS = /[\u0000\ud800-\udfff]/gu;

export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

/** Counts as the server does. `String.length` counts UTF-16 code units. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function trimToNull(text: string): string | null {
  return text.trim() || null;
}

/** Removes case, accents and surrounding spaces, and unifies apostrophes. */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase()
    .trim();
}
