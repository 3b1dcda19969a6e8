import { Router } from 'express';
import { z } from 'zod/v3';
import { emailSchema } from '../../src/account/fieldSchemas';
import { getEmailToConfirm } from '../../src/account/getEmailToConfirm';
import {
  zEmailChange,
  zEmailConfirmation,
} from '../../src/api/generated/zod.gen';
import type { CapturedMail } from '../backend/types';
import {
  assertEmailIsUnused,
  assertPasswordMatches,
  authenticateUser,
  serializeProfile,
  type MockDatabase,
  type MockUser,
} from './database';
import { createError } from './errors';
import { sendCode } from './sendCode';

const emailChangeSchema = zEmailChange.extend({
  email: z.string().toLowerCase().pipe(emailSchema),
});

export function sendEmailCode(
  user: MockUser,
  onMail?: (mail: CapturedMail) => void,
): void {
  const to = getEmailToConfirm(serializeProfile(user));
  user.emailCode =
    to && sendCode({ to, subject: 'Confirm your email for Turas' }, onMail);
}

export function createEmailRoutes(
  database: MockDatabase,
  onMail?: (mail: CapturedMail) => void,
): Router {
  const router = Router();

  router.post('/me/email-code', (request, response) => {
    sendEmailCode(authenticateUser(database, request), onMail);
    response.sendStatus(204);
  });

  router.post('/me/email-confirmation', (request, response) => {
    const user = authenticateUser(database, request);
    const { code } = zEmailConfirmation.parse(request.body);
    const { profile } = user;
    if (getEmailToConfirm(serializeProfile(user)) && code !== user.emailCode) {
      throw createError('invalid_value', 'code is incorrect', 'code');
    }
    if (profile.pending_email) {
      assertEmailIsUnused(database, profile.pending_email);
      database.usersByEmail.delete(profile.email);
      database.usersByEmail.set(profile.pending_email, user);
      profile.email = profile.pending_email;
      profile.pending_email = null;
      user.resetCode = null;
    }
    profile.email_confirmed = true;
    response.json(serializeProfile(user));
  });

  router.post('/me/email-change', (request, response) => {
    const user = authenticateUser(database, request);
    const body = emailChangeSchema.parse(request.body);
    assertPasswordMatches(user, body.current_password);
    assertEmailIsUnused(database, body.email);
    user.profile.pending_email = body.email;
    sendEmailCode(user, onMail);
    response.json(serializeProfile(user));
  });

  router.delete('/me/email-change', (request, response) => {
    const user = authenticateUser(database, request);
    user.profile.pending_email = null;
    user.emailCode = null;
    response.json(serializeProfile(user));
  });

  return router;
}
