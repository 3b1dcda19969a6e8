import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignedInScreen } from '../components/account/SignedInScreen';
import { StatusMessage } from '../components/common/StatusMessage';
import {
  GroupLoader,
  type LoadedGroup,
} from '../components/groups/GroupLoader';
import { StreetDetail } from '../components/groups/StreetDetail';
import type { RootScreenProps } from '../navigation/types';

export function GroupStreetScreen({
  navigation,
  route,
}: RootScreenProps<'GroupStreet'>): ReactElement {
  const { t } = useTranslation();
  const { groupId, streetId } = route.params;

  function renderStreet(loadedGroup: LoadedGroup): ReactElement {
    const street = loadedGroup.streetList.streets.find(
      ({ id }) => id === streetId,
    );
    return street ? (
      <StreetDetail
        {...loadedGroup}
        street={street}
        onStreetPress={({ id }) => navigation.setParams({ streetId: id })}
      />
    ) : (
      <SignedInScreen title={loadedGroup.group.name}>
        <StatusMessage
          icon="map-search-outline"
          title={t('groups.errors.street_not_found')}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      </SignedInScreen>
    );
  }

  return <GroupLoader groupId={groupId}>{renderStreet}</GroupLoader>;
}
