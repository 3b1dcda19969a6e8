import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../context/RuntimeContext';
import { useToast } from '../context/ToastContext';
import { useStore } from '../hooks/useStore';

/** Reports that a walk was deleted, on this phone or another. A sign-in only hides a guest's walk. */
export function useDeletionToast(isMissing: boolean): void {
  const { t } = useTranslation();
  const { activeOwner, unsentChanges } = useRuntime();
  const showToast = useToast();
  const owner = useStore(activeOwner);
  const [walkOwner, setWalkOwner] = useState(owner);
  if (!isMissing && walkOwner !== owner) {
    setWalkOwner(owner);
  }
  const isDeleted = isMissing && walkOwner === owner;

  useEffect(() => {
    if (isDeleted) {
      const isStillPublic = unsentChanges.getState().publicWithdrawalCount > 0;
      showToast(
        t(`history.detail.${isStillPublic ? 'deletedShared' : 'deleted'}`),
      );
    }
  }, [isDeleted, showToast, t, unsentChanges]);
}
