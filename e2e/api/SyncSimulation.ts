import { millisecondsInHour } from 'date-fns/constants';
import {
  dropRequest,
  dropResponse,
  forwardUnchanged,
  respondWithError,
  type Interceptor,
} from '../../__tests__/support/faultProxy';
import type { SyncClient } from '../../__tests__/support/SyncClient';
import type { FinishedWalk } from '../../src/types/walk';
import { getTimeAtHour } from './walkUploads';

const FAULTS = {
  none: forwardUnchanged,
  lostRequest: dropRequest,
  lostResponse: dropResponse,
  internalError: respondWithError(500, 'internal'),
  async gatewayTimeout(forwardRequest, request) {
    await forwardRequest();
    return respondWithError(504)(forwardRequest, request);
  },
} satisfies Record<string, Interceptor>;

export type Fault = keyof typeof FAULTS;
export const FAULT_NAMES = Object.keys(FAULTS) as Fault[];

export type Action =
  | { type: 'save'; startHour: number; isShared: boolean }
  | { type: 'editNote' | 'toggleSharing' | 'delete'; walkIndex: number }
  | { type: 'setClock'; offsetHours: number }
  | { type: 'restart' };

export interface SyncAttempt {
  /** One for each request, in order. Later requests succeed. */
  faults: Fault[];
  killAfterWrites: number | null;
}

/** What the user did to one walk, on either phone. */
interface WalkModel {
  walk: FinishedWalk;
  notes: string[];
  editors: Set<SyncClient>;
  isDeleted: boolean;
  isSharingRequested: boolean;
  shareRequestCount: number;
}

/** Performs user actions and faulty syncs on offline clients, and records the actions. */
export class SyncSimulation {
  readonly walkModels = new Map<string, WalkModel>();
  private readonly clockOffsetsMs = new Map<SyncClient, number>();

  async performAction(client: SyncClient, action: Action) {
    client.clock.setTimeMs(Date.now() + (this.clockOffsetsMs.get(client) ?? 0));
    if (action.type === 'restart') {
      await client.restartApp();
    } else if (action.type === 'setClock') {
      this.clockOffsetsMs.set(client, action.offsetHours * millisecondsInHour);
    } else if (action.type === 'save') {
      await this.saveWalk(client, action.startHour, action.isShared);
    } else if (client.walks.length > 0) {
      await this.changeWalk(client, action.type, action.walkIndex);
    }
    await client.waitForSync();
  }

  async attemptSync(
    client: SyncClient,
    { faults, killAfterWrites }: SyncAttempt,
  ) {
    const remainingFaults = [...faults];
    client.proxy.setInterceptor('', (...parameters) =>
      FAULTS[remainingFaults.shift() ?? 'none'](...parameters),
    );
    client.killAfterWrites(killAfterWrites ?? Infinity);
    await client.goOnline();
    await client.goOffline();
    if (killAfterWrites !== null) {
      await this.performAction(client, { type: 'restart' });
    }
  }

  private async saveWalk(
    client: SyncClient,
    startHour: number,
    isShared: boolean,
  ) {
    const walk = await client.saveWalk({
      startedAtMs: getTimeAtHour(startHour),
      isShared,
    });
    this.walkModels.set(walk.localId, {
      walk,
      notes: [],
      editors: new Set([client]),
      isDeleted: false,
      isSharingRequested: isShared,
      shareRequestCount: Number(isShared),
    });
  }

  private async changeWalk(
    client: SyncClient,
    type: Action['type'],
    walkIndex: number,
  ) {
    // The order of creation is reproducible, unlike the order of random ids.
    const visibleWalks = [...this.walkModels.keys()].flatMap(
      id => client.walks.find(walk => walk.localId === id) ?? [],
    );
    const { localId, isShared } = visibleWalks[walkIndex % visibleWalks.length];
    const model = this.walkModels.get(localId)!;
    model.editors.add(client);

    if (type === 'delete') {
      model.isDeleted = true;
      await client.walkHistory.deleteWalk(localId);
    } else if (type === 'toggleSharing') {
      model.isSharingRequested = !isShared;
      model.shareRequestCount += Number(!isShared);
      await client.walkHistory.editWalk(localId, { isShared: !isShared });
    } else {
      const note = `Note ${model.notes.length}`;
      model.notes.push(note);
      await client.walkHistory.editWalk(localId, { note });
    }
  }
}
