import { getTimeZone } from 'react-native-localize';
import { getIanaTimeZone } from '../../src/native/timeZone';

jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));

test.each([
  ['Europe/Dublin', 'Europe/Dublin'],
  ['GMT', 'GMT'],
  ['GMT+01:00', 'Etc/GMT-1'],
  ['GMT-0330', 'Etc/GMT+3'],
])('converts the platform zone %s to %s', (platformZone, expected) => {
  jest.mocked(getTimeZone).mockReturnValue(platformZone);

  expect(getIanaTimeZone()).toBe(expected);
});
