import { decode, Parser, type GetAttributes } from 'saxen';
import type { Coordinate } from '../types/geo';
import { GpxFileError } from './GpxFileError';
import { parseGpxTime } from './parseGpxTime';
import type { FileRefusal, GpxDocument, GpxPoint, GpxTrack } from './types';

/** saxen scans an incomplete tag or text again for each chunk, so its length is limited. */
const MAX_TOKEN_LENGTH = 256 * 1024;

const REFUSALS_BY_ROOT = new Map<string, FileRefusal>([
  ['TrainingCenterDatabase', 'tcx'],
  ['kml', 'kml'],
]);

/** The elements that are read, by parent. Any other is skipped with all that it contains. */
const CHILD_NAMES = new Map([
  ['gpx', ['trk', 'rte', 'wpt']],
  ['trk', ['trkseg', 'name', 'desc']],
  ['trkseg', ['trkpt']],
  ['trkpt', ['time']],
  ['wpt', ['time', 'name', 'desc']],
]);

type PointTexts = Partial<Record<'time' | 'name' | 'desc', string>>;

function decodeText(text: string): string {
  // saxen truncates a reference above U+FFFF, such as an emoji's.
  return decode(
    text.replace(/&#(x[\da-f]{5}|[1-9]\d{4,5});/gi, (_, code) =>
      String.fromCodePoint(Number(`0${code}`)),
    ),
  );
}

function parseCoordinate(getAttributes: GetAttributes): Coordinate | null {
  const { lat, lon } = getAttributes() || {};
  const latitude = Number(lat || NaN);
  const longitude = Number(lon || NaN);
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180
    ? { latitude, longitude }
    : null;
}

function createTrack(name: string | null): GpxTrack {
  return {
    name,
    description: null,
    points: [],
    untimedPointCount: 0,
    repeatedTimeCount: 0,
    invalidPointCount: 0,
  };
}

/** Reads GPX 1.0 and 1.1 in chunks. Namespace prefixes are ignored, and no declared entity is expanded. */
export class GpxParser {
  private readonly document: GpxDocument = {
    creator: null,
    tracks: [],
    waypoints: [],
    hasRoute: false,
  };
  private readonly parser = new Parser()
    .on('openTag', (name, getAttributes) => this.openTag(name, getAttributes))
    .on('closeTag', () => this.closeTag())
    .on('text', text => this.appendText(text, { isEscaped: true }))
    .on('cdata', text => this.appendText(text, { isEscaped: false }));
  private readonly openNames: string[] = [];
  private skippedDepth = 0;
  private hasRoot = false;
  private lengthSinceLastTag = 0;
  /** Null outside the elements whose text is read. */
  private text: string | null = null;
  private track = createTrack(null);
  private segmentIndex = 0;
  private coordinate: Coordinate | null = null;
  private pointTexts: PointTexts = {};

  /** @throws GpxFileError */
  writeChunk(xml: string): void {
    this.lengthSinceLastTag += xml.length;
    this.runParser(() => this.parser.write(xml));
    if (this.lengthSinceLastTag > MAX_TOKEN_LENGTH) {
      throw this.createSyntaxError();
    }
  }

  /** @throws GpxFileError */
  finishDocument(): GpxDocument {
    this.runParser(() => this.parser.end());
    if (!this.hasRoot) {
      throw this.createSyntaxError();
    }
    return this.document;
  }

  private runParser(parse: () => void): void {
    try {
      parse();
    } catch (error) {
      throw error instanceof GpxFileError ? error : this.createSyntaxError();
    }
  }

  private createSyntaxError(): GpxFileError {
    return new GpxFileError(this.hasRoot ? 'malformed' : 'notGpx');
  }

  private openTag(qualifiedName: string, getAttributes: GetAttributes): void {
    this.lengthSinceLastTag = 0;
    if (this.skippedDepth > 0) {
      this.skippedDepth++;
      return;
    }
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    const parentName = this.openNames.at(-1);
    if (parentName === undefined && name !== 'gpx') {
      throw new GpxFileError(REFUSALS_BY_ROOT.get(name) ?? 'notGpx');
    }
    if (parentName && !CHILD_NAMES.get(parentName)?.includes(name)) {
      this.skippedDepth = 1;
      return;
    }
    this.openNames.push(name);
    this.startElement(name, getAttributes);
  }

  private closeTag(): void {
    if (this.skippedDepth > 0) {
      this.skippedDepth--;
    } else {
      this.endElement(this.openNames.pop(), this.text ?? '');
      this.text = null;
    }
  }

  private appendText(
    text: string,
    { isEscaped }: { isEscaped: boolean },
  ): void {
    if (this.text !== null) {
      this.text += isEscaped && text.includes('&') ? decodeText(text) : text;
    }
  }

  private startElement(name: string, getAttributes: GetAttributes): void {
    switch (name) {
      case 'trkpt':
      case 'wpt':
        this.coordinate = parseCoordinate(getAttributes);
        this.pointTexts = {};
        break;
      case 'trkseg':
        this.segmentIndex++;
        break;
      case 'trk':
        this.startTrack(null);
        break;
      case 'rte':
        this.document.hasRoute = true;
        break;
      case 'gpx':
        this.hasRoot = true;
        this.document.creator = (getAttributes() || {}).creator ?? null;
        break;
      default:
        this.text = '';
    }
  }

  private endElement(name: string | undefined, text: string): void {
    switch (name) {
      case 'trkpt':
        this.endTrackPoint();
        break;
      case 'wpt':
        this.endWaypoint();
        break;
      case 'time':
      case 'name':
      case 'desc':
        if (this.openNames.at(-1) === 'trk') {
          this.track[name === 'name' ? 'name' : 'description'] = text;
        } else {
          this.pointTexts[name] = text;
        }
    }
  }

  private startTrack(name: string | null): void {
    this.track = createTrack(name);
    this.document.tracks.push(this.track);
  }

  private endTrackPoint(): void {
    const { coordinate, segmentIndex, track } = this;
    const timeMs = parseGpxTime(this.pointTexts.time ?? '');
    if (!coordinate) {
      track.invalidPointCount++;
    } else if (timeMs === null) {
      track.untimedPointCount++;
    } else {
      const { latitude, longitude } = coordinate;
      this.addTrackPoint({ latitude, longitude, timeMs, segmentIndex });
    }
  }

  private addTrackPoint(point: GpxPoint): void {
    const { points, name } = this.track;
    const lastPoint = points.at(-1);
    if (!lastPoint || point.timeMs > lastPoint.timeMs) {
      points.push(point);
    } else if (point.timeMs === lastPoint.timeMs) {
      this.track.repeatedTimeCount++;
    } else if (point.segmentIndex !== lastPoint.segmentIndex) {
      // A segment that goes back in time is another recording.
      this.startTrack(name);
      this.track.points.push(point);
    } else if (point.timeMs > (points.at(-2)?.timeMs ?? 0)) {
      // One time that is far ahead must not exclude all the points after it.
      points[points.length - 1] = point;
    }
  }

  private endWaypoint(): void {
    const { time = '', name = null, desc = null } = this.pointTexts;
    const timeMs = parseGpxTime(time);
    if (this.coordinate && timeMs !== null) {
      this.document.waypoints.push({
        ...this.coordinate,
        timeMs,
        name,
        description: desc,
      });
    }
  }
}
