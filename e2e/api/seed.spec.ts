import { TEST_WALKERS } from '../../dev/seed/sampleWalkers';
import { seedWalkers } from '../../dev/seed/seedWalkers';
import { createApiClient } from '../../src/api/createApiClient';
import { logIn } from '../../src/api/generated';
import { expect, test } from '../support/fixtures';

const UNTIL_MS = Date.parse('2025-06-01T00:00:00Z');

test('seeding again changes no total', async ({ apiUrl }) => {
  const walker = {
    ...TEST_WALKERS[0],
    email: 'seeded@turas.test',
    isTestLogin: false,
  };
  const seedAndReadPoints = async () => {
    await seedWalkers(apiUrl, [walker], UNTIL_MS);
    const { data } = await logIn({
      client: createApiClient({ baseUrl: apiUrl }),
      body: { email: walker.email, password: walker.password },
    });
    return data.profile.total_points;
  };

  const firstPoints = await seedAndReadPoints();

  expect(firstPoints).toBeGreaterThan(0);
  expect(await seedAndReadPoints()).toBe(firstPoints);
});
