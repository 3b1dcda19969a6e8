import { randomUUID } from 'node:crypto';
import { test as baseTest } from '@playwright/test';
import type { CapturedMail } from '../../dev/backend/types';
import { startMockServer } from '../../dev/mockServer/startMockServer';
import { createApiClient, type ApiClient } from '../../src/api/createApiClient';
import { registerUser, type RegisterRequest } from '../../src/api/generated';
import { readMail } from '../support/readMail';
import { getTestEnvironment } from '../support/testEnvironment';

const SERVER_KINDS = ['Rust', 'in-memory'] as const;

interface ContractServer {
  createClient(token?: string): ApiClient;
  readMail(address: string): Promise<CapturedMail>;
}

export function buildRegistration(
  overrides: Partial<RegisterRequest> = {},
): RegisterRequest {
  return {
    email: `${randomUUID()}@turas.test`,
    password: 'first password',
    display_name: 'Lagan Pilgrim',
    accepted_terms: true,
    ...overrides,
  };
}

export async function registerAccount(server: ContractServer) {
  const body = buildRegistration();
  const { data } = await registerUser({ client: server.createClient(), body });
  return {
    email: body.email,
    password: body.password,
    client: server.createClient(data.token),
  };
}

function createClientFactory(baseUrl: string) {
  return (token?: string) =>
    createApiClient({ baseUrl, getToken: () => token ?? null });
}

export const test = baseTest.extend<{
  serverKind: (typeof SERVER_KINDS)[number];
  server: ContractServer;
  account: Awaited<ReturnType<typeof registerAccount>>;
  /** Signed in to `account`. */
  client: ApiClient;
}>({
  serverKind: ['Rust', { option: true }],
  server: async ({ serverKind }, provide) => {
    if (serverKind === 'Rust') {
      await provide({
        createClient: createClientFactory(getTestEnvironment().apiUrl),
        readMail,
      });
      return;
    }
    const mails: CapturedMail[] = [];
    const server = await startMockServer({ onMail: mail => mails.push(mail) });
    await provide({
      createClient: createClientFactory(server.url),
      readMail: async address => mails.findLast(mail => mail.to === address)!,
    });
    await server.close();
  },
  account: async ({ server }, provide) =>
    provide(await registerAccount(server)),
  client: ({ account }, provide) => provide(account.client),
});

export function describeForEachServer(defineTests: () => void) {
  for (const serverKind of SERVER_KINDS) {
    test.describe(`${serverKind} server`, () => {
      test.use({ serverKind });
      defineTests();
    });
  }
}
