import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMarkerTime } from '../../history/formatMarkerTime';
import { useToday } from '../../hooks/useToday';
import { formatAnswerLabel } from '../../prayer/list/prayerEntries';
import type { PrayerMarker, TrackSegment, WalkDetails } from '../../types/walk';
import { LinkRow } from '../common/LinkRow';
import { RowGroup } from '../common/RowGroup';
import { TextLink } from '../common/TextLink';

const COLLAPSED_ROW_COUNT = 5;

interface MarkerListProps {
  /** `track` is null until it has been read. */
  walk: WalkDetails & { track: readonly TrackSegment[] | null };
  onEditMarker(markerId: string): void;
}

export function MarkerList({
  walk: { markers, ...walk },
  onEditMarker,
}: MarkerListProps): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleMarkers = isExpanded
    ? markers
    : markers.slice(0, COLLAPSED_ROW_COUNT);

  function formatSubtitle(marker: PrayerMarker): string {
    const { createdAtMs, isAnswered, answer } = marker;
    if (!isAnswered) {
      return formatMarkerTime(walk, createdAtMs);
    }
    const label = formatAnswerLabel(answer, today);
    return answer?.text ? `${label} · ${answer.text}` : label;
  }

  if (markers.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {visibleMarkers.map(marker => (
        <LinkRow
          key={marker.id}
          icon={marker.isAnswered ? 'check-decagram' : 'map-marker-outline'}
          iconColor="highlight"
          title={marker.text ?? t('prayer.markers.add')}
          subtitle={formatSubtitle(marker)}
          onPress={() => onEditMarker(marker.id)}
        />
      ))}
      {visibleMarkers.length < markers.length && (
        <TextLink
          label={t('prayer.markers.showAll', { count: markers.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}
