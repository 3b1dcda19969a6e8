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
