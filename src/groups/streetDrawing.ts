import {
  calculateBounds,
  getBoundsCenter,
  listBoundsCorners,
  wrapLongitude,
} from '../domain/geometry';
import { getMetersPerDegree, measureViewport } from '../domain/mapLayout';
import type { Coordinate } from '../types/geo';
import { TimeSlicer } from '../utils/TimeSlicer';
import type { Section } from './joinSections';
import { isIncluded, type Street } from './streets';

/** The longer side. Points are rounded to whole units, which keeps a large group's paths short. */
const DRAWING_SIZE = 800;

/** SVG path data in a box of `width` by `height`. */
export interface StreetDrawing {
  width: number;
  height: number;
  networkPath: string;
  completedPath: string;
  metersPerUnit: number;
}

async function createPath(
  sections: readonly Section[],
  formatPoint: (coordinate: Coordinate) => string,
  slicer: TimeSlicer,
): Promise<string> {
  const commands: string[] = [];
  let previousPoint = '';
  await slicer.forEach(sections, ({ path }) =>
    path.forEach((coordinate, index) => {
      const point = formatPoint(coordinate);
      if (point !== previousPoint) {
        commands.push((index === 0 ? 'M' : 'L') + point);
        previousPoint = point;
      }
    }),
  );
  return commands.join('');
}

/** Returns null when no street is included. */
export async function createStreetDrawing(
  allStreets: readonly Street[],
  slicer: TimeSlicer,
): Promise<StreetDrawing | null> {
  const streets = allStreets.filter(isIncluded);
  const sections = streets.flatMap(street => street.sections);
  if (sections.length === 0) {
    return null;
  }
  const corners: Coordinate[] = [];
  await slicer.forEach(streets, street => {
    const points = street.sections.flatMap(({ path }) => path);
    corners.push(...listBoundsCorners(calculateBounds(points)));
  });
  const bounds = calculateBounds(corners);
  const { widthM, heightM } = measureViewport(bounds);
  const metersPerUnit = Math.max(widthM, heightM, 1) / DRAWING_SIZE;
  const scale = getMetersPerDegree(getBoundsCenter(bounds));

  function formatPoint({ latitude, longitude }: Coordinate): string {
    const x = wrapLongitude(longitude - bounds.west) * scale.x;
    const y = (bounds.north - latitude) * scale.y;
    return `${Math.round(x / metersPerUnit)} ${Math.round(y / metersPerUnit)}`;
  }

  return {
    width: widthM / metersPerUnit,
    height: heightM / metersPerUnit,
    metersPerUnit,
    networkPath: await createPath(sections, formatPoint, slicer),
    completedPath: await createPath(
      streets.flatMap(street => street.completedSections),
      formatPoint,
      slicer,
    ),
  };
}
