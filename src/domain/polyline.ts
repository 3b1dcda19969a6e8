import { decode, encode } from '@googlemaps/polyline-codec';
import type { Coordinate } from '../types/geo';

const PRECISION = 6;
const SCALE = 10 ** PRECISION;

/** Rounds to the polyline precision, so that the result survives encoding unchanged. */
export function roundCoordinate({
  latitude,
  longitude,
}: Coordinate): Coordinate {
  return {
    latitude: Math.round(latitude * SCALE) / SCALE,
    longitude: Math.round(longitude * SCALE) / SCALE,
  };
}

export function encodePolyline(path: readonly Coordinate[]): string {
  return encode(
    path.map(({ latitude, longitude }) => [latitude, longitude]),
    PRECISION,
  );
}

export function decodePolyline(polyline: string): Coordinate[] {
  // On Hermes, destructuring each pair would cost more than decoding it.
  return decode(polyline, PRECISION).map(pair => ({
    latitude: pair[0],
    longitude: pair[1],
  }));
}
