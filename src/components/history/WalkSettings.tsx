import type { ReactElement } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import type { GroupChoice } from '../../groups/useGroupChoice';
import type { PublicRouteView } from '../../history/usePublicRoute';
import { useAction } from '../../hooks/useAction';
import type { SavedWalk } from '../../types/walk';
import { getScoreSyncState } from '../../walks/getScoreSyncState';
import { RowGroup } from '../common/RowGroup';
import { GroupChoiceRow } from '../groups/GroupChoiceRow';
import { ShareRow } from '../walk/ShareRow';
import { AdjustWalkRow } from './AdjustWalkRow';
import { PointsRow } from './PointsRow';
import { PublicRouteNote } from './PublicRouteNote';

interface WalkSettingsProps {
  walk: SavedWalk;
  publicRoute: PublicRouteView | null;
  groupChoice: GroupChoice | null;
}

/** The rows of Walk detail that say how a walk counts and who sees it. */
export function WalkSettings({
  walk,
  publicRoute,
  groupChoice,
}: WalkSettingsProps): ReactElement {
  const { walkHistory } = useRuntime();
  const hasRoute = walk.outline.length > 0;
  const shareAction = useAction((isShared: boolean) =>
    walkHistory.editWalk(walk.localId, { isShared }),
  );

  return (
    <RowGroup>
      <PointsRow walk={walk} score={walk} syncState={getScoreSyncState(walk)} />
      {groupChoice && <GroupChoiceRow {...groupChoice} />}
      {hasRoute && (
        <ShareRow isShared={walk.isShared} onChange={shareAction.runAction} />
      )}
      {hasRoute && publicRoute && <PublicRouteNote publicRoute={publicRoute} />}
      <AdjustWalkRow walk={walk} />
    </RowGroup>
  );
}
