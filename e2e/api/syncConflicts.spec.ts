import { expect } from '@playwright/test';
import { runBeforeResponse } from '../../__tests__/support/faultProxy';
import { syncOnce, syncWithLostResponse, test } from './conflictFixtures';

test.describe('a walk that both phones have', () => {
  test.beforeEach(({ walk }) => walk.saveOnBothPhones());

  test('takes the later note when the earlier one arrives last', async ({
    walk,
    client,
    otherClient,
  }) => {
    await walk.editOffline(client, { note: 'Earlier' });
    await walk.editAndSync(otherClient, { note: 'Later' });

    expect(await walk.syncBothPhones()).toMatchObject({ note: 'Later' });
  });

  test('takes the later note of a phone that was offline', async ({
    walk,
    client,
    otherClient,
  }) => {
    await walk.editAndSync(otherClient, { note: 'Earlier' });
    await walk.editOffline(client, { note: 'Later' });

    expect(await walk.syncBothPhones()).toMatchObject({ note: 'Later' });
  });

  test('takes the later note of a phone that had also queued a share', async ({
    walk,
    client,
    otherClient,
  }) => {
    await walk.editOffline(client, { isShared: true });
    await walk.editAndSync(otherClient, { note: 'Earlier' });
    await walk.editOffline(client, { note: 'Later' });

    expect(await walk.syncBothPhones()).toMatchObject({
      note: 'Later',
      isShared: true,
    });
  });

  test('keeps the later note when the phone with the earlier one then edits the focus', async ({
    walk,
    client,
    otherClient,
  }) => {
    await walk.editOffline(client, { note: 'Earlier' });
    await walk.editAndSync(otherClient, { note: 'Later' });
    await walk.editOffline(client, { focus: 'Schools' });

    expect(await walk.syncBothPhones()).toMatchObject({
      note: 'Later',
      focus: 'Schools',
    });
  });

  test('keeps edits of different markers', async ({
    walk,
    client,
    otherClient,
  }) => {
    const [school, bridge] = walk.markers;
    const answeredSchool = { ...school, isAnswered: true };
    const renamedBridge = { ...bridge, text: 'The old bridge' };
    await walk.editOffline(client, { markers: [answeredSchool, bridge] });
    await walk.editOffline(otherClient, { markers: [school, renamedBridge] });

    expect((await walk.syncBothPhones()).markers).toEqual([
      answeredSchool,
      renamedBridge,
    ]);
  });

  test('does not regain a removed marker when a stale phone edits another', async ({
    walk,
    client,
    otherClient,
  }) => {
    const [school, bridge] = walk.markers;
    const answeredSchool = { ...school, isAnswered: true };
    await walk.editAndSync(client, { markers: [school] });
    await walk.editOffline(otherClient, { markers: [answeredSchool, bridge] });

    expect((await walk.syncBothPhones()).markers).toEqual([answeredSchool]);
  });

  test('accepts an edit from a phone with a slow clock', async ({
    walk,
    client,
    otherClient,
  }) => {
    await walk.editAndSync(otherClient, { note: 'Earlier' });
    await syncOnce(client);
    client.clock.advanceMinutes(-600);
    await walk.editOffline(client, { note: 'Later' });

    expect(await walk.syncBothPhones()).toMatchObject({ note: 'Later' });
  });

  test('accepts an edit that follows one from a phone with a fast clock', async ({
    walk,
    client,
    otherClient,
  }) => {
    otherClient.clock.advanceMinutes(600);
    await walk.editAndSync(otherClient, { note: 'Earlier' });
    client.clock.setTimeMs(Date.now());
    await walk.editOffline(client, { note: 'Later' });

    expect(await walk.syncBothPhones()).toMatchObject({ note: 'Later' });
  });

  test('keeps an edit made during an upload', async ({ walk, client }) => {
    client.proxy.setInterceptor(
      'PUT',
      runBeforeResponse(() => walk.editOffline(client, { note: 'Later' })),
    );
    await walk.editOffline(client, { note: 'Earlier' });

    expect(await walk.syncBothPhones()).toMatchObject({ note: 'Later' });
  });

  test('keeps an edit made during its download', async ({
    walk,
    client,
    otherClient,
  }) => {
    await walk.editAndSync(otherClient, { note: 'Earlier' });
    client.proxy.setInterceptor(
      'GET /walks?',
      runBeforeResponse(() => walk.editOffline(client, { note: 'Later' })),
    );

    expect(await walk.syncBothPhones()).toMatchObject({ note: 'Later' });
  });

  test('stays deleted when it is deleted during an upload', async ({
    walk,
    client,
  }) => {
    client.proxy.setInterceptor(
      'PUT',
      runBeforeResponse(() => client.walkHistory.deleteWalk(walk.localId)),
    );
    await walk.editOffline(client, { note: 'Edited' });

    expect(await walk.syncBothPhones()).toBeUndefined();
  });

  test('stays deleted when the other phone edits it later', async ({
    walk,
    client,
    otherClient,
  }) => {
    await client.walkHistory.deleteWalk(walk.localId);
    await walk.editOffline(otherClient, { note: 'Edited' });

    expect(await walk.syncBothPhones()).toBeUndefined();
  });
});

for (const edit of [{}, { note: 'A quiet morning' }, { isShared: true }]) {
  test(`the retry of a first upload with the edit ${JSON.stringify(edit)} keeps another phone's focus`, async ({
    walk,
    client,
    otherClient,
  }) => {
    client.clock.advanceMinutes(600);
    await walk.saveWalk();
    await syncWithLostResponse(client);
    await syncOnce(otherClient);
    await walk.editAndSync(otherClient, { focus: 'Schools' });
    await walk.editOffline(client, edit);

    expect(await walk.syncBothPhones()).toMatchObject({
      ...edit,
      focus: 'Schools',
    });
  });
}
