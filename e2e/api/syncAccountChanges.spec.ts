import { expect } from '@playwright/test';
import { dropResponse } from '../../__tests__/support/faultProxy';
import { getProfile } from '../../src/api/generated';
import { test } from './syncFixtures';

test('a Public setting that waited offline does not override a later Private', async ({
  account,
  client,
  otherClient,
}) => {
  await client.session.updateProfile({ route_visibility: 'public_named' });
  await otherClient.goOnline();
  for (const visibility of ['public_anonymous', 'private'] as const) {
    await otherClient.session.updateProfile({ route_visibility: visibility });
    await otherClient.waitForSync();
  }

  await client.goOnline();

  const { data } = await getProfile({ client: account.api });
  expect(data.route_visibility).toBe('private');
  expect(client.session.getState().profile).toEqual(data);
});

test('a deletion whose response was lost clears the phone at the next sync', async ({
  client,
}) => {
  await client.saveWalk();
  client.proxy.setInterceptor('DELETE', dropResponse);
  await expect(client.session.deleteAccount()).rejects.toMatchObject({
    code: 'offline',
  });

  await client.goOnline();

  await expect.poll(() => client.storage.getAllKeys()).toEqual(['session']);
});

test("a deletion on one phone clears the account's other phones", async ({
  client,
  otherClient,
}) => {
  await client.saveWalk();
  await otherClient.session.deleteAccount();

  await client.goOnline();

  await expect.poll(() => client.storage.getAllKeys()).toEqual(['session']);
  expect(client.session.getState()).toMatchObject({ wasAccountDeleted: true });
});
