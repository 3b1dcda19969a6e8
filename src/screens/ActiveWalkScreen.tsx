import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../components/common/BottomSheet';
import { FinishForm } from '../components/walk/FinishForm';
import { MarkerSheet } from '../components/walk/MarkerSheet';
import { OverlayWalkLayout } from '../components/walk/OverlayWalkLayout';
import { ScrollingWalkLayout } from '../components/walk/ScrollingWalkLayout';
import { useRuntime } from '../context/RuntimeContext';
import { useEditedMarker } from '../prayer/useEditedMarker';
import { useIsLargeText } from '../hooks/useIsLargeText';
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
  const Layout = useIsLargeText() ? ScrollingWalkLayout : OverlayWalkLayout;
  const [editedMarker, setEditedMarkerId] = useEditedMarker(state.markers);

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

  return (
    <>
      <Layout
        state={state}
        onMinimize={onMinimize}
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
        finishSheet && <BottomSheet {...finishSheet} />
      )}
    </>
  );
}
