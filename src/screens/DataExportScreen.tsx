import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignedInScreen } from '../components/account/SignedInScreen';
import { DataExportStatus } from '../components/profile/DataExportStatus';

export function DataExportScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <SignedInScreen title={t('profile.export.label')}>
      <DataExportStatus />
    </SignedInScreen>
  );
}
