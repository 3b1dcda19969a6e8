import { Fragment, type ReactElement } from 'react';
import { formatContribution } from '../../groups/format';
import { useOpenGroup } from '../../groups/useOpenGroup';
import { useWalkContributions } from '../../groups/useWalkContributions';
import { usePreferences } from '../../preferences/usePreferences';
import type { SavedWalk } from '../../types/walk';
import { LinkRow } from '../common/LinkRow';
import { RowGroup } from '../common/RowGroup';
import { HiddenZoneOffer } from './HiddenZoneOffer';

/** What a walk added to each of its groups, for Walk detail. */
export function ContributionList({ walk }: { walk: SavedWalk }): ReactElement {
  const { distanceUnit } = usePreferences();
  const openGroup = useOpenGroup();
  const contributions = useWalkContributions(walk).snapshot?.data.groups ?? [];

  return (
    <>
      {contributions.map(contribution => (
        <Fragment key={contribution.group_id}>
          <RowGroup>
            <LinkRow
              icon="road-variant"
              title={contribution.name}
              subtitle={formatContribution(contribution, distanceUnit)}
              onPress={() => openGroup(contribution.group_id)}
            />
          </RowGroup>
          <HiddenZoneOffer contribution={contribution} date={walk.localDate} />
        </Fragment>
      ))}
    </>
  );
}
