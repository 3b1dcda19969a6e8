import { formatNotification } from '../../src/community/formatNotification';

const WEEKLY_RESULT = {
  kind: 'weekly_result',
  points: 135,
  rank: 12,
  distance_m: 12_450,
  walks: 3,
} as const;

test('states a weekly result in the chosen unit', () => {
  expect(formatNotification(WEEKLY_RESULT, 'mi').body).toBe(
    'Thank you for praying through 7.7 mi on 3 walks last week. You were number 12, with 135 points.',
  );
});

test('omits the rank from a weekly result without points', () => {
  const result = { ...WEEKLY_RESULT, points: 0, distance_m: 800, walks: 1 };

  expect(formatNotification(result, 'km').body).toBe(
    'Thank you for praying through 0.8 km last week.',
  );
});

test('names the count and the latest town of a milestone', () => {
  expect(
    formatNotification(
      { kind: 'town_milestone', town_count: 225, town: 'Boyle' },
      'km',
    ),
  ).toEqual({
    title: '225 towns prayed through',
    body: 'Boyle is the latest. Thank you for being part of it.',
    target: 'acrossIreland',
  });
});
