import type { ReactElement } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import type { MapViewProps } from '../../services/map';
import type { Coordinate } from '../../types/geo';
import { doubleTapGuard } from '../../utils/doubleTapGuard';

interface AppMapProps extends MapViewProps {
  /** Replaces `onMapPress`, for a press that must not happen twice. */
  onPointPress?(coordinate: Coordinate): void;
}

type PressHandler<Target> = ((target: Target) => void) | undefined;

function guardPress<Target>(
  onPress: PressHandler<Target>,
): PressHandler<Target> {
  return (
    onPress &&
    (target => {
      if (doubleTapGuard.acceptPress()) {
        onPress(target);
      }
    })
  );
}

/** The platform's map, on which a double tap on a pin, a line or a point is one press. */
export function AppMap({
  onLinePress,
  onPinPress,
  onPointPress,
  ...mapProps
}: AppMapProps): ReactElement {
  const { MapView } = useRuntime().services;
  return (
    <MapView
      onMapPress={guardPress(onPointPress)}
      {...mapProps}
      onLinePress={guardPress(onLinePress)}
      onPinPress={guardPress(onPinPress)}
    />
  );
}
