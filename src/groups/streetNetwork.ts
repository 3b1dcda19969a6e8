import type { GroupGeometry } from '../api/generated';
import { calculatePathDistanceM } from '../domain/geometry';
import { getMetersPerDegree } from '../domain/mapLayout';
import { decodePolyline } from '../domain/polyline';
import type { Coordinate } from '../types/geo';
import { createSearchText } from '../utils/search';
import { TimeSlicer } from '../utils/TimeSlicer';
import { createSection, type Section } from './joinSections';

export interface StreetSection extends Section {
  /** The position among the sections of all streets. */
  index: number;
  lengthM: number;
}

export interface NetworkStreet {
  id: number;
  name: string;
  searchText: string;
  lengthM: number;
  sections: StreetSection[];
}

/** The decoded streets of an area, sorted by name. */
export interface StreetNetwork {
  /** Equal for equal networks. */
  key: string;
  streets: NetworkStreet[];
}

export function sumLengthsM(items: readonly { lengthM: number }[]): number {
  return items.reduce((sum, { lengthM }) => sum + lengthM, 0);
}

export async function decodeStreets(
  geometry: GroupGeometry,
  slicer: TimeSlicer,
): Promise<NetworkStreet[]> {
  const streets: NetworkStreet[] = [];
  let sectionCount = 0;
  await slicer.forEach(geometry.streets, street => {
    const points = decodePolyline(street.polyline);
    const sections = street.point_counts.map((pointCount, index) => ({
      ...createSection(points.splice(0, pointCount)),
      index: sectionCount + index,
      lengthM: street.lengths_m[index],
    }));
    sectionCount += sections.length;
    streets.push({
      id: street.street_id,
      name: street.name,
      searchText: createSearchText(street.name),
      lengthM: sumLengthsM(sections),
      sections,
    });
  });
  return streets;
}

export function findNearestStreet<Street extends NetworkStreet>(
  streets: readonly Street[],
  point: Coordinate,
  maxDistanceM: number,
): Street | undefined {
  const scale = getMetersPerDegree(point);
  let nearestStreet: Street | undefined;
  let minDistanceM = maxDistanceM;
  for (const street of streets) {
    for (const { path, lengthM } of street.sections) {
      const startDistanceM = Math.hypot(
        (path[0].longitude - point.longitude) * scale.x,
        (path[0].latitude - point.latitude) * scale.y,
      );
      // No point of a section is further from its start than its length.
      if (startDistanceM - lengthM < minDistanceM) {
        const distanceM = calculatePathDistanceM(path, point);
        if (distanceM < minDistanceM) {
          nearestStreet = street;
          minDistanceM = distanceM;
        }
      }
    }
  }
  return nearestStreet;
}
