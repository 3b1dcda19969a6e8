export const GUEST_KEY_PREFIX = 'guest/';

/** Every key under this prefix is removed when the account is deleted. */
export function getAccountKeyPrefix(accountId: string): string {
  return `account/${accountId}/`;
}
