import {
  createCommunityWalkers,
  TEST_WALKERS,
} from '../../dev/seed/sampleWalkers';
import { seedWalkers } from '../../dev/seed/seedWalkers';
import { getTestEnvironment } from './testEnvironment';

export default async function seedServer(): Promise<void> {
  const { apiUrl, clockStartMs } = getTestEnvironment();
  const communityWalkers =
    process.env.TURAS_SERVER === 'mock' ? [] : createCommunityWalkers();
  await seedWalkers(
    apiUrl,
    [...TEST_WALKERS, ...communityWalkers],
    clockStartMs,
  );
}
