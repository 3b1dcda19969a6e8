import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { DataExport } from '../../api/generated';
import { useRuntime } from '../../context/RuntimeContext';
import { useAction } from '../../hooks/useAction';
import { useWalkHistory } from '../../walks/useWalkHistory';
import { formatDateTime } from '../../utils/format';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';
import { StatusMessage } from '../common/StatusMessage';

const STATUS_ICONS: Record<DataExport['status'], IconName> = {
  none: 'folder-zip-outline',
  pending: 'timer-sand',
  ready: 'check',
  failed: 'alert-outline',
};

interface DataExportStatusProps {
  dataExport: DataExport;
  onRequest(): Promise<void>;
}

export function DataExportStatus({
  dataExport,
  onRequest,
}: DataExportStatusProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useRuntime().services;
  const { walks } = useWalkHistory();
  const requestAction = useAction(onRequest);
  const {
    status,
    download_url: downloadUrl,
    expires_at: expiresAt,
  } = dataExport;
  const expiry =
    expiresAt && formatDateTime(Date.parse(expiresAt), clock.getTimeMs());

  return (
    <>
      {walks.some(walk => walk.syncState !== 'synced') && (
        <Banner
          icon="cloud-upload-outline"
          message={t('profile.export.unsynced')}
        />
      )}
      <StatusMessage
        icon={STATUS_ICONS[status]}
        title={t(`profile.export.${status}.title`)}
        message={t(`profile.export.${status}.message`, { expiry })}
      />
      {downloadUrl ? (
        <>
          <Button
            icon="download"
            label={t('profile.export.download')}
            onPress={() => Linking.openURL(downloadUrl)}
          />
          <Button
            variant="text"
            label={t('profile.export.prepareAgain')}
            isLoading={requestAction.isPending}
            onPress={requestAction.runAction}
          />
        </>
      ) : (
        <Button
          label={t('profile.export.prepare')}
          isLoading={requestAction.isPending || status === 'pending'}
          onPress={requestAction.runAction}
        />
      )}
    </>
  );
}
