import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../components/common/ConfirmSheet';
import { WalkDetail } from '../components/history/WalkDetail';
import { useRuntime } from '../context/RuntimeContext';
import { useToast } from '../context/ToastContext';
import { useStore, useStoreSelector } from '../hooks/useStore';
import type { TabStackScreenProps } from '../navigation/types';

export function WalkDetailScreen({
  navigation,
  route,
}: TabStackScreenProps<'WalkDetail'>): ReactElement | null {
  const { t } = useTranslation();
  const { activeOwner, unsentChanges, walkHistory } = useRuntime();
  const showToast = useToast();
  const { localId } = route.params;
  const walk = useStoreSelector(walkHistory, ({ walks }) =>
    walks.find(candidate => candidate.localId === localId),
  );
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const isMissing = walk === undefined;
  const owner = useStore(activeOwner);
  const [walkOwner, setWalkOwner] = useState(owner);
  if (!isMissing && walkOwner !== owner) {
    setWalkOwner(owner);
  }

  // Another phone may have deleted the walk. A sign-in only hides a guest's walk.
  useFocusEffect(
    useCallback(() => {
      if (!isMissing) {
        return;
      }
      if (walkOwner === owner) {
        const isStillPublic =
          unsentChanges.getState().publicWithdrawalCount > 0;
        showToast(
          t(`history.detail.${isStillPublic ? 'deletedShared' : 'deleted'}`),
        );
      }
      navigation.goBack();
    }, [isMissing, navigation, owner, showToast, t, unsentChanges, walkOwner]),
  );

  if (isMissing) {
    return null;
  }
  return (
    <>
      <WalkDetail
        key={localId}
        walk={walk}
        onBack={navigation.goBack}
        onDelete={() => setIsConfirmingDelete(true)}
      />
      {isConfirmingDelete && (
        <ConfirmSheet
          isDestructive
          title={t('history.detail.deleteTitle')}
          message={t('history.detail.deleteMessage')}
          confirmLabel={t('history.detail.deleteConfirm')}
          cancelLabel={t('walk.summary.keep')}
          onConfirm={() => walkHistory.deleteWalk(localId)}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
