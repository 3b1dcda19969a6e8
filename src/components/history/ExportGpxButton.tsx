import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { createGpxFile } from '../../gpx/writeGpx';
import type { SavedWalk } from '../../types/walk';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';

export function ExportGpxButton({ walk }: { walk: SavedWalk }): ReactElement {
  const { t } = useTranslation();
  const { services, walkHistory } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);

  async function exportWalk(): Promise<void> {
    const track = await walkHistory.readAdjustedTrack(walk.localId);
    await services.files.shareFile(await createGpxFile(walk, track));
  }

  return (
    <>
      <Button
        variant="text"
        label={t('history.send.export')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('history.send.exportTitle')}
          message={t('history.send.exportMessage')}
          confirmLabel={t('history.send.exportConfirm')}
          onConfirm={exportWalk}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
