import {
  dropResponse,
  respondWithError,
  runBeforeResponse,
} from '../../support/faultProxy';
import type { SyncClient } from '../../support/SyncClient';
import {
  corruptEntry,
  OTHER_CREDENTIALS,
  readEntries,
  registerAccount,
  setUpSyncFixture,
} from '../../support/syncFixture';

const ANSWER = { answeredOn: '2027-01-08', text: 'Home again' };

const fixture = setUpSyncFixture();

function listTexts(client: SyncClient) {
  return client.prayers.map(prayer => prayer.text);
}

function generateTexts(count: number) {
  return Array.from({ length: count }, (_, index) => `Prayer ${index}`);
}

async function startGuest(texts: string[]) {
  const client = await fixture.startClient();
  await client.prayerList.addPrayers(texts);
  return client;
}

async function startAccount(texts: string[]) {
  const client = await fixture.startRegisteredClient();
  await client.prayerList.addPrayers(texts);
  await client.waitForSync();
  return client;
}

describe('a guest', () => {
  test('keeps the list and its order after a restart, without a request', async () => {
    const client = await startGuest(['Mam', 'Dad', 'Work']);
    await client.prayerList.movePrayer(client.prayers[2].id, 0);

    await client.restartApp();
    await client.prayerList.loadPrayers();

    expect(listTexts(client)).toEqual(['Work', 'Mam', 'Dad']);
    expect(client.proxy.getRequests()).toEqual([]);
  });

  test('gets no second copy of a prayer, whatever its case or accents', async () => {
    const client = await startGuest(['Seán’s exams']);

    await client.prayerList.addPrayers(["SEAN'S EXAMS", 'Mam', 'mam']);

    expect(listTexts(client)).toEqual(['Seán’s exams', 'Mam']);
  });

  test('adds none of a batch that would pass 500', async () => {
    const client = await startGuest(generateTexts(499));

    await expect(
      client.prayerList.addPrayers(['Mam', 'Dad']),
    ).rejects.toMatchObject({
      userMessage: expect.stringContaining('room for only 1 more'),
    });
    expect(client.prayers).toHaveLength(499);
  });

  test('makes room in a full list by answering a prayer', async () => {
    const { prayerList, prayers } = await startGuest(generateTexts(500));

    await prayerList.editPrayer(prayers[0].id, { answer: ANSWER });

    expect(await prayerList.addPrayers(['Mam'])).toBe(1);
  });

  test('uploads nothing on signing in', async () => {
    const client = await startGuest(['Mam']);

    await registerAccount(client);

    expect(client.proxy.getRequests('PUT')).toEqual([]);
    expect(await client.session.countGuestItems()).toContainEqual({
      kind: 'prayer',
      count: 1,
    });
  });

  test('can add the list to an account, from which a new phone gets it', async () => {
    const texts = generateTexts(101);
    const client = await startGuest(texts);
    await registerAccount(client);

    await client.session.importGuestData();
    await client.waitForSync();

    expect(listTexts(await fixture.startSignedInClient())).toEqual(texts);
    expect(await readEntries(client, 'guest/prayer')).toEqual({});
  });
});

describe('an account', () => {
  test("never shows or uploads another account's prayers", async () => {
    const client = await fixture.startRegisteredClient();
    await client.goOffline();
    await client.prayerList.addPrayers(['Mam']);
    await client.session.signOut();
    await client.goOnline();

    await registerAccount(client, OTHER_CREDENTIALS);

    expect(client.prayers).toEqual([]);
    expect(client.proxy.getRequests('PUT')).toEqual([]);
  });

  test('leaves no prayer on the phone when it is deleted', async () => {
    const client = await startAccount(['Mam']);

    await client.session.deleteAccount();

    expect(await readEntries(client, 'prayer')).toEqual({});
  });

  test('keeps no text of a removed prayer', async () => {
    const client = await startAccount(['Mam']);

    await client.prayerList.removePrayer(client.prayers[0].id);

    expect(JSON.stringify(await readEntries(client, ''))).not.toContain('Mam');
  });

  test('stores one prayer when the response to its upload is lost', async () => {
    const client = await fixture.startRegisteredClient();
    client.proxy.setInterceptor('PUT', dropResponse);
    await client.prayerList.addPrayers(['Mam']);
    await client.waitForSync();
    client.proxy.clearInterceptor();

    await client.flushSyncQueue();

    expect(listTexts(await fixture.startSignedInClient())).toEqual(['Mam']);
  });

  test('sends an edit that was made during an upload', async () => {
    const client = await fixture.startRegisteredClient();
    client.proxy.setInterceptor(
      'PUT',
      runBeforeResponse(() =>
        client.prayerList.editPrayer(client.prayers[0].id, { text: 'Dad' }),
      ),
    );

    await client.prayerList.addPrayers(['Mam']);
    await client.waitForSync();

    expect(listTexts(await fixture.startSignedInClient())).toEqual(['Dad']);
  });

  test('keeps a refused prayer, and sends it on Retry', async () => {
    const client = await fixture.startRegisteredClient();
    client.proxy.setInterceptor(
      'PUT',
      respondWithError(422, 'prayer_limit_reached'),
    );
    await client.prayerList.addPrayers(['Mam']);
    await client.waitForSync();
    expect(client.prayerList.getState().failedCount).toBe(1);
    client.proxy.clearInterceptor();

    await client.prayerList.retryFailedPrayers();
    await client.waitForSync();

    expect(listTexts(await fixture.startSignedInClient())).toEqual(['Mam']);
  });

  test('reports a pending download until its prayers have arrived', async () => {
    const client = await fixture.startClient();
    client.proxy.setInterceptor('GET /prayers', respondWithError(500));
    await registerAccount(client);
    expect(client.prayerList.getState().isDownloadPending).toBe(true);
    client.proxy.clearInterceptor();

    await client.flushSyncQueue();

    expect(client.prayerList.getState().isDownloadPending).toBe(false);
  });

  test('downloads a corrupt prayer again', async () => {
    const client = await startAccount(['Mam', 'Dad']);
    await corruptEntry(client, '/prayer/');

    await client.restartApp();
    await client.waitForSync();

    expect(listTexts(client)).toEqual(['Mam', 'Dad']);
  });

  test('keeps the identity of the list through an upload', async () => {
    const client = await fixture.startRegisteredClient();
    await client.prayerList.addPrayers(['Mam']);
    const expectedPrayers = client.prayers;

    await client.waitForSync();

    expect(client.prayers).toBe(expectedPrayers);
  });
});
