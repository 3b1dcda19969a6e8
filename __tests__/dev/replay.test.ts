import { summarizeResults } from '../../dev/replay/evaluateTracks';
import { parseTrackCsv } from '../../dev/replay/parseTrackCsv';
import { replayTrack, replayTrackFile } from '../../dev/replay/replayTrack';
import { generateLineFixes } from '../support/walkBuilders';

const HEADER = 't,lat,lng,accuracy_m,speed_mps';
const ROW = '2027-01-07T08:00:00Z,53.27,-9.05,4.5,';

describe('parseTrackCsv', () => {
  test.each([
    ['a plain file', `${HEADER}\n${ROW}\n`],
    ['a byte order mark and CRLF', `\ufeff${HEADER}\r\n${ROW}\r\n`],
    ['empty rows', `${HEADER}\n\n${ROW}\n,,,,\n`],
    [
      'upper case and spaces',
      `${HEADER.toUpperCase()}\n${ROW}`.replaceAll(',', ', '),
    ],
    [
      'a UTC offset',
      `${HEADER}\n${ROW.replace('08:00:00Z', '09:00:00+01:00')}`,
    ],
    ['semicolons', `${HEADER}\n${ROW}`.replaceAll(',', ';')],
    ['tabs', `${HEADER}\n${ROW}\n`.replaceAll(',', '\t')],
    ['a space in the time', `${HEADER}\n${ROW.replace('T', ' ')}`],
    ['a negative speed', `${HEADER}\n${ROW}-1`],
  ])('reads %s', (_name, text) => {
    expect(parseTrackCsv(text)).toEqual([
      {
        timeMs: Date.parse('2027-01-07T08:00:00Z'),
        latitude: 53.27,
        longitude: -9.05,
        accuracyM: 4.5,
        speedMps: null,
      },
    ]);
  });

  test.each([
    ['at least 1 fix', HEADER],
    ['ascending order', `${HEADER}\n${ROW}\n${ROW.replace('T08', 'T07')}`],
    ['columns lng,', 't,lat,lon,accuracy_m,speed_mps'],
    [
      'line 2: lat must be a number with a decimal point, got ""',
      `${HEADER}\n${ROW.replace('53.27', '')}`,
    ],
    [
      'line 3: lat must be between -90 and 90, got "91"',
      `${HEADER}\n${ROW}\n${ROW.replace('53.27', '91')}`,
    ],
    [
      'line 2: t must be an RFC 3339 time',
      `${HEADER}\n07/01/2027 08:00,53.27,-9.05,4.5,`,
    ],
  ])('reports: %s', (expectedMessage, text) => {
    expect(() => parseTrackCsv(text)).toThrow(expectedMessage);
  });
});

test('replayTrack measures from the first fix to the last', async () => {
  const fixes = generateLineFixes({ durationSeconds: 1001, speedMps: 1.5 });

  expect(await replayTrack(fixes)).toMatchObject({
    distanceM: 1501,
    movingSeconds: 1001,
  });
});

test('replayTrackFile names a file that it cannot read', async () => {
  await expect(replayTrackFile('missing.csv')).rejects.toThrow(
    /^missing\.csv: ENOENT/,
  );
});

describe('summarizeResults', () => {
  test('averages errors over walks, and weights rides by length', () => {
    const evaluation = summarizeResults([
      { kind: 'walk', routeLengthM: 1000, distanceM: 900 },
      { kind: 'walk', routeLengthM: 500, distanceM: 510 },
      { kind: 'ride', routeLengthM: 1000, distanceM: 100 },
      { kind: 'ride', routeLengthM: 3000, distanceM: 0 },
    ]);

    expect(evaluation).toEqual({
      walk_count: 2,
      mean_absolute_error_percent: 6,
      median_signed_error_percent: -4,
      ride_count: 2,
      counted_ride_distance_percent: 2.5,
    });
  });

  test('gives no statistics without tracks', () => {
    expect(summarizeResults([])).toMatchObject({
      mean_absolute_error_percent: null,
      median_signed_error_percent: null,
      counted_ride_distance_percent: null,
    });
  });
});
