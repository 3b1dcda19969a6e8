import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDataExport } from '../../account/useDataExport';
import type { DataExport } from '../../api/generated';
import { getErrorMessage } from '../../api/getErrorMessage';
import { useRuntime } from '../../context/RuntimeContext';
import { useAction } from '../../hooks/useAction';
import { formatDateTime } from '../../utils/format';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';
import { Skeleton } from '../common/Skeleton';
import { StatusMessage } from '../common/StatusMessage';

const STATUS_ICONS: Record<DataExport['status'], IconName> = {
  none: 'folder-zip-outline',
  pending: 'timer-sand',
  ready: 'check',
  failed: 'alert-outline',
};

export function DataExportStatus(): ReactElement {
  const { t } = useTranslation();
  const { clock, links } = useRuntime().services;
  const { dataExport, error, hasUnsentChanges, reloadExport, requestExport } =
    useDataExport();
  const requestAction = useAction(requestExport);
  const downloadAction = useAction(links.openUrl);

  if (error) {
    return (
      <StatusMessage
        icon="cloud-off-outline"
        title={t('profile.export.loadError')}
        message={getErrorMessage(error)}
        action={{ label: t('common.retry'), onPress: reloadExport }}
      />
    );
  }
  if (!dataExport) {
    return <Skeleton heights={[220, 56]} />;
  }

  const {
    status,
    download_url: downloadUrl,
    expires_at: expiresAt,
  } = dataExport;
  const expiry =
    expiresAt && formatDateTime(Date.parse(expiresAt), clock.getTimeMs());

  return (
    <>
      {hasUnsentChanges && (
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
            onPress={() => downloadAction.runAction(downloadUrl)}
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
