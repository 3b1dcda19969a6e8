import { expect } from '@playwright/test';
import {
  changePassword,
  confirmEmail,
  confirmPasswordReset,
  deleteAccount,
  getProfile,
  logIn,
  logOut,
  registerUser,
  requestEmailChange,
  requestPasswordReset,
  updateProfile,
} from '../../src/api/generated';
import {
  buildRegistration,
  describeForEachServer,
  test,
} from './contractFixtures';

const NEW_PASSWORD = 'second password';
const UNAUTHORIZED = { status: 401, code: 'unauthorized' };
const INVALID_CREDENTIALS = { status: 401, code: 'invalid_credentials' };

describeForEachServer(() => {
  test('registers a Private account with trimming on', async ({ server }) => {
    const response = await registerUser({
      client: server.createClient(),
      body: buildRegistration(),
    });

    expect(response.status).toBe(201);
    expect(response.data.profile).toMatchObject({
      route_visibility: 'private',
      trim_ends: true,
      total_points: 0,
    });
  });

  test('changes the email with the code sent to the new one', async ({
    server,
    client,
    account,
  }) => {
    const { email } = buildRegistration();
    await requestEmailChange({
      client,
      body: { email, current_password: account.password },
    });
    const [code] = (await server.readMail(email)).text.match(/\d{6}/)!;

    const { data } = await confirmEmail({ client, body: { code } });

    expect(data).toMatchObject({
      email,
      email_confirmed: true,
      pending_email: null,
    });
  });

  test('refuses a used email in another letter case', async ({
    client,
    account,
  }) => {
    const body = buildRegistration({ email: account.email.toUpperCase() });

    await expect(registerUser({ client, body })).rejects.toMatchObject({
      status: 409,
      code: 'email_taken',
    });
  });

  for (const [field, value] of [
    ['email', 'walker'],
    ['password', '1234567'],
    ['display_name', 'A'],
    ['display_name', 'Anonymous walker'],
    ['accepted_terms', false],
  ] as const) {
    test(`refuses registration with ${field} ${value}`, async ({ server }) => {
      const request = registerUser({
        client: server.createClient(),
        body: buildRegistration({ [field]: value }),
      });

      await expect(request).rejects.toMatchObject({
        status: 422,
        code: 'invalid_value',
        field,
      });
    });
  }

  test('logs in with spaces and capitals in the email', async ({
    client,
    account: { email, password },
  }) => {
    const { data } = await logIn({
      client,
      body: { email: ` ${email.toUpperCase()} `, password },
    });

    expect(data.profile.email).toBe(email);
  });

  test('refuses login with a wrong password', async ({
    client,
    account: { email },
  }) => {
    const request = logIn({ client, body: { email, password: NEW_PASSWORD } });

    await expect(request).rejects.toMatchObject(INVALID_CREDENTIALS);
  });

  test('refuses a request without a token', async ({ server }) => {
    await expect(
      getProfile({ client: server.createClient() }),
    ).rejects.toMatchObject(UNAUTHORIZED);
  });

  test('revokes the token on logout', async ({ client }) => {
    await logOut({ client });

    await expect(getProfile({ client })).rejects.toMatchObject(UNAUTHORIZED);
  });

  test('updates only the profile fields that are sent', async ({ client }) => {
    await updateProfile({ client, body: { trim_ends: false } });

    expect((await getProfile({ client })).data).toMatchObject({
      display_name: 'Lagan Pilgrim',
      route_visibility: 'private',
      trim_ends: false,
    });
  });

  test('counts the display name in code points', async ({ client }) => {
    const body = { display_name: '🙏'.repeat(30) };

    const { data } = await updateProfile({ client, body });

    expect(data).toMatchObject(body);
  });

  test('revokes only the other sessions on a password change', async ({
    server,
    client,
    account: { email, password },
  }) => {
    const { data } = await logIn({ client, body: { email, password } });

    await changePassword({
      client,
      body: { current_password: password, new_password: NEW_PASSWORD },
    });

    await expect(
      getProfile({ client: server.createClient(data.token) }),
    ).rejects.toMatchObject(UNAUTHORIZED);
    expect((await getProfile({ client })).status).toBe(200);
  });

  test('refuses a password change with a wrong current password', async ({
    client,
  }) => {
    const request = changePassword({
      client,
      body: { current_password: NEW_PASSWORD, new_password: NEW_PASSWORD },
    });

    await expect(request).rejects.toMatchObject({
      status: 403,
      code: 'wrong_password',
    });
  });

  test('resets the password with an emailed code that works once', async ({
    server,
    client,
    account: { email },
  }) => {
    await requestPasswordReset({ client, body: { email } });
    const [code] = (await server.readMail(email)).text.match(/\b\d{6}\b/)!;
    const body = { email, code, new_password: NEW_PASSWORD };

    await confirmPasswordReset({ client, body });

    const login = await logIn({
      client,
      body: { email, password: NEW_PASSWORD },
    });
    expect(login.status).toBe(200);
    await expect(confirmPasswordReset({ client, body })).rejects.toMatchObject({
      status: 422,
      code: 'invalid_reset_code',
    });
  });

  test('accepts a reset request for an unknown email', async ({ server }) => {
    const { email } = buildRegistration();

    const response = await requestPasswordReset({
      client: server.createClient(),
      body: { email },
    });

    expect(response.status).toBe(204);
  });

  test('refuses the token and the password of a deleted account', async ({
    client,
    account: { email, password },
  }) => {
    await deleteAccount({ client });

    await expect(getProfile({ client })).rejects.toMatchObject({
      status: 401,
      code: 'account_deleted',
    });
    await expect(
      logIn({ client, body: { email, password } }),
    ).rejects.toMatchObject(INVALID_CREDENTIALS);
  });
});
