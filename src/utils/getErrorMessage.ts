import { z } from 'zod/v3';
import { UnsavedWalkError } from '../account/UnsavedWalkError';
import { ApiError } from '../api/ApiError';
import { i18n } from '../locales/i18n';

function getInvalidValueMessage(field: ApiError['field']): string {
  switch (field) {
    case 'email':
      return i18n.t('account.errors.email');
    case 'display_name':
      return i18n.t('account.errors.displayNameRefused');
    default:
      return i18n.t('common.errors.server');
  }
}

/** Returns the text for a failed action. An error of no known class comes from storage. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof UnsavedWalkError) {
    return i18n.t('profile.account.finishWalkFirst');
  }
  if (error instanceof z.ZodError) {
    // The response does not match the API's schema.
    return i18n.t('common.errors.server');
  }
  if (!(error instanceof ApiError)) {
    return i18n.t('common.errors.storage');
  }
  switch (error.code) {
    case 'offline':
      return i18n.t('common.errors.offline');
    case 'rate_limited':
      return i18n.t('common.errors.rateLimited');
    case 'unauthorized':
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
    case 'invalid_value':
      return getInvalidValueMessage(error.field);
    default:
      return i18n.t('common.errors.server');
  }
}
