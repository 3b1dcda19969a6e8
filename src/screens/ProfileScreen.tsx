import type { ReactElement } from 'react';
import { ConfirmEmailBanner } from '../components/account/ConfirmEmailBanner';
import { SessionExpiredBanner } from '../components/account/SessionExpiredBanner';
import { UnsentWithdrawalBanner } from '../components/account/UnsentWithdrawalBanner';
import { Screen } from '../components/common/Screen';
import { AccountInvitation } from '../components/profile/AccountInvitation';
import { AccountActions } from '../components/profile/AccountActions';
import { LinkSection } from '../components/profile/LinkSection';
import { NotificationSection } from '../components/profile/NotificationSection';
import { ProfileHeader } from '../components/profile/ProfileHeader';
import { ProfileTotals } from '../components/profile/ProfileTotals';
import { SettingsSection } from '../components/profile/SettingsSection';
import { VisibilitySection } from '../components/profile/VisibilitySection';
import { useSession } from '../account/useSession';

export function ProfileScreen(): ReactElement {
  const { profile } = useSession();

  return (
    // The key closes an open sheet when another account signs in.
    <Screen key={profile?.id}>
      <ProfileHeader profile={profile} />
      <SessionExpiredBanner />
      <UnsentWithdrawalBanner />
      <ProfileTotals />
      <ConfirmEmailBanner />
      {profile ? (
        <VisibilitySection profile={profile} />
      ) : (
        <AccountInvitation />
      )}
      <NotificationSection />
      <SettingsSection />
      <LinkSection />
      {profile && <AccountActions email={profile.email} />}
    </Screen>
  );
}
