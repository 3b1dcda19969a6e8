import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  formatDateRange,
  formatMemberCount,
  formatStreetCount,
  formatStreetLength,
} from '../../groups/format';
import { useToday } from '../../hooks/useToday';
import { usePreferences } from '../../preferences/usePreferences';
import { LinkRow } from '../common/LinkRow';
import { RowGroup } from '../common/RowGroup';
import type { LoadedGroup } from './GroupLoader';
import { RenameGroupSheet } from './RenameGroupSheet';

export function OrganiserRows({
  group,
  streetList,
}: Omit<LoadedGroup, 'result'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { distanceUnit } = usePreferences();
  const today = useToday();
  const [isRenaming, setIsRenaming] = useState(false);
  const params = { groupId: group.id };
  const excludedCount = streetList.streets.length - group.street_count;

  return (
    <>
      <RowGroup>
        <LinkRow
          icon="pencil-outline"
          title={t('groups.settings.name')}
          subtitle={group.name}
          onPress={() => setIsRenaming(true)}
        />
        <LinkRow
          icon="map-outline"
          title={t('groups.settings.area')}
          subtitle={`${formatStreetCount(group.street_count)} · ${formatStreetLength(group.length_m, distanceUnit)}`}
          onPress={() => navigation.navigate('EditGroupArea', params)}
        />
        <LinkRow
          icon="calendar-outline"
          title={t('groups.settings.dates')}
          subtitle={formatDateRange(group, today)}
          onPress={() => navigation.navigate('EditGroupDates', params)}
        />
        <LinkRow
          icon="account-multiple-outline"
          title={t('groups.members.title')}
          subtitle={formatMemberCount(group.member_count)}
          onPress={() => navigation.navigate('GroupMembers', params)}
        />
        <LinkRow
          icon="minus-circle-outline"
          title={t('groups.settings.excluded')}
          subtitle={
            excludedCount === 0
              ? t('groups.none')
              : formatStreetCount(excludedCount)
          }
          onPress={() =>
            navigation.navigate('GroupStreets', {
              ...params,
              filter: 'excluded',
            })
          }
        />
      </RowGroup>
      {isRenaming && (
        <RenameGroupSheet group={group} onClose={() => setIsRenaming(false)} />
      )}
    </>
  );
}
