import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatGuestItems } from '../../account/guestData';
import { useGuestData } from '../../account/useGuestData';
import { useRuntime } from '../../context/RuntimeContext';
import { useAction } from '../../hooks/useAction';
import { LinkRow } from '../common/LinkRow';
import { RowGroup } from '../common/RowGroup';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';

type Sheet = 'signOut' | 'deleteAccount';

export function AccountActions({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const navigation = useNavigation();
  const guestData = useGuestData();
  const [sheet, setSheet] = useState<Sheet | null>(null);

  const openSheetAction = useAction((nextSheet: Sheet) => {
    session.assertCanLeaveAccount();
    setSheet(nextSheet);
  });

  return (
    <>
      <RowGroup title={t('profile.account.title')}>
        {guestData && guestData.totalCount > 0 && (
          <LinkRow
            icon="cloud-upload-outline"
            title={t('profile.account.guestData', {
              items: formatGuestItems(guestData),
            })}
            subtitle={t('profile.account.guestDataSubtitle')}
            onPress={() => navigation.navigate('GuestData')}
          />
        )}
        <LinkRow
          icon="email-outline"
          title={t('account.changeEmail.title')}
          subtitle={email}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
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
          icon="trash-can-outline"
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
