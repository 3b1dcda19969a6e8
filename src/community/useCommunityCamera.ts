import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { calculateDefaultBounds, createTownCamera } from './mapCamera';
import { findCachedRoutes } from './routeCache';
import { useRuntime } from '../context/RuntimeContext';
import { decodePolyline } from '../domain/polyline';
import type { MapCamera } from '../services/map';
import type { Coordinate } from '../types/geo';
import { useStoreSelector } from '../hooks/useStore';

interface CommunityCamera {
  camera: MapCamera;
  /** Stops a newly saved or downloaded walk from moving the map. */
  freezeCamera(): void;
  resetCamera(): void;
}

/** Follows the latest walk until the user pans or `townCenter` changes. */
export function useCommunityCamera(
  townCenter: Coordinate | undefined,
): CommunityCamera {
  const { services, walkHistory } = useRuntime();
  const queryClient = useQueryClient();
  const latestOutline = useStoreSelector(
    walkHistory,
    ({ walks }) => walks.find(walk => walk.outline.length > 0)?.outline,
  );
  const defaultCamera = useMemo<MapCamera>(
    () => ({
      type: 'bounds',
      bounds: calculateDefaultBounds(
        latestOutline?.flatMap(decodePolyline) ?? [],
      ),
    }),
    [latestOutline],
  );
  const [fixedCamera, setFixedCamera] = useState<MapCamera | null>(() => {
    // Offline, the default viewport may have no stored routes.
    const bounds = findCachedRoutes(queryClient, null)?.data.bounds;
    return bounds && !services.isOnline.getState()
      ? { type: 'bounds', bounds }
      : null;
  });
  const camera = fixedCamera ?? defaultCamera;

  useEffect(() => {
    if (townCenter) {
      setFixedCamera(createTownCamera(townCenter));
    }
  }, [townCenter]);

  return {
    camera,
    freezeCamera: () => setFixedCamera(camera),
    // The map moves only for a new object.
    resetCamera: () => setFixedCamera({ ...defaultCamera }),
  };
}
