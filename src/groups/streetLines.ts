import { calculateBounds, doBoundsIntersect } from '../domain/geometry';
import type { MapLine } from '../services/map';
import type { Bounds, Coordinate } from '../types/geo';
import { TimeSlicer } from '../utils/TimeSlicer';
import { joinSections, type Section } from './joinSections';

export interface StreetPath {
  coordinates: Coordinate[];
  bounds: Bounds;
}

export type StreetLine = MapLine & StreetPath;

export async function createStreetPaths(
  sections: readonly Section[],
  slicer: TimeSlicer,
): Promise<StreetPath[]> {
  const paths: StreetPath[] = [];
  await slicer.forEach(await joinSections(sections, slicer), coordinates => {
    paths.push({ coordinates, bounds: calculateBounds(coordinates) });
  });
  return paths;
}

export function createStreetLines(
  paths: readonly StreetPath[],
  variant: MapLine['variant'],
): StreetLine[] {
  return paths.map((path, index) => ({
    ...path,
    id: `streets/${variant}/${index}`,
    variant,
  }));
}

/** A map reports only the part between its controls, and also shows streets above and below. */
function extendVertically(viewport: Bounds): Bounds {
  const marginDegrees = (viewport.north - viewport.south) / 2;
  return {
    ...viewport,
    south: viewport.south - marginDegrees,
    north: viewport.north + marginDegrees,
  };
}

/** Returns at most `maxCount` of `lines`. Those outside `viewport` are dropped first, and then the shortest. */
export function limitStreetLines(
  lines: readonly StreetLine[],
  viewport: Bounds,
  maxCount: number,
): readonly StreetLine[] {
  if (lines.length <= maxCount) {
    return lines;
  }
  const bounds = extendVertically(viewport);
  return lines
    .filter(line => doBoundsIntersect(line.bounds, bounds))
    .sort(
      (first, second) => second.coordinates.length - first.coordinates.length,
    )
    .slice(0, Math.max(0, maxCount));
}
