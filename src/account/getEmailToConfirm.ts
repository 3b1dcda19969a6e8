import type { Profile } from '../api/generated';

/** Returns the address that a confirmation code is sent to, or null if none needs one. */
export function getEmailToConfirm(profile: Profile): string | null {
  return (
    profile.pending_email ?? (profile.email_confirmed ? null : profile.email)
  );
}
