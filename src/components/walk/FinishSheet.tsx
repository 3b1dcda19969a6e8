import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { getDisqualificationReasons } from '../../domain/scoring';
import { ConfirmSheet } from '../common/ConfirmSheet';

interface FinishSheetProps {
  distanceM: number;
  onClose(): void;
}

export function FinishSheet({
  distanceM,
  onClose,
}: FinishSheetProps): ReactElement {
  const { t } = useTranslation();
  const { recorder, services } = useRuntime();
  const reasons = getDisqualificationReasons({
    distanceM,
    movingSeconds: recorder.getMovingSeconds(),
  });

  async function finishWalk(): Promise<void> {
    services.playHaptic('finish');
    await recorder.finishWalk();
  }

  return (
    <ConfirmSheet
      title={t('walk.finish.title')}
      message={t(
        reasons.length === 0
          ? 'walk.finish.message'
          : 'walk.finish.shortMessage',
      )}
      confirmLabel={t('walk.finish.confirm')}
      cancelLabel={t('walk.finish.cancel')}
      onConfirm={finishWalk}
      onClose={onClose}
    />
  );
}
