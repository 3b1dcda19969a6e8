import type { TFunction } from 'i18next';
import type { QueryFailure } from '../../community/useCommunityQuery';
import type { IconName } from '../common/Icon';

interface FailureDescription {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

export function describeFailure(
  { isOffline, retryRequest }: QueryFailure,
  t: TFunction,
): FailureDescription {
  const action = retryRequest && {
    label: t('common.retry'),
    onPress: retryRequest,
  };
  return isOffline
    ? {
        icon: 'cloud-off-outline',
        title: t('community.status.offlineTitle'),
        message: t('community.status.offlineMessage'),
        action,
      }
    : {
        icon: 'cloud-alert-outline',
        title: t('community.status.errorTitle'),
        message: t('community.status.errorMessage'),
        action,
      };
}
