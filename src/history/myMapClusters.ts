import { getBoundsCenter, wrapLongitude } from '../domain/geometry';
import { getMetersPerDegree, measureViewport } from '../domain/mapLayout';
import type { MapPin } from '../services/map';
import type { Bounds } from '../types/geo';
import type { PrayerMarker, SavedWalk } from '../types/walk';
import type { TimeSlicer } from '../utils/TimeSlicer';
import { createMarkerPin } from './walkShapes';

/** Pins are at least this fraction of the viewport's longer side apart: about a finger's width. */
const PIN_SPACING_FRACTION = 1 / 11;
/** Keeps a viewport of no size, as around a single marker, from giving no spacing. */
const MIN_PIN_SPACING_M = 3;
/** The markers of a cell share a cluster, so that only its first marker searches for one. */
const CELLS_PER_SPACING = 2;
const ROW_KEY_STEP = 1000;

const { abs, floor, hypot, max } = Math;

export interface WalkMarker {
  walk: SavedWalk;
  marker: PrayerMarker;
}

/** Markers that share a pin, newest walk first. The pin is at the first one. */
export type MarkerCluster = readonly WalkMarker[];

/** Puts each marker in `viewport` into exactly one cluster. */
export async function clusterMarkers(
  walks: readonly SavedWalk[],
  viewport: Bounds,
  slicer: TimeSlicer,
): Promise<MarkerCluster[]> {
  const { widthM, heightM } = measureViewport(viewport);
  const spacingM = max(
    MIN_PIN_SPACING_M,
    max(widthM, heightM) * PIN_SPACING_FRACTION,
  );
  const cellSizeM = spacingM / CELLS_PER_SPACING;
  const center = getBoundsCenter(viewport);
  const metersPerDegree = getMetersPerDegree(center);
  const clusters: { x: number; y: number; members: WalkMarker[] }[] = [];
  const membersByCell = new Map<number, WalkMarker[]>();

  function findOrCreateCluster(x: number, y: number): WalkMarker[] {
    let cluster = clusters.find(
      other => hypot(other.x - x, other.y - y) < spacingM,
    );
    if (!cluster) {
      cluster = { x, y, members: [] };
      clusters.push(cluster);
    }
    return cluster.members;
  }

  function addMarker(walk: SavedWalk, marker: PrayerMarker): void {
    const x =
      wrapLongitude(marker.longitude - center.longitude) * metersPerDegree.x;
    const y = (marker.latitude - center.latitude) * metersPerDegree.y;
    if (abs(x) <= widthM / 2 + cellSizeM && abs(y) <= heightM / 2 + cellSizeM) {
      const key = floor(y / cellSizeM) * ROW_KEY_STEP + floor(x / cellSizeM);
      const members = membersByCell.get(key) ?? findOrCreateCluster(x, y);
      membersByCell.set(key, members);
      members.push({ walk, marker });
    }
  }

  await slicer.forEach(walks, walk =>
    walk.markers.forEach(marker => addMarker(walk, marker)),
  );
  return clusters.map(({ members }) => members);
}

export function createClusterPin(cluster: MarkerCluster): MapPin {
  const pin = createMarkerPin(cluster[0].marker);
  return cluster.length === 1
    ? pin
    : { ...pin, variant: 'prayer', count: cluster.length };
}
