import { i18n } from '../locales/i18n';
import { UserFacingError } from '../utils/UserFacingError';

/** The recorder holds one walk for the whole phone, which would pass to the next account. */
export class UnsavedWalkError extends UserFacingError {
  override readonly name = 'UnsavedWalkError';

  constructor() {
    super(
      'the active account cannot change while it has an unsaved walk',
      i18n.t('profile.account.finishWalkFirst'),
    );
  }
}
