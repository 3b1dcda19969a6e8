import alea from 'alea';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { v5 as createNameBasedUuid } from 'uuid';
import { applyOffset } from '../../src/domain/geometry';
import type { Coordinate } from '../../src/types/geo';
import { SAMPLE_TEXTS } from './sampleTexts';
import type { SampleWalkOptions } from './sampleWalk';
import type { SampleWalker } from './sampleWalkers';

const HISTORY_DAYS = 120;

export type PlannedWalk = SampleWalkOptions & {
  start: Coordinate;
  distanceM: number;
  localId: string;
  minutes: number;
};

/** Recent days are busier, which gives test logins a streak and fills this week's leaderboard. */
function getWalkProbability(walker: SampleWalker, daysAgo: number): number {
  if (walker.startPoints.length === 0) {
    return 0;
  }
  if (walker.isTestLogin) {
    return daysAgo < 5 ? 1 : 0.4;
  }
  return daysAgo < 7 ? 0.45 : 0.05;
}

function planWalk(walker: SampleWalker, epochDay: number): PlannedWalk {
  const seed = `${walker.email}/${epochDay}`;
  const getRandom = alea(seed);
  const startHour = walker.isTestLogin
    ? 6.5 + getRandom()
    : 7 + 12 * getRandom();
  const distanceM = Math.round(800 + 2400 * (getRandom() + getRandom()));
  const offsetM = walker.startRadiusM * Math.sqrt(getRandom());
  const offsetAngle = 2 * Math.PI * getRandom();
  const { focus, note, prayers } = SAMPLE_TEXTS[epochDay % SAMPLE_TEXTS.length];

  return {
    localId: createNameBasedUuid(seed, createNameBasedUuid.URL),
    seed,
    startedAtMs:
      epochDay * millisecondsInDay + Math.round(startHour * millisecondsInHour),
    distanceM,
    minutes: distanceM / (68 + 14 * getRandom()),
    start: applyOffset(
      walker.startPoints[epochDay % walker.startPoints.length],
      {
        x: offsetM * Math.cos(offsetAngle),
        y: offsetM * Math.sin(offsetAngle),
      },
    ),
    ...(walker.isTestLogin && {
      focus,
      note,
      markers: prayers
        .filter(() => getRandom() < 0.6)
        .map(text => ({ text, isAnswered: getRandom() < 0.3 })),
    }),
  };
}

/** A walk depends only on its walker and date, so a later `untilMs` extends the same history. */
export function planWalks(
  walker: SampleWalker,
  untilMs: number,
): PlannedWalk[] {
  const lastEpochDay = Math.floor(untilMs / millisecondsInDay);
  return Array.from(
    { length: HISTORY_DAYS },
    (_, daysAgo) => lastEpochDay - daysAgo,
  )
    .filter(
      (epochDay, daysAgo) =>
        alea(walker.email, epochDay)() < getWalkProbability(walker, daysAgo),
    )
    .map(epochDay => planWalk(walker, epochDay))
    .filter(walk => walk.startedAtMs + walk.minutes * 60_000 < untilMs)
    .reverse();
}
