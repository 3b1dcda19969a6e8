export interface Coordinate {
  latitude: number;
  longitude: number;
}

/** `west > east` means that the box crosses the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** A position on a plane. */
export interface Point {
  x: number;
  y: number;
}
