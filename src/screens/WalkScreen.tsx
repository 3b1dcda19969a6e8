import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { SessionExpiredBanner } from '../components/account/SessionExpiredBanner';
import { Button } from '../components/common/Button';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { GroupRow } from '../components/groups/GroupRow';
import { DownloadNotice } from '../components/history/DownloadNotice';
import { MyPrayersRow } from '../components/prayer/MyPrayersRow';
import { PrayWithSection } from '../components/prayer/PrayWithSection';
import { CurrentWalkCard } from '../components/walk/CurrentWalkCard';
import { DailyPrayerCard } from '../components/walk/DailyPrayerCard';
import { FocusPicker } from '../components/walk/FocusPicker';
import { Greeting } from '../components/walk/Greeting';
import { TodayCard } from '../components/walk/TodayCard';
import { useFeaturedGroup } from '../groups/useGroups';
import { calculateStreak, listWeekDays } from '../history/streak';
import { calculateTotals } from '../history/totals';
import { useAction } from '../hooks/useAction';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { usePreferences } from '../preferences/usePreferences';
import { useRecorderStatus } from '../recording/useRecorderStatus';
import { useStartWalk } from '../recording/useStartWalk';
import { useToday } from '../hooks/useToday';
import { useWalkHistory } from '../walks/useWalkHistory';
import { focusSchema } from '../prayer/walkTextSchemas';
import { trimToNull } from '../utils/text';

export function WalkScreen(): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isLargeText = useIsLargeText();
  const { showsPrayerPrompts } = usePreferences();
  const { walks, isDownloadPending } = useWalkHistory();
  const status = useRecorderStatus();
  const today = useToday();
  const group = useFeaturedGroup();
  const walkDates = useMemo(
    () => new Set(walks.map(walk => walk.localDate)),
    [walks],
  );
  const streakDayCount = useMemo(
    () => calculateStreak(walkDates, today),
    [walkDates, today],
  );

  const { control, handleSubmit, reset } = useForm({
    resolver: standardSchemaResolver(focusSchema),
    mode: 'onChange',
    defaultValues: { focus: '' },
  });
  const startWalk = useStartWalk();
  const startAction = useAction(
    handleSubmit(({ focus }) => {
      Keyboard.dismiss();
      return startWalk(trimToNull(focus));
    }),
  );

  // The focus is cleared only once a walk has it, so that it survives a refused permission.
  useEffect(() => {
    if (status !== 'idle') {
      reset();
    }
  }, [status, reset]);

  // With large text it comes first, because the greeting would push it out of view.
  const dailyPrayer = showsPrayerPrompts && <DailyPrayerCard today={today} />;

  return (
    <Screen
      footer={
        status === 'idle' && (
          <Button
            isLarge={!isLargeText}
            icon={isLargeText ? undefined : 'play'}
            label={t('walk.start')}
            onPress={startAction.runAction}
          />
        )
      }
    >
      {isLargeText && dailyPrayer}
      <Greeting
        today={today}
        streakDayCount={isDownloadPending ? 0 : streakDayCount}
      />
      <SessionExpiredBanner />
      {status !== 'idle' && isFocused && <CurrentWalkCard />}
      {!isLargeText && dailyPrayer}
      {isDownloadPending ? (
        <DownloadNotice />
      ) : (
        <TodayCard
          totals={calculateTotals(
            walks.filter(walk => walk.localDate === today),
          )}
          weekDays={listWeekDays(walkDates, today)}
        />
      )}
      <RowGroup>
        <MyPrayersRow />
        {group && <GroupRow group={group} />}
      </RowGroup>
      {status === 'idle' && <FocusPicker control={control} walks={walks} />}
      {status === 'idle' && <PrayWithSection />}
    </Screen>
  );
}
