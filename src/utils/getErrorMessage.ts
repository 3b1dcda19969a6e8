import { ApiError } from '../api/ApiError';
import { i18n } from '../locales/i18n';

/** Returns the text for a failed action. Actions fail in the API or in storage. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return i18n.t('common.errors.storage');
  }
  switch (error.code) {
    case 'offline':
      return i18n.t('common.errors.offline');
    case 'rate_limited':
      return i18n.t('common.errors.rateLimited');
    case 'unauthorized':
      return i18n.t('common.errors.signInAgain');
    default:
      return i18n.t('common.errors.server');
  }
}
