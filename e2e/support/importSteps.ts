import {
  createSampleWalk,
  type SampleWalkOptions,
} from '../../dev/seed/sampleWalk';
import { getCoordinateAtDistance } from '../../dev/streets/samplePath';
import { encodePolyline } from '../../src/domain/polyline';
import { decodeTrack } from '../../src/domain/track';
import { createGpxFile } from '../../src/gpx/writeGpx';
import { pressButton } from './controls';
import type { TestPhone } from './TestPhone';

/** Returns a sample walk as GPX, with a point each second as a tracker records it. */
export async function createSampleGpx(
  options: Partial<SampleWalkOptions> = {},
): Promise<Buffer> {
  const walk = createSampleWalk({
    startedAtMs: Date.UTC(2026, 5, 1, 8),
    ...options,
  });
  const [path] = decodeTrack(walk.track);
  const offsetsS = Array.from(
    { length: walk.movingSeconds + 1 },
    (_, second) => second,
  );
  const points = offsetsS.map(second =>
    getCoordinateAtDistance(
      path,
      (walk.distanceM * second) / walk.movingSeconds,
    ),
  );
  const { base64 } = await createGpxFile(walk, [
    {
      ...walk.track[0],
      polylines: [encodePolyline(points)],
      timeOffsetsS: [offsetsS],
    },
  ]);
  return Buffer.from(base64, 'base64');
}

export async function chooseImportFiles(
  phone: TestPhone,
  contentsByName: Record<string, Buffer>,
): Promise<void> {
  const { page } = phone;
  await phone.openTab('History');
  await pressButton(page, 'Add or import a walk');
  await pressButton(page, /^Import GPX/);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose files');
  await (
    await fileChooser
  ).setFiles(
    Object.entries(contentsByName).map(([name, buffer]) => ({
      name,
      buffer,
      mimeType: 'application/octet-stream',
    })),
  );
}
