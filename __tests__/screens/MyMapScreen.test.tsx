import { act, screen } from '@testing-library/react-native';
import {
  applyOffset,
  calculateBounds,
  calculatePathLengthM,
} from '../../src/domain/geometry';
import { encodePolyline } from '../../src/domain/polyline';
import {
  buildFinishedWalk,
  buildMarker,
  buildSegment,
  buildTimedSegment,
  GALWAY,
  moveNorth,
} from '../support/walkBuilders';
import {
  advanceTimers,
  pressButton,
  renderHistory,
} from '../support/walkScreens';

jest.useFakeTimers();

test('draws every corner of a route at street level', async () => {
  const zigzagPath = Array.from({ length: 100 }, (_, index) =>
    applyOffset(GALWAY, { x: (index % 2) * 15, y: index * 15 }),
  );
  const track = [
    { ...buildSegment(), polylines: [encodePolyline(zigzagPath)] },
  ];
  const { getMapProps } = await renderHistory([buildFinishedWalk({ track })]);

  await pressButton('My map');

  expect(getMapProps().lines![0].coordinates).toHaveLength(100);
});

test('closes the card of a route when the map is tapped', async () => {
  const { getMapProps } = await renderHistory([buildFinishedWalk()]);
  await pressButton('My map');
  act(() => getMapProps().onLinePress!(getMapProps().lines![0].id));
  expect(screen.getByText('Morning walk')).toBeOnTheScreen();

  act(() => getMapProps().onMapPress!());

  expect(screen.queryByText('Morning walk')).toBeNull();
});

test('hides the prayer markers on request', async () => {
  const { getMapProps } = await renderHistory([
    buildFinishedWalk({ markers: [buildMarker()] }),
  ]);
  await pressButton('My map');

  await pressButton('Hide prayer markers');

  expect(getMapProps().pins).toBeUndefined();
});

test('shows the empty state when no walk has a route', async () => {
  await renderHistory([buildFinishedWalk({ distanceM: 0 })]);

  await pressButton('My map');

  expect(screen.getByText('Your map is waiting')).toBeOnTheScreen();
});

test('steps through the markers of a pin', async () => {
  const markers = ['Work for Aoife', 'Seán’s exams'].map((text, index) =>
    buildMarker({ text, createdAtMs: buildMarker().createdAtMs + index }),
  );
  const { getMapProps } = await renderHistory([buildFinishedWalk({ markers })]);
  await pressButton('My map');
  act(() => getMapProps().onPinPress!(getMapProps().pins![0].id));

  await pressButton('Next marker');

  expect(screen.getByText('Marker 2 of 2')).toBeOnTheScreen();
  expect(screen.getByText('Prayed here: Seán’s exams')).toBeOnTheScreen();
});

test('draws the adjusted route of a walk that is shortened while the map is open', async () => {
  const segment = buildTimedSegment();
  const walk = buildFinishedWalk({ track: [segment] });
  const { runtime, getMapProps } = await renderHistory([walk]);
  await pressButton('My map');
  await act(async () =>
    getMapProps().onBoundsChange!(
      calculateBounds([GALWAY, moveNorth(GALWAY, 300)]),
    ),
  );

  await act(() =>
    runtime.walkHistory.adjustWalk(walk.localId, {
      startedAtMs: null,
      endedAtMs: segment.startedAtMs + 15 * 60_000,
    }),
  );
  await advanceTimers(100);

  expect(calculatePathLengthM(getMapProps().lines![0].coordinates)).toBeCloseTo(
    1200,
    -1,
  );
});
