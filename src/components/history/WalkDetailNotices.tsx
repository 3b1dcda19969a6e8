import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { useAction } from '../../hooks/useAction';
import type { SavedWalk } from '../../types/walk';
import { Banner } from '../common/Banner';

const EXPLAINED_ERROR_CODES = [
  'walk_too_fast',
  'walk_too_long',
  'payload_too_large',
] as const;

export function WalkDetailNotices({ walk }: { walk: SavedWalk }): ReactElement {
  const { t } = useTranslation();
  const { walkHistory } = useRuntime();
  const navigation = useNavigation();
  const retryAction = useAction(() => walkHistory.retryWalk(walk.localId));
  const errorKey =
    EXPLAINED_ERROR_CODES.find(code => code === walk.syncErrorCode) ?? 'other';

  function openAcrossIreland(): void {
    navigation.navigate('Tabs', {
      screen: 'CommunityTab',
      params: { screen: 'AcrossIreland', initial: false, pop: true },
    });
  }

  return (
    <>
      {walk.syncState === 'failed' && (
        <Banner
          icon="cloud-alert-outline"
          tone="error"
          title={t('history.syncFailure.title')}
          message={t(`history.syncFailure.${errorKey}`)}
          action={{ label: t('common.retry'), onPress: retryAction.runAction }}
        />
      )}
      {walk.newlyCoveredTowns.length > 0 && (
        <Banner
          icon="star-four-points"
          title={t('history.towns.title', {
            count: walk.newlyCoveredTowns.length,
          })}
          message={t('history.towns.message', {
            towns: walk.newlyCoveredTowns.join(', '),
          })}
          action={{
            label: t('history.towns.action'),
            onPress: openAcrossIreland,
          }}
        />
      )}
    </>
  );
}
