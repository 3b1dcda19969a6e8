import { startTransition, useOptimistic } from 'react';
import { reorderItems } from 'react-native-reorderable-list';
import { useRuntime } from '../../context/RuntimeContext';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useStoreSelector } from '../../hooks/useStore';
import type { Prayer } from '../../types/prayer';

interface Move {
  id: string;
  toIndex: number;
}

interface PrayerOrder {
  prayers: readonly Prayer[];
  movePrayer(id: string, toIndex: number): void;
}

function applyMove(
  prayers: readonly Prayer[],
  { id, toIndex }: Move,
): readonly Prayer[] {
  const fromIndex = prayers.findIndex(prayer => prayer.id === id);
  return fromIndex < 0
    ? prayers
    : reorderItems([...prayers], fromIndex, toIndex);
}

/** Shows a move before it is stored, because a dropped row would otherwise jump back for a frame. */
export function usePrayerOrder(): PrayerOrder {
  const { prayerList } = useRuntime();
  const showError = useErrorToast();
  const [prayers, showMove] = useOptimistic(
    useStoreSelector(prayerList, state => state.prayers),
    applyMove,
  );

  return {
    prayers,
    movePrayer: (id, toIndex) =>
      startTransition(async () => {
        showMove({ id, toIndex });
        await prayerList.movePrayer(id, toIndex).catch(showError);
      }),
  };
}
