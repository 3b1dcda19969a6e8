import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import type { CommunityQueryResult } from '../../community/useCommunityQuery';
import { formatDateTime } from '../../utils/format';
import { Banner } from '../common/Banner';
import { describeFailure } from './describeFailure';

interface FailureBannerProps {
  result: CommunityQueryResult<unknown>;
  style?: StyleProp<ViewStyle>;
}

/** States why `result` is not current, and the time of the copy that is shown. */
export function FailureBanner({
  result: { snapshot, failure },
  style,
}: FailureBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { clock } = useRuntime().services;

  if (!failure) {
    return null;
  }
  const description = describeFailure(failure, t);
  const message = snapshot
    ? t('community.status.lastUpdated', {
        time: formatDateTime(snapshot.fetchedAtMs, clock.getTimeMs()),
      })
    : description.message;
  return <Banner {...description} message={message} style={style} />;
}
