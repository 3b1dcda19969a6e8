import type { ReactElement, ReactNode } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { useSavedWalk } from '../../history/useSavedWalk';
import { useWalkTrack } from '../../history/useWalkTrack';
import { Screen } from '../common/Screen';
import { AdjustWalk, CannotAdjust } from './AdjustWalk';

interface AdjustSavedWalkProps {
  header: ReactNode;
  localId: string;
}

export function AdjustSavedWalk({
  header,
  localId,
}: AdjustSavedWalkProps): ReactElement {
  const { walkHistory } = useRuntime();
  const walk = useSavedWalk(localId);
  const { track, hasError } = useWalkTrack(localId);

  if (hasError) {
    return <CannotAdjust header={header} reason="unreadable" />;
  }
  if (!walk || !track) {
    return <Screen header={header}>{null}</Screen>;
  }
  return (
    <AdjustWalk
      header={header}
      walk={{ ...walk, track }}
      onSave={adjustment => walkHistory.adjustWalk(localId, adjustment)}
    />
  );
}
