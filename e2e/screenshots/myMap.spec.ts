import { pressButton } from '../support/controls';
import { test } from '../support/fixtures';

test('many walks', async ({ page, phone, captureScreen }) => {
  await phone.openAsGuest();
  await phone.addWalks(
    Array.from({ length: 293 }, (_, daysAgo) => ({
      daysAgo,
      seed: String(daysAgo),
      distanceM: 1500 + 10 * daysAgo,
      markers: [{ text: 'The families on this street' }],
    })),
  );
  await phone.openTab('History');
  await pressButton(page, 'My map');
  const pin = phone.map.getPins('prayer').getByText(/\d/).first();
  await captureScreen('my-map-many', { beforeCapture: () => pin.waitFor() });

  await pin.click();
  await captureScreen('my-map-stacked-markers', { includeLargeText: true });
});
