import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { formatTimestamp } from '../api/walkConversion';
import { decodePolyline } from '../domain/polyline';
import type { OutgoingFile } from '../services/files';
import type { TrackSegment, WalkDetails } from '../types/walk';
import { TimeSlicer } from '../utils/TimeSlicer';
import { DEFAULT_TRACK_NAME, GPX_MIME_TYPE, TURAS_CREATOR } from './gpxFormat';

/** A multiple of 3, so that only the last chunk's base64 is padded. */
const BASE64_CHUNK_BYTES = 48 * 1024;

// eslint-disable-next-line no-control-regex
const NON_XML_CHARACTERS = /[\0-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g;

function escapeXmlText(text: string): string {
  return text
    .replace(NON_XML_CHARACTERS, '')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}

/** Each polyline is a `trkseg`, so that no reader counts the distance between two. */
async function writeGpx(
  track: readonly TrackSegment[],
  name: string,
  slicer: TimeSlicer,
): Promise<string> {
  const lines = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<gpx version="1.1" creator="${TURAS_CREATOR}" xmlns="http://www.topografix.com/GPX/1/1">`,
    `<trk><name>${escapeXmlText(name)}</name><type>walking</type>`,
  ];
  for (const { startedAtMs, polylines, timeOffsetsS } of track) {
    for (const [polylineIndex, polyline] of polylines.entries()) {
      const offsetsS = timeOffsetsS?.[polylineIndex];
      lines.push('<trkseg>');
      await slicer.forEach(decodePolyline(polyline), (point, index) => {
        const time = offsetsS
          ? `<time>${formatTimestamp(startedAtMs + 1000 * offsetsS[index])}</time>`
          : '';
        lines.push(
          `<trkpt lat="${point.latitude.toFixed(6)}" lon="${point.longitude.toFixed(6)}">${time}</trkpt>`,
        );
      });
      lines.push('</trkseg>');
    }
  }
  lines.push('</trk>', '</gpx>', '');
  return lines.join('\n');
}

export function formatFileName(
  { localDate }: Pick<WalkDetails, 'localDate'>,
  extension: string,
): string {
  return `prayer-walk-${localDate}.${extension}`;
}

/** The file holds the track, its times and `focus`, and no note or markers. */
export async function createGpxFile(
  walk: Pick<WalkDetails, 'localDate' | 'focus'>,
  track: readonly TrackSegment[],
): Promise<OutgoingFile> {
  const slicer = new TimeSlicer();
  const gpx = await writeGpx(track, walk.focus ?? DEFAULT_TRACK_NAME, slicer);
  const bytes = utf8fromStringLoose(gpx);
  let base64 = '';
  for (let start = 0; start < bytes.length; start += BASE64_CHUNK_BYTES) {
    await slicer.yieldIfDue();
    base64 += toBase64(bytes.subarray(start, start + BASE64_CHUNK_BYTES));
  }
  return { name: formatFileName(walk, 'gpx'), mimeType: GPX_MIME_TYPE, base64 };
}
