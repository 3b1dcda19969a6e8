import { SAMPLE_TRACKS } from '../dev/preview/phone/sampleTracks';
import { planWalks } from '../dev/seed/planWalks';
import { TEST_WALKERS } from '../dev/seed/sampleWalkers';
import { createStreetRoute } from '../dev/streets/createStreetRoute';
import { createSampleWays } from '../dev/streets/sampleWays';
import { listWalkStreets } from '../src/api/generated';
import { calculatePathLengthM } from '../src/domain/geometry';
import { decodePolyline, encodePolyline } from '../src/domain/polyline';
import { expect, test } from './support/fixtures';

test('the sample streets contain the replay tracks and the walks of the test logins', () => {
  const nodes = new Set(
    createSampleWays().flatMap(way =>
      way.path.map(point => encodePolyline([point])),
    ),
  );
  const plans = TEST_WALKERS.flatMap(walker =>
    planWalks(walker, Date.UTC(2027, 1, 10)),
  );

  // The last point of a route lies between two nodes.
  const points = [...Object.values(SAMPLE_TRACKS), ...plans].flatMap(plan =>
    createStreetRoute(plan).slice(0, -1),
  );

  expect(
    points.filter(point => !nodes.has(encodePolyline([point]))),
  ).toHaveLength(0);
});

test('the server matches a sample walk to the imported streets', async ({
  createAccount,
}) => {
  test.skip(
    process.env.TURAS_SERVER === 'mock',
    'The in-memory server has no streets.',
  );
  const account = await createAccount();

  const walk = await account.uploadWalk({ distanceM: 3000 });

  const { data } = await listWalkStreets({
    client: account.api,
    path: { local_id: walk.local_id },
  });
  const matchedLengthM = data.streets
    .flatMap(street => street.polylines)
    .reduce(
      (sum, polyline) => sum + calculatePathLengthM(decodePolyline(polyline)),
      0,
    );
  expect(matchedLengthM / walk.distance_m).toBeCloseTo(1, 1);
  expect(walk.street_names).toEqual(data.streets.map(street => street.name));
});
