import pLimit from 'p-limit';
import { z } from 'zod/v3';
import type { TokenStorage } from '../services/storage';
import { parseJsonOrNull } from '../utils/parseJsonOrNull';

/** `accountId` stops a kill during sign-in from pairing a token with another account's walks. */
const sessionTokenSchema = z.object({
  accountId: z.string().nullable(),
  token: z.string(),
});

/** Version 1.0.0 stored a token that awaits revocation without its account. */
const bareTokenSchema = z
  .string()
  .transform(token => ({ accountId: null, token }));

const tokenRecordSchema = z.object({
  formatVersion: z.literal(1),
  session: sessionTokenSchema.nullable(),
  tokensToRevoke: z.array(sessionTokenSchema.or(bareTokenSchema)),
});

type TokenRecord = z.infer<typeof tokenRecordSchema>;

const EMPTY_RECORD: TokenRecord = {
  formatVersion: 1,
  session: null,
  tokensToRevoke: [],
};

/** Keeps the current token, and those that await revocation, in the keychain. */
export interface TokenRepository {
  readTokens(): Promise<TokenRecord>;
  /** Queues the previous token for revocation. */
  replaceSessionToken(session: TokenRecord['session']): Promise<void>;
  /** Queues a token that no session uses for revocation. */
  discardToken(token: string): Promise<void>;
  /** Removes a token that the server no longer accepts. */
  removeToken(token: string): Promise<void>;
}

export function createTokenRepository(
  tokenStorage: TokenStorage,
): TokenRepository {
  const enqueueAccess = pLimit(1);
  let cachedRecord: TokenRecord | null = null;

  async function readRecord(): Promise<TokenRecord> {
    cachedRecord ??= parseJsonOrNull(
      tokenRecordSchema,
      await tokenStorage.readSecret(),
    );
    return cachedRecord ?? EMPTY_RECORD;
  }

  function updateRecord(
    getNextRecord: (record: TokenRecord) => TokenRecord,
  ): Promise<void> {
    return enqueueAccess(async () => {
      const record = getNextRecord(await readRecord());
      if (record.session || record.tokensToRevoke.length > 0) {
        await tokenStorage.writeSecret(JSON.stringify(record));
      } else {
        await tokenStorage.clearSecret();
      }
      cachedRecord = record;
    });
  }

  return {
    readTokens: () => enqueueAccess(readRecord),
    replaceSessionToken: session =>
      updateRecord(record => ({
        ...record,
        session,
        tokensToRevoke: record.tokensToRevoke.concat(record.session ?? []),
      })),
    discardToken: token =>
      updateRecord(record => ({
        ...record,
        tokensToRevoke: [...record.tokensToRevoke, { accountId: null, token }],
      })),
    removeToken: token =>
      updateRecord(record => ({
        ...record,
        session: record.session?.token === token ? null : record.session,
        tokensToRevoke: record.tokensToRevoke.filter(
          other => other.token !== token,
        ),
      })),
  };
}
