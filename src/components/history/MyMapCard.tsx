import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenWalk } from '../../history/useOpenWalk';
import { useToday } from '../../hooks/useToday';
import { radii, spacing } from '../../styles/theme';
import type { PrayerMarker, SavedWalk } from '../../types/walk';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { WalkRow } from './WalkRow';

interface MyMapCardProps {
  walk: SavedWalk;
  marker: PrayerMarker | undefined;
  /** The index of `marker` among the `markerCount` that share its pin. */
  markerIndex: number;
  markerCount: number;
  onMarkerIndexChange(index: number): void;
}

/** The selected walk or marker. */
export function MyMapCard({
  walk,
  marker,
  markerIndex,
  markerCount,
  onMarkerIndexChange,
}: MyMapCardProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const openWalk = useOpenWalk();

  function describeMarker({ text, isAnswered }: PrayerMarker): string {
    const status = t(
      isAnswered ? 'prayer.markers.answered' : 'prayer.markers.add',
    );
    return text === null ? status : `${status}: ${text}`;
  }

  function moveSelection(step: number): void {
    onMarkerIndexChange((markerIndex + step + markerCount) % markerCount);
  }

  return (
    <View style={styles.container}>
      <WalkRow
        isFloating
        walk={walk}
        today={today}
        excerpt={marker && describeMarker(marker)}
        onPress={openWalk}
      />
      {/* Below the row, whose height varies, so that the buttons do not move. */}
      {markerCount > 1 && (
        <Card isFloating style={styles.stepper}>
          <IconButton
            isRepeatable
            icon="chevron-left"
            accessibilityLabel={t('myMap.previousMarker')}
            onPress={() => moveSelection(-1)}
          />
          <AppText
            variant="label"
            align="center"
            maxFontSizeMultiplier={1.5}
            style={styles.position}
          >
            {t('myMap.markerPosition', {
              position: markerIndex + 1,
              markerCount,
            })}
          </AppText>
          <IconButton
            isRepeatable
            icon="chevron-right"
            accessibilityLabel={t('myMap.nextMarker')}
            onPress={() => moveSelection(1)}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    borderRadius: radii.pill,
  },
  position: { flex: 1 },
});
