import type { ApiClient } from '../api/createApiClient';
import type { WalkRepository } from '../offline/walkRepository';
import type { ProfileRepository } from './profileRepository';

export interface AccountData {
  id: string;
  profile: ProfileRepository;
  walks: WalkRepository;
}

export interface ConnectedAccount extends AccountData {
  token: string;
  /** Always sends `token`, so its requests cannot reach another account. */
  api: ApiClient;
  cancelRequests(): void;
}

interface ExpiredAccount extends AccountData {
  token: null;
}

/** The account whose walks the app shows. */
export type ActiveAccount = ConnectedAccount | ExpiredAccount;

export function isConnected(
  account: ActiveAccount | null,
): account is ConnectedAccount {
  return account !== null && account.token !== null;
}
