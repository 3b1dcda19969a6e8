import { polygonContains } from 'd3-polygon';
import irelandOutline from '../../src/assets/ireland-outline.json';
import type { Coordinate } from '../../src/types/geo';

export const COASTLINE_RINGS = irelandOutline as [lng: number, lat: number][][];

export function isInIreland({ latitude, longitude }: Coordinate): boolean {
  return COASTLINE_RINGS.some(ring =>
    polygonContains(ring, [longitude, latitude]),
  );
}
