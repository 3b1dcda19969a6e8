import { expect } from '@playwright/test';
import type { SyncClient } from '../../__tests__/support/SyncClient';
import { syncOnce, test } from './conflictFixtures';

const ANSWER = { answeredOn: '2027-01-04', text: 'Home again' };

/** Returns the lists on which both phones then agree. */
async function syncBothPhones(client: SyncClient, otherClient: SyncClient) {
  for (const syncingClient of [client, otherClient, client]) {
    await syncOnce(syncingClient);
  }
  const state = client.prayerList.getState();
  expect(otherClient.prayerList.getState()).toEqual(state);
  expect(client.unsentChanges.getState().count).toBe(0);
  return { ...state, texts: state.prayers.map(prayer => prayer.text) };
}

test.describe('a list that both phones have', () => {
  let ids: string[];

  test.beforeEach(async ({ client, otherClient }) => {
    await client.prayerList.addPrayers(['Mam', 'Dad', 'Work']);
    const { prayers } = await syncBothPhones(client, otherClient);
    ids = prayers.map(prayer => prayer.id);
  });

  test('keeps edits of different prayers', async ({ client, otherClient }) => {
    await client.prayerList.editPrayer(ids[0], { text: 'Mam’s hip' });
    await otherClient.prayerList.editPrayer(ids[1], { text: 'Dad’s sight' });

    const { texts } = await syncBothPhones(client, otherClient);

    expect(texts).toEqual(['Mam’s hip', 'Dad’s sight', 'Work']);
  });

  test('keeps the text from one phone and the answer from the other', async ({
    client,
    otherClient,
  }) => {
    await client.prayerList.editPrayer(ids[0], { text: 'Mam’s hip' });
    await otherClient.prayerList.editPrayer(ids[0], { answer: ANSWER });

    const { answeredPrayers } = await syncBothPhones(client, otherClient);

    expect(answeredPrayers).toMatchObject([
      { text: 'Mam’s hip', answer: ANSWER },
    ]);
  });

  test('keeps a move and an addition', async ({ client, otherClient }) => {
    await client.prayerList.movePrayer(ids[2], 1);
    await otherClient.prayerList.addPrayers(['Peace']);

    const { texts } = await syncBothPhones(client, otherClient);

    expect(texts).toEqual(['Mam', 'Work', 'Dad', 'Peace']);
  });

  test('takes the later text when the earlier one arrives last', async ({
    client,
    otherClient,
  }) => {
    await otherClient.prayerList.editPrayer(ids[0], { text: 'Earlier' });
    client.clock.advanceMinutes(1);
    await client.prayerList.editPrayer(ids[0], { text: 'Later' });

    const { texts } = await syncBothPhones(client, otherClient);

    expect(texts[0]).toBe('Later');
  });

  test('loses a removed prayer although the other phone edited it', async ({
    client,
    otherClient,
  }) => {
    await client.prayerList.removePrayer(ids[0]);
    await otherClient.prayerList.editPrayer(ids[0], { text: 'Mam’s hip' });

    const { texts } = await syncBothPhones(client, otherClient);

    expect(texts).toEqual(['Dad', 'Work']);
  });
});

test("a marker's answer reaches the other phone", async ({ walk, client }) => {
  await walk.saveOnBothPhones();
  const markers = [{ ...walk.markers[0], isAnswered: true, answer: ANSWER }];

  await walk.editOffline(client, { markers });

  expect(await walk.syncBothPhones()).toMatchObject({ markers });
});
