import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../account/useSession';
import type { Group } from '../../api/generated';
import type { CommunityQueryResult } from '../../community/useCommunityQuery';
import type { StreetList } from '../../groups/streets';
import { useGroup } from '../../groups/useGroup';
import { useOpenGroupList } from '../../groups/useOpenGroup';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { StatusMessage } from '../common/StatusMessage';
import { QueryPlaceholder } from '../community/QueryPlaceholder';
import { SignInPrompt } from '../community/SignInPrompt';

const SKELETON_HEIGHTS = [280, 56, 56];

export interface LoadedGroup {
  group: Group;
  streetList: StreetList;
  result: CommunityQueryResult<unknown>;
}

interface GroupLoaderProps {
  groupId: string;
  children(loadedGroup: LoadedGroup): ReactElement;
}

/** Renders the screen that `children` returns, or else one that says why the group cannot be shown. */
export function GroupLoader({
  groupId,
  children,
}: GroupLoaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openGroupList = useOpenGroupList();
  const isSignedIn = useSession().status === 'signedIn';
  const { group, streetList, result, isMissing } = useGroup(groupId);

  if (isSignedIn && !isMissing && group && streetList) {
    return children({ group, streetList, result });
  }

  function renderReason(): ReactElement {
    if (!isSignedIn) {
      return <SignInPrompt />;
    }
    return isMissing ? (
      <StatusMessage
        icon="home-group"
        title={t('groups.missing.title')}
        message={t('groups.missing.message')}
        action={{ label: t('groups.missing.action'), onPress: openGroupList }}
      />
    ) : (
      <QueryPlaceholder
        failure={result.failure}
        skeletonHeights={SKELETON_HEIGHTS}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={group?.name} onBack={navigation.goBack} />}
    >
      {renderReason()}
    </Screen>
  );
}
