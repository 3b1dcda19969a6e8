import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { CommunityQueryResult } from '../../community/useCommunityQuery';
import { useRuntime } from '../../context/RuntimeContext';
import { formatDateTime } from '../../utils/format';
import { Banner } from '../common/Banner';
import { describeFailure } from './describeFailure';

interface OldCopyBannerProps {
  result: CommunityQueryResult<unknown>;
  style?: StyleProp<ViewStyle>;
}

/** States why the copy in `result` is not current, and its time. */
export function OldCopyBanner({
  result: { snapshot, failure, isUpdating },
  style,
}: OldCopyBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { clock } = useRuntime().services;

  if (!snapshot || !(failure || isUpdating)) {
    return null;
  }
  const message = t('community.status.lastUpdated', {
    time: formatDateTime(snapshot.fetchedAtMs, clock.getTimeMs()),
  });
  return failure ? (
    <Banner {...describeFailure(failure, t, message)} style={style} />
  ) : (
    <Banner
      icon="cloud-sync-outline"
      title={t('community.status.updating')}
      message={message}
      style={style}
    />
  );
}
