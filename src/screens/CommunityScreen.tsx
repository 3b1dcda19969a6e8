import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen';
import { ScreenTitle } from '../components/common/ScreenTitle';
import { CommunityViews } from '../components/community/CommunityViews';
import { SignInPrompt } from '../components/community/SignInPrompt';
import { useSession } from '../account/useSession';
import { GroupsView } from '../components/groups/GroupsView';
import type { TabStackScreenProps } from '../navigation/types';

export function CommunityScreen({
  navigation,
  route,
}: TabStackScreenProps<'Community'>): ReactElement {
  const { t } = useTranslation();
  const session = useSession();

  if (session.status !== 'signedIn') {
    return (
      <Screen>
        <ScreenTitle title={t('community.title')} />
        <SignInPrompt />
      </Screen>
    );
  }
  return (
    <CommunityViews
      key={session.profile.id}
      view={route.params?.view ?? 'map'}
      groupsView={<GroupsView />}
      onViewChange={view => navigation.setParams({ view })}
    />
  );
}
