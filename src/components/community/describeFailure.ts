import type { TFunction } from 'i18next';
import { hasErrorCode } from '../../api/ApiError';
import { getErrorMessage } from '../../api/getErrorMessage';
import type { QueryFailure } from '../../community/useCommunityQuery';
import type { IconName } from '../common/Icon';

interface FailureDescription {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

/** `copyMessage` describes the old copy that is shown, and replaces general advice. */
export function describeFailure(
  { error, retryRequest }: QueryFailure,
  t: TFunction,
  copyMessage?: string,
): FailureDescription {
  const action = retryRequest && {
    label: t('common.retry'),
    onPress: retryRequest,
  };
  if (hasErrorCode(error, 'offline')) {
    return {
      icon: 'cloud-off-outline',
      title: t('community.status.offlineTitle'),
      message: copyMessage ?? t('community.status.offlineMessage'),
      action,
    };
  }
  if (hasErrorCode(error, 'rate_limited')) {
    return {
      icon: 'timer-sand',
      title: copyMessage ?? t('community.status.errorTitle'),
      message: getErrorMessage(error),
      action,
    };
  }
  return {
    icon: 'cloud-alert-outline',
    title: t('community.status.serverTitle'),
    message: copyMessage ?? t('community.status.serverMessage'),
    action,
  };
}
