import type { Bounds } from '../types/geo';

export const IRELAND_BOUNDS: Bounds = {
  west: -10.65,
  south: 51.35,
  east: -5.25,
  north: 55.48,
};
