import { hasErrorCode, type ApiError } from '../api/ApiError';
import type { ApiClient } from '../api/createApiClient';
import { deleteAccount } from '../api/generated';
import { getAccountKeyPrefix } from '../offline/storageKeys';
import type { KeyValueStorage } from '../services/storage';
import { removeKeysByPrefix } from '../offline/prefixedKeys';
import type { ActiveAccount } from './activeAccount';
import {
  readSessionRecord,
  removeSessionRecord,
  writeSessionRecord,
  type SessionRecord,
} from './sessionRecord';
import type { TokenRepository } from './tokenRepository';

interface AccountDeletionDependencies {
  api: ApiClient;
  storage: KeyValueStorage;
  tokens: TokenRepository;
  /** Resolves when nothing writes to the account's data any more. */
  deactivateAccount(): Promise<void>;
}

/** Deletes an account on the server and then on the phone, despite a kill or a lost response. */
interface AccountDeletion {
  requestDeletion(accountId: string): Promise<void>;
  /** Returns whether `error` confirms a request whose response was lost. */
  isDeletionConfirmed(error: ApiError): Promise<boolean>;
  removeAccount(account: ActiveAccount): Promise<void>;
  removeStoredData(accountId: string): Promise<void>;
}

export function createAccountDeletion({
  api,
  storage,
  tokens,
  deactivateAccount,
}: AccountDeletionDependencies): AccountDeletion {
  /** The record only lets an interrupted deletion resume, so full storage must not stop it. */
  function recordProgress(record: SessionRecord): Promise<void> {
    return writeSessionRecord(storage, record).catch(() => {});
  }

  async function removeStoredData(accountId: string): Promise<void> {
    await removeKeysByPrefix(storage, getAccountKeyPrefix(accountId));
    await removeSessionRecord(storage);
  }

  return {
    removeStoredData,

    async requestDeletion(accountId) {
      await recordProgress({
        kind: 'account',
        accountId,
        isDeletionRequested: true,
      });
      try {
        await deleteAccount({ client: api });
      } catch (error) {
        if (!hasErrorCode(error, 'account_deleted')) {
          throw error;
        }
      }
    },

    async isDeletionConfirmed(error) {
      if (error.code !== 'account_deleted') {
        return false;
      }
      // Only this phone's request counts: a server restored from a backup lacks accounts too.
      const record = await readSessionRecord(storage);
      return record?.kind === 'account' && record.isDeletionRequested === true;
    },

    async removeAccount({ id: accountId, token }) {
      await recordProgress({ kind: 'deletedAccount', accountId });
      await deactivateAccount();
      await removeStoredData(accountId);
      if (token) {
        await tokens.removeToken(token);
      }
    },
  };
}
