import { useMemo } from 'react';
import { useSession } from '../account/useSession';
import type { Town } from '../api/generated';
import { useRuntime } from '../context/RuntimeContext';
import { useWalkHistory } from '../walks/useWalkHistory';
import { findUncountedWalks, type UncountedWalk } from './uncountedWalks';

export function useUncountedWalks(
  towns: readonly Town[],
): ReadonlyMap<number, UncountedWalk> {
  const { clock } = useRuntime().services;
  const { profile } = useSession();
  const { walks } = useWalkHistory();

  return useMemo(
    () =>
      profile
        ? findUncountedWalks(towns, {
            walks,
            profile,
            nowMs: clock.getTimeMs(),
          })
        : new Map(),
    [towns, walks, profile, clock],
  );
}
