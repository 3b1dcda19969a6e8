import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import type { AuthResponse, Prayer, Profile } from '../../src/api/generated';
import type { ChangeLog } from './ChangeLog';
import { createError } from './errors';
import type { WalkTable } from './WalkTable';

export interface MockUser {
  profile: Omit<Profile, 'total_points'>;
  password: string;
  resetCode: string | null;
  emailCode: string | null;
  walks: WalkTable;
  prayers: ChangeLog<Prayer>;
}

export interface MockDatabase {
  usersByEmail: Map<string, MockUser>;
  usersByToken: Map<string, MockUser>;
}

export function getBearerToken(request: IncomingMessage): string {
  return request.headers.authorization?.replace('Bearer ', '') ?? '';
}

export function authenticateUser(
  database: MockDatabase,
  request: IncomingMessage,
): MockUser {
  const user = database.usersByToken.get(getBearerToken(request));
  if (!user) {
    throw createError('unauthorized', 'the Bearer token is missing or invalid');
  }
  if (database.usersByEmail.get(user.profile.email) !== user) {
    throw createError('account_deleted', "the token's account was deleted");
  }
  return user;
}

export function assertEmailIsUnused(
  database: MockDatabase,
  email: string,
): void {
  if (database.usersByEmail.has(email)) {
    throw createError('email_taken', 'email is already registered', 'email');
  }
}

export function assertPasswordMatches(user: MockUser, password: string): void {
  if (password !== user.password) {
    throw createError(
      'wrong_password',
      'current_password is incorrect',
      'current_password',
    );
  }
}

export function serializeProfile({ profile, walks }: MockUser): Profile {
  const totalPoints = walks
    .listWalks()
    .reduce((sum, walk) => sum + walk.points, 0);
  return { ...profile, total_points: totalPoints };
}

export function startSession(
  database: MockDatabase,
  user: MockUser,
): AuthResponse {
  const token = randomUUID();
  database.usersByToken.set(token, user);
  return { token, profile: serializeProfile(user) };
}

export function revokeSessions(
  database: MockDatabase,
  user: MockUser,
  retainedToken?: string,
): void {
  for (const [token, owner] of database.usersByToken) {
    if (owner === user && token !== retainedToken) {
      database.usersByToken.delete(token);
    }
  }
}
