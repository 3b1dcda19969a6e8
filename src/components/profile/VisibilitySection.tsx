import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  Profile,
  ProfileUpdate,
  RouteVisibility,
} from '../../api/generated';
import { useRuntime } from '../../context/RuntimeContext';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useSession } from '../../account/useSession';
import { useStoreSelector } from '../../hooks/useStore';
import { Banner } from '../common/Banner';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { RowGroup } from '../common/RowGroup';
import { SwitchRow } from '../common/SwitchRow';
import { GroupPrivacyNote } from '../groups/GroupPrivacyNote';
import { ROUTE_VISIBILITIES, VisibilityRow } from './VisibilityRow';

/** These reveal more about past walks, so each needs a confirmation. */
const REVEALING_UPDATES = {
  confirmName: { route_visibility: 'public_named' },
  confirmFullRoutes: { trim_ends: false },
} satisfies Record<string, ProfileUpdate>;

export function VisibilitySection({
  profile,
}: {
  profile: Profile;
}): ReactElement {
  const { t } = useTranslation();
  const { session, syncQueue } = useRuntime();
  const sessionState = useSession();
  const isSyncing = useStoreSelector(syncQueue, state => state.isSyncing);
  const showError = useErrorToast();
  const [confirmation, setConfirmation] = useState<
    keyof typeof REVEALING_UPDATES | null
  >(null);
  const isUpdateDelayed =
    sessionState.profile !== null &&
    sessionState.hasQueuedProfileUpdate &&
    !isSyncing;

  function selectVisibility(visibility: RouteVisibility): void {
    if (
      visibility === 'public_named' &&
      profile.route_visibility !== visibility
    ) {
      setConfirmation('confirmName');
    } else {
      session.updateProfile({ route_visibility: visibility }).catch(showError);
    }
  }

  function setTrimming(isEnabled: boolean): void {
    if (isEnabled) {
      session.updateProfile({ trim_ends: true }).catch(showError);
    } else {
      setConfirmation('confirmFullRoutes');
    }
  }

  return (
    <>
      <RowGroup title={t('profile.visibility.title')}>
        {ROUTE_VISIBILITIES.map(visibility => (
          <VisibilityRow
            key={visibility}
            visibility={visibility}
            selectedVisibility={profile.route_visibility}
            onSelect={selectVisibility}
          />
        ))}
        <SwitchRow
          icon="home-outline"
          title={t('profile.visibility.trim')}
          subtitle={t('profile.visibility.trimSubtitle')}
          value={profile.trim_ends}
          onChange={setTrimming}
        />
      </RowGroup>
      <GroupPrivacyNote />
      {isUpdateDelayed && (
        <Banner
          icon="cloud-upload-outline"
          message={t('profile.visibility.queued')}
        />
      )}
      {confirmation && (
        <ConfirmSheet
          title={t(`profile.visibility.${confirmation}.title`)}
          message={t(`profile.visibility.${confirmation}.message`, {
            name: profile.display_name,
          })}
          confirmLabel={t(`profile.visibility.${confirmation}.confirm`)}
          onConfirm={() =>
            session.updateProfile(REVEALING_UPDATES[confirmation])
          }
          onClose={() => setConfirmation(null)}
        />
      )}
    </>
  );
}
