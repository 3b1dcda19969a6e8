import { hasErrorCode, type ApiError } from '../api/ApiError';
import type { AuthResponse } from '../api/generated';
import type { SyncQueue } from '../offline/syncQueue';
import type { KeyValueStorage } from '../services/storage';
import { logError } from '../utils/logError';
import type { Store } from '../utils/store';
import type { LocalAccount, LocalAccounts } from './localAccounts';
import {
  readSessionRecord,
  removeSessionRecord,
  writeSessionRecord,
} from './sessionRecord';
import type { TokenRepository } from './tokenRepository';
import type { ActiveSession } from './types';

export const SIGNED_OUT = {
  status: 'signedOut',
  account: null,
  token: null,
} satisfies ActiveSession;
const GUEST: ActiveSession = { ...SIGNED_OUT, status: 'guest' };

export interface TransitionDependencies {
  storage: KeyValueStorage;
  activeSession: Store<ActiveSession>;
  accounts: LocalAccounts;
  syncQueue: SyncQueue;
  tokens: TokenRepository;
  /** Clears what a deleted account leaves outside its own storage keys. */
  onAccountDeleted(): Promise<void>;
}

/** The changes of the active session, ordered so that a kill at any step is safe. They must not overlap. */
export interface SessionTransitions {
  restoreSession(): Promise<void>;
  startSession(response: AuthResponse): Promise<void>;
  enterGuestMode(): Promise<void>;
  signOut(): Promise<void>;
  handleRejectedToken(token: string, error: ApiError): Promise<void>;
  /** Clears an account that this phone has deleted on the server. */
  completeDeletion(account: LocalAccount): Promise<void>;
}

export function createSessionTransitions({
  storage,
  activeSession,
  accounts,
  syncQueue,
  tokens,
  onAccountDeleted,
}: TransitionDependencies): SessionTransitions {
  /** Resolves when no request of the previous session can write to storage any more. */
  async function activateSession(session: ActiveSession): Promise<void> {
    if (!session.account) {
      await accounts.loadGuestData();
    }
    activeSession.setState(session);
    await syncQueue.cancelRun();
    void syncQueue.flushSyncQueue();
  }

  async function removeAccountData(accountId: string): Promise<void> {
    await accounts.removeAccount(accountId);
    await onAccountDeleted().catch(error =>
      logError('onAccountDeleted failed', error),
    );
  }

  async function clearDeletedAccount(
    { id: accountId }: LocalAccount,
    nextSession: ActiveSession,
  ): Promise<void> {
    const { token } = activeSession.getState();
    // The record only lets an interrupted removal resume, so full storage must not stop it.
    await writeSessionRecord(storage, {
      kind: 'deletedAccount',
      accountId,
    }).catch(error => logError('Failed to record the account deletion', error));
    await activateSession(nextSession);
    await removeAccountData(accountId);
    if (token) {
      await tokens.removeToken(token);
    }
  }

  async function readStoredSession(): Promise<ActiveSession> {
    const [record, { session }] = await Promise.all([
      readSessionRecord(storage),
      tokens.readTokens(),
    ]);
    if (record?.kind === 'deletedAccount') {
      await removeAccountData(record.accountId);
      return { ...SIGNED_OUT, wasAccountDeleted: true };
    }
    if (record?.kind !== 'account') {
      return record ? GUEST : SIGNED_OUT;
    }
    const account = await accounts.openAccount(record.accountId);
    const token =
      session?.accountId === record.accountId ? session.token : null;
    return account
      ? { account, token, isAccountMissing: record.isAccountMissing }
      : SIGNED_OUT;
  }

  return {
    async restoreSession() {
      const session = await readStoredSession();
      if (!session.token && (await tokens.readTokens()).session) {
        // A kill during sign-in or sign-out left the token without a session.
        await tokens.replaceSessionToken(null);
      }
      // A signed-out account's unsent withdrawals are reported even while offline.
      for (const { accountId } of (await tokens.readTokens()).tokensToRevoke) {
        if (accountId) {
          await accounts.openAccount(accountId);
        }
      }
      await activateSession(session);
    },

    async startSession({ token, profile }) {
      const accountId = profile.id;
      const account = (await accounts.openAccount(accountId, profile))!;
      await account.profile.saveServerProfile(profile);
      await tokens.replaceSessionToken({ accountId, token });
      await writeSessionRecord(storage, { kind: 'account', accountId });
      await activateSession({ account, token });
    },

    async enterGuestMode() {
      await writeSessionRecord(storage, { kind: 'guest' });
      await activateSession(GUEST);
    },

    async signOut() {
      await removeSessionRecord(storage);
      await activateSession(SIGNED_OUT);
      await tokens.replaceSessionToken(null);
      void syncQueue.flushSyncQueue();
    },

    async handleRejectedToken(token, error) {
      const { account, token: activeToken } = activeSession.getState();
      if (!account || token !== activeToken) {
        return;
      }
      if (hasErrorCode(error, 'account_deleted')) {
        await clearDeletedAccount(account, {
          ...SIGNED_OUT,
          wasAccountDeleted: true,
        });
        return;
      }
      const isAccountMissing = hasErrorCode(error, 'account_missing');
      await activateSession({ account, token: null, isAccountMissing });
      await writeSessionRecord(storage, {
        kind: 'account',
        accountId: account.id,
        isAccountMissing,
      });
      await tokens.removeToken(token);
    },

    async completeDeletion(account) {
      await clearDeletedAccount(account, SIGNED_OUT);
      await removeSessionRecord(storage);
    },
  };
}
