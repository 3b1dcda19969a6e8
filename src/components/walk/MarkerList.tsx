import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PrayerMarker, WalkDetails } from '../../types/walk';
import { formatDuration } from '../../utils/format';
import { LinkRow } from '../common/LinkRow';
import { RowGroup } from '../common/RowGroup';
import { TextLink } from '../common/TextLink';

const COLLAPSED_ROW_COUNT = 5;

interface MarkerListProps {
  walk: WalkDetails;
  onEditMarker(markerId: string): void;
}

export function MarkerList({
  walk: { markers, startedAtMs },
  onEditMarker,
}: MarkerListProps): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleMarkers = isExpanded
    ? markers
    : markers.slice(0, COLLAPSED_ROW_COUNT);

  function formatSubtitle({ createdAtMs, isAnswered }: PrayerMarker): string {
    const elapsedSeconds = (createdAtMs - startedAtMs) / 1000;
    const time =
      elapsedSeconds < 60
        ? t('prayer.markers.atStart')
        : t('prayer.markers.elapsed', {
            duration: formatDuration(elapsedSeconds),
          });
    return isAnswered ? `${t('prayer.markers.answered')} · ${time}` : time;
  }

  if (markers.length === 0) {
    return null;
  }
  return (
    <RowGroup title={t('prayer.markers.title')}>
      {visibleMarkers.map(marker => (
        <LinkRow
          key={marker.id}
          icon={marker.isAnswered ? 'check-decagram' : 'hands-pray'}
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
