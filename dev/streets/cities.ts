import type { Coordinate } from '../../src/types/geo';

export const BELFAST: Coordinate = { latitude: 54.5815, longitude: -5.925 };
export const DUBLIN: Coordinate = { latitude: 53.334, longitude: -6.28 };
export const GALWAY: Coordinate = { latitude: 53.284, longitude: -9.06 };
export const CORK: Coordinate = { latitude: 51.895, longitude: -8.485 };
