import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getLocalTime } from '../../domain/adjustment';
import type { WalkDetails } from '../../types/walk';
import { LinkRow } from '../common/LinkRow';

/** `walk` is a saved walk, or the recorder's finished one. */
export function AdjustWalkRow({ walk }: { walk: WalkDetails }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkRow
      icon="content-cut"
      title={t('history.adjust.title')}
      subtitle={
        walk.adjustment
          ? t('history.adjust.adjusted', {
              startTime: walk.localTime,
              endTime: getLocalTime(walk, walk.endedAtMs),
            })
          : undefined
      }
      onPress={() =>
        navigation.navigate('AdjustWalk', { localId: walk.localId })
      }
    />
  );
}
