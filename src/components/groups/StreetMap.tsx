import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { measureViewport } from '../../domain/mapLayout';
import { findNearestStreet } from '../../groups/streetNetwork';
import { isIncluded, type Street, type StreetList } from '../../groups/streets';
import { useStreetLines } from '../../groups/useStreetLines';
import type { MapLine, MapViewProps } from '../../services/map';
import { sizes } from '../../styles/theme';
import type { Bounds, Coordinate } from '../../types/geo';
import { AppMap } from '../map/AppMap';

export interface StreetMapProps extends Pick<
  MapViewProps,
  'accessibilityLabel' | 'camera' | 'padding' | 'area' | 'pins'
> {
  streetList: StreetList | undefined;
  /** Drawn over the streets, which are then muted. */
  topLines?: readonly MapLine[];
  onStreetPress?(street: Street): void;
  /** Replaces `onStreetPress`. */
  onPointPress?(point: Coordinate): void;
}

export function StreetMap({
  streetList,
  topLines = [],
  onStreetPress,
  ...mapProps
}: StreetMapProps): ReactElement {
  const { width } = useWindowDimensions();
  const [viewport, setViewport] = useState<Bounds | null>(null);
  const streetLines = useStreetLines(streetList, {
    isMuted: topLines.length > 0,
    viewport,
    otherLineCount: topLines.length,
  });

  // One line holds many streets, so `onLinePress` could not tell them apart.
  function pressNearestStreet(point: Coordinate): void {
    if (streetList && viewport) {
      const metersPerPoint = measureViewport(viewport).widthM / width;
      const street = findNearestStreet(
        streetList.streets.filter(isIncluded),
        point,
        (metersPerPoint * sizes.touchTarget) / 2,
      );
      if (street) {
        onStreetPress?.(street);
      }
    }
  }

  return (
    <AppMap
      lines={[...streetLines, ...topLines]}
      onBoundsChange={setViewport}
      onPointPress={pressNearestStreet}
      {...mapProps}
    />
  );
}
