import { z } from 'zod/v3';
import { i18n } from '../locales/i18n';
import { countCodePoints, normalizeName } from '../utils/text';
import { parseJoinCode } from './joinCode';

const MIN_GROUP_NAME_LENGTH = 2;
export const MAX_GROUP_NAME_LENGTH = 60;

export const groupNameSchema = z.object({
  name: z
    .string()
    .transform(normalizeName)
    .refine(
      name => countCodePoints(name) >= MIN_GROUP_NAME_LENGTH,
      i18n.t('groups.name.tooShort', { minLength: MIN_GROUP_NAME_LENGTH }),
    )
    .refine(
      name => countCodePoints(name) <= MAX_GROUP_NAME_LENGTH,
      i18n.t('common.tooLong', { maxLength: MAX_GROUP_NAME_LENGTH }),
    ),
});

export const joinCodeSchema = z.object({
  joinCode: z
    .string()
    .transform(text => parseJoinCode(text) ?? '')
    .refine(joinCode => joinCode !== '', i18n.t('groups.code.invalid')),
});
