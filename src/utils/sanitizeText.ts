import { trimToNull } from './text';

/** The server drops U+0000, and refuses a request with an unpaired surrogate. */
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTERS = /[\u0000\ud800-\udfff]/gu;

export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

/** Returns trimmed text of at most `maxLength` code points, or null when it is blank. */
export function sanitizeText(
  text: string | null,
  maxLength: number,
): string | null {
  const storableText = removeUnstorableCharacters(text ?? '').trim();
  return trimToNull(Array.from(storableText).slice(0, maxLength).join(''));
}
