import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { AdjustSavedWalk } from '../components/history/AdjustSavedWalk';
import { AdjustWalk } from '../components/history/AdjustWalk';
import { useRuntime } from '../context/RuntimeContext';
import { useStoreSelector } from '../hooks/useStore';
import type { RootScreenProps } from '../navigation/types';

export function AdjustWalkScreen({
  navigation,
  route,
}: RootScreenProps<'AdjustWalk'>): ReactElement {
  const { t } = useTranslation();
  const { recorder } = useRuntime();
  const { localId } = route.params;
  const unsavedWalk = useStoreSelector(recorder, state =>
    state.status === 'finished' ? state.walk : null,
  );
  const header = (
    <ScreenHeader
      title={t('history.adjust.title')}
      onBack={navigation.goBack}
    />
  );

  return unsavedWalk?.localId === localId ? (
    <AdjustWalk
      header={header}
      walk={unsavedWalk}
      onSave={recorder.setAdjustment}
    />
  ) : (
    <AdjustSavedWalk header={header} localId={localId} />
  );
}
