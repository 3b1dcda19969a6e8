import { useState } from 'react';
import { useToday } from '../hooks/useToday';
import type { MapLine } from '../services/map';
import type { Bounds } from '../types/geo';
import { useGroup } from './useGroup';
import { useGroups } from './useGroups';
import { useStreetLines } from './useStreetLines';
import { filterActiveGroups, findVisibleGroup } from './walkGroups';

/** Returns the streets of the group in view, to be drawn under a route of `routeLineCount` lines. */
export function useWalkStreetLines(routeLineCount: number): {
  streetLines: readonly MapLine[];
  setViewport(viewport: Bounds): void;
} {
  const [viewport, setViewport] = useState<Bounds | null>(null);
  const groups = filterActiveGroups(useGroups().groups, useToday());
  const group = viewport && findVisibleGroup(groups, viewport);
  const { streetList } = useGroup(group?.id ?? null);
  const streetLines = useStreetLines(streetList, {
    isMuted: true,
    viewport,
    otherLineCount: routeLineCount,
  });
  return { streetLines, setViewport };
}
