import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { getDisqualificationReasons } from '../../domain/scoring';
import { ConfirmForm } from '../common/ConfirmForm';

interface FinishFormProps {
  distanceM: number;
  onClose(): void;
}

export function FinishForm({
  distanceM,
  onClose,
}: FinishFormProps): ReactElement {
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

  // `ConfirmForm` also calls this after Finish, when `resumeWalk` does nothing.
  function resumeAndClose(): void {
    void recorder.resumeWalk();
    onClose();
  }

  return (
    <ConfirmForm
      message={t(
        reasons.length === 0
          ? 'walk.finish.message'
          : 'walk.finish.shortMessage',
      )}
      confirmLabel={t('walk.finish.confirm')}
      cancelLabel={t('walk.finish.cancel')}
      onConfirm={finishWalk}
      onClose={resumeAndClose}
    />
  );
}
