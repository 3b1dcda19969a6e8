import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { decodeDisplayPaths } from '../../history/walkShapes';
import { spacing } from '../../styles/theme';
import type { PrayerMarker, TrackSegment } from '../../types/walk';
import { MAP_PAGE_BAR_HEIGHT } from '../history/MapPage';
import { WalkMapHeader } from '../history/WalkMapHeader';
import { FloatingButton } from './FloatingButton';

interface SummaryMapProps {
  track: readonly TrackSegment[];
  markers: readonly PrayerMarker[];
  canContinue: boolean;
  onContinue(): void;
  onEditMarker(markerId: string): void;
}

export function SummaryMap({
  track,
  canContinue,
  onContinue,
  ...mapProps
}: SummaryMapProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const paths = useMemo(() => decodeDisplayPaths(track), [track]);

  return (
    <View>
      <WalkMapHeader
        source="recorded"
        barHeight={MAP_PAGE_BAR_HEIGHT}
        paths={paths}
        {...mapProps}
      />
      {canContinue && (
        <View style={[styles.button, { top: top + spacing.xs }]}>
          <FloatingButton
            icon="arrow-left"
            iconColor="primary"
            label={t('walk.summary.continue')}
            onPress={onContinue}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', left: spacing.md },
});
