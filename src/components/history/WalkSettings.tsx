import type { ReactElement } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import type { PublicRouteView } from '../../history/usePublicRoute';
import { useAction } from '../../hooks/useAction';
import type { SavedWalk } from '../../types/walk';
import { getScoreSyncState } from '../../walks/getScoreSyncState';
import { RowGroup } from '../common/RowGroup';
import { ShareRow } from '../walk/ShareRow';
import { AdjustWalkRow } from './AdjustWalkRow';
import { PointsRow } from './PointsRow';
import { PublicRouteNote } from './PublicRouteNote';

interface WalkSettingsProps {
  walk: SavedWalk;
  publicRoute: PublicRouteView | null;
}

/** The rows of Walk detail that say how a walk counts and who sees it. */
export function WalkSettings({
  walk,
  publicRoute,
}: WalkSettingsProps): ReactElement {
  const { walkHistory } = useRuntime();
  const hasRoute = walk.outline.length > 0;
  const shareAction = useAction((isShared: boolean) =>
    walkHistory.editWalk(walk.localId, { isShared }),
  );

  return (
    <RowGroup>
      <PointsRow walk={walk} score={walk} syncState={getScoreSyncState(walk)} />
      {hasRoute && (
        <ShareRow isShared={walk.isShared} onChange={shareAction.runAction} />
      )}
      {hasRoute && publicRoute && <PublicRouteNote publicRoute={publicRoute} />}
      <AdjustWalkRow walk={walk} />
    </RowGroup>
  );
}
