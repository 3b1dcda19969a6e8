import {
  createCommunityWalkers,
  TEST_WALKERS,
} from '../../dev/seed/sampleWalkers';
import { seedGroup } from '../../dev/seed/seedGroup';
import { seedWalkers } from '../../dev/seed/seedWalkers';
import { listTestEnvironments, type TestEnvironment } from './testEnvironment';

async function seedServer({
  apiUrl,
  clockStartMs,
}: TestEnvironment): Promise<void> {
  if (process.env.TURAS_SERVER === 'mock') {
    await seedWalkers(apiUrl, TEST_WALKERS, clockStartMs);
    return;
  }
  const walkers = [...TEST_WALKERS, ...createCommunityWalkers()];
  await seedWalkers(apiUrl, walkers, clockStartMs);
  await seedGroup(apiUrl, walkers, clockStartMs);
}

export default async function seedServers(): Promise<void> {
  await Promise.all(listTestEnvironments().map(seedServer));
}
