import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeContext } from '../../src/context/ThemeContext';
import { createMapView } from '../../src/native/map/createMapView';
import type { MapLine, MapViewProps } from '../../src/services/map';
import { lightTheme } from '../../src/styles/theme';
import { createStore } from '../../src/utils/store';
import { GALWAY, moveNorth } from './walkBuilders';

export const MAP_SIZE = { width: 400, height: 800 };
export const GALWAY_CAMERA = {
  type: 'center',
  center: GALWAY,
  zoom: 16,
} as const;

export function buildMapLine(id: string, lengthM = 200): MapLine {
  return {
    id,
    variant: 'route',
    coordinates: [GALWAY, moveNorth(GALWAY, lengthM)],
  };
}

/** Renders the phone's map adapter and lays it out at `MAP_SIZE`. */
export function renderNativeMap(
  initialProps: Partial<MapViewProps> = {},
  theme = lightTheme,
) {
  const isForeground = createStore(true);
  const MapView = createMapView(isForeground);

  function createMapElement(changes: Partial<MapViewProps>) {
    return (
      <GestureHandlerRootView>
        <ThemeContext value={theme}>
          <MapView
            accessibilityLabel="Map"
            camera={GALWAY_CAMERA}
            {...initialProps}
            {...changes}
          />
        </ThemeContext>
      </GestureHandlerRootView>
    );
  }

  render(createMapElement({}));
  fireEvent(screen.getByLabelText('Map'), 'layout', {
    nativeEvent: { layout: MAP_SIZE },
  });
  return {
    isForeground,
    updateProps: (changes: Partial<MapViewProps>) =>
      screen.rerender(createMapElement(changes)),
  };
}
