import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { UserFacingError } from '../../utils/UserFacingError';

/** Returns a function that adds prayers and confirms it in a toast. It rejects when none was new. */
export function useAddPrayers(): (texts: readonly string[]) => Promise<void> {
  const { t } = useTranslation();
  const { prayerList } = useRuntime();
  const showToast = useToast();

  return async texts => {
    const addedCount = await prayerList.addPrayers(texts);
    const repeatedCount = texts.length - addedCount;
    if (addedCount === 0) {
      throw new UserFacingError(
        `all ${repeatedCount} texts are already in the list`,
        t('prayer.errors.repeated', { count: repeatedCount }),
      );
    }
    const added = t('prayer.add.added', { count: addedCount });
    showToast(
      repeatedCount === 0
        ? added
        : `${added} ${t('prayer.add.skipped', { count: repeatedCount })}`,
    );
  };
}
