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
import type { Session, SessionState, SignInOptions } from './types';

const authResponseSchema = zAuthResponse.extend({ profile: profileSchema });

interface SignInDependencies {
  api: ApiClient;
  sessionState: ReadableStore<SessionState>;
  assertCanLeaveAccount(): void;
  startSession(response: AuthResponse): Promise<void>;
  discardToken(token: string): Promise<void>;
}

/** The requests that exchange credentials for a session. */
export function createSignInCommands({
  api,
  sessionState,
  assertCanLeaveAccount,
  startSession,
  discardToken,
}: SignInDependencies): Pick<
  Session,
  'signIn' | 'createAccount' | 'resetPassword'
> {
  // `authResponseSchema` validates the response.
  const requestOptions = { client: api, responseValidator: undefined };

  async function requestSession(
    email: string,
    options: SignInOptions | undefined,
    sendRequest: () => Promise<{ data: AuthResponse }>,
  ): Promise<boolean> {
    const { profile } = sessionState.getState();
    const isOtherAccount =
      profile !== null && profile.email !== email.trim().toLowerCase();
    if (isOtherAccount) {
      assertCanLeaveAccount();
    }
    const { data } = await sendRequest();
    const response = authResponseSchema.parse(data);
    if (options?.isCancelled?.()) {
      await discardToken(response.token);
      return false;
    }
    await startSession(response);
    return true;
  }

  return {
    signIn: ({ email, password }, options) =>
      requestSession(email, options, () =>
        logIn({ ...requestOptions, body: { email, password } }),
      ),

    createAccount: ({ email, password, displayName }, options) =>
      requestSession(email, options, () =>
        registerUser({
          ...requestOptions,
          body: {
            email,
            password,
            display_name: displayName,
            accepted_terms: true,
            send_email_code: true,
          },
        }),
      ),

    resetPassword: ({ email, code, password }, options) =>
      requestSession(email, options, () =>
        confirmPasswordReset({
          ...requestOptions,
          body: { email, code, new_password: password },
        }),
      ),
  };
}
