import type { ReactElement } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import type { MapViewProps } from '../../services/map';
import { doubleTapGuard } from '../../utils/doubleTapGuard';

type ShapePressHandler = ((shapeId: string) => void) | undefined;

function guardPress(onPress: ShapePressHandler): ShapePressHandler {
  return (
    onPress &&
    (shapeId => {
      if (doubleTapGuard.acceptPress()) {
        onPress(shapeId);
      }
    })
  );
}

/** The platform's map, on which a double tap on a pin or a line is one press. */
export function AppMap({
  onLinePress,
  onPinPress,
  ...mapProps
}: MapViewProps): ReactElement {
  const { MapView } = useRuntime().services;
  return (
    <MapView
      {...mapProps}
      onLinePress={guardPress(onLinePress)}
      onPinPress={guardPress(onPinPress)}
    />
  );
}
