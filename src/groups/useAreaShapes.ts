import { useMemo, useState } from 'react';
import { calculateDefaultBounds } from '../community/mapCamera';
import type { MapCamera, MapLine, MapPin } from '../services/map';
import type { Coordinate } from '../types/geo';
import { createBoundary, MIN_CORNER_COUNT, type Area } from './area';

function createAreaCamera(area: Area): MapCamera {
  const boundary = createBoundary(area);
  const points =
    boundary.length < MIN_CORNER_COUNT
      ? createBoundary({ ...area, shape: 'circle' })
      : boundary;
  return { type: 'bounds', bounds: calculateDefaultBounds(points, 0) };
}

interface AreaShapes {
  camera: MapCamera;
  boundary: Coordinate[];
  pins: MapPin[];
  /** Joins the first two corners, which make no polygon. */
  topLines: MapLine[];
  /** The camera moves only through this, so that it stays still while corners are tapped. */
  frameArea(area: Area): void;
}

export function useAreaShapes(area: Area): AreaShapes {
  const [camera, setCamera] = useState(() => createAreaCamera(area));
  const shapes = useMemo(() => {
    const corners = area.shape === 'polygon' ? area.corners : [];
    const pins = corners.map<MapPin>((coordinate, index) => ({
      id: `corner/${index}`,
      variant: index === corners.length - 1 ? 'end' : 'start',
      coordinate,
    }));
    const topLines: MapLine[] =
      corners.length === 2
        ? [{ id: 'corners', variant: 'route', coordinates: corners }]
        : [];
    return { boundary: createBoundary(area), pins, topLines };
  }, [area]);

  return {
    ...shapes,
    camera,
    frameArea: nextArea => setCamera(createAreaCamera(nextArea)),
  };
}
