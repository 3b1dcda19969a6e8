import { randomBytes } from 'node:crypto';
import { uploadSampleWalk } from '../../dev/seed/sampleWalk';
import {
  registerAccount,
  type AccountDetails,
} from '../../dev/seed/seedWalkers';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import type { ApiClient } from '../../src/api/createApiClient';
import type { Walk } from '../../src/api/generated';
import { getTestEnvironment } from './testEnvironment';
import { resolveWalkOptions, type TestWalkOptions } from './testWalks';

export interface TestAccount extends AccountDetails {
  /** For the generated SDK. It has its own session. */
  api: ApiClient;
  uploadWalk(options?: TestWalkOptions): Promise<Walk>;
}

/** Registers a Private account with a unique email and display name, unless `overrides` differs. */
export async function createAccount(
  overrides: Partial<AccountDetails> = {},
): Promise<TestAccount> {
  const suffix = randomBytes(4).toString('hex');
  const details: AccountDetails = {
    email: `walker-${suffix}@turas.test`,
    password: TEST_PASSWORD,
    displayName: `Walker ${suffix}`,
    routeVisibility: 'private',
    ...overrides,
  };
  const api = await registerAccount(getTestEnvironment().apiUrl, details);
  return {
    ...details,
    api,
    uploadWalk: (options = {}) =>
      uploadSampleWalk(api, resolveWalkOptions(options)),
  };
}
