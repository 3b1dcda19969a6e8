import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { Skeleton } from '../components/common/Skeleton';
import { StatusMessage } from '../components/common/StatusMessage';
import { DataExportStatus } from '../components/profile/DataExportStatus';
import { useDataExport } from '../account/useDataExport';
import type { TabStackScreenProps } from '../navigation/types';
import { getErrorMessage } from '../api/getErrorMessage';

export function DataExportScreen({
  navigation,
}: TabStackScreenProps<'DataExport'>): ReactElement {
  const { t } = useTranslation();
  const { query, requestExport } = useDataExport();

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('profile.export.label')}
          onBack={navigation.goBack}
        />
      }
    >
      {query.isPending && <Skeleton heights={[220, 56]} />}
      {query.isError && (
        <StatusMessage
          icon="cloud-off-outline"
          title={t('profile.export.loadError')}
          message={getErrorMessage(query.error)}
          action={{ label: t('common.retry'), onPress: query.refetch }}
        />
      )}
      {query.isSuccess && (
        <DataExportStatus dataExport={query.data} onRequest={requestExport} />
      )}
    </Screen>
  );
}
