import { getLongitudeSpan, wrapLongitude } from '../../domain/geometry';
import type { MapCamera } from '../../services/map';
import type { Bounds, Coordinate, Point } from '../../types/geo';

/** The width of the world at zoom 0 in Google's Web Mercator, in points. */
const WORLD_SIZE = 256;
const FIT_MARGIN = 28;
const MAX_FIT_ZOOM = 17;
const MAX_LATITUDE = 85;

const MIN_ZOOM = 2;
const MAX_ZOOM = 20;

export interface Size {
  width: number;
  height: number;
}

/** `center` is shown in the middle of the area inside the padding. */
export interface CameraPosition {
  center: Coordinate;
  zoom: number;
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Returns the distance south of the equator, as a fraction of the world's width. */
function projectLatitude(latitude: number): number {
  const degrees = clampValue(latitude, -MAX_LATITUDE, MAX_LATITUDE);
  return -Math.asinh(Math.tan((degrees * Math.PI) / 180)) / (2 * Math.PI);
}

function unprojectLatitude(y: number): number {
  return (Math.atan(Math.sinh(-2 * Math.PI * y)) * 180) / Math.PI;
}

/** Returns the offset of `coordinate` from the camera's centre, in points. */
export function projectCoordinate(
  coordinate: Coordinate,
  { center, zoom }: CameraPosition,
): Point {
  const worldSize = WORLD_SIZE * 2 ** zoom;
  const x = wrapLongitude(coordinate.longitude - center.longitude) / 360;
  const y =
    projectLatitude(coordinate.latitude) - projectLatitude(center.latitude);
  return { x: x * worldSize, y: y * worldSize };
}

/** The inverse of `projectCoordinate`. */
export function unprojectPoint(
  { x, y }: Point,
  { center, zoom }: CameraPosition,
): Coordinate {
  const worldSize = WORLD_SIZE * 2 ** zoom;
  return {
    latitude: unprojectLatitude(
      projectLatitude(center.latitude) + y / worldSize,
    ),
    longitude: wrapLongitude(center.longitude + (x / worldSize) * 360),
  };
}

export function scaleCamera(
  { center, zoom }: CameraPosition,
  scale: number,
): CameraPosition {
  return {
    center,
    zoom: clampValue(zoom + Math.log2(scale), MIN_ZOOM, MAX_ZOOM),
  };
}

/** Fits bounds here, because `fitToCoordinates` on Android throws before layout. */
export function resolveCamera(
  camera: MapCamera,
  visibleSize: Size,
): CameraPosition {
  if (camera.type === 'center') {
    return { center: camera.center, zoom: camera.zoom };
  }
  const longitudeSpan = getLongitudeSpan(camera.bounds);
  const top = projectLatitude(camera.bounds.north);
  const bottom = projectLatitude(camera.bounds.south);
  const worldSize = Math.min(
    Math.max(1, visibleSize.width - 2 * FIT_MARGIN) / (longitudeSpan / 360),
    Math.max(1, visibleSize.height - 2 * FIT_MARGIN) / (bottom - top),
  );
  return {
    center: {
      latitude: unprojectLatitude((top + bottom) / 2),
      longitude: wrapLongitude(camera.bounds.west + longitudeSpan / 2),
    },
    zoom: clampValue(Math.log2(worldSize / WORLD_SIZE), MIN_ZOOM, MAX_FIT_ZOOM),
  };
}

export function calculateVisibleBounds(
  position: CameraPosition,
  { width, height }: Size,
): Bounds {
  const northWest = unprojectPoint({ x: -width / 2, y: -height / 2 }, position);
  const southEast = unprojectPoint({ x: width / 2, y: height / 2 }, position);
  return {
    west: northWest.longitude,
    north: northWest.latitude,
    east: southEast.longitude,
    south: southEast.latitude,
  };
}
