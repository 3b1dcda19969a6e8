import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { CleanupStack } from './cleanupStack';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const POLL_INTERVAL_MS = 100;

interface ServerProcessOptions {
  name: string;
  command: string[];
  environment?: Record<string, string>;
  healthUrl: string;
}

/** Resolves once `healthUrl` answers with success. Rejects if the process exits first. */
export async function startServerProcess(
  cleanupStack: CleanupStack,
  { name, command, environment, healthUrl }: ServerProcessOptions,
): Promise<void> {
  const child = spawn(command[0], command.slice(1), {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  await once(child, 'spawn');
  // Vite's own SIGTERM handler exits this process before the cleanups have run.
  process.once('exit', () => child.kill());
  const exit = once(child, 'exit');
  cleanupStack.addCleanup(async () => {
    child.kill();
    await exit;
  });

  while (child.exitCode === null && child.signalCode === null) {
    const response = await fetch(healthUrl).catch(() => null);
    if (response?.ok) {
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(
    `${name} exited with status ${child.exitCode ?? child.signalCode} before ${healthUrl} answered.`,
  );
}
