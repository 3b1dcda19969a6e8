import { useEffect, useMemo } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { useStore, useStoreSelector } from '../../hooks/useStore';
import type { Prayer } from '../../types/prayer';
import { listAnswers, type PrayerEntry } from './prayerEntries';

interface PrayerEntries {
  prayers: readonly Prayer[];
  answers: readonly PrayerEntry[];
  isLoading: boolean;
}

export function usePrayerEntries(): PrayerEntries {
  const { activeOwner, prayerList, walkHistory } = useRuntime();
  const owner = useStore(activeOwner);
  useEffect(() => {
    void prayerList.loadPrayers();
  }, [prayerList, owner]);

  const prayers = useStoreSelector(prayerList, state => state.prayers);
  const answeredPrayers = useStoreSelector(
    prayerList,
    state => state.answeredPrayers,
  );
  const isLoading = useStoreSelector(prayerList, state => state.isLoading);
  const walks = useStoreSelector(walkHistory, state => state.walks);
  const answers = useMemo(
    () => listAnswers(answeredPrayers, walks),
    [answeredPrayers, walks],
  );
  return { prayers, answers, isLoading };
}
