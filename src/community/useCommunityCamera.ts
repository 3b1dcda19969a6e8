import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { calculateDefaultBounds } from './mapCamera';
import { findCachedRoutes } from './routeCache';
import { useRuntime } from '../context/RuntimeContext';
import { decodePolyline } from '../domain/polyline';
import type { MapCamera } from '../services/map';
import { useStoreSelector } from '../hooks/useStore';

interface CommunityCamera {
  camera: MapCamera;
  /** Stops a newly saved or downloaded walk from moving the map. */
  freezeCamera(): void;
  resetCamera(): void;
}

/** Follows the latest walk until the user pans. */
export function useCommunityCamera(): CommunityCamera {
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
    const bounds = findCachedRoutes(queryClient, {
      nowMs: services.clock.getTimeMs(),
      acceptsInvalidated: true,
    })?.data.bounds;
    return bounds && !services.isOnline.getState()
      ? { type: 'bounds', bounds }
      : null;
  });
  const camera = fixedCamera ?? defaultCamera;

  return {
    camera,
    freezeCamera: () => setFixedCamera(camera),
    // The map moves only for a new object.
    resetCamera: () => setFixedCamera({ ...defaultCamera }),
  };
}
