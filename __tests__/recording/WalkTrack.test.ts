import { decodeTrack } from '../../src/domain/track';
import {
  MAX_POLYLINE_COUNT,
  MAX_TRACK_POINT_COUNT,
} from '../../src/domain/walkLimits';
import { WalkTrack } from '../../src/recording/WalkTrack';
import { MAX_MAP_LINES } from '../../src/services/map';

function createCoordinate(index) {
  return { latitude: index / 10_000, longitude: 0 };
}

/** With a `stride` of 2, each leg is a separate polyline. */
function createTrack({ legCount, stride = 1 }) {
  const track = new WalkTrack(0, []);
  for (let index = 0; index < legCount * stride; index += stride) {
    track.addLeg({
      start: createCoordinate(index),
      end: createCoordinate(index + 1),
    });
  }
  return track;
}

test('stays within the point limit', () => {
  const track = createTrack({ legCount: MAX_TRACK_POINT_COUNT + 10 });

  expect(decodeTrack(track.encodeTrack()).flat().length).toBeLessThanOrEqual(
    MAX_TRACK_POINT_COUNT,
  );
});

test('stays within the polyline limit', () => {
  const track = createTrack({ legCount: MAX_POLYLINE_COUNT + 10, stride: 2 });

  expect(track.encodeTrack()[0].polylines).toHaveLength(MAX_POLYLINE_COUNT);
});

test('stays within the map line limit', () => {
  const track = createTrack({ legCount: MAX_MAP_LINES + 10, stride: 2 });

  expect(track.getProgress().lines).toHaveLength(MAX_MAP_LINES);
});

test('starts each map line at the end of the previous one', () => {
  const [firstLine, secondLine] = createTrack({
    legCount: 200,
  }).getProgress().lines;

  expect(secondLine.coordinates[0]).toEqual(firstLine.coordinates.at(-1));
});

test('replaces only the last map line for a new leg', () => {
  const track = createTrack({ legCount: 200 });
  const previousLines = track.getProgress().lines;

  track.addLeg({ start: createCoordinate(200), end: createCoordinate(201) });

  expect(track.getProgress().lines[0]).toBe(previousLines[0]);
  expect(track.getProgress().lines[1]).not.toBe(previousLines[1]);
});
