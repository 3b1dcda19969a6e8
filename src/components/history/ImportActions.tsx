import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GpxImport } from '../../gpx/useGpxImport';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useStore } from '../../hooks/useStore';
import { useWalkHistory } from '../../walks/useWalkHistory';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';
import { ProgressBar } from '../common/ProgressBar';

interface ImportActionsProps {
  gpxImport: GpxImport;
  onDone(): void;
}

export function ImportActions({
  gpxImport,
  onDone,
}: ImportActionsProps): ReactElement {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  // A duplicate is recognised only among the walks that have been read.
  const isHistoryLoading = useWalkHistory().isLoading;
  const progress = useStore(gpxImport.progress);
  const { rows, selectedCount, importedCount } = gpxImport;
  const isFinished = selectedCount === 0 && importedCount > 0;
  const hasMainAction = selectedCount > 0 || isFinished;

  if (progress) {
    const { step, number, count, percent } = progress;
    return (
      <>
        <AppText variant="label">
          {t(`history.import.${step}`, { number, count })}
        </AppText>
        <ProgressBar fraction={percent / 100} />
        <Button
          variant="text"
          label={t('history.import.stop')}
          onPress={gpxImport.stopImport}
        />
      </>
    );
  }
  return (
    <>
      <ErrorText message={gpxImport.errorMessage} />
      {selectedCount > 0 && (
        <Button
          label={t('history.import.confirm', { count: selectedCount })}
          isLoading={isHistoryLoading}
          onPress={gpxImport.importWalks}
        />
      )}
      {isFinished && (
        <>
          <Banner
            icon="check-circle-outline"
            tone="primary"
            message={t('history.import.finished', { count: importedCount })}
          />
          <Button label={t('common.done')} onPress={onDone} />
        </>
      )}
      {!(hasMainAction && isShortScreen) && (
        <Button
          variant={hasMainAction ? 'text' : 'primary'}
          label={t(
            `history.import.${rows.length > 0 ? 'chooseOthers' : 'choose'}`,
          )}
          onPress={gpxImport.chooseFiles}
        />
      )}
    </>
  );
}
