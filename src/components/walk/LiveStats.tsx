import type { ReactElement } from 'react';
import { useMovingSeconds } from '../../recording/useMovingSeconds';
import { WalkStats } from './WalkStats';

/** Polls the moving time here, so that its updates render no other component. */
export function LiveStats({ distanceM }: { distanceM: number }): ReactElement {
  return <WalkStats distanceM={distanceM} movingSeconds={useMovingSeconds()} />;
}
