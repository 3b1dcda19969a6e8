import { appendChunk, NO_CHUNKS } from '../../src/recording/joinChunks';
import { encodeSegment } from '../../src/recording/trackPoints';

/** Each number of `paths` becomes a distinct point. */
function buildSegment(paths: number[][], times = {}) {
  return encodeSegment({
    startedAtMs: 0,
    endedAtMs: 1000,
    ...times,
    paths: paths.map(path =>
      path.map(value => ({
        latitude: 53.1234565 + value / 7000,
        longitude: -9.0000005 - value / 3000,
        timeOffsetS: value,
        accuracyM: value + 3,
        speedMps: value / 2,
      })),
    ),
  });
}

function joinParts(...parts) {
  return parts.map(part => [part]).reduce(appendChunk, NO_CHUNKS).segments;
}

test('joins a path that a chunk boundary divides', () => {
  const segments = joinParts(
    buildSegment([
      [0, 1],
      [3, 4],
    ]),
    buildSegment([
      [4, 5],
      [7, 8],
    ]),
  );

  expect(segments).toEqual([
    buildSegment([
      [0, 1],
      [3, 4, 5],
      [7, 8],
    ]),
  ]);
});

test('joins a path across a chunk without points', () => {
  const segments = joinParts(
    buildSegment([[0, 1]]),
    buildSegment([]),
    buildSegment([[1, 2]]),
  );

  expect(segments).toEqual([buildSegment([[0, 1, 2]])]);
});

test('keeps a path separate when it starts elsewhere', () => {
  const segments = joinParts(buildSegment([[0, 1]]), buildSegment([[2, 3]]));

  expect(segments).toEqual([
    buildSegment([
      [0, 1],
      [2, 3],
    ]),
  ]);
});

test('keeps the segments on each side of a pause separate', () => {
  const parts = [
    buildSegment([[0, 1]]),
    buildSegment([[1, 2]], { startedAtMs: 2000, endedAtMs: 3000 }),
  ];

  expect(joinParts(...parts)).toEqual(parts);
});

test('ends a segment when its last part ends', () => {
  const [segment] = joinParts(
    buildSegment([[0, 1]]),
    buildSegment([], { endedAtMs: 5000 }),
  );

  expect(segment.endedAtMs).toBe(5000);
});

test('gives no times to a segment that was stored without them', () => {
  const { polylines } = buildSegment([[0, 1]]);
  const untimedPart = { startedAtMs: 0, endedAtMs: 1000, polylines };

  expect(joinParts(untimedPart, buildSegment([]))).toStrictEqual([untimedPart]);
});
