import {
  getDisqualificationReasons,
  scoreWalk,
  scoreWalks,
} from '../../src/domain/scoring';
import { scores as scoreCases } from '../../test-data/scoring-cases.json';
import { buildFinishedWalk } from '../support/walkBuilders';

test.each(scoreCases)('scores as the server does: $name', ({ walks }) => {
  const scores = scoreWalks(
    walks.map(walk => ({
      localId: walk.local_id,
      source: 'recorded',
      localDate: walk.local_date,
      startedAtMs: Date.parse(walk.started_at),
      endedAtMs: Date.parse(walk.ended_at),
      distanceM: walk.distance_m,
      movingSeconds: walk.moving_seconds,
    })),
  );

  expect(walks.map(walk => scores.get(walk.local_id))).toEqual(
    walks.map(({ expected }) => ({
      points: expected.points,
      isQualifying: expected.qualifying,
      hasDailyBonus: expected.has_daily_bonus,
    })),
  );
});

test.each([
  [1000, 900, []],
  [999, 900, ['distance']],
  [1000, 899, ['duration']],
  [999, 899, ['distance', 'duration']],
])(
  '%d m in %d s is disqualified by %j',
  (distanceM, movingSeconds, expectedReasons) => {
    expect(getDisqualificationReasons({ distanceM, movingSeconds })).toEqual(
      expectedReasons,
    );
  },
);

test('a walk does not overlap its own copy', () => {
  const walk = buildFinishedWalk();

  expect(scoreWalk(walk, [walk]).points).toBe(25);
});
