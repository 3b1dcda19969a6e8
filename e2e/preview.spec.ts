import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

const TRACK_SECONDS = 120;

/** A straight walk of about 160 m, with one fix every 2 s. */
function createTrackFile() {
  const rows = Array.from({ length: TRACK_SECONDS / 2 + 1 }, (_, index) =>
    [
      new Date(index * 2000).toISOString(),
      53.4 + index * 0.000024,
      -8,
      5,
      1.3,
    ].join(),
  );
  return createCsvFile(['t,lat,lng,accuracy_m,speed_mps', ...rows].join('\n'));
}

function createCsvFile(text: string) {
  return { name: 'track.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}

async function openControls(page: Page) {
  // The fixture hides this button.
  await page.locator('.panel-toggle').dispatchEvent('click');
}

async function loadTrackFile(page: Page) {
  await openControls(page);
  await page.getByLabel('CSV file').setInputFiles(createTrackFile());
  await expect(page.getByRole('option', { name: 'track.csv' })).toBeAttached();
  await page.getByLabel('Speed').selectOption('100×');
}

async function recordWalk(page: Page, minPercent: number) {
  await page.evaluate(() => window.preview.runtime.recorder.startWalk());
  await expect
    .poll(async () =>
      parseInt(await page.getByText('of the track replayed').innerText(), 10),
    )
    .toBeGreaterThanOrEqual(minPercent);
  return page.evaluate(async () => {
    const { recorder, walkHistory } = window.preview.runtime;
    await recorder.finishWalk();
    await recorder.saveWalk({ isShared: false });
    return walkHistory.getState().walks[0];
  });
}

test.describe('on a phone-sized window', () => {
  test.beforeEach(({ phone }) => phone.openAsGuest());

  test('fast replay keeps the distance and duration of a track file', async ({
    page,
  }) => {
    await loadTrackFile(page);

    const walk = await recordWalk(page, 100);

    expect(Math.abs(walk.distanceM - 160)).toBeLessThan(16);
    expect(walk.movingSeconds).toBeGreaterThanOrEqual(TRACK_SECONDS);
  });

  test('consecutive replays do not overlap in time', async ({ page }) => {
    await loadTrackFile(page);

    const firstWalk = await recordWalk(page, 100);
    const secondWalk = await recordWalk(page, 100);

    expect(secondWalk.startedAtMs).toBeGreaterThanOrEqual(firstWalk.endedAtMs);
  });

  test('fast replay does not pass the present', async ({ page }) => {
    await loadTrackFile(page);
    await page.evaluate(() =>
      window.preview.phone.clock.advanceToTime(Date.now() - 10_000),
    );

    const walk = await recordWalk(page, 12);

    expect(walk.endedAtMs).toBeLessThanOrEqual(Date.now());
  });

  test('an invalid track file gets an error that names the line', async ({
    page,
  }) => {
    await openControls(page);

    await page
      .getByLabel('CSV file')
      .setInputFiles(
        createCsvFile(
          't,lat,lng,accuracy_m,speed_mps\n2027-01-06T09:00:00Z,91,0,5,1',
        ),
      );

    await expect(page.getByRole('alert')).toContainText(
      'track.csv: line 2: lat',
    );
  });

  test('airplane mode fails API requests', async ({ page, phone }) => {
    await phone.setOnline(false);

    await expect(page.evaluate(() => fetch('/api/health'))).rejects.toThrow(
      'Failed to fetch',
    );
  });
});

test('the proxy authenticates the socket', async ({
  page,
  phone,
  createAccount,
}) => {
  await phone.openAsAccount(await createAccount());

  const firstEvent = await page.evaluate(
    () =>
      new Promise(resolve => {
        const { services, session } = window.preview.runtime;
        services.openSocket({
          url: `${services.apiBaseUrl}/community/live`,
          token: session.getToken()!,
          onOpen: () => resolve('open'),
          onMessage: () => resolve('message'),
          onClose: () => resolve('close'),
        });
      }),
  );

  expect(firstEvent).toBe('open');
});

test('a wide window shows controls that act on the framed app', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');

  await page.getByLabel('Text size').selectOption('200%');

  await expect(page.frameLocator('iframe').getByLabel('Email')).toHaveCSS(
    'font-size',
    '32px',
  );
});
