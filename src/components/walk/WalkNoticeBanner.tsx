import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import type { WalkNotice } from '../../recording/useWalkNotice';
import type { SettingsPage } from '../../services/permissions';
import { floatingShadow } from '../../styles/theme';
import { Banner } from '../common/Banner';
import type { IconName } from '../common/Icon';
import type { Tone } from '../common/tones';

const NOTICES: Record<
  WalkNotice,
  { icon: IconName; tone: Tone; settingsPage?: SettingsPage }
> = {
  permissionDenied: {
    icon: 'map-marker-off',
    tone: 'error',
    settingsPage: 'app',
  },
  unavailable: {
    icon: 'crosshairs-off',
    tone: 'error',
    settingsPage: 'location',
  },
  storageFull: { icon: 'alert-circle-outline', tone: 'error' },
  restored: { icon: 'shield-check-outline', tone: 'primary' },
  paused: { icon: 'pause-circle-outline', tone: 'highlight' },
  pausedWalking: { icon: 'walk', tone: 'highlight' },
  searching: { icon: 'crosshairs-question', tone: 'primary' },
  weak: { icon: 'signal-cellular-1', tone: 'highlight' },
};

export function WalkNoticeBanner({
  notice,
}: {
  notice: WalkNotice;
}): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useRuntime().services;
  const { icon, tone, settingsPage } = NOTICES[notice];

  return (
    <Banner
      icon={icon}
      tone={tone}
      title={t(`walk.notices.${notice}.title`)}
      message={t(`walk.notices.${notice}.message`)}
      action={
        settingsPage && {
          label: t('common.openSettings'),
          onPress: () => permissions.openSettings(settingsPage),
        }
      }
      style={floatingShadow}
    />
  );
}
