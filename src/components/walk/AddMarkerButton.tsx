import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { MAX_MARKER_COUNT } from '../../config/limits';
import { useRuntime } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { useAction } from '../../hooks/useAction';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { floatingShadow, spacing } from '../../styles/theme';
import type { PrayerMarker } from '../../types/walk';
import { Banner } from '../common/Banner';
import { FloatingButton } from './FloatingButton';

const ADD_TEXT_TIMEOUT_MS = 30_000;
const REFUSAL_TIMEOUT_MS = 8000;

/** The result of the latest tap. It has one of the two fields. */
interface Outcome {
  markerId?: string;
  refusal?: string;
}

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
  const isLargeText = useIsLargeText();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const addedMarker = markers.find(marker => marker.id === outcome?.markerId);

  useEffect(() => {
    if (outcome) {
      const timer = setTimeout(
        () => setOutcome(null),
        outcome.refusal ? REFUSAL_TIMEOUT_MS : ADD_TEXT_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [outcome]);

  /** A toast covers the prayer, but with large text there is no room beside the button. */
  function showRefusal(refusal: string): void {
    if (isLargeText) {
      showToast(refusal);
    } else {
      setOutcome({ refusal });
    }
  }

  const addAction = useAction(async () => {
    const marker = await recorder.addMarker();
    if (marker) {
      services.playHaptic('marker');
      AccessibilityInfo.announceForAccessibility(t('prayer.markers.added'));
      setOutcome({ markerId: marker.id });
    } else if (markers.length >= MAX_MARKER_COUNT) {
      showRefusal(t('prayer.markers.limit', { maxCount: MAX_MARKER_COUNT }));
    } else {
      showRefusal(t('prayer.markers.noPosition'));
    }
  });

  return (
    <View style={styles.column}>
      {outcome?.refusal && (
        <Banner
          icon="map-marker-off-outline"
          message={outcome.refusal}
          style={styles.refusal}
        />
      )}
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
  refusal: { ...floatingShadow, alignSelf: 'stretch' },
});
