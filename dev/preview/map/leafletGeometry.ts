import L from 'leaflet';
import { getLongitudeSpan, wrapLongitude } from '../../../src/domain/geometry';
import type { MapCamera, MapPadding } from '../../../src/services/map';
import type { Bounds, Coordinate } from '../../../src/types/geo';

const FIT_MARGIN_PX = 24;
const MAX_FIT_ZOOM = 17;

export function convertToLatLng({ latitude, longitude }: Coordinate): L.LatLng {
  return L.latLng(latitude, longitude);
}

export function moveCamera(
  map: L.Map,
  camera: MapCamera,
  { top, bottom }: MapPadding,
): void {
  if (camera.type === 'center') {
    const center = map
      .project(convertToLatLng(camera.center), camera.zoom)
      .add([0, (bottom - top) / 2]);
    map.setView(map.unproject(center, camera.zoom), camera.zoom, {
      animate: false,
    });
    return;
  }
  const { west, south, north } = camera.bounds;
  const east = west + getLongitudeSpan(camera.bounds);
  map.fitBounds(L.latLngBounds([south, west], [north, east]), {
    paddingTopLeft: [FIT_MARGIN_PX, top + FIT_MARGIN_PX],
    paddingBottomRight: [FIT_MARGIN_PX, bottom + FIT_MARGIN_PX],
    maxZoom: MAX_FIT_ZOOM,
    animate: false,
  });
}

/** Reduces `padding` that leaves no room for the camera, as large text can on a small phone. */
export function clampPadding(
  map: L.Map,
  { top, bottom }: MapPadding,
): MapPadding {
  const maxPaddingPx = Math.max(1, map.getSize().y - 4 * FIT_MARGIN_PX);
  const scale = Math.min(1, maxPaddingPx / (top + bottom));
  return { top: top * scale, bottom: bottom * scale };
}

export function getVisibleBounds(map: L.Map, padding: MapPadding): Bounds {
  const { x: width, y: height } = map.getSize();
  const northWest = map.containerPointToLatLng([0, padding.top]);
  const southEast = map.containerPointToLatLng([
    width,
    height - padding.bottom,
  ]);
  return {
    west: wrapLongitude(northWest.lng),
    south: southEast.lat,
    east: wrapLongitude(southEast.lng),
    north: northWest.lat,
  };
}
