import { i18n } from '../locales/i18n';
import { StorageWriteError } from '../services/storage';
import { logError } from '../utils/logError';
import { UserFacingError } from '../utils/UserFacingError';
import { ApiError } from './ApiError';
import { zNameRefusal } from './generated/zod.gen';

function getInvalidValueMessage({ field, reason }: ApiError): string {
  const nameRefusal = zNameRefusal.safeParse(reason).data;
  if (nameRefusal) {
    return i18n.t(`account.errors.name.${nameRefusal}`);
  }
  switch (field) {
    case 'email':
      return i18n.t('account.errors.email');
    case 'code':
      return i18n.t('account.errors.invalidCode');
    case 'display_name':
    case 'name':
      return i18n.t('account.errors.name.other');
    case 'boundary_polyline':
      return i18n.t('groups.area.invalid');
    default:
      return i18n.t('common.errors.server');
  }
}

function getRateLimitMessage(retryAfterSeconds: number | null): string {
  if (retryAfterSeconds === null) {
    return i18n.t('common.errors.rateLimited');
  }
  const minutes = Math.max(1, Math.ceil(retryAfterSeconds / 60));
  return minutes < 60
    ? i18n.t('common.errors.rateLimitedMinutes', { count: minutes })
    : i18n.t('common.errors.rateLimitedHours', {
        count: Math.ceil(minutes / 60),
      });
}

function getApiErrorMessage(error: ApiError): string {
  switch (error.code) {
    case 'offline':
      return i18n.t('common.errors.offline');
    case 'unreachable':
      return i18n.t('common.errors.unreachable');
    case 'rate_limited':
      return getRateLimitMessage(error.retryAfterSeconds);
    case 'unauthorized':
    case 'account_missing':
    case 'account_deleted':
      return i18n.t('common.errors.signInAgain');
    case 'invalid_credentials':
      return i18n.t('account.errors.invalidCredentials');
    case 'wrong_password':
      return i18n.t('account.errors.wrongPassword');
    case 'email_taken':
      return i18n.t('account.errors.emailTaken');
    case 'invalid_reset_code':
      return i18n.t('account.errors.invalidCode');
    case 'area_empty':
    case 'area_too_large':
    case 'dates_narrowed':
    case 'group_full':
    case 'last_organiser':
    case 'organiser_required':
    case 'street_claimed':
    case 'street_completed':
    case 'street_not_found':
    case 'too_many_claims':
    case 'too_many_groups':
      return i18n.t(`groups.errors.${error.code}`);
    case 'invalid_value':
      return getInvalidValueMessage(error);
    default:
      return i18n.t('common.errors.server');
  }
}

/** Returns the text for a failed action, and logs an `error` of no known class. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) {
    return error.userMessage;
  }
  if (error instanceof ApiError) {
    return getApiErrorMessage(error);
  }
  if (error instanceof StorageWriteError) {
    return i18n.t('common.errors.storage');
  }
  logError('An action failed', error);
  return i18n.t('common.errors.unknown');
}
