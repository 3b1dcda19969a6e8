import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { getDisqualificationReasons } from '../../domain/scoring';
import { findStopTimeMs } from '../../recording/findStopTimeMs';
import { spacing } from '../../styles/theme';
import { formatLocalTime } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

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
  const [stopTimeMs] = useState(() => findStopTimeMs(recorder.getTrack()));
  const reasons = getDisqualificationReasons({
    distanceM,
    movingSeconds: recorder.getMovingSeconds(),
  });

  function finishWalk(endedAtMs: number | null): void {
    services.playHaptic('finish');
    onClose();
    void recorder.finishWalk();
    void recorder.setAdjustedEnd(endedAtMs);
  }

  function resumeAndClose(): void {
    void recorder.resumeWalk();
    onClose();
  }

  const stopTime = stopTimeMs === null ? null : formatLocalTime(stopTimeMs);
  return (
    <>
      {stopTime === null ? (
        <>
          <AppText color="textMuted" style={styles.message}>
            {t(
              reasons.length === 0
                ? 'walk.finish.message'
                : 'walk.finish.shortMessage',
            )}
          </AppText>
          <Button
            label={t('walk.finish.confirm')}
            onPress={() => finishWalk(null)}
          />
        </>
      ) : (
        <>
          <AppText style={styles.message}>
            {t('walk.finish.stopMessage', { time: stopTime })}
          </AppText>
          <Button
            label={t('walk.finish.endAtStop', { time: stopTime })}
            onPress={() => finishWalk(stopTimeMs)}
          />
          <Button
            variant="secondary"
            label={t('walk.finish.endNow')}
            onPress={() => finishWalk(null)}
          />
        </>
      )}
      <Button
        variant={stopTime === null ? 'secondary' : 'text'}
        label={t('walk.finish.cancel')}
        onPress={resumeAndClose}
      />
    </>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: spacing.sm } });
