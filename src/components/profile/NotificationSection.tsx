import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useSession } from '../../account/useSession';
import { useStore } from '../../hooks/useStore';
import type { ReminderSettings } from '../../reminders/createReminders';
import { LinkRow } from '../common/LinkRow';
import { RowGroup } from '../common/RowGroup';
import { SwitchRow } from '../common/SwitchRow';
import { WeekdayPicker } from './WeekdayPicker';
import { formatSchedule } from './weekdays';

export function NotificationSection(): ReactElement {
  const { t } = useTranslation();
  const { reminders, community, services } = useRuntime();
  const { profile } = useSession();
  const showError = useErrorToast();
  const reminderState = useStore(reminders);
  const communityState = useStore(community.notifications);
  const [isPickingTime, setIsPickingTime] = useState(false);
  const reminderSummary = reminderState.isEnabled
    ? formatSchedule(reminderState)
    : t('profile.notifications.remindersOff');

  function updateReminders(changes: Partial<ReminderSettings>): void {
    reminders.updateReminders(changes).catch(showError);
  }

  return (
    <>
      <RowGroup title={t('profile.notifications.title')}>
        <SwitchRow
          icon="bell-outline"
          title={t('profile.notifications.reminders')}
          subtitle={
            reminderState.isBlocked
              ? t('common.blockedInSettings')
              : reminderSummary
          }
          value={reminderState.isEnabled}
          onChange={isEnabled => updateReminders({ isEnabled })}
        />
        {reminderState.isEnabled && (
          <WeekdayPicker
            days={reminderState.days}
            onChange={days => updateReminders({ days })}
          />
        )}
        {reminderState.isEnabled && (
          <LinkRow
            icon="clock-outline"
            title={t('profile.notifications.time')}
            subtitle={reminderState.time}
            onPress={() => setIsPickingTime(true)}
          />
        )}
        {profile && (
          <SwitchRow
            icon="account-group-outline"
            title={t('profile.notifications.community')}
            subtitle={t(
              communityState.isBlocked
                ? 'common.blockedInSettings'
                : 'profile.notifications.communitySubtitle',
            )}
            value={communityState.isEnabled}
            onChange={isEnabled =>
              community.notifications.setEnabled(isEnabled).catch(showError)
            }
          />
        )}
        {(reminderState.isBlocked || communityState.isBlocked) && (
          <LinkRow
            icon="cog-outline"
            title={t('common.openSettings')}
            onPress={() => services.permissions.openSettings('notifications')}
          />
        )}
      </RowGroup>
      {isPickingTime && (
        <services.TimePicker
          time={reminderState.time}
          onConfirm={time => {
            setIsPickingTime(false);
            updateReminders({ time });
          }}
          onCancel={() => setIsPickingTime(false)}
        />
      )}
    </>
  );
}
