import { setTimeout as sleep } from 'node:timers/promises';
import { millisecondsInHour } from 'date-fns/constants';
import {
  dropRequest,
  dropResponse,
  forwardUnchanged,
  respondWithError,
  type Interceptor,
} from '../../__tests__/support/faultProxy';
import type { SyncClient } from '../../__tests__/support/SyncClient';
import { buildMarker } from '../../__tests__/support/walkBuilders';
import type { FinishedWalk } from '../../src/types/walk';
import type { WalkEdit } from '../../src/walks/types';
import type { WalkContent } from '../../src/walks/walkFields';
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

export const FIELD_NAMES = [
  'focus',
  'note',
  'firstMarker',
  'secondMarker',
] as const;
export type Field = (typeof FIELD_NAMES)[number];

type WalkAction =
  | { type: 'toggleSharing' | 'delete'; walkIndex: number }
  | { type: 'edit'; walkIndex: number; field: Field; isRemoval: boolean };

export type Action =
  | { type: 'save'; startHour: number; isShared: boolean }
  | WalkAction
  | { type: 'setClock'; offsetHours: number }
  | { type: 'restart' };

export interface SyncAttempt {
  /** One for each request, in order. Later requests succeed. */
  faults: Fault[];
  killAfterWrites: number | null;
}

interface FieldEdit {
  field: Field;
  /** Null clears a text or removes a marker. */
  text: string | null;
  client: SyncClient;
}

/** What the user did to one walk, on either phone. */
interface WalkModel {
  walk: FinishedWalk;
  edits: FieldEdit[];
  sharingClients: Set<SyncClient>;
  isDeleted: boolean;
  isSharingRequested: boolean;
  shareRequestCount: number;
}

function isTextField(field: Field) {
  return field === 'focus' || field === 'note';
}

function getMarkerId(originalWalk: WalkContent, field: Field) {
  return originalWalk.markers[field === 'firstMarker' ? 0 : 1].id;
}

/** Returns null for an empty text or a removed marker. */
export function readField(
  walk: WalkContent,
  originalWalk: WalkContent,
  field: Field,
) {
  if (isTextField(field)) {
    return walk[field];
  }
  return (
    walk.markers.find(({ id }) => id === getMarkerId(originalWalk, field))
      ?.text ?? null
  );
}

function isEffectiveEdit(
  walk: WalkContent,
  originalWalk: WalkContent,
  { field, text }: FieldEdit,
) {
  const currentText = readField(walk, originalWalk, field);
  return isTextField(field) ? text !== currentText : currentText !== null;
}

function createWalkEdit(
  walk: WalkContent,
  originalWalk: WalkContent,
  { field, text }: FieldEdit,
): WalkEdit {
  if (isTextField(field)) {
    return { [field]: text };
  }
  const markerId = getMarkerId(originalWalk, field);
  const markers = walk.markers.map(marker =>
    marker.id === markerId ? { ...marker, text } : marker,
  );
  return { markers: markers.filter(marker => marker.text !== null) };
}

/** Performs user actions and faulty syncs on offline clients, and records the actions. */
export class SyncSimulation {
  readonly walkModels = new Map<string, WalkModel>();
  private readonly clockOffsetsMs = new Map<SyncClient, number>();

  async performAction(client: SyncClient, action: Action) {
    // No two actions share a millisecond, so one of any two is the later.
    await sleep(2);
    client.clock.setTimeMs(Date.now() + (this.clockOffsetsMs.get(client) ?? 0));
    if (action.type === 'restart') {
      await client.restartApp();
    } else if (action.type === 'setClock') {
      this.clockOffsetsMs.set(client, action.offsetHours * millisecondsInHour);
    } else if (action.type === 'save') {
      await this.saveWalk(client, action.startHour, action.isShared);
    } else if (client.walks.length > 0) {
      await this.changeWalk(client, action);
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
      markers: [
        buildMarker({ text: 'First' }),
        buildMarker({ text: 'Second' }),
      ],
      isShared,
    });
    this.walkModels.set(walk.localId, {
      walk,
      edits: [],
      sharingClients: new Set([client]),
      isDeleted: false,
      isSharingRequested: isShared,
      shareRequestCount: Number(isShared),
    });
  }

  private async changeWalk(client: SyncClient, action: WalkAction) {
    // The order of creation is reproducible, unlike the order of random ids.
    const visibleWalks = [...this.walkModels.keys()].flatMap(
      id => client.walks.find(walk => walk.localId === id) ?? [],
    );
    const walk = visibleWalks[action.walkIndex % visibleWalks.length];
    const { localId, isShared } = walk;
    const model = this.walkModels.get(localId)!;

    if (action.type === 'edit') {
      const text = action.isRemoval ? null : `Edit ${model.edits.length}`;
      const edit = { field: action.field, text, client };
      if (isEffectiveEdit(walk, model.walk, edit)) {
        model.edits.push(edit);
        await client.walkHistory.editWalk(
          localId,
          createWalkEdit(walk, model.walk, edit),
        );
      }
    } else if (action.type === 'toggleSharing') {
      model.sharingClients.add(client);
      model.isSharingRequested = !isShared;
      model.shareRequestCount += Number(!isShared);
      await client.walkHistory.editWalk(localId, { isShared: !isShared });
    } else {
      model.isDeleted = true;
      await client.walkHistory.deleteWalk(localId);
    }
  }
}
