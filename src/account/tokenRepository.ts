import pLimit from 'p-limit';
import { z } from 'zod/v3';
import { isTokenRejected } from '../api/ApiError';
import { createApiClient } from '../api/createApiClient';
import { logOut } from '../api/generated';
import type { Services } from '../services';
import { parseJsonOrNull } from '../utils/parseJsonOrNull';

const tokenRecordSchema = z.object({
  formatVersion: z.literal(1),
  /** `accountId` stops a kill during sign-in from pairing a token with another account's walks. */
  session: z.object({ accountId: z.string(), token: z.string() }).nullable(),
  tokensToRevoke: z.array(z.string()),
});

type TokenRecord = z.infer<typeof tokenRecordSchema>;
type SessionToken = TokenRecord['session'];

/** Keeps the current token, and those that await revocation, in the keychain. */
export interface TokenRepository {
  readSessionToken(): Promise<SessionToken>;
  /** Queues the previous token for revocation. */
  replaceSessionToken(session: SessionToken): Promise<void>;
  /** Removes a token that the server no longer accepts. */
  removeToken(token: string): Promise<void>;
  /** Never rejects: a token that could not be revoked stays queued. */
  revokeQueuedTokens(): Promise<void>;
}

export function createTokenRepository({
  apiBaseUrl,
  isOnline,
  tokenStorage,
}: Pick<
  Services,
  'apiBaseUrl' | 'isOnline' | 'tokenStorage'
>): TokenRepository {
  const client = createApiClient({ baseUrl: apiBaseUrl });
  const enqueueAccess = pLimit(1);
  const enqueueRevocation = pLimit(1);

  async function readRecord(): Promise<TokenRecord> {
    return (
      parseJsonOrNull(tokenRecordSchema, await tokenStorage.readToken()) ?? {
        formatVersion: 1,
        session: null,
        tokensToRevoke: [],
      }
    );
  }

  function updateRecord(
    getNextRecord: (record: TokenRecord) => TokenRecord,
  ): Promise<void> {
    return enqueueAccess(async () => {
      const record = getNextRecord(await readRecord());
      if (record.session || record.tokensToRevoke.length > 0) {
        await tokenStorage.writeToken(JSON.stringify(record));
      } else {
        await tokenStorage.clearToken();
      }
    });
  }

  function removeToken(token: string): Promise<void> {
    return updateRecord(record => ({
      ...record,
      session: record.session?.token === token ? null : record.session,
      tokensToRevoke: record.tokensToRevoke.filter(other => other !== token),
    }));
  }

  async function revokeToken(token: string): Promise<void> {
    try {
      await logOut({ client, auth: token });
    } catch (error) {
      if (!isTokenRejected(error)) {
        throw error;
      }
    }
    await removeToken(token);
  }

  return {
    removeToken,
    readSessionToken: async () => (await enqueueAccess(readRecord)).session,
    replaceSessionToken: session =>
      updateRecord(record => ({
        ...record,
        session,
        tokensToRevoke: record.tokensToRevoke.concat(
          record.session?.token ?? [],
        ),
      })),
    revokeQueuedTokens: () =>
      enqueueRevocation(async () => {
        if (isOnline.getState()) {
          const { tokensToRevoke } = await enqueueAccess(readRecord);
          await Promise.all(tokensToRevoke.map(revokeToken));
        }
      }).catch(() => {}),
  };
}
