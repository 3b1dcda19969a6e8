import type { ApiClient } from '../api/createApiClient';
import {
  confirmPasswordReset,
  logIn,
  registerUser,
  type AuthResponse,
} from '../api/generated';
import type { ReadableStore } from '../utils/store';
import type { Session, SessionState } from './types';
import { UnsavedWalkError } from './UnsavedWalkError';

interface SignInDependencies {
  api: ApiClient;
  sessionState: ReadableStore<SessionState>;
  hasUnsavedWalk(): boolean;
  startSession(response: AuthResponse): Promise<void>;
}

/** The requests that exchange credentials for a session. */
export function createSignInCommands({
  api,
  sessionState,
  hasUnsavedWalk,
  startSession,
}: SignInDependencies): Pick<
  Session,
  'signIn' | 'createAccount' | 'resetPassword'
> {
  async function requestSession(
    email: string,
    sendRequest: () => Promise<{ data: AuthResponse }>,
  ): Promise<void> {
    const { profile } = sessionState.getState();
    const isOtherAccount =
      profile !== null && profile.email !== email.trim().toLowerCase();
    if (isOtherAccount && hasUnsavedWalk()) {
      throw new UnsavedWalkError();
    }
    const { data } = await sendRequest();
    await startSession(data);
  }

  return {
    signIn: ({ email, password }) =>
      requestSession(email, () =>
        logIn({ client: api, body: { email, password } }),
      ),

    createAccount: ({ email, password, displayName }) =>
      requestSession(email, () =>
        registerUser({
          client: api,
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
          client: api,
          body: { email, code, new_password: password },
        }),
      ),
  };
}
