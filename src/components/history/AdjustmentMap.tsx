import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calculateBounds } from '../../domain/geometry';
import { createEndpointPins, createTrackLines } from '../../history/walkShapes';
import type { MapCamera } from '../../services/map';
import type { Coordinate } from '../../types/geo';
import { Card } from '../common/Card';
import { AppMap } from '../map/AppMap';

const MIN_MAP_HEIGHT = 150;

interface AdjustmentMapProps {
  /** Must not be empty. */
  recordedPaths: Coordinate[][];
  selectedPaths: Coordinate[][];
}

/** Draws the selected part over the whole recording. It takes the height that the screen has spare. */
export function AdjustmentMap({
  recordedPaths,
  selectedPaths,
}: AdjustmentMapProps): ReactElement {
  const { t } = useTranslation();
  const camera = useMemo(
    (): MapCamera => ({
      type: 'bounds',
      bounds: calculateBounds(recordedPaths.flat()),
    }),
    [recordedPaths],
  );
  const recordedLines = useMemo(
    () => createTrackLines('recorded', recordedPaths, 'hidden'),
    [recordedPaths],
  );

  return (
    <Card style={styles.card}>
      <View style={StyleSheet.absoluteFill}>
        <AppMap
          accessibilityLabel={t('walk.route.mapLabel')}
          isInteractive={false}
          camera={camera}
          lines={[
            ...recordedLines,
            ...createTrackLines('selected', selectedPaths),
          ]}
          pins={createEndpointPins(selectedPaths)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: MIN_MAP_HEIGHT, overflow: 'hidden' },
});
