import { expect } from '@playwright/test';
import { syncOnce, syncWithLostResponse, test } from './conflictFixtures';

test('a stale phone that edits the note does not republish a route', async ({
  walk,
  client,
  otherClient,
}) => {
  await walk.saveOnBothPhones({ isShared: true });
  await walk.editAndSync(otherClient, { isShared: false });
  await walk.editOffline(client, { note: 'Edited' });

  expect(await walk.syncBothPhones()).toMatchObject({
    note: 'Edited',
    isShared: false,
  });
});

test('the retry of a shared first upload does not republish a route', async ({
  walk,
  client,
  otherClient,
}) => {
  await walk.saveWalk({ isShared: true });
  await syncWithLostResponse(client);
  await syncOnce(otherClient);
  await walk.editAndSync(otherClient, { isShared: false });

  expect(await walk.syncBothPhones()).toMatchObject({ isShared: false });
});

test('a share after an unanswered upload, on a fast clock, does not undo a later withdrawal', async ({
  walk,
  client,
  otherClient,
}) => {
  await walk.saveOnBothPhones();
  client.clock.advanceMinutes(600);
  await walk.editOffline(client, { note: 'Edited' });
  await syncWithLostResponse(client);
  await walk.editOffline(client, { isShared: true });
  await walk.editAndSync(otherClient, { isShared: true });
  await walk.editAndSync(otherClient, { isShared: false });

  expect(await walk.syncBothPhones()).toMatchObject({ isShared: false });
});

test("a share follows the phone's own withdrawal whose response was lost", async ({
  walk,
  client,
}) => {
  await walk.saveOnBothPhones({ isShared: true });
  await walk.editOffline(client, { isShared: false });
  await syncWithLostResponse(client);
  await walk.editOffline(client, { isShared: true });

  expect(await walk.syncBothPhones()).toMatchObject({ isShared: true });
});

test("a share follows another phone's withdrawal that it has seen, on a slow clock", async ({
  walk,
  client,
  otherClient,
}) => {
  await walk.saveOnBothPhones({ isShared: true });
  await walk.editAndSync(otherClient, { isShared: false });
  await syncOnce(client);
  client.clock.advanceMinutes(-600);
  await walk.editOffline(client, { isShared: true });

  expect(await walk.syncBothPhones()).toMatchObject({ isShared: true });
});

test('a withdrawal applies although the server has a newer edit', async ({
  walk,
  client,
  otherClient,
}) => {
  await walk.saveOnBothPhones({ isShared: true });
  await walk.editOffline(client, { isShared: false });
  await walk.editAndSync(otherClient, { note: 'Edited' });

  expect(await walk.syncBothPhones()).toMatchObject({
    note: 'Edited',
    isShared: false,
  });
});
