import { createFakeServices } from '../dev/standIns';
import { createAppRuntime, type AppRuntime } from '../src/createAppRuntime';
import { getErrorMessage } from '../src/api/getErrorMessage';
import {
  CREDENTIALS,
  OTHER_CREDENTIALS,
  registerAccount,
  setUpSyncFixture,
} from './support/syncFixture';

const fixture = setUpSyncFixture();

describe('with an unsaved walk and an expired session', () => {
  let runtime: AppRuntime;

  beforeEach(async () => {
    const { storage, proxy } = await fixture.startRegisteredClient();
    // The new keychain is empty, so the stored session is restored as expired.
    const services = createFakeServices({ storage, apiBaseUrl: proxy.url });
    services.isOnline.setState(false);
    runtime = createAppRuntime(services);
    await runtime.startApp();
    await runtime.recorder.startWalk();
    await runtime.recorder.pauseWalk();
  });

  test('refuses sign-in to another account', async () => {
    await registerAccount(await fixture.startClient(), OTHER_CREDENTIALS);

    const message = await runtime.session
      .signIn(OTHER_CREDENTIALS)
      .catch(getErrorMessage);

    expect(runtime.session.getState().profile?.email).toBe(CREDENTIALS.email);
    expect(message).toMatch(/current walk first/);
  });

  test('refuses to create another account', async () => {
    const request = runtime.session.createAccount({
      ...OTHER_CREDENTIALS,
      displayName: 'Liffey Pilgrim',
    });

    await expect(request).rejects.toThrow('unsaved walk');
  });

  test('accepts sign-in to the same account, with the email in any case', async () => {
    await runtime.session.signIn({
      ...CREDENTIALS,
      email: CREDENTIALS.email.toUpperCase(),
    });

    expect(runtime.session.getState().status).toBe('signedIn');
  });
});
