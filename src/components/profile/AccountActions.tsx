import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { useAction } from '../../hooks/useAction';
import { useGuestWalkCount } from '../../walks/useGuestWalkCount';
import { LinkRow } from '../common/LinkRow';
import { RowContent } from '../common/RowContent';
import { RowGroup } from '../common/RowGroup';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';

type Sheet = 'signOut' | 'deleteAccount';

export function AccountActions({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const navigation = useNavigation();
  const guestWalkCount = useGuestWalkCount();
  const [sheet, setSheet] = useState<Sheet | null>(null);

  const openSheetAction = useAction((nextSheet: Sheet) => {
    session.assertCanLeaveAccount();
    setSheet(nextSheet);
  });

  return (
    <>
      <RowGroup title={t('profile.account.title')}>
        <RowContent
          icon="email-outline"
          title={t('profile.account.email')}
          subtitle={email}
        />
        {guestWalkCount > 0 && (
          <LinkRow
            icon="cloud-upload-outline"
            title={t('profile.account.guestWalks')}
            subtitle={t('profile.account.guestWalkCount', {
              count: guestWalkCount,
            })}
            onPress={() =>
              navigation.navigate('GuestWalks', { walkCount: guestWalkCount })
            }
          />
        )}
        <LinkRow
          icon="key-outline"
          title={t('account.changePassword.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <LinkRow
          icon="account-cancel-outline"
          title={t('profile.account.blockedWalkers')}
          onPress={() => navigation.navigate('BlockedWalkers')}
        />
        <LinkRow
          icon="download-outline"
          title={t('profile.export.label')}
          onPress={() => navigation.navigate('DataExport')}
        />
        <LinkRow
          icon="logout"
          title={t('profile.signOut.label')}
          onPress={() => openSheetAction.runAction('signOut')}
        />
        <LinkRow
          isDestructive
          icon="delete-outline"
          title={t('profile.deleteAccount.label')}
          onPress={() => openSheetAction.runAction('deleteAccount')}
        />
      </RowGroup>
      {sheet === 'signOut' && <SignOutSheet onClose={() => setSheet(null)} />}
      {sheet === 'deleteAccount' && (
        <DeleteAccountSheet onClose={() => setSheet(null)} />
      )}
    </>
  );
}
