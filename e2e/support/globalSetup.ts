import { randomBytes } from 'node:crypto';
import { appendFileSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { FullConfig } from '@playwright/test';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import getPort from 'get-port';
import { build, mergeConfig, preview } from 'vite';
import {
  createCleanupStack,
  type CleanupStack,
} from '../../dev/backend/cleanupStack';
import { dropDatabase, getDatabaseUrl } from '../../dev/backend/database';
import {
  startMockBackend,
  startRustBackend,
  type BackendOptions,
} from '../../dev/backend/startBackend';
import { createViteConfig } from '../../dev/preview/createViteConfig';
import { importSampleStreets } from '../../dev/streets/importSampleStreets';
import { setTestEnvironments, type TestEnvironment } from './testEnvironment';

const CLOCK_START_OFFSET_MS = 9 * millisecondsInHour;
const MIN_CLOCK_LAG_MS = 3 * millisecondsInHour;

/** Returns the latest 09:00 UTC that leaves time to replay walks, far from midnight. */
function getClockStartMs(): number {
  const latestMs = Date.now() - MIN_CLOCK_LAG_MS;
  return latestMs - ((latestMs - CLOCK_START_OFFSET_MS) % millisecondsInDay);
}

async function startBackend(
  cleanupStack: CleanupStack,
  options: BackendOptions,
): Promise<string> {
  if (process.env.TURAS_SERVER === 'mock') {
    return startMockBackend(cleanupStack, options);
  }
  const databaseUrl = getDatabaseUrl();
  databaseUrl.pathname += `_e2e_${randomBytes(6).toString('hex')}`;
  cleanupStack.addCleanup(() => dropDatabase(databaseUrl));
  const apiUrl = await startRustBackend(cleanupStack, {
    ...options,
    databaseUrl,
  });
  await importSampleStreets(databaseUrl);
  return apiUrl;
}

/** Each worker gets its own database and servers, and all share one build of the preview. */
async function startServers(
  cleanupStack: CleanupStack,
  workerCount: number,
): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'turas-e2e-'));
  cleanupStack.addCleanup(() => rm(directory, { recursive: true }));
  const clockStartMs = getClockStartMs();
  const environments: TestEnvironment[] = [];

  for (let index = 0; index < workerCount; index++) {
    const mailLogPath = path.join(directory, `mail-${index}.jsonl`);
    await writeFile(mailLogPath, '');
    const apiUrl = await startBackend(cleanupStack, {
      port: await getPort({ host: '127.0.0.1' }),
      onMail: mail => appendFileSync(mailLogPath, `${JSON.stringify(mail)}\n`),
    });

    const viteConfig = mergeConfig(createViteConfig(apiUrl, 0), {
      build: { outDir: path.join(directory, 'preview') },
    });
    if (index === 0) {
      await build(viteConfig);
    }
    const previewServer = await preview(viteConfig);
    cleanupStack.addCleanup(previewServer.close);
    const [previewUrl] = previewServer.resolvedUrls!.local;
    environments.push({ apiUrl, previewUrl, mailLogPath, clockStartMs });
  }
  setTestEnvironments(environments);
}

/** Returns the global teardown. */
export default async function setUpServers({
  workers,
}: FullConfig): Promise<() => Promise<void>> {
  const cleanupStack = createCleanupStack();
  try {
    await startServers(cleanupStack, workers);
  } catch (error) {
    await cleanupStack.runCleanups();
    throw error;
  }
  return cleanupStack.runCleanups;
}
