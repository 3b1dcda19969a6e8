import { createFakeClock, createMemoryFile } from '../../dev/standIns';
import { readGpxWalks } from '../../src/gpx/readGpxWalks';
import { generateLineFixes } from './walkBuilders';

/** Before the fake clock's time. */
export const GPX_START_MS = Date.parse('2026-06-01T08:00:00Z');

type FixOptions = Parameters<typeof generateLineFixes>[0];

/** Defaults to 840 m north in 10 minutes. */
export function buildGpxPoints(options: FixOptions = {}) {
  return generateLineFixes({
    startMs: GPX_START_MS,
    intervalSeconds: 5,
    ...options,
  })
    .map(
      ({ latitude, longitude, timeMs }) =>
        `<trkpt lat="${latitude.toFixed(7)}" lon="${longitude.toFixed(7)}"><time>${new Date(timeMs).toISOString()}</time></trkpt>\n`,
    )
    .join('');
}

export function buildGpxTrack(points = buildGpxPoints(), name = '') {
  return `<trk><name>${name}</name><trkseg>\n${points}</trkseg></trk>\n`;
}

export function buildGpx(body = buildGpxTrack(), creator = 'Tracker') {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" creator="${creator}">\n${body}</gpx>\n`;
}

export function buildGpxFile(
  content: string | Buffer = buildGpx(),
  name = 'walk.gpx',
) {
  return createMemoryFile(name, new Uint8Array(Buffer.from(content)));
}

export function readGpx(content: string | Buffer) {
  return readGpxWalks(buildGpxFile(content), { clock: createFakeClock() });
}
