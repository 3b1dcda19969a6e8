import L from 'leaflet';
import {
  useCallback,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import type { MapViewProps } from '../../../src/services/map';
import { MapContent } from './MapContent';
import 'leaflet/dist/leaflet.css';

const MAP_OPTIONS: L.MapOptions = {
  attributionControl: false,
  zoomControl: false,
  keyboard: false,
  // With inertia, where a test's drag ends depends on the machine's speed.
  inertia: false,
  trackResize: false,
  zoomSnap: 0,
  wheelPxPerZoomLevel: 30,
  minZoom: 3,
  maxZoom: 18,
};

/** A Leaflet map that makes no network request. */
export function PreviewMap(props: MapViewProps): ReactElement {
  const { accessibilityLabel, isInteractive = true } = props;
  const [map, setMap] = useState<L.Map | null>(null);

  const attachMap = useCallback((container: HTMLDivElement) => {
    const leafletMap = L.map(container, MAP_OPTIONS);
    const observer = new ResizeObserver(() => {
      // A screen behind another one has no size, and a camera cannot fit in it.
      if (container.clientHeight > 0) {
        leafletMap.invalidateSize();
        setMap(leafletMap);
      }
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      leafletMap.remove();
    };
  }, []);

  return (
    <div
      role="img"
      aria-label={accessibilityLabel}
      style={isInteractive ? fillStyle : staticStyle}
    >
      <div ref={attachMap} style={fillStyle} />
      {map && <MapContent {...props} map={map} />}
    </div>
  );
}

const fillStyle: CSSProperties = { position: 'absolute', inset: 0, zIndex: 0 };
const staticStyle: CSSProperties = { ...fillStyle, pointerEvents: 'none' };
