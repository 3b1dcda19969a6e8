import type { Town } from '../api/generated';
import irelandOutline from '../assets/ireland-outline.json';
import { IRELAND_BOUNDS } from '../config/irelandBounds';
import { calculateOffset, getBoundsCenter } from '../domain/geometry';

// SVG coordinates are kilometres east and south of the island's centre.
const ORIGIN = getBoundsCenter(IRELAND_BOUNDS);
const NORTH_EAST_OFFSET = calculateOffset(ORIGIN, {
  latitude: IRELAND_BOUNDS.north,
  longitude: IRELAND_BOUNDS.east,
});

export const ISLAND_WIDTH_KM = (2 * NORTH_EAST_OFFSET.x) / 1000;
export const ISLAND_HEIGHT_KM = (2 * NORTH_EAST_OFFSET.y) / 1000;
export const ISLAND_VIEW_BOX = [
  -ISLAND_WIDTH_KM / 2,
  -ISLAND_HEIGHT_KM / 2,
  ISLAND_WIDTH_KM,
  ISLAND_HEIGHT_KM,
].join(' ');

function formatPoint(longitude: number, latitude: number): string {
  const { x, y } = calculateOffset(ORIGIN, { latitude, longitude });
  return `${(x / 1000).toFixed(1)} ${(-y / 1000).toFixed(1)}`;
}

export function buildCoastlinePath(): string {
  return irelandOutline
    .map(ring => ring.map(([lng, lat]) => formatPoint(lng, lat)))
    .map(points => `M${points.join('L')}Z`)
    .join('');
}

/** Each town is a very short line, which a round line cap draws as a dot. */
export function buildTownsPath(towns: readonly Town[]): string {
  return towns.map(town => `M${formatPoint(town.lng, town.lat)}h.01`).join('');
}
