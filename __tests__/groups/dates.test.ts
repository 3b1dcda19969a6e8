import {
  getPhase,
  getPresetDates,
  type DatePreset,
} from '../../src/groups/dates';

test.each<[DatePreset, string, string, string | null]>([
  ['lent', '2027-01-09', '2027-02-10', '2027-03-27'],
  ['lent', '2027-03-27', '2027-02-10', '2027-03-27'],
  ['lent', '2027-03-28', '2028-03-01', '2028-04-15'],
  ['lent', '2038-01-01', '2038-03-10', '2038-04-24'],
  ['lent', '2049-01-01', '2049-03-03', '2049-04-17'],
  ['advent', '2027-01-09', '2027-11-28', '2027-12-24'],
  ['advent', '2027-12-25', '2028-12-03', '2028-12-24'],
  ['advent', '2033-06-01', '2033-11-27', '2033-12-24'],
  ['month', '2028-02-09', '2028-02-09', '2028-02-29'],
  ['noEnd', '2027-01-09', '2027-01-09', null],
])('%s on %s runs from %s to %s', (preset, today, starts_on, ends_on) => {
  expect(getPresetDates(preset, today)).toEqual({ starts_on, ends_on });
});

test('starts a season today when its first day would narrow the dates', () => {
  const group = { starts_on: '2026-11-29', can_narrow_dates: false };

  expect(
    getPresetDates('lent', '2027-02-20', { group, isRestart: true }).starts_on,
  ).toBe('2027-02-20');
});

test.each([
  ['2027-02-09', 'upcoming'],
  ['2027-02-10', 'active'],
  ['2027-03-27', 'active'],
  ['2027-03-28', 'ended'],
])('on %s, Lent is %s', (date, expectedPhase) => {
  expect(
    getPhase({ starts_on: '2027-02-10', ends_on: '2027-03-27' }, date),
  ).toBe(expectedPhase);
});

test.each([
  [false, '2027-01-01'],
  [true, '2027-01-09'],
])(
  'with isRestart %s, removing the end starts the group on %s',
  (isRestart, expectedDate) => {
    const group = { starts_on: '2027-01-01', can_narrow_dates: false };

    expect(
      getPresetDates('noEnd', '2027-01-09', { group, isRestart }).starts_on,
    ).toBe(expectedDate);
  },
);
