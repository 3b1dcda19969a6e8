import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import type { CapturedMail } from '../../dev/backend/types';
import { getTestEnvironment } from './testEnvironment';

/** Waits for a mail to `address` whose subject matches, and returns the newest. */
export async function readMail(
  address: string,
  subjectPattern = /./,
): Promise<CapturedMail> {
  const findMail = () =>
    readFileSync(getTestEnvironment().mailLogPath, 'utf8')
      .split('\n')
      .slice(0, -1)
      .map(line => JSON.parse(line) as CapturedMail)
      .findLast(
        mail => mail.to === address && subjectPattern.test(mail.subject),
      );

  await expect.poll(findMail, { message: `mail to ${address}` }).toBeDefined();
  return findMail()!;
}
