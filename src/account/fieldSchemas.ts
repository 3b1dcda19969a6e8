import { z } from 'zod/v3';
import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_DISPLAY_NAME_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../config/limits';
import { i18n } from '../locales/i18n';
import {
  countCodePoints,
  normalizeForSearch,
  normalizeName,
} from '../utils/text';
import type { Credentials } from './types';

const DISPLAY_NAME_RANGE = {
  minLength: MIN_DISPLAY_NAME_LENGTH,
  maxLength: MAX_DISPLAY_NAME_LENGTH,
};
const PASSWORD_RANGE = {
  minLength: MIN_PASSWORD_LENGTH,
  maxLength: MAX_PASSWORD_LENGTH,
};

function hasLengthInRange(
  text: string,
  range: { minLength: number; maxLength: number },
): boolean {
  const length = countCodePoints(text);
  return length >= range.minLength && length <= range.maxLength;
}

export const displayNameSchema = z
  .string()
  .transform(normalizeName)
  .refine(
    name => hasLengthInRange(name, DISPLAY_NAME_RANGE),
    i18n.t('account.errors.displayNameLength', DISPLAY_NAME_RANGE),
  )
  .refine(
    name =>
      normalizeForSearch(name) !==
      normalizeForSearch(i18n.t('common.anonymousWalker')),
    i18n.t('account.errors.name.reserved'),
  );

/** Catches typing mistakes. The server decides whether the address is valid. */
export const emailSchema = z
  .string()
  .trim()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, i18n.t('account.errors.email'));

export const existingPasswordSchema = z
  .string()
  .min(1, i18n.t('account.errors.passwordRequired'));

export const newPasswordSchema = z
  .string()
  .refine(
    password => hasLengthInRange(password, PASSWORD_RANGE),
    i18n.t('account.errors.passwordLength', PASSWORD_RANGE),
  );

export const mailedCodeSchema = z
  .string()
  .transform(code => code.replace(/[\s-]/g, ''))
  .refine(code => /^\d{6}$/.test(code), i18n.t('account.errors.code'));

export function createEmailChangeSchema(
  currentEmail: string | undefined,
): z.ZodType<Credentials> {
  return z.object({
    email: emailSchema.refine(
      email => email.toLowerCase() !== currentEmail,
      i18n.t('account.errors.emailUnchanged'),
    ),
    password: existingPasswordSchema,
  });
}
