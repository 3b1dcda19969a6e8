import { calculateBounds, doBoundsIntersect } from '../domain/geometry';
import type { MapLine } from '../services/map';
import type { Bounds } from '../types/geo';
import type { TimeSlicer } from '../utils/TimeSlicer';
import { joinSections, type Section } from './joinSections';

export interface StreetLine extends MapLine {
  bounds: Bounds;
}

/** Returns the lines with the most points first. */
export async function createStreetLines(
  sections: readonly Section[],
  variant: MapLine['variant'],
  slicer: TimeSlicer,
): Promise<StreetLine[]> {
  const paths = await joinSections(sections, slicer);
  paths.sort((first, second) => second.length - first.length);
  const lines: StreetLine[] = [];
  await slicer.forEach(paths, (coordinates, index) => {
    const bounds = calculateBounds(coordinates);
    lines.push({
      id: `streets/${variant}/${index}`,
      variant,
      coordinates,
      bounds,
    });
  });
  return lines;
}

/**
 * Returns at most `maxCount` of `lines`. Those outside `viewport` are dropped first, and then
 * the shortest. A map also shows streets under its controls, so `viewport` is extended there.
 */
export function limitStreetLines(
  lines: readonly StreetLine[],
  viewport: Bounds | null,
  maxCount: number,
): readonly StreetLine[] {
  if (lines.length <= maxCount) {
    return lines;
  }
  const bounds = viewport && {
    ...viewport,
    south: viewport.south - (viewport.north - viewport.south) / 2,
    north: viewport.north + (viewport.north - viewport.south) / 2,
  };
  return lines
    .filter(line => !bounds || doBoundsIntersect(line.bounds, bounds))
    .sort(
      (first, second) => second.coordinates.length - first.coordinates.length,
    )
    .slice(0, Math.max(0, maxCount));
}
