import type { ReactElement } from 'react';
import type { Group } from '../../api/generated';
import { useRuntime } from '../../context/RuntimeContext';
import { getPhase } from '../../groups/dates';
import { formatStatus } from '../../groups/format';
import { isFinished, listCurrentClaims } from '../../groups/progress';
import { useOpenGroup } from '../../groups/useOpenGroup';
import { useToday } from '../../hooks/useToday';
import { i18n } from '../../locales/i18n';
import { formatInteger } from '../../utils/format';
import { LinkRow } from '../common/LinkRow';

function describeGroup(group: Group, today: string, nowMs: number): string {
  if (getPhase(group, today) !== 'active' || isFinished(group)) {
    return formatStatus(group, today);
  }
  const [claim] = listCurrentClaims(group, nowMs);
  const count = group.street_count - group.completed_street_count;
  return claim
    ? i18n.t('groups.row.ownClaim', { name: claim.name })
    : i18n.t('groups.row.pending', {
        count,
        formattedCount: formatInteger(count),
      });
}

/** The Walk tab's row. */
export function GroupRow({ group }: { group: Group }): ReactElement {
  const { clock } = useRuntime().services;
  const today = useToday();
  const openGroup = useOpenGroup();
  return (
    <LinkRow
      icon="road-variant"
      title={group.name}
      subtitle={describeGroup(group, today, clock.getTimeMs())}
      onPress={() => openGroup(group.id)}
    />
  );
}
