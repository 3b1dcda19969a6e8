import type { ApiError } from '../api/ApiError';
import type { Profile } from '../api/generated';
import type { ReadableStore } from '../utils/store';
import type { ItemCount, LocalAccount } from './localAccounts';

interface StateWithoutAccount {
  /** `signedOut`: the user has not chosen between an account and guest use. */
  status: 'signedOut' | 'guest';
  /** True when the previous account was cleared because it was deleted elsewhere. */
  wasAccountDeleted?: boolean;
}

export type SessionState =
  | (StateWithoutAccount & { profile: null })
  | {
      /** `expired`: the server answered 401. Walks stay visible and sync is suspended. */
      status: 'signedIn' | 'expired';
      /** Includes queued changes. */
      profile: Profile;
      hasQueuedProfileUpdate: boolean;
      /** True when the server has no record of the account, as after a restore. */
      isAccountMissing: boolean;
    };

/** The account whose data the app shows. `token` is null when its session has expired. */
export type ActiveSession =
  | (StateWithoutAccount & { account: null; token: null })
  | { account: LocalAccount; token: string | null; isAccountMissing?: boolean };

export type PrivacyUpdate = Partial<
  Pick<Profile, 'route_visibility' | 'trim_ends'>
>;

export interface Credentials {
  email: string;
  password: string;
}

export interface Registration extends Credentials {
  displayName: string;
}

export interface PasswordReset extends Credentials {
  code: string;
}

export interface SignInOptions {
  /** Checked when the response arrives. If true, its token is revoked and the session stays as it is. */
  isCancelled?(): boolean;
}

/** Resolves to whether a session started. */
export type SignInCommand<Details = Credentials> = (
  details: Details,
  options?: SignInOptions,
) => Promise<boolean>;

/**
 * Methods that need the server reject with `ApiError`. Leaving an account
 * rejects with `UnsavedWalkError` while it has an unsaved walk.
 */
export interface Session extends ReadableStore<SessionState> {
  /** Loads the stored session and its newest walks, without the network. */
  restoreSession(): Promise<void>;
  continueAsGuest(): Promise<void>;
  signIn: SignInCommand;
  createAccount: SignInCommand<Registration>;
  /** Sets `password` with an emailed code, and signs in. */
  resetPassword: SignInCommand<PasswordReset>;
  /** Applies `update` on the phone and queues it for the server. */
  updateProfile(update: PrivacyUpdate): Promise<void>;
  /** Needs the server, which may refuse the name. */
  changeDisplayName(displayName: string): Promise<void>;
  /** Mails a code to `details.email`, which becomes the profile's `pending_email`. */
  requestEmailChange(details: Credentials): Promise<void>;
  cancelEmailChange(): Promise<void>;
  /** Confirms `pending_email`, or else the current email. */
  confirmEmail(code: string): Promise<void>;
  /** Counts the guest's saved items of every kind. */
  countGuestItems(): Promise<ItemCount[]>;
  /** Moves the guest's data, with an unsaved walk, to the current account. Saved walks arrive unshared. */
  importGuestData(): Promise<void>;
  /** Moves the data of a missing account to the guest, and continues as the guest. */
  keepDataAsGuest(): Promise<void>;
  assertCanLeaveAccount(): void;
  /** Works offline. The account's walks stay on the phone, and its withdrawals are still sent. */
  signOut(): Promise<void>;
  /** Clears the account's local data after the server confirms. */
  deleteAccount(): Promise<void>;
  getToken(): string | null;
  /** Ends the session if `token` is still its token. */
  handleRejectedToken(token: string, error: ApiError): void;
}
