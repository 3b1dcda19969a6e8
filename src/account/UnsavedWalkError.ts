/** The recorder holds one walk for the whole phone, which would pass to the next account. */
export class UnsavedWalkError extends Error {
  override readonly name = 'UnsavedWalkError';

  constructor() {
    super('the active account cannot change while it has an unsaved walk');
  }
}
