import pLimit from 'p-limit';
import { hasErrorCode } from '../../src/api/ApiError';
import { createApiClient, type ApiClient } from '../../src/api/createApiClient';
import {
  listWalkChanges,
  logIn,
  logOut,
  registerUser,
  updateProfile,
} from '../../src/api/generated';
import { planWalks } from './planWalks';
import { seedPrayers } from './samplePrayers';
import { uploadSampleWalk } from './sampleWalk';
import type { SampleWalker } from './sampleWalkers';

export type AccountDetails = Pick<
  SampleWalker,
  'email' | 'password' | 'displayName' | 'routeVisibility'
>;

/** Returns a client that is signed in to the new account. */
export async function registerAccount(
  baseUrl: string,
  { email, password, displayName, routeVisibility }: AccountDetails,
): Promise<ApiClient> {
  const { data } = await registerUser({
    client: createApiClient({ baseUrl }),
    body: { email, password, display_name: displayName, accepted_terms: true },
  });
  const client = createApiClient({ baseUrl, getToken: () => data.token });
  await updateProfile({ client, body: { route_visibility: routeVisibility } });
  return client;
}

export async function signInOrRegister(
  baseUrl: string,
  account: AccountDetails,
): Promise<ApiClient> {
  try {
    const { data } = await logIn({
      client: createApiClient({ baseUrl }),
      body: { email: account.email, password: account.password },
    });
    return createApiClient({ baseUrl, getToken: () => data.token });
  } catch (error) {
    if (hasErrorCode(error, 'invalid_credentials')) {
      return registerAccount(baseUrl, account);
    }
    throw error;
  }
}

/** `signInOrRegister` fails with `email_taken` once a developer has changed the account's password. */
export function ignoreChangedPassword(error: unknown, subject: string): null {
  if (!hasErrorCode(error, 'email_taken')) {
    throw error;
  }
  console.warn(`Skipped ${subject}: a test password was changed.`);
  return null;
}

/** Includes the ids of deleted walks. */
async function fetchKnownWalkIds(client: ApiClient): Promise<Set<string>> {
  const localIds: string[] = [];
  let cursor: string | undefined;
  do {
    const { data } = await listWalkChanges({ client, query: { cursor } });
    localIds.push(
      ...data.walks.map(walk => walk.local_id),
      ...data.deleted_local_ids,
    );
    cursor = data.has_more ? data.next_cursor : undefined;
  } while (cursor !== undefined);
  return new Set(localIds);
}

async function seedWalker(
  apiUrl: string,
  walker: SampleWalker,
  untilMs: number,
): Promise<void> {
  const client = await signInOrRegister(apiUrl, walker);
  const knownIds = await fetchKnownWalkIds(client);
  for (const walk of planWalks(walker, untilMs)) {
    if (!knownIds.has(walk.localId)) {
      await uploadSampleWalk(client, { ...walk, isShared: true });
    }
  }
  if (walker.isTestLogin && walker.startPoints.length > 0) {
    await seedPrayers(client, untilMs);
  }
  await logOut({ client });
}

/** Adds the accounts, and their walks that end before `untilMs`, that the server lacks. */
export async function seedWalkers(
  apiUrl: string,
  walkers: SampleWalker[],
  untilMs: number,
): Promise<void> {
  const limitConcurrency = pLimit(4);
  await Promise.all(
    walkers.map(walker =>
      limitConcurrency(seedWalker, apiUrl, walker, untilMs).catch(error =>
        ignoreChangedPassword(error, walker.email),
      ),
    ),
  );
}
