import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import MapView from 'react-native-maps';
import { Circle, G, Polyline } from 'react-native-svg';
import {
  getBoundsCenter,
  getLongitudeSpan,
} from '../../../src/domain/geometry';
import { SvgMapShapes } from '../../../src/native/map/SvgMapShapes';
import {
  buildMapLine,
  MAP_SIZE,
  renderNativeMap,
} from '../../support/renderNativeMap';
import { GALWAY } from '../../support/walkBuilders';

jest.mock('react-native-config', () => ({ GOOGLE_MAPS_API_KEY: '' }));
jest.mock('react-native-maps', () => jest.fn());

const CENTER = { x: MAP_SIZE.width / 2, y: MAP_SIZE.height / 2 };

function renderRoute() {
  const callbacks = {
    onBoundsChange: jest.fn(),
    onUserPan: jest.fn(),
    onLinePress: jest.fn(),
    onPinPress: jest.fn(),
    onMapPress: jest.fn(),
  };
  renderNativeMap({
    lines: [buildMapLine('route')],
    pins: [{ id: 'start', variant: 'start', coordinate: GALWAY }],
    ...callbacks,
  });
  return {
    ...callbacks,
    getBounds: () => callbacks.onBoundsChange.mock.lastCall[0],
  };
}

function fireGesture(testId: string, events: object[]) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
}

function tapMap(point: { x: number; y: number }) {
  fireGesture('map-tap', [{ ...point, state: State.ACTIVE }]);
}

function dragRight() {
  fireGesture('map-pan', [{ translationX: 0 }, { translationX: 200 }]);
}

test('draws the route without mounting the Google map', () => {
  renderRoute();

  expect(screen.UNSAFE_getAllByType(Polyline)).toHaveLength(1);
  expect(MapView).not.toHaveBeenCalled();
});

test('draws 200 m north as 140 points upwards from the centre', () => {
  renderRoute();

  const [scale, , , , offsetX, offsetY] = screen
    .UNSAFE_getByType(SvgMapShapes)
    .findByType(G).props.transform;
  const points = screen
    .UNSAFE_getByType(Polyline)
    .props.points.split(' ')
    .map(point => {
      const [x, y] = point.split(',');
      return [x * scale + offsetX, y * scale + offsetY];
    });

  expect(points.flat()).toEqual(
    [0, 0, 0, -140].map(value => expect.closeTo(value, 0)),
  );
});

test('reports the bounds at first layout', () => {
  const center = getBoundsCenter(renderRoute().getBounds());

  expect(center.latitude).toBeCloseTo(GALWAY.latitude, 5);
  expect(center.longitude).toBeCloseTo(GALWAY.longitude, 5);
});

test('a drag of half the width brings the west edge to the centre', () => {
  const { getBounds, onUserPan } = renderRoute();
  const previousBounds = getBounds();

  dragRight();

  expect(onUserPan).toHaveBeenCalledTimes(1);
  expect(getBoundsCenter(getBounds()).longitude).toBeCloseTo(
    previousBounds.west,
    6,
  );
});

test('a drag does not project the route again', () => {
  renderRoute();
  const previousProps = screen.UNSAFE_getByType(Polyline).props;

  dragRight();

  expect(screen.UNSAFE_getByType(Polyline).props).toBe(previousProps);
});

test('a pinch to twice the size halves the visible width', () => {
  const { getBounds } = renderRoute();
  const previousSpan = getLongitudeSpan(getBounds());

  fireGesture('map-pinch', [{ scale: 1 }, { scale: 2 }]);

  expect(getLongitudeSpan(getBounds())).toBeCloseTo(previousSpan / 2, 6);
});

test('a tap on a pin selects it rather than the line under it', () => {
  const { onPinPress, onLinePress } = renderRoute();

  tapMap(CENTER);

  expect(onPinPress).toHaveBeenCalledWith('start');
  expect(onLinePress).not.toHaveBeenCalled();
});

test('a tap beside a line, between its vertices, selects it', () => {
  const { onLinePress } = renderRoute();

  tapMap({ x: CENTER.x + 10, y: CENTER.y - 70 });

  expect(onLinePress).toHaveBeenCalledWith('route');
});

test('a tap away from every shape is a press on the map', () => {
  const { onMapPress } = renderRoute();

  tapMap({ x: 10, y: 10 });

  expect(onMapPress).toHaveBeenCalledTimes(1);
});

test('draws a dot of 200 m with a radius of 140 points', () => {
  renderNativeMap({
    dots: [{ id: 'town', variant: 'town', center: GALWAY, radiusM: 200 }],
  });

  const [scale] = screen.UNSAFE_getByType(SvgMapShapes).findByType(G)
    .props.transform;
  expect(screen.UNSAFE_getByType(Circle).props.r * scale).toBeCloseTo(140, 0);
});

test('without onLinePress, a tap on a line reports its coordinate', () => {
  const onMapPress = jest.fn();
  renderNativeMap({ lines: [buildMapLine('street')], onMapPress });

  tapMap(CENTER);

  expect(onMapPress).toHaveBeenCalledWith({
    latitude: expect.closeTo(GALWAY.latitude, 6),
    longitude: expect.closeTo(GALWAY.longitude, 6),
  });
});
