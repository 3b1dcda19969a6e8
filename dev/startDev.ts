import { parseArgs } from 'node:util';
import getPort from 'get-port';
import { createServer } from 'vite';
import { formatJoinCode } from '../src/groups/joinCode';
import { createCleanupStack } from './backend/cleanupStack';
import { getDatabaseUrl } from './backend/database';
import { startServerProcess } from './backend/serverProcess';
import { startMockBackend, startRustBackend } from './backend/startBackend';
import type { CapturedMail } from './backend/types';
import { SAMPLE_JOIN_CODE } from './mockServer/sampleGroupData';
import { createViteConfig } from './preview/createViteConfig';
import { INITIAL_CLOCK_LAG_MS } from './preview/phone/devClock';
import { createCommunityWalkers, TEST_WALKERS } from './seed/sampleWalkers';
import { seedGroup } from './seed/seedGroup';
import { ignoreChangedPassword, seedWalkers } from './seed/seedWalkers';
import { TEST_LOGINS, TEST_PASSWORD } from './seed/testLogins';
import { importSampleStreets } from './streets/importSampleStreets';

const PORTS = { server: 8080, metro: 8081, preview: 5173 };

const cleanupStack = createCleanupStack();

async function assertPortsAreFree(): Promise<void> {
  for (const [name, port] of Object.entries(PORTS)) {
    if ((await getPort({ host: '127.0.0.1', port })) !== port) {
      throw new Error(
        `Port ${port} (${name}) is in use. Stop the process that listens on it.`,
      );
    }
  }
}

function printMail({ to, subject, text }: CapturedMail): void {
  console.log(`\n--- Mail to ${to}: ${subject} ---\n${text.trim()}\n---\n`);
}

function printSummary(isMock: boolean, joinCode: string | null): void {
  const logins = Object.values(TEST_LOGINS).map(
    ({ email, description }) => `  ${email.padEnd(20)}${description}`,
  );
  console.log(`
Turas is ready.
  Preview  http://127.0.0.1:${PORTS.preview}
  Server   http://127.0.0.1:${PORTS.server}${isMock ? ' (in memory)' : ''}
  Metro    http://127.0.0.1:${PORTS.metro}

Test logins, with the password ${TEST_PASSWORD}:
${logins.join('\n')}

The sample group's code: ${joinCode ? formatJoinCode(joinCode) : 'unknown'}

Mail is printed here. Press Ctrl-C to stop.`);
}

async function startDev(): Promise<void> {
  const { mock: isMock = false } = parseArgs({
    options: { mock: { type: 'boolean' } },
  }).values;
  await assertPortsAreFree();

  const backendOptions = { port: PORTS.server, onMail: printMail };
  const apiUrl = isMock
    ? await startMockBackend(cleanupStack, backendOptions)
    : await startRustBackend(cleanupStack, {
        ...backendOptions,
        databaseUrl: getDatabaseUrl(),
      });

  if (!isMock) {
    console.log('Importing sample streets...');
    await importSampleStreets(getDatabaseUrl());
  }
  console.log('Seeding sample walks...');
  const walkers = isMock
    ? TEST_WALKERS
    : [...TEST_WALKERS, ...createCommunityWalkers()];
  const seedTimeMs = Date.now() - INITIAL_CLOCK_LAG_MS;
  await seedWalkers(apiUrl, walkers, seedTimeMs);
  const joinCode = isMock
    ? SAMPLE_JOIN_CODE
    : await seedGroup(apiUrl, walkers, seedTimeMs).catch(error =>
        ignoreChangedPassword(error, 'the sample group'),
      );

  const previewServer = await createServer(
    createViteConfig(apiUrl, PORTS.preview),
  );
  cleanupStack.addCleanup(previewServer.close);
  await previewServer.listen();

  await startServerProcess(cleanupStack, {
    name: 'Metro',
    command: [
      'node_modules/.bin/react-native',
      'start',
      '--no-interactive',
      `--port=${PORTS.metro}`,
    ],
    healthUrl: `http://localhost:${PORTS.metro}/status`,
  });
  printSummary(isMock, joinCode);
}

let isStopping = false;

async function stopDev(error?: Error): Promise<void> {
  if (isStopping) {
    return;
  }
  isStopping = true;
  if (error) {
    console.error(error.message);
  }
  await cleanupStack.runCleanups();
  process.exit(error ? 1 : 0);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => stopDev());
}
startDev().catch(stopDev);
