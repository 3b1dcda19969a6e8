import { createOverviewDots } from '../../src/community/mapDots';
import { getTownCenter } from '../../src/community/townProgress';
import { IRELAND_BOUNDS } from '../../src/config/irelandBounds';
import { MAX_MAP_DOTS, type MapLine } from '../../src/services/map';
import { GALWAY, moveNorth } from '../support/walkBuilders';
import { buildTown } from './townBuilders';

function buildLine(northM: number): MapLine {
  const coordinates = [northM, northM + 500].map(offsetM =>
    moveNorth(GALWAY, offsetM),
  );
  return { id: `${northM}/0`, variant: 'community', coordinates };
}

test('gives a dot to a covered town, and to a route only when it is far from one', () => {
  const towns = [buildTown({ covered: true }), buildTown({ y: 50_000 })];

  const dots = createOverviewDots(IRELAND_BOUNDS, towns, [
    buildLine(900),
    buildLine(53_000),
  ]);

  expect(dots).toMatchObject([
    { variant: 'route', center: moveNorth(GALWAY, 53_000) },
    { variant: 'town', center: GALWAY },
  ]);
});

test('keeps a remote town when 1,600 others exceed the dot limit', () => {
  const remoteTown = buildTown({ covered: true, y: -150_000 });
  const towns = Array.from({ length: 1600 }, (_, index) =>
    buildTown({
      covered: true,
      x: (index % 40) * 5000,
      y: Math.floor(index / 40) * 5000,
    }),
  );

  const dots = createOverviewDots(IRELAND_BOUNDS, [...towns, remoteTown], []);

  expect(dots.length).toBeLessThanOrEqual(MAX_MAP_DOTS);
  expect(dots.at(-1)!.center).toEqual(getTownCenter(remoteTown));
});
