import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import type { FinishedState } from '../../recording/types';
import { Banner } from '../common/Banner';
import { StopTimeBanner } from './StopTimeBanner';

export function SummaryNotices({
  state,
}: {
  state: FinishedState;
}): ReactElement {
  const { t } = useTranslation();
  const { platform, permissions } = useRuntime().services;
  const batteryAction = {
    label: t('walk.summary.battery.action'),
    onPress: () => permissions.openSettings('battery'),
  };

  return (
    <>
      {state.finishReason !== 'user' && (
        <Banner
          icon="clock-check-outline"
          tone="primary"
          message={t(`walk.summary.${state.finishReason}`)}
        />
      )}
      <StopTimeBanner state={state} />
      {state.hasOmittedDistance && (
        <Banner
          icon="map-marker-distance"
          tone="primary"
          title={t('walk.summary.omitted.title')}
          message={t('walk.summary.omitted.message')}
        />
      )}
      {state.wasLocationOff && (
        <Banner
          icon="crosshairs-off"
          title={t('walk.summary.locationOff.title')}
          message={t('walk.summary.locationOff.message')}
        />
      )}
      {state.hadLocationGap && (
        <Banner
          icon="battery-alert-variant-outline"
          title={t('walk.summary.battery.title')}
          message={t(`walk.summary.battery.${platform}`)}
          action={platform === 'android' ? batteryAction : undefined}
        />
      )}
    </>
  );
}
