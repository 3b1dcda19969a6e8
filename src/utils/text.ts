/** The Latin letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Partial<Record<string, string>> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};

/** Counts as the server does. `String.length` counts UTF-16 code units. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function trimToNull(text: string): string | null {
  return text.trim() || null;
}

/** Returns `name` trimmed, with single spaces and composed accents, as the server stores it. */
export function normalizeName(name: string): string {
  return name.trim().replace(/\s+/g, ' ').normalize();
}

/** Removes case, accents and surrounding spaces, and unifies apostrophes. */
export function normalizeForSearch(text: string): string {
  return text
    .replace(/[‘’ʼ´`]/g, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u00df-\u0153]/g, letter => BASE_LETTERS[letter] ?? letter)
    .trim();
}
