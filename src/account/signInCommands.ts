import type { ApiClient } from '../api/createApiClient';
import {
  confirmPasswordReset,
  logIn,
  registerUser,
  type AuthResponse,
} from '../api/generated';
import { zAuthResponse } from '../api/generated/zod.gen';
import type { ReadableStore } from '../utils/store';
import { profileSchema } from './profileRecord';
import type { Session, SessionState } from './types';

const authResponseSchema = zAuthResponse.extend({ profile: profileSchema });

interface SignInDependencies {
  api: ApiClient;
  sessionState: ReadableStore<SessionState>;
  assertCanLeaveAccount(): void;
  startSession(response: AuthResponse): Promise<void>;
}

/** The requests that exchange credentials for a session. */
export function createSignInCommands({
  api,
  sessionState,
  assertCanLeaveAccount,
  startSession,
}: SignInDependencies): Pick<
  Session,
  'signIn' | 'createAccount' | 'resetPassword'
> {
  // `authResponseSchema` validates the response.
  const options = { client: api, responseValidator: undefined };

  async function requestSession(
    email: string,
    sendRequest: () => Promise<{ data: AuthResponse }>,
  ): Promise<void> {
    const { profile } = sessionState.getState();
    const isOtherAccount =
      profile !== null && profile.email !== email.trim().toLowerCase();
    if (isOtherAccount) {
      assertCanLeaveAccount();
    }
    const { data } = await sendRequest();
    await startSession(authResponseSchema.parse(data));
  }

  return {
    signIn: ({ email, password }) =>
      requestSession(email, () =>
        logIn({ ...options, body: { email, password } }),
      ),

    createAccount: ({ email, password, displayName }) =>
      requestSession(email, () =>
        registerUser({
          ...options,
          body: {
            email,
            password,
            display_name: displayName,
            accepted_terms: true,
          },
        }),
      ),

    resetPassword: ({ email, code, password }) =>
      requestSession(email, () =>
        confirmPasswordReset({
          ...options,
          body: { email, code, new_password: password },
        }),
      ),
  };
}
