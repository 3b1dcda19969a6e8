import type { ReactElement } from 'react';
import { FinishSheet } from '../components/walk/FinishSheet';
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
  const { recorder } = useRuntime();
  const Layout = useIsLargeText() ? ScrollingWalkLayout : OverlayWalkLayout;
  const [editedMarker, setEditedMarkerId] = useEditedMarker(state.markers);

  return (
    <>
      <Layout
        state={state}
        onMinimize={onMinimize}
        onFinish={() => onFinishRequestChange(true)}
        onEditMarker={setEditedMarkerId}
      />
      {editedMarker && (
        <MarkerSheet
          marker={editedMarker}
          editor={recorder}
          onClose={() => setEditedMarkerId(null)}
        />
      )}
      {isFinishRequested && !editedMarker && (
        <FinishSheet
          distanceM={state.distanceM}
          onClose={() => onFinishRequestChange(false)}
        />
      )}
    </>
  );
}
