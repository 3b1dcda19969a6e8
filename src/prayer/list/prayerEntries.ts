import { i18n } from '../../locales/i18n';
import type { Prayer, PrayerAnswer } from '../../types/prayer';
import type { SavedWalk } from '../../types/walk';
import { formatDate, formatLocalDate } from '../../utils/format';
import { memoizeByIdentity } from '../../utils/memoizeByIdentity';
import { createSearchFilter } from '../../utils/search';

interface AnsweredMarker extends Pick<Prayer, 'id' | 'text' | 'answer'> {
  walk: Pick<SavedWalk, 'localId' | 'localDate'>;
}

/** A card of My prayers. */
export type PrayerEntry = Prayer | AnsweredMarker;

export function isMarkerEntry(entry: PrayerEntry): entry is AnsweredMarker {
  return 'walk' in entry;
}

const listAnsweredMarkers = memoizeByIdentity(
  (walk: SavedWalk): AnsweredMarker[] =>
    walk.markers
      .filter(marker => marker.isAnswered)
      .map(({ id, text, answer = null }) => ({
        id: `${walk.localId}/${id}`,
        text: text ?? i18n.t('prayer.markers.add'),
        answer,
        walk,
      })),
);

/** A marker whose answer has no date takes that of its walk. */
function getAnswerDate(entry: PrayerEntry): string {
  return entry.answer?.answeredOn ?? getOriginDate(entry);
}

function getOriginDate(entry: PrayerEntry): string {
  return isMarkerEntry(entry)
    ? entry.walk.localDate
    : formatLocalDate(entry.createdAtMs);
}

/** Returns the answered prayers and markers, the latest answer first. */
export function listAnswers(
  answeredPrayers: readonly Prayer[],
  walks: readonly SavedWalk[],
): PrayerEntry[] {
  return [...answeredPrayers, ...walks.flatMap(listAnsweredMarkers)]
    .map(entry => ({ entry, timeMs: Date.parse(getAnswerDate(entry)) }))
    .sort((first, second) => second.timeMs - first.timeMs)
    .map(({ entry }) => entry);
}

export function countAnswersThisYear(
  answers: readonly PrayerEntry[],
  today: string,
): number {
  const [year] = today.split('-');
  return answers.filter(entry => getAnswerDate(entry).startsWith(year)).length;
}

export const searchPrayers = createSearchFilter(
  ({ text, answer }: PrayerEntry) => `${text} ${answer?.text ?? ''}`,
);

/** `Answered 9 March`, or `Answered` without `answer`. */
export function formatAnswerLabel(
  answer: PrayerAnswer | null | undefined,
  today: string,
): string {
  return answer
    ? i18n.t('prayer.answer.answeredOn', {
        date: formatDate(answer.answeredOn, today),
      })
    : i18n.t('prayer.markers.answered');
}

/** `On your list since 4 January`, or `From your walk on 6 March`. */
export function formatOrigin(entry: PrayerEntry, today: string): string {
  const kind = isMarkerEntry(entry) ? 'walk' : 'list';
  const date = getOriginDate(entry);
  return date === today
    ? i18n.t(`prayer.origin.${kind}Today`)
    : i18n.t(`prayer.origin.${kind}`, { date: formatDate(date, today) });
}
