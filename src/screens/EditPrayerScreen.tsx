import type { ReactElement } from 'react';
import { EditPrayerForm } from '../components/prayer/EditPrayerForm';
import { useRuntime } from '../context/RuntimeContext';
import { useCloseWhenMissing } from '../hooks/useCloseWhenMissing';
import { useStoreSelector } from '../hooks/useStore';
import type { RootScreenProps } from '../navigation/types';

/** Closes when the prayer is removed, on this phone or another. */
export function EditPrayerScreen({
  route,
}: RootScreenProps<'EditPrayer'>): ReactElement | null {
  const prayer = useStoreSelector(useRuntime().prayerList, state =>
    [...state.prayers, ...state.answeredPrayers].find(
      ({ id }) => id === route.params.id,
    ),
  );
  useCloseWhenMissing(prayer === undefined);
  return prayer ? <EditPrayerForm prayer={prayer} /> : null;
}
