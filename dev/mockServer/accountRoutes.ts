import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { z } from 'zod/v3';
import {
  displayNameSchema,
  emailSchema,
  newPasswordSchema,
} from '../../src/account/fieldSchemas';
import {
  zLoginRequest,
  zPasswordChange,
  zPasswordResetConfirmation,
  zPasswordResetRequest,
  zProfileUpdate,
  zRegisterRequest,
} from '../../src/api/generated/zod.gen';
import { formatTimestamp } from '../../src/api/walkConversion';
import type { CapturedMail } from '../backend/types';
import { ChangeLog } from './ChangeLog';
import {
  assertEmailIsUnused,
  assertPasswordMatches,
  authenticateUser,
  getBearerToken,
  revokeSessions,
  serializeProfile,
  startSession,
  type MockDatabase,
  type MockUser,
} from './database';
import { createEmailRoutes, sendEmailCode } from './emailRoutes';
import { createError } from './errors';
import { sendCode } from './sendCode';
import { WalkTable } from './WalkTable';

const normalizedEmailSchema = z.string().trim().toLowerCase();

const registrationSchema = zRegisterRequest.extend({
  email: normalizedEmailSchema.pipe(emailSchema),
  password: newPasswordSchema,
  display_name: displayNameSchema,
  accepted_terms: z.literal(true),
});
const loginSchema = zLoginRequest.extend({ email: normalizedEmailSchema });
const resetRequestSchema = zPasswordResetRequest.extend({
  email: normalizedEmailSchema,
});
const resetConfirmationSchema = zPasswordResetConfirmation.extend({
  email: normalizedEmailSchema,
  new_password: newPasswordSchema,
});
const passwordChangeSchema = zPasswordChange.extend({
  new_password: newPasswordSchema,
});
const profileUpdateSchema = zProfileUpdate
  .omit({ base_privacy_version: true })
  .extend({
    display_name: displayNameSchema.optional(),
  });

export function createAccountRoutes(
  database: MockDatabase,
  getTimeMs: () => number,
  onMail?: (mail: CapturedMail) => void,
): Router {
  const router = Router().use(createEmailRoutes(database, onMail));

  router.post('/auth/register', (request, response) => {
    const body = registrationSchema.parse(request.body);
    assertEmailIsUnused(database, body.email);
    const user: MockUser = {
      profile: {
        id: randomUUID(),
        email: body.email,
        email_confirmed: false,
        pending_email: null,
        display_name: body.display_name,
        route_visibility: 'private',
        trim_ends: true,
        privacy_version: 0,
        sync_generation: null,
        awaiting_resync: false,
        created_at: formatTimestamp(getTimeMs()),
      },
      password: body.password,
      resetCode: null,
      emailCode: null,
      walks: new WalkTable(),
      prayers: new ChangeLog(),
    };
    database.usersByEmail.set(body.email, user);
    if (body.send_email_code) {
      sendEmailCode(user, onMail);
    }
    response.status(201).json(startSession(database, user));
  });

  router.post('/auth/login', (request, response) => {
    const body = loginSchema.parse(request.body);
    const user = database.usersByEmail.get(body.email);
    if (user?.password !== body.password) {
      throw createError(
        'invalid_credentials',
        'email or password is incorrect',
      );
    }
    response.json(startSession(database, user));
  });

  router.post('/auth/logout', (request, response) => {
    authenticateUser(database, request);
    database.usersByToken.delete(getBearerToken(request));
    response.sendStatus(204);
  });

  router.post('/auth/password-reset', (request, response) => {
    const body = resetRequestSchema.parse(request.body);
    const user = database.usersByEmail.get(body.email);
    if (user) {
      user.resetCode = sendCode(
        { to: body.email, subject: 'Your Turas password reset code' },
        onMail,
      );
    }
    response.sendStatus(204);
  });

  router.post('/auth/password-reset/confirm', (request, response) => {
    const body = resetConfirmationSchema.parse(request.body);
    const user = database.usersByEmail.get(body.email);
    if (user?.resetCode !== body.code) {
      throw createError(
        'invalid_reset_code',
        'code is incorrect or already used',
        'code',
      );
    }
    user.password = body.new_password;
    user.resetCode = null;
    revokeSessions(database, user);
    response.json(startSession(database, user));
  });

  router.get('/me', (request, response) => {
    response.json(serializeProfile(authenticateUser(database, request)));
  });

  router.patch('/me', (request, response) => {
    const user = authenticateUser(database, request);
    Object.assign(user.profile, profileUpdateSchema.parse(request.body));
    response.json(serializeProfile(user));
  });

  router.delete('/me', (request, response) => {
    const user = authenticateUser(database, request);
    database.usersByEmail.delete(user.profile.email);
    response.sendStatus(204);
  });

  router.post('/me/password', (request, response) => {
    const user = authenticateUser(database, request);
    const body = passwordChangeSchema.parse(request.body);
    assertPasswordMatches(user, body.current_password);
    user.password = body.new_password;
    revokeSessions(database, user, getBearerToken(request));
    response.sendStatus(204);
  });

  return router;
}
