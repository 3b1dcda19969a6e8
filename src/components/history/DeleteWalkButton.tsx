import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';

export function DeleteWalkButton({
  localId,
}: {
  localId: string;
}): ReactElement {
  const { t } = useTranslation();
  const { walkHistory } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="dangerText"
        icon="trash-can-outline"
        label={t('history.detail.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('history.detail.deleteTitle')}
          message={t('history.detail.deleteMessage')}
          confirmLabel={t('history.detail.deleteConfirm')}
          cancelLabel={t('walk.summary.keep')}
          onConfirm={() => walkHistory.deleteWalk(localId)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
