import alea from 'alea';
import type { ApiClient } from '../../src/api/createApiClient';
import * as sdk from '../../src/api/generated';
import { BELFAST } from '../streets/cities';
import {
  getSampleGroupDates,
  SAMPLE_GROUP,
  SAMPLE_GROUP_EMAILS,
} from './sampleGroup';
import type { SampleWalker } from './sampleWalkers';
import { signInOrRegister } from './seedWalkers';

const CLAIM_COUNT = 5;

/** Completes random streets until half are complete, and claims some of the rest. */
async function seedProgress(id: string, clients: ApiClient[]): Promise<void> {
  const options = { client: clients[clients.length - 1], path: { id } };
  const { streets } = (await sdk.listGroupStreets(options)).data;
  const pendingIds = streets
    .filter(street => street.completed_length_m < street.length_m)
    .sort((first, second) => alea(first.name)() - alea(second.name)())
    .map(street => street.street_id);
  await sdk.createManualCompletions({
    ...options,
    body: { street_ids: pendingIds.slice(streets.length / 2) },
  });
  for (const [index, client] of clients.slice(0, CLAIM_COUNT).entries()) {
    await sdk.claimStreet({
      client,
      path: { id, street_id: pendingIds[index] },
    });
  }
}

async function createSampleGroup(
  organiser: ApiClient,
  members: ApiClient[],
  nowMs: number,
): Promise<sdk.Group> {
  const { data: group } = await sdk.createGroup({
    client: organiser,
    body: {
      ...SAMPLE_GROUP,
      ...getSampleGroupDates(nowMs),
      include_past_walks: true,
    },
  });
  for (const client of members) {
    await sdk.joinGroup({
      client,
      body: { join_code: group.join_code, include_past_walks: true },
    });
  }
  await seedProgress(group.id, [organiser, ...members]);
  return group;
}

/** Starts a half-finished group from the seeded `walkers`, unless its organiser is in a group. Returns the join code. */
export async function seedGroup(
  apiUrl: string,
  walkers: SampleWalker[],
  nowMs: number,
): Promise<string> {
  const signIn = (walker: SampleWalker): Promise<ApiClient> =>
    signInOrRegister(apiUrl, walker);
  const organiser = await signIn(
    walkers.find(({ email }) => email === SAMPLE_GROUP_EMAILS.organiser)!,
  );
  let group = (await sdk.listGroups({ client: organiser })).data.groups.at(0);
  if (!group) {
    const members = await Promise.all(
      walkers
        .filter(({ email, isTestLogin, startPoints }) =>
          isTestLogin
            ? email === SAMPLE_GROUP_EMAILS.member
            : startPoints.includes(BELFAST),
        )
        .map(signIn),
    );
    group = await createSampleGroup(organiser, members, nowMs);
    await Promise.all(members.map(client => sdk.logOut({ client })));
  }
  await sdk.logOut({ client: organiser });
  return group.join_code;
}
