import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../account/useSession';
import { useRuntime } from '../../context/RuntimeContext';
import type { GroupChoice } from '../../groups/useGroupChoice';
import { mayBeFullyTrimmed } from '../../recording/mayBeFullyTrimmed';
import type { FinishedState } from '../../recording/types';
import type { TrackSegment, WalkScore } from '../../types/walk';
import { Banner } from '../common/Banner';
import { RowGroup } from '../common/RowGroup';
import { GroupChoiceRow } from '../groups/GroupChoiceRow';
import { AdjustWalkRow } from '../history/AdjustWalkRow';
import { PointsRow } from '../history/PointsRow';
import { ShareRow } from './ShareRow';

interface SummaryRowsProps {
  state: FinishedState;
  /** The part of the recording that the adjustment selects. */
  track: readonly TrackSegment[];
  score: WalkScore;
  isShared: boolean;
  groupChoice: GroupChoice | null;
}

/** The rows of Summary that say how a walk counts and who sees it. */
export function SummaryRows({
  state: { walk, belongsToGuest },
  track,
  score,
  isShared,
  groupChoice,
}: SummaryRowsProps): ReactElement {
  const { t } = useTranslation();
  const { recorder } = useRuntime();
  const { profile } = useSession();
  const isKeptSeparate = belongsToGuest && profile !== null;
  // Undoing the adjustment later publishes the whole recording, so it decides.
  const hasRoute = walk.track.some(segment => segment.polylines.length > 0);
  const isNearEndpoints = useMemo(() => mayBeFullyTrimmed(track), [track]);

  return (
    <>
      <RowGroup>
        <PointsRow
          walk={walk}
          score={score}
          syncState={profile && !belongsToGuest ? 'queued' : 'local'}
        />
        {groupChoice && <GroupChoiceRow {...groupChoice} />}
        {hasRoute && !isKeptSeparate && (
          <ShareRow isShared={isShared} onChange={recorder.setShareChoice} />
        )}
        <AdjustWalkRow walk={walk} />
      </RowGroup>
      {isShared && profile?.trim_ends && isNearEndpoints && (
        <Banner
          icon="eye-off-outline"
          tone="primary"
          message={t('walk.share.nearEndpoints')}
        />
      )}
    </>
  );
}
