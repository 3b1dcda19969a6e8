import type { Profile } from '../api/generated';
import type { ReadableStore } from '../utils/store';

/**
 * - `signedOut`: the user has not chosen between an account and guest use.
 * - `expired`: the server answered 401. Walks stay visible and sync is suspended.
 */
export type SessionState =
  | { status: 'signedOut' | 'guest'; profile: null }
  | {
      status: 'signedIn' | 'expired';
      /** Includes queued changes. */
      profile: Profile;
      hasQueuedProfileUpdate: boolean;
    };

export type PrivacyUpdate = Partial<
  Pick<Profile, 'route_visibility' | 'trim_ends'>
>;

export interface Credentials {
  email: string;
  password: string;
}

/**
 * Methods that need the server reject with `ApiError`. Signing in to another
 * account rejects with `UnsavedWalkError` while the current one has an unsaved walk.
 */
export interface Session extends ReadableStore<SessionState> {
  /** Loads the stored session and its newest walks, without the network. */
  restoreSession(): Promise<void>;
  continueAsGuest(): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  createAccount(details: Credentials & { displayName: string }): Promise<void>;
  /** Sets `details.password` with an emailed code, and signs in. */
  resetPassword(details: Credentials & { code: string }): Promise<void>;
  /** Applies `update` on the phone and queues it for the server. */
  updateProfile(update: PrivacyUpdate): Promise<void>;
  /** Needs the server, which may refuse the name. */
  changeDisplayName(displayName: string): Promise<void>;
  /** Works offline. The account's walks stay on the phone. */
  signOut(): Promise<void>;
  /** Clears the account's local data after the server confirms. */
  deleteAccount(): Promise<void>;
  getToken(): string | null;
}
