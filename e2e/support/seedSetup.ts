import {
  createCommunityWalkers,
  TEST_WALKERS,
} from '../../dev/seed/sampleWalkers';
import { seedWalkers } from '../../dev/seed/seedWalkers';
import { listTestEnvironments, type TestEnvironment } from './testEnvironment';

async function seedServer({
  apiUrl,
  clockStartMs,
}: TestEnvironment): Promise<void> {
  const communityWalkers =
    process.env.TURAS_SERVER === 'mock' ? [] : createCommunityWalkers();
  await seedWalkers(
    apiUrl,
    [...TEST_WALKERS, ...communityWalkers],
    clockStartMs,
  );
}

export default async function seedServers(): Promise<void> {
  await Promise.all(listTestEnvironments().map(seedServer));
}
