import { act, fireEvent, screen } from '@testing-library/react-native';
import MapView, { Circle, Marker, Polygon, Polyline } from 'react-native-maps';
import {
  type MapDot,
  type MapPin,
  MAX_MAP_DOTS,
  MAX_MAP_LINES,
  MAX_MAP_PINS,
} from '../../../src/services/map';
import { darkTheme } from '../../../src/styles/theme';
import {
  buildMapLine,
  GALWAY_CAMERA,
  renderNativeMap,
} from '../../support/renderNativeMap';
import { GALWAY, moveNorth } from '../../support/walkBuilders';

const mockAnimateCamera = jest.fn();

jest.mock('react-native-config', () => ({ GOOGLE_MAPS_API_KEY: 'key' }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  return {
    __esModule: true,
    default: function MockMapView({ ref, children }) {
      useImperativeHandle(ref, () => ({ animateCamera: mockAnimateCamera }));
      return children;
    },
    PROVIDER_GOOGLE: 'google',
    Marker: jest.fn(),
    Circle: jest.fn(),
    Polygon: jest.fn(),
    Polyline: jest.fn(),
  };
});

const BOUNDS_CAMERA = {
  type: 'bounds',
  bounds: { west: -9.06, east: -9.05, south: 53.2, north: 53.3 },
} as const;

function buildPin(id: string): MapPin {
  return { id, variant: 'prayer', coordinate: GALWAY };
}

function buildDot(id: string): MapDot {
  return { id, variant: 'town', center: GALWAY, radiusM: 100 };
}

function buildShapes(count: number) {
  const ids = Array.from({ length: count }, (_, index) => String(index));
  return {
    lines: ids.map(id => buildMapLine(id)),
    pins: ids.map(buildPin),
    dots: ids.map(buildDot),
  };
}

function getMap() {
  return screen.UNSAFE_getByType(MapView);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('uses Google with the colours of the theme', () => {
  renderNativeMap({}, darkTheme);

  expect(getMap().props.provider).toBe('google');
  expect(getMap().props.customMapStyle).toContainEqual({
    featureType: 'water',
    elementType: 'geometry',
    stylers: [{ color: darkTheme.colors.mapWater }],
  });
});

test('draws no more shapes than the limits', () => {
  renderNativeMap(buildShapes(1000));

  expect(screen.UNSAFE_getAllByType(Polyline)).toHaveLength(MAX_MAP_LINES);
  expect(screen.UNSAFE_getAllByType(Circle)).toHaveLength(MAX_MAP_DOTS);
  expect(screen.UNSAFE_getAllByType(Marker)).toHaveLength(MAX_MAP_PINS);
});

test('renders only the changed shape again, even with a new camera and new callbacks', () => {
  const shapes = buildShapes(50);
  const { updateProps } = renderNativeMap({
    ...shapes,
    onLinePress: jest.fn(),
  });
  jest.clearAllMocks();

  updateProps({
    lines: [...shapes.lines.slice(0, -1), buildMapLine('49', 300)],
    camera: { ...GALWAY_CAMERA },
    onLinePress: jest.fn(),
    onPinPress: jest.fn(),
  });

  expect(Polyline).toHaveBeenCalledTimes(1);
  expect(Circle).not.toHaveBeenCalled();
  expect(Marker).not.toHaveBeenCalled();
});

test('defers updates from the background until the app is visible', () => {
  const { isForeground, updateProps } = renderNativeMap();
  act(() => isForeground.setState(false));

  updateProps({ lines: [buildMapLine('1')] });
  expect(Polyline).not.toHaveBeenCalled();

  act(() => isForeground.setState(true));
  expect(Polyline).toHaveBeenCalledTimes(1);
});

test('unmounts a line that became empty', () => {
  const line = buildMapLine('1');
  const { updateProps } = renderNativeMap({ lines: [line] });

  updateProps({ lines: [{ ...line, coordinates: [] }] });

  expect(screen.UNSAFE_queryByType(Polyline)).toBeNull();
});

test('stops tracking a pin once it is drawn', () => {
  renderNativeMap({ pins: [buildPin('1')] });

  act(() => jest.runOnlyPendingTimers());

  expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false);
});

test('applies a camera that changed before the map was ready', () => {
  const center = moveNorth(GALWAY, 100);
  const { updateProps } = renderNativeMap();

  updateProps({ camera: { ...GALWAY_CAMERA, center } });
  fireEvent(getMap(), 'mapReady');

  expect(mockAnimateCamera.mock.calls).toEqual([[{ center, zoom: 16 }]]);
});

