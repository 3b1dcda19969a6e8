import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateBounds } from '../../domain/geometry';
import {
  createEndpointPins,
  createMarkerPin,
  createTrackLines,
} from '../../history/walkShapes';
import type { MapCamera, MapPadding } from '../../services/map';
import type { Coordinate } from '../../types/geo';
import type { PrayerMarker } from '../../types/walk';
import { AppMap } from '../map/AppMap';

export interface TrackMapProps {
  /** Must not be empty. */
  paths: readonly Coordinate[][];
  /** When present, only these are drawn in colour. */
  publicPaths?: readonly Coordinate[][];
  markers: readonly PrayerMarker[];
  isInteractive: boolean;
  padding?: MapPadding;
  onEditMarker(markerId: string): void;
}

export const TrackMap = memo(
  ({
    paths,
    publicPaths,
    markers,
    isInteractive,
    padding,
    onEditMarker,
  }: TrackMapProps): ReactElement => {
    const { t } = useTranslation();
    const camera = useMemo(
      (): MapCamera => ({
        type: 'bounds',
        bounds: calculateBounds(paths.flat()),
      }),
      [paths],
    );
    const lines = useMemo(
      () => [
        ...createTrackLines('route', paths, publicPaths ? 'hidden' : 'route'),
        ...createTrackLines('public', publicPaths ?? []),
      ],
      [paths, publicPaths],
    );
    const pins = useMemo(
      () => [...createEndpointPins(paths), ...markers.map(createMarkerPin)],
      [paths, markers],
    );

    return (
      <AppMap
        accessibilityLabel={t('walk.route.mapLabel')}
        camera={camera}
        lines={lines}
        pins={pins}
        padding={padding}
        isInteractive={isInteractive}
        onPinPress={onEditMarker}
      />
    );
  },
);
