import { replayTrack } from '../../dev/replay/replayTrack';
import { getCoordinateAtDistance } from '../../dev/streets/samplePath';
import { applyOffset } from '../../src/domain/geometry';
import { createGpxFile } from '../../src/gpx/writeGpx';
import type { FinishedWalk } from '../../src/types/walk';
import { GPX_START_MS, readGpx } from '../support/gpxBuilders';
import {
  buildFinishedWalk,
  buildMarker,
  GALWAY,
} from '../support/walkBuilders';

async function exportWalk(walk: FinishedWalk) {
  const { base64 } = await createGpxFile(walk, walk.track);
  return Buffer.from(base64, 'base64').toString();
}

test('an exported walk imports again within 2%', async () => {
  // A right-angled turn every 60 m.
  const path = Array.from({ length: 90 }, (_, index) =>
    applyOffset(GALWAY, {
      x: 60 * Math.floor(index / 2),
      y: 60 * Math.ceil(index / 2),
    }),
  );
  const walk = await replayTrack(
    Array.from({ length: 3600 }, (_, second) => ({
      ...applyOffset(getCoordinateAtDistance(path, 1.4 * second), {
        x: 3 * Math.sin(second / 3),
        y: 3 * Math.cos(second / 7),
      }),
      timeMs: GPX_START_MS + 1000 * second,
      accuracyM: 8,
      speedMps: null,
    })),
  );

  const { walks } = await readGpx(
    await exportWalk({ ...walk, focus: '<Éire> & 🙏\x07' }),
  );

  expect(Math.abs(walks[0].walk.distanceM / walk.distanceM - 1)).toBeLessThan(
    0.02,
  );
  expect(walks[0].walk).toMatchObject({
    focus: '<Éire> & 🙏',
    startedAtMs: walk.startedAtMs,
    movingSeconds: walk.movingSeconds,
  });
});

test('gives no time to a point that was recorded without one', async () => {
  const gpx = await exportWalk(buildFinishedWalk());

  expect(gpx.match(/<trkpt/g)).toHaveLength(3);
  expect(gpx).not.toContain('<time>');
});

test('leaves out the note and the markers', async () => {
  const walk = buildFinishedWalk({
    note: 'private',
    markers: [buildMarker({ text: 'private' })],
  });

  expect(await exportWalk(walk)).not.toMatch(/private|<wpt/);
});
