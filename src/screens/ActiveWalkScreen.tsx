import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../components/common/BottomSheet';
import { PrayerPanel } from '../components/prayer/PrayerPanel';
import { PrayerSettingsForm } from '../components/prayer/PrayerSettingsForm';
import { ActiveWalkLayout } from '../components/walk/ActiveWalkLayout';
import { FinishForm } from '../components/walk/FinishForm';
import { MarkerSheet } from '../components/walk/MarkerSheet';
import { useRuntime } from '../context/RuntimeContext';
import { useEditedMarker } from '../prayer/useEditedMarker';
import type { RecordingState } from '../recording/types';

interface ActiveWalkScreenProps {
  state: RecordingState;
  /** Whether the Finish confirmation is open. The walk notification can open it too. */
  isFinishRequested: boolean;
  onFinishRequestChange(isFinishRequested: boolean): void;
  onMinimize(): void;
}

export function ActiveWalkScreen({
  state,
  isFinishRequested,
  onFinishRequestChange,
  onMinimize,
}: ActiveWalkScreenProps): ReactElement {
  const { t } = useTranslation();
  const { recorder } = useRuntime();
  const [editedMarker, setEditedMarkerId] = useEditedMarker(state.markers);
  const [showsSettings, setShowsSettings] = useState(false);
  const openSettings = useCallback(() => setShowsSettings(true), []);

  const closeSettings = (): void => setShowsSettings(false);
  const settingsSheet = showsSettings && {
    title: t('prayer.modes.title'),
    onClose: closeSettings,
    children: <PrayerSettingsForm onClose={closeSettings} />,
  };
  const closeFinishSheet = (): void => onFinishRequestChange(false);
  const finishSheet = isFinishRequested
    ? {
        title: t('walk.finish.title'),
        onClose: closeFinishSheet,
        children: (
          <FinishForm distanceM={state.distanceM} onClose={closeFinishSheet} />
        ),
      }
    : undefined;
  const sheet = finishSheet ?? settingsSheet;

  return (
    <>
      <ActiveWalkLayout
        state={state}
        prayerPanel={
          <PrayerPanel
            focus={state.focus}
            onMinimize={onMinimize}
            onOpenSettings={openSettings}
          />
        }
        onFinish={() => onFinishRequestChange(true)}
        onEditMarker={setEditedMarkerId}
      />
      {editedMarker ? (
        <MarkerSheet
          savesEachChange
          marker={editedMarker}
          editor={recorder}
          replacement={finishSheet}
          onClose={() => setEditedMarkerId(null)}
        />
      ) : (
        sheet && <BottomSheet {...sheet} />
      )}
    </>
  );
}
