import { createFakePhone } from '../support/phone/createFakePhone';
import { GALWAY } from '../support/walkBuilders';

function startWatch() {
  const phone = createFakePhone('ios');
  const listener = { onFix: jest.fn(), onError: jest.fn() };
  phone.createServices().location.watchLocation(listener);
  return { phone, listener };
}

test('watches at high accuracy without a distance filter', () => {
  expect(startWatch().phone.getWatchOptions()).toEqual({
    enableHighAccuracy: true,
    distanceFilter: 0,
  });
});

test('enables background updates and leaves prompts to the permission service', () => {
  expect(
    startWatch().phone.geolocationModule.setConfiguration,
  ).toHaveBeenCalledWith(
    expect.objectContaining({
      enableBackgroundLocationUpdates: true,
      skipPermissionRequests: true,
    }),
  );
});

test('rounds a fractional timestamp and reads a negative speed as unknown', () => {
  const { phone, listener } = startWatch();

  phone.emitEvent('geolocationDidChange', {
    coords: { ...GALWAY, accuracy: 8, speed: -1 },
    timestamp: 1000.6,
  });

  expect(listener.onFix).toHaveBeenCalledWith({
    ...GALWAY,
    accuracyM: 8,
    speedMps: null,
    timeMs: 1001,
  });
});

test.each([
  [1, true, ['permissionDenied']],
  [1, false, ['unavailable']],
  [2, false, ['unavailable']],
  [2, true, []],
  [3, true, []],
])(
  'reports error code %d, when isLocationEnabled is %s, as %j',
  async (code, isLocationEnabled, expectedErrors) => {
    const { phone, listener } = startWatch();
    phone.state.isLocationEnabled = isLocationEnabled;

    phone.emitEvent('geolocationError', { code });
    await jest.advanceTimersByTimeAsync(0);

    expect(listener.onError.mock.calls.flat()).toEqual(expectedErrors);
  },
);
