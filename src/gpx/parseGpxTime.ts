const TIME_PATTERN =
  /^\s*(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d)?)(\.\d+)?\s*(?:Z|([+-]\d\d):?(\d\d)?)?\s*$/i;

/** Route planners and converters fill in missing times from the year 1, 1970 or 1989. */
const MIN_TIME_MS = Date.UTC(1995, 0, 1);

/** Returns null unless `text` is a plausible ISO 8601 time. Without an offset it is UTC, as GPX specifies. */
export function parseGpxTime(text: string): number | null {
  const match = TIME_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const offset = `${match[4] ?? '+00'}:${match[5] ?? '00'}`;
  const timeMs =
    Date.parse(`${match[1]}T${match[2]}${offset}`) +
    Math.round(1000 * Number(match[3] ?? 0));
  return timeMs >= MIN_TIME_MS ? timeMs : null;
}
