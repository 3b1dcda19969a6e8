import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { getLocalTime } from '../../domain/adjustment';
import { findStopTimeMs } from '../../recording/findStopTimeMs';
import type { FinishedState } from '../../recording/types';
import { Banner } from '../common/Banner';

/** Offers to undo an end at the stop, or to end there a walk that the walker did not finish. */
export function StopTimeBanner({
  state: { walk, finishReason },
}: {
  state: FinishedState;
}): ReactElement | null {
  const { t } = useTranslation();
  const { recorder } = useRuntime();
  const stopTimeMs = useMemo(() => findStopTimeMs(walk.track), [walk.track]);
  const endsAtStop = walk.adjustment?.endedAtMs === stopTimeMs;
  const isUnasked = finishReason !== 'user' && !walk.adjustment;

  if (stopTimeMs === null || !(endsAtStop || isUnasked)) {
    return null;
  }
  const time = getLocalTime(walk, stopTimeMs);
  return (
    <Banner
      icon="clock-edit-outline"
      tone="primary"
      message={t(
        endsAtStop ? 'walk.summary.endedAt' : 'walk.finish.stopMessage',
        { time },
      )}
      action={{
        label: endsAtStop
          ? t('walk.summary.undoEnd')
          : t('walk.finish.endAtStop', { time }),
        onPress: () => recorder.setAdjustedEnd(endsAtStop ? null : stopTimeMs),
      }}
    />
  );
}
