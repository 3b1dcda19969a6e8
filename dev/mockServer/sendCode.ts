import { randomInt } from 'node:crypto';
import type { CapturedMail } from '../backend/types';

/** Returns the code that it passed to `onMail`. */
export function sendCode(
  envelope: Omit<CapturedMail, 'text'>,
  onMail?: (mail: CapturedMail) => void,
): string {
  const code = String(randomInt(100_000, 1_000_000));
  onMail?.({ ...envelope, text: `Your code is ${code}.` });
  return code;
}
