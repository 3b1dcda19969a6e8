import type { Profile } from '../api/generated';

/** Returns false for a guest, whose `profile` is null, and for a Private profile. */
export function canShareWalks(profile: Profile | null): boolean {
  return profile !== null && profile.route_visibility !== 'private';
}
