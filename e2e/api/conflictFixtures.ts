import { expect } from '@playwright/test';
import { dropResponse } from '../../__tests__/support/faultProxy';
import type { SyncClient } from '../../__tests__/support/SyncClient';
import { buildMarker } from '../../__tests__/support/walkBuilders';
import type { WalkEdit } from '../../src/walks/types';
import { test as syncTest } from './syncFixtures';
import { getTimeAtHour } from './walkUploads';

/** One walk that two phones edit. Both stay offline except while they sync. */
export class TwoPhoneWalk {
  readonly markers = [
    buildMarker({ text: 'The school' }),
    buildMarker({ text: 'The bridge' }),
  ];
  localId = '';
  private readonly clients: SyncClient[];

  constructor(...clients: SyncClient[]) {
    this.clients = clients;
  }

  async saveWalk({ isShared = false } = {}) {
    const walk = await this.clients[0].saveWalk({
      startedAtMs: getTimeAtHour(8),
      markers: this.markers,
      isShared,
    });
    this.localId = walk.localId;
  }

  async saveOnBothPhones({ isShared = false } = {}) {
    await this.saveWalk({ isShared });
    await this.syncBothPhones();
  }

  /** Each edit is a minute after the previous one. */
  async editOffline(client: SyncClient, edit: WalkEdit) {
    this.clients.forEach(({ clock }) => clock.advanceMinutes(1));
    await client.walkHistory.editWalk(this.localId, edit);
  }

  async editAndSync(client: SyncClient, edit: WalkEdit) {
    await this.editOffline(client, edit);
    await syncOnce(client);
  }

  /** Returns the walk on which both phones then agree. */
  async syncBothPhones() {
    const [client, otherClient] = this.clients;
    for (const syncingClient of [client, otherClient, client]) {
      await syncOnce(syncingClient);
    }
    expect(otherClient.walks).toEqual(client.walks);
    expect(client.unsentChanges.getState().count).toBe(0);
    return client.walks[0];
  }
}

export async function syncOnce(client: SyncClient) {
  await client.goOnline();
  await client.goOffline();
}

export async function syncWithLostResponse(client: SyncClient) {
  client.proxy.setInterceptor('PUT', dropResponse);
  await syncOnce(client);
  client.proxy.clearInterceptor();
}

export const test = syncTest.extend<{ walk: TwoPhoneWalk }>({
  walk: async ({ client, otherClient }, provide) => {
    await client.session.updateProfile({ route_visibility: 'public_named' });
    await provide(new TwoPhoneWalk(client, otherClient));
  },
});
