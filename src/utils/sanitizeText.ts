import { removeUnstorableCharacters, trimToNull } from './text';

/** Returns trimmed text of at most `maxLength` code points, or null when it is blank. */
export function sanitizeText(
  text: string | null,
  maxLength: number,
): string | null {
  const storableText = removeUnstorableCharacters(text ?? '').trim();
  return trimToNull(Array.from(storableText).slice(0, maxLength).join(''));
}
