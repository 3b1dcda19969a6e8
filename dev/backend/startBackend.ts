import { execFile, spawnSync } from 'node:child_process';
import { promisify } from 'node:util';
import { startMockServer } from '../mockServer/startMockServer';
import type { CleanupStack } from './cleanupStack';
import { createDatabaseIfMissing } from './database';
import { startS3StandIn } from './s3StandIn';
import { PROJECT_DIRECTORY, startServerProcess } from './serverProcess';
import { startSmtpStandIn } from './smtpStandIn';
import type { CapturedMail } from './types';

export interface BackendOptions {
  port: number;
  onMail(mail: CapturedMail): void;
}

function getServerCommand(): string[] {
  if (process.env.TURAS_SERVER_BINARY) {
    return [process.env.TURAS_SERVER_BINARY];
  }
  if (spawnSync('cargo', ['--version']).status !== 0) {
    throw new Error(
      'Rust is missing: `cargo --version` failed. Install it from https://rustup.rs, or use `npm run dev:mock`.',
    );
  }
  return ['cargo', 'run', '--manifest-path', 'server/Cargo.toml', '--'];
}

/** Runs a `turas-server` command that needs only the database. */
export async function runServerCommand(
  databaseUrl: URL,
  commandArguments: string[],
): Promise<void> {
  const [executable, ...baseArguments] = getServerCommand();
  await promisify(execFile)(
    executable,
    [...baseArguments, ...commandArguments],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, DATABASE_URL: databaseUrl.href },
    },
  );
}

/** Starts the Rust server with stand-ins for mail and object storage, and returns its URL. */
export async function startRustBackend(
  cleanupStack: CleanupStack,
  { port, onMail, databaseUrl }: BackendOptions & { databaseUrl: URL },
): Promise<string> {
  const command = getServerCommand();
  await createDatabaseIfMissing(databaseUrl);
  const smtpServer = await startSmtpStandIn(onMail);
  cleanupStack.addCleanup(smtpServer.close);
  const s3Server = await startS3StandIn();
  cleanupStack.addCleanup(s3Server.close);

  const listenAddress = `127.0.0.1:${port}`;
  await startServerProcess(cleanupStack, {
    name: 'turas-server',
    command,
    healthUrl: `http://${listenAddress}/health`,
    environment: {
      DATABASE_URL: databaseUrl.href,
      DATABASE_POOL_SIZE: '8',
      LISTEN_ADDRESS: listenAddress,
      JWT_SECRET: 'development-secret-for-a-loopback-server',
      SMTP_URL: smtpServer.url,
      MAIL_FROM: 'Turas <hello@turas.test>',
      S3_ENDPOINT: s3Server.url,
      S3_REGION: 'local',
      S3_BUCKET: 'turas',
      S3_ACCESS_KEY_ID: 'development',
      S3_SECRET_ACCESS_KEY: 'development',
      OPERATOR_NAME: 'Turas development',
      OPERATOR_EMAIL: 'privacy@turas.test',
      RATE_LIMIT_MULTIPLIER: '1000',
      RUST_LOG: process.env.RUST_LOG ?? 'warn',
    },
  });
  return `http://${listenAddress}`;
}

/** Starts the in-memory server, and returns its URL. */
export async function startMockBackend(
  cleanupStack: CleanupStack,
  options: BackendOptions,
): Promise<string> {
  const server = await startMockServer(options);
  cleanupStack.addCleanup(server.close);
  return server.url;
}
