import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { MAX_MARKER_COUNT } from '../../config/limits';
import { useRuntime } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { useAction } from '../../hooks/useAction';
import { spacing } from '../../styles/theme';
import type { PrayerMarker } from '../../types/walk';
import { FloatingButton } from './FloatingButton';

const ADD_TEXT_TIMEOUT_MS = 30_000;

interface AddMarkerButtonProps {
  markers: readonly PrayerMarker[];
  onEditMarker(markerId: string): void;
}

/** Adds a marker with one tap, then offers to add its text for a short time. */
export function AddMarkerButton({
  markers,
  onEditMarker,
}: AddMarkerButtonProps): ReactElement {
  const { t } = useTranslation();
  const { recorder, services } = useRuntime();
  const showToast = useToast();
  const [addedMarkerId, setAddedMarkerId] = useState<string | null>(null);
  const addedMarker = markers.find(marker => marker.id === addedMarkerId);

  useEffect(() => {
    if (addedMarkerId !== null) {
      const timer = setTimeout(
        () => setAddedMarkerId(null),
        ADD_TEXT_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [addedMarkerId]);

  const addAction = useAction(async () => {
    const marker = await recorder.addMarker();
    if (marker) {
      services.playHaptic('marker');
      AccessibilityInfo.announceForAccessibility(t('prayer.markers.added'));
      setAddedMarkerId(marker.id);
    } else if (markers.length >= MAX_MARKER_COUNT) {
      showToast(t('prayer.markers.limit', { maxCount: MAX_MARKER_COUNT }));
    } else {
      showToast(t('prayer.markers.noPosition'));
    }
  });

  return (
    <View style={styles.column}>
      {addedMarker?.text === null && (
        <FloatingButton
          icon="pencil-outline"
          label={t('prayer.markers.addText')}
          onPress={() => onEditMarker(addedMarker.id)}
        />
      )}
      <FloatingButton
        icon="map-marker-plus-outline"
        label={t('prayer.markers.add')}
        onPress={addAction.runAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
