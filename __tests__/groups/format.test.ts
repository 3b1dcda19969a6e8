import {
  formatClaimExpiry,
  formatStatus,
  formatStreetLength,
} from '../../src/groups/format';
import { buildGroup } from '../support/groupBuilders';

const LENT_GROUP = buildGroup({
  starts_on: '2027-02-10',
  ends_on: '2027-03-27',
});

test.each([
  ['2026-12-30', 'Begins 10\u00a0February 2027'],
  ['2027-03-09', '18 days to go'],
  ['2027-03-27', 'Last day'],
  ['2027-03-28', 'Ended 27\u00a0March'],
])('the status on %s is "%s"', (today, expectedText) => {
  expect(formatStatus(LENT_GROUP, today)).toBe(expectedText);
});

test('a group without streets is not finished', () => {
  const group = { ...LENT_GROUP, street_count: 0, completed_street_count: 0 };

  expect(formatStatus(group, '2027-03-27')).toBe('Last day');
});

test.each([
  [3, 'km', '10 m'],
  [744, 'km', '740 m'],
  [996, 'km', '1.0 km'],
  [744, 'mi', '810 yd'],
  [3300, 'mi', '2.0 mi'],
] as const)('formats %d m in %s as "%s"', (lengthM, unit, expectedText) => {
  expect(formatStreetLength(lengthM, unit)).toBe(expectedText);
});

test.each([
  ['2027-01-09T18:30:00Z', '18:30'],
  ['2027-01-10T08:00:00Z', 'tomorrow'],
  ['2027-01-12T08:00:00Z', 'Tuesday'],
  ['2027-01-16T08:00:00Z', 'next Saturday'],
])(
  'on Saturday 9 January, a claim until %s reads "%s"',
  (expiresAt, expectedText) => {
    expect(formatClaimExpiry(expiresAt, '2027-01-09')).toBe(expectedText);
  },
);
