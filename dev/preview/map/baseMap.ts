import L from 'leaflet';
import type { Colors } from '../../../src/styles/theme';
import type { Unsubscribe } from '../../../src/utils/store';
import { COASTLINE_RINGS } from '../../streets/coastline';
import { getDistricts, type District } from '../../streets/districts';
import type { Point } from '../../streets/plane';
import { convertToPath, convertToPoint } from '../../streets/projection';
import { convertToLatLng } from './leafletGeometry';

const MIN_DISTRICT_ZOOM = 11.5;
const MIN_STREET_ZOOM = 13;
const IRELAND_BOUNDS = L.latLngBounds([51, -11.5], [55.6, -5.3]);
const WORLD_RING: L.LatLngTuple[] = [
  [-85, -180],
  [85, -180],
  [85, 180],
  [-85, 180],
];
const SEA_RINGS = [
  WORLD_RING,
  ...COASTLINE_RINGS.map(ring => ring.map(([lng, lat]) => L.latLng(lat, lng))),
];

const curveCache = new WeakMap<Point[], L.LatLng[]>();

function getCurve(points: Point[]): L.LatLng[] {
  const isPolygon = points.length > 2;
  const curve =
    curveCache.get(points) ??
    convertToPath(isPolygon ? [...points, points[0]] : points).map(
      convertToLatLng,
    );
  curveCache.set(points, curve);
  return curve;
}

function getVisibleDistricts(map: L.Map): District[] {
  if (map.getZoom() < MIN_DISTRICT_ZOOM) {
    return [];
  }
  const bounds = map.getBounds().pad(0.3);
  const corners = [
    bounds.getNorthWest(),
    bounds.getNorthEast(),
    bounds.getSouthEast(),
    bounds.getSouthWest(),
  ];
  return getDistricts(
    corners.map(({ lat, lng }) =>
      convertToPoint({ latitude: lat, longitude: lng }),
    ),
  );
}

/** Draws Ireland's coast and the generated streets. Away from Ireland, everything is land. */
export function addBaseMap(map: L.Map, colors: Colors): Unsubscribe {
  const renderer = L.svg({ pane: 'tilePane', padding: 0.3 });
  const options = { renderer, interactive: false, smoothFactor: 0.8 };
  const createArea = (fillColor: string): L.Polygon =>
    L.polygon([], { ...options, fillColor, fillOpacity: 1, stroke: false });
  const parks = createArea(colors.mapPark);
  const rivers = createArea(colors.mapWater);
  const streets = L.polyline([], { ...options, color: colors.mapRoad });
  const mainRoads = L.polyline([], { ...options, color: colors.mapRoad });
  const sea = createArea(colors.mapWater);
  const layers = L.layerGroup([parks, rivers, streets, mainRoads, sea]);

  function updateLayers(): void {
    const districts = getVisibleDistricts(map);
    const getCurves = (
      feature: Exclude<keyof District, 'column' | 'row'>,
    ): L.LatLng[][] =>
      districts.flatMap(district => district[feature].map(getCurve));
    const streetWidthPx = 3.2 * 1.7 ** (map.getZoom() - 15);

    parks.setLatLngs(getCurves('parks').map(ring => [ring]));
    rivers.setLatLngs(getCurves('rivers').map(ring => [ring]));
    streets
      .setLatLngs(map.getZoom() < MIN_STREET_ZOOM ? [] : getCurves('streets'))
      .setStyle({ weight: streetWidthPx });
    mainRoads
      .setLatLngs(getCurves('mainRoads'))
      .setStyle({ weight: 2 * streetWidthPx });
    sea.setLatLngs(map.getBounds().intersects(IRELAND_BOUNDS) ? SEA_RINGS : []);
  }

  map.getContainer().style.background = colors.mapLand;
  updateLayers();
  layers.addTo(map);
  map.on('moveend', updateLayers);
  return () => {
    map.off('moveend', updateLayers);
    layers.remove();
    renderer.remove();
  };
}
