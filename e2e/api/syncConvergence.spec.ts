import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import type { SyncClient } from '../../__tests__/support/SyncClient';
import {
  deleteAccount,
  listWalkChanges,
  type Walk,
} from '../../src/api/generated';
import { deserializeMarker } from '../../src/api/walkConversion';
import { scoreWalks } from '../../src/domain/scoring';
import { createAccount, type TestAccount } from '../support/testAccount';
import { startOfflineClient } from './syncFixtures';
import {
  FAULT_NAMES,
  FIELD_NAMES,
  readField,
  SyncSimulation,
  type Action,
  type SyncAttempt,
} from './SyncSimulation';

const SEED = Number(process.env.SYNC_TEST_SEED ?? 1);
const RUN_COUNT = Number(process.env.SYNC_TEST_RUNS ?? 25);
const RUN_TIMEOUT_MS = 20_000;
const FAULTLESS_SYNC: SyncAttempt = { faults: [], killAfterWrites: null };

interface Step {
  clientIndex: number;
  action: Action;
  syncAttempt: SyncAttempt | null;
}

const actionArbitrary: fc.Arbitrary<Action> = fc.oneof(
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('save'),
      // Two dates, with repeated start times so that walks overlap.
      startHour: fc.constantFrom(8, 9, 18, 32, 33),
      isShared: fc.boolean(),
    }),
  },
  {
    weight: 16,
    arbitrary: fc.record({
      type: fc.constant('edit'),
      walkIndex: fc.nat(1),
      field: fc.constantFrom(...FIELD_NAMES),
      isRemoval: fc.constantFrom(true, false, false, false),
    }),
  },
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constant('toggleSharing'),
      walkIndex: fc.nat(1),
    }),
  },
  fc.record({ type: fc.constant('delete'), walkIndex: fc.nat(5) }),
  fc.record({
    type: fc.constant('setClock'),
    offsetHours: fc.constantFrom(0, -48, -1, 1, 48),
  }),
  fc.record({ type: fc.constant('restart') }),
);

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  clientIndex: fc.nat(1),
  action: actionArbitrary,
  syncAttempt: fc.option(
    fc.record({
      faults: fc.array(
        fc.oneof(fc.constant('none'), fc.constantFrom(...FAULT_NAMES)),
        { maxLength: 5 },
      ),
      killAfterWrites: fc.option(fc.nat(5), { freq: 2 }),
    }),
    { freq: 3 },
  ),
});

function isClockChange({ action }: Step) {
  return action.type === 'setClock';
}

async function fetchServerWalks({ api }: TestAccount) {
  return (await listWalkChanges({ client: api })).data.walks;
}

/** Counts how often the walk went from unshared to shared between `snapshots`. */
function countPublications(snapshots: Walk[][], localId: string) {
  const states = snapshots.map(walks =>
    walks.some(walk => walk.local_id === localId && walk.shared),
  );
  return states.filter((isShared, index) => isShared && !states[index - 1])
    .length;
}

function expectServerMatchesActions(
  serverWalks: Walk[],
  { walkModels }: SyncSimulation,
) {
  const models = [...walkModels.values()].filter(model => !model.isDeleted);
  const expectedScores = scoreWalks(models.map(model => model.walk));
  expect(serverWalks.map(walk => walk.local_id).sort()).toEqual(
    [...expectedScores.keys()].sort(),
  );

  for (const walk of serverWalks) {
    const { sharingClients, isSharingRequested } = walkModels.get(
      walk.local_id,
    )!;
    expect(walk.points).toBe(expectedScores.get(walk.local_id)!.points);
    // A share can lose to another phone's withdrawal that it did not know. A withdrawal never loses.
    if (sharingClients.size === 1 || !isSharingRequested) {
      expect(walk.shared).toBe(isSharingRequested);
    }
  }
}

function expectLatestEditsToWin(
  serverWalks: Walk[],
  { walkModels }: SyncSimulation,
  hasWrongClock: boolean,
) {
  for (const serverWalk of serverWalks) {
    const { walk, edits } = walkModels.get(serverWalk.local_id)!;
    const content = {
      ...serverWalk,
      markers: serverWalk.markers.map(deserializeMarker),
    };
    for (const field of FIELD_NAMES) {
      const fieldEdits = edits.filter(edit => edit.field === field);
      const texts = [
        readField(walk, walk, field),
        ...fieldEdits.map(edit => edit.text),
      ];
      // Wrong clocks can reorder two phones' edits, but never those of one phone.
      const isOrderKnown =
        !hasWrongClock || new Set(fieldEdits.map(edit => edit.client)).size < 2;
      expect(isOrderKnown ? texts.slice(-1) : texts).toContain(
        readField(content, walk, field),
      );
    }
  }
}

async function expectClientMatchesServer(
  client: SyncClient,
  serverWalks: Walk[],
  { walkModels }: SyncSimulation,
) {
  expect(client.unsentChanges.getState().count).toBe(0);
  expect(client.walks).toHaveLength(serverWalks.length);
  for (const {
    local_id: localId,
    focus,
    note,
    markers,
    shared,
    points,
  } of serverWalks) {
    expect(client.walks).toContainEqual(
      expect.objectContaining({
        localId,
        focus,
        note,
        markers: markers.map(deserializeMarker),
        points,
        isShared: shared,
      }),
    );
    expect(await client.walkHistory.readTrack(localId)).toEqual(
      walkModels.get(localId)!.walk.track,
    );
  }
}

async function runSteps(
  account: TestAccount,
  clients: SyncClient[],
  steps: Step[],
) {
  const simulation = new SyncSimulation();
  const snapshots: Walk[][] = [];

  async function syncClient(client: SyncClient, attempt: SyncAttempt) {
    await simulation.attemptSync(client, attempt);
    snapshots.push(await fetchServerWalks(account));
  }

  for (const { clientIndex, action, syncAttempt } of steps) {
    await simulation.performAction(clients[clientIndex], action);
    if (syncAttempt) {
      await syncClient(clients[clientIndex], syncAttempt);
    }
  }
  for (const client of [...clients, clients[0]]) {
    await syncClient(client, FAULTLESS_SYNC);
  }

  const serverWalks = snapshots.at(-1)!;
  expectServerMatchesActions(serverWalks, simulation);
  expectLatestEditsToWin(serverWalks, simulation, steps.some(isClockChange));
  for (const client of clients) {
    await expectClientMatchesServer(client, serverWalks, simulation);
  }
  for (const [localId, { shareRequestCount }] of simulation.walkModels) {
    expect(countPublications(snapshots, localId)).toBeLessThanOrEqual(
      shareRequestCount,
    );
  }
}

test('two phones converge on the latest edits under faults, with no walk lost, duplicated, restored or republished', async () => {
  test.setTimeout(RUN_COUNT * RUN_TIMEOUT_MS);
  const stepsArbitrary = fc.array(stepArbitrary, {
    maxLength: 50,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(
      stepsArbitrary,
      fc.boolean(),
      async (steps, canChangeClocks) => {
        const account = await createAccount({
          routeVisibility: 'public_anonymous',
        });
        const clients = [
          await startOfflineClient(account),
          await startOfflineClient(account),
        ];
        try {
          await runSteps(
            account,
            clients,
            steps.filter(step => canChangeClocks || !isClockChange(step)),
          );
        } finally {
          await Promise.all(clients.map(client => client.close()));
          await deleteAccount({ client: account.api });
        }
      },
    ),
    { seed: SEED, numRuns: RUN_COUNT, unbiased: true },
  );
});