test('applies the camera again when Android recreates the map', () => {
  const center = moveNorth(GALWAY, 100);
  const { updateProps } = renderNativeMap();
  fireEvent(getMap(), 'mapReady');
  updateProps({ camera: { ...GALWAY_CAMERA, center } });
  mockAnimateCamera.mockClear();

  fireEvent(getMap(), 'mapReady');

  expect(mockAnimateCamera.mock.calls).toEqual([[{ center, zoom: 16 }]]);
});

test('keeps a pan when Android recreates the map', () => {
  renderNativeMap();
  fireEvent(getMap(), 'mapReady');
  fireEvent(getMap(), 'regionChangeStart', {}, { isGesture: true });
  mockAnimateCamera.mockClear();

  fireEvent(getMap(), 'mapReady');

  expect(mockAnimateCamera).not.toHaveBeenCalled();
});

test('moves to a new camera after a pan', () => {
  const { updateProps } = renderNativeMap();
  fireEvent(getMap(), 'mapReady');
  fireEvent(getMap(), 'regionChangeStart', {}, { isGesture: true });
  mockAnimateCamera.mockClear();

  updateProps({ camera: { ...GALWAY_CAMERA } });

  expect(mockAnimateCamera).toHaveBeenCalledTimes(1);
});

test('zooms out to keep the bounds clear of a taller card', () => {
  const { updateProps } = renderNativeMap({ camera: BOUNDS_CAMERA });
  fireEvent(getMap(), 'mapReady');

  updateProps({ padding: { top: 0, bottom: 300 } });

  expect(getMap().props.mapPadding.bottom).toBe(300);
  expect(mockAnimateCamera.mock.lastCall[0].zoom).toBeLessThan(
    getMap().props.initialCamera.zoom,
  );
});

test('a change of padding does not undo a pan', () => {
  const { updateProps } = renderNativeMap({ camera: BOUNDS_CAMERA });
  fireEvent(getMap(), 'mapReady');
  mockAnimateCamera.mockClear();

  fireEvent(getMap(), 'regionChangeStart', {}, { isGesture: true });
  updateProps({ padding: { top: 0, bottom: 300 } });

  expect(mockAnimateCamera).not.toHaveBeenCalled();
});

test.each([
  [true, 1],
  [false, 0],
])('a move with isGesture %s reports %d pans', (isGesture, expectedCount) => {
  const onUserPan = jest.fn();
  renderNativeMap({ onUserPan });

  fireEvent(getMap(), 'regionChangeStart', {}, { isGesture });

  expect(onUserPan).toHaveBeenCalledTimes(expectedCount);
});

test.each([2, -358])(
  'reports narrow bounds across the antimeridian from the delta %d',
  longitudeDelta => {
    const onBoundsChange = jest.fn();
    renderNativeMap({ onBoundsChange });

    fireEvent(getMap(), 'regionChangeComplete', {
      latitude: -17,
      latitudeDelta: 2,
      longitude: 180,
      longitudeDelta,
    });

    expect(onBoundsChange).toHaveBeenLastCalledWith({
      west: 179,
      east: -179,
      south: -18,
      north: -16,
    });
  },
);

test('a press on a line does not count as a press on the map', () => {
  const callbacks = { onLinePress: jest.fn(), onMapPress: jest.fn() };
  const stopPropagation = jest.fn();
  renderNativeMap({ lines: [buildMapLine('route')], ...callbacks });

  fireEvent.press(getMap(), { nativeEvent: { action: 'polyline-press' } });
  fireEvent.press(screen.UNSAFE_getByType(Polyline), { stopPropagation });

  expect(callbacks.onLinePress).toHaveBeenCalledWith('route');
  expect(callbacks.onMapPress).not.toHaveBeenCalled();
  expect(stopPropagation).toHaveBeenCalled();
});

test('rasterises a pin again when its count changes', () => {
  const { updateProps } = renderNativeMap({
    pins: [{ ...buildPin('1'), count: 2 }],
  });
  act(() => jest.runOnlyPendingTimers());

  updateProps({ pins: [{ ...buildPin('1'), count: 3 }] });

  expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(true);
});

test('without onLinePress, no shape takes a press from the map', () => {
  const onMapPress = jest.fn();
  const area = [0, 100, 200].map(offsetM => moveNorth(GALWAY, offsetM));
  renderNativeMap({ area, lines: [buildMapLine('street')], onMapPress });

  fireEvent(screen.UNSAFE_getByType(MapView), 'press', {
    nativeEvent: { coordinate: GALWAY },
  });

  expect(onMapPress).toHaveBeenCalledWith(GALWAY);
  expect(screen.UNSAFE_getByType(Polyline).props.tappable).toBe(false);
  expect(screen.UNSAFE_getByType(Polygon).props).toMatchObject({
    coordinates: area,
    tappable: false,
  });
});
