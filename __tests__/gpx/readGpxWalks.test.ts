import { millisecondsInHour } from 'date-fns/constants';
import { createFakeClock } from '../../dev/standIns';
import { measureTrack } from '../../src/domain/track';
import { readGpxWalks } from '../../src/gpx/readGpxWalks';
import { CancellationError } from '../../src/utils/TimeSlicer';
import {
  buildGpx,
  buildGpxFile,
  buildGpxPoints,
  buildGpxTrack,
  GPX_START_MS,
  readGpx,
} from '../support/gpxBuilders';
import { GALWAY, moveNorth } from '../support/walkBuilders';

function readPoints(points: string, name?: string) {
  return readGpx(buildGpx(buildGpxTrack(points, name)));
}

/** Joins stages on one line north. A stage with a null speed has no points. */
function buildStages(stages: [hours: number, speedMps: number | null][]) {
  let [startMs, distanceM, points] = [GPX_START_MS, 0, ''];
  for (const [hours, speedMps] of stages) {
    const durationSeconds = hours * 3600;
    if (speedMps !== null) {
      const start = moveNorth(GALWAY, distanceM);
      points += buildGpxPoints({
        start,
        startMs,
        durationSeconds,
        speedMps,
        intervalSeconds: 20,
      });
      distanceM += speedMps * durationSeconds;
    }
    startMs += hours * millisecondsInHour;
  }
  return points;
}

test('measures the same metre as the stored track gives', async () => {
  const { walk } = (await readGpx(buildGpx())).walks[0];

  expect(walk).toMatchObject({
    ...measureTrack(walk.track),
    source: 'imported',
    localDate: '2026-06-01',
    localTime: '09:00',
  });
});

test('counts neither time nor distance between two segments', async () => {
  const laterPoints = buildGpxPoints({
    start: moveNorth(GALWAY, 1200),
    startMs: GPX_START_MS + millisecondsInHour,
  });

  const { walks } = await readPoints(
    `${buildGpxPoints()}</trkseg><trkseg>${laterPoints}`,
  );

  expect(walks[0].walk.track).toHaveLength(2);
  expect(walks[0].walk.movingSeconds).toBe(1200);
  expect(walks[0].walk.distanceM).toBeCloseTo(1680, -1);
});

test.each([
  ['a time far ahead', '2026-06-01T08:05:00', '2026-09-01T08:05:00'],
  ['a time far behind', '2026-06-01T08:05:00', '2020-06-01T08:05:00'],
  ['no time', '2026-06-01T08:05:00.000Z', ''],
  [
    'a position of 0, 0',
    /lat="[^"]+" lon="[^"]+"(?=><time>2026-06-01T08:05:00)/,
    'lat="0" lon="0"',
  ],
])('ignores one point with %s', async (_name, pattern, replacement) => {
  const { walks } = await readPoints(
    buildGpxPoints().replace(pattern, replacement),
  );

  expect(walks).toHaveLength(1);
  expect(walks[0].walk.distanceM).toBeCloseTo(840, -1);
});

test.each([
  ['noTimes', buildGpxPoints().replace(/<time>.*<\/time>/g, '')],
  ['noTimes', buildGpxPoints().replace(/T08:\d\d:\d\d/g, 'T08:00:00')],
  ['invalidPositions', buildGpxPoints().replaceAll('53.', '53,')],
  ['tooShort', buildGpxPoints({ durationSeconds: 0 })],
  ['inFuture', buildGpxPoints({ startMs: Date.parse('2040-01-01') })],
  ['notWalked', buildGpxPoints({ speedMps: 20 })],
])('refuses a track as %s, and reads the next', async (reason, points) => {
  const { walks, refusals } = await readGpx(
    buildGpx(buildGpxTrack(points) + buildGpxTrack()),
  );

  expect(refusals).toEqual([{ reason, trackNumber: 1 }]);
  expect(walks).toHaveLength(1);
});

test('leaves out a drive after a walk, and says so', async () => {
  const { walks } = await readPoints(
    buildStages([
      [1, 1],
      [0.5, 20],
    ]),
  );

  expect(walks[0].walk.distanceM).toBeCloseTo(3600, -2);
  expect(walks[0].omission).toBe('most');
});

test('refuses a file of over 500 tracks', async () => {
  const track = buildGpxTrack(buildGpxPoints({ durationSeconds: 5 }));

  const { refusals } = await readGpx(buildGpx(track.repeat(501)));

  expect(refusals).toEqual([{ reason: 'tooManyWalks' }]);
});

describe('a track of over 12 hours', () => {
  test.each<[string, Parameters<typeof buildStages>[0], number[]]>([
    [
      'each night, and not lunch',
      [
        [3, 1],
        [1.5, 0],
        [3, 1],
        [16.5, null],
        [5, 1],
        [19, null],
        [1, 1],
      ],
      [22, 18, 4],
    ],
    [
      'a night with the receiver on',
      [
        [5, 1],
        [19, 0],
        [5, 1],
        [14, 0],
      ],
      [18, 18],
    ],
    [
      'its longest stop, when none is long',
      [
        [3, 1],
        [0.5, 0],
        [3, 1],
        [1, 0],
        [7, 1],
      ],
      [22, 25],
    ],
    ['12 hours, when it has no stop', [[15, 1]], [43, 11]],
  ])('is split at %s', async (_name, stages, expectedDistancesKm) => {
    const { walks } = await readPoints(buildStages(stages));

    expect(walks.map(({ walk }) => Math.round(walk.distanceM / 1000))).toEqual(
      expectedDistancesKm,
    );
    for (const { walk } of walks) {
      expect(walk.endedAtMs - walk.startedAtMs).toBeLessThanOrEqual(
        12 * millisecondsInHour,
      );
    }
  });
});

test.each([
  ['Camino, day 3', 'Camino, day 3'],
  ['ACTIVE LOG #2', null],
  ['2019-05-01 06:31:11', null],
  ['20250712_194946.gpx', null],
  ['a'.repeat(100), 'a'.repeat(80)],
])('turns the name %j into the focus %j', async (name, expectedFocus) => {
  const { walks } = await readPoints(buildGpxPoints(), name);

  expect(walks[0].walk.focus).toBe(expectedFocus);
});

test.each([
  [
    'Turas',
    { note: 'High tide', markers: [{ text: 'The harbour', isAnswered: true }] },
  ],
  ['Tracker', { note: null, markers: [] }],
])(
  'takes a note and markers only from a data export: %s',
  async (creator, expectedTexts) => {
    const waypoint =
      '<wpt lat="53.27" lon="-9.05"><time>2026-06-01T08:01:00Z</time><name>Answered prayer</name><desc>The harbour</desc></wpt>';
    const track = buildGpxTrack().replace(
      '</name>',
      '</name><desc>High tide</desc>',
    );

    const { walks } = await readGpx(buildGpx(waypoint + track, creator));

    expect(walks[0].walk).toMatchObject(expectedTexts);
  },
);

test('stops once its signal is aborted', async () => {
  const controller = new AbortController();

  const reading = readGpxWalks(buildGpxFile(), {
    clock: createFakeClock(),
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(reading).rejects.toThrow(CancellationError);
});
