import fc from 'fast-check';
import {
  calculateMoveKeys,
  comparePrayers,
} from '../../../src/prayer/list/prayerOrder';

function buildPrayers(sortKeys: number[]) {
  return sortKeys
    .map((sortKey, index) => ({ id: `prayer-${index}`, sortKey }))
    .sort(comparePrayers);
}

function applyMove(prayers, fromIndex: number, toIndex: number) {
  const moves = calculateMoveKeys(prayers, prayers[fromIndex].id, toIndex);
  return prayers
    .map(prayer => moves.find(({ id }) => id === prayer.id) ?? prayer)
    .sort(comparePrayers);
}

test('changes only the key of the moved prayer', () => {
  expect(calculateMoveKeys(buildPrayers([1, 2, 3]), 'prayer-2', 1)).toEqual([
    { id: 'prayer-2', sortKey: 1.5 },
  ]);
});

test('gives the requested order for any move, also among equal keys', () => {
  const sortKeys = fc.array(fc.nat(3), { minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(sortKeys, fc.nat(), fc.nat(), (keys, from, to) => {
      const prayers = buildPrayers(keys);
      const [fromIndex, toIndex] = [from % keys.length, to % keys.length];
      const expectedIds = prayers.map(({ id }) => id);
      expectedIds.splice(toIndex, 0, ...expectedIds.splice(fromIndex, 1));

      expect(
        applyMove(prayers, fromIndex, toIndex).map(({ id }) => id),
      ).toEqual(expectedIds);
    }),
  );
});

test('keeps making room when one gap is halved 100 times', () => {
  let prayers = buildPrayers([1.8e9, 1.8e9 + 1, 1.8e9 + 2, 1.8e9 + 3]);
  for (let moveCount = 0; moveCount < 100; moveCount++) {
    const expectedId = prayers[3].id;
    prayers = applyMove(prayers, 3, 1);
    expect(prayers[1].id).toBe(expectedId);
  }
});
