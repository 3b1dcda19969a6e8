import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../account/useSession';
import { hasErrorCode } from '../api/ApiError';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { StatusMessage } from '../components/common/StatusMessage';
import { QueryPlaceholder } from '../components/community/QueryPlaceholder';
import { SignInPrompt } from '../components/community/SignInPrompt';
import { JoinCodeSheet } from '../components/groups/JoinCodeSheet';
import { JoinForm } from '../components/groups/JoinForm';
import { formatJoinCode } from '../groups/joinCode';
import { useInvitation } from '../groups/useInvitation';
import type { RootScreenProps } from '../navigation/types';

const SKELETON_HEIGHTS = [260, 56, 56, 56];

export function JoinGroupScreen({
  navigation,
  route,
}: RootScreenProps<'JoinGroup'>): ReactElement {
  const { t } = useTranslation();
  const { joinCode } = route.params;
  const isSignedIn = useSession().status === 'signedIn';
  const { snapshot, failure } = useInvitation(joinCode);
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const code = formatJoinCode(joinCode);

  if (isSignedIn && snapshot) {
    return (
      <JoinForm key={joinCode} joinCode={joinCode} invitation={snapshot.data} />
    );
  }

  function renderReason(): ReactElement {
    if (!isSignedIn) {
      return (
        <SignInPrompt
          title={t('groups.join.invited')}
          message={t('groups.join.signInMessage')}
        />
      );
    }
    return hasErrorCode(failure?.error, 'not_found') ? (
      <StatusMessage
        icon="map-search-outline"
        title={t('groups.join.notFoundTitle', { code })}
        message={t('groups.join.notFoundMessage')}
        action={{
          label: t('groups.join.editCode'),
          onPress: () => setIsEnteringCode(true),
        }}
      />
    ) : (
      <QueryPlaceholder failure={failure} skeletonHeights={SKELETON_HEIGHTS} />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('groups.join.title')}
          onBack={navigation.goBack}
        />
      }
    >
      {renderReason()}
      {isEnteringCode && (
        <JoinCodeSheet
          initialCode={code}
          onClose={() => setIsEnteringCode(false)}
        />
      )}
    </Screen>
  );
}
