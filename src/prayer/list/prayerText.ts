import type { Prayer } from '../../types/prayer';
import { removeUnstorableCharacters } from '../../utils/sanitizeText';
import { normalizeForSearch } from '../../utils/text';
import type { TimeSlicer } from '../../utils/TimeSlicer';

const LINE_BREAKS = /[\n\v\f\r\u0085\u2028\u2029]+/;
/** Zero-width spaces and direction marks. The joiners stay, because emoji need them. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u2060]/g;
/** A bullet (Word's are in the private use area), a dash or a number, then a checkbox. */
const LIST_PREFIX =
  /^(?:[•◦‣⁃▪▫■□●○·☐☑✓✔\uf000-\uf0ff]\ufe0f? ?|[-–—]+ ?|(?:\*|\(?\d{1,3}[.)])(?: |$))?(?:\[[ x]?\](?: |$))?/i;

/** Returns `text` as one trimmed line with single spaces. */
export function cleanPrayerText(text: string): string {
  return removeUnstorableCharacters(text)
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a prayer for each line of typed or pasted `text`, without its bullet or number. */
export function splitPrayerLines(text: string): string[] {
  return text
    .split(LINE_BREAKS)
    .map(line => cleanPrayerText(line).replace(LIST_PREFIX, ''))
    .filter(line => line !== '');
}

/** Drops the `texts` that repeat one of `prayers` or each other, apart from case and accents. */
export async function selectNewTexts(
  texts: readonly string[],
  prayers: readonly Prayer[],
  slicer: TimeSlicer,
): Promise<string[]> {
  const keys = new Set<string>();
  const newTexts: string[] = [];
  await slicer.forEach(prayers, ({ text }) =>
    keys.add(normalizeForSearch(text)),
  );
  await slicer.forEach(texts, text => {
    const key = normalizeForSearch(text);
    if (!keys.has(key)) {
      keys.add(key);
      newTexts.push(text);
    }
  });
  return newTexts;
}
