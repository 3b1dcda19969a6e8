import { chooseImportFiles, createSampleGpx } from '../support/importSteps';
import { getButton, pressButton } from '../support/controls';
import { test } from '../support/fixtures';

test('import GPX', async ({ page, phone, captureScreen }) => {
  const firstDay = await createSampleGpx({
    focus: 'Tóchar Phádraig, day 1',
    distanceM: 16_200,
  });
  await phone.openAsGuest();
  await phone.openTab('History');
  await pressButton(page, 'Add or import a walk');
  await pressButton(page, /^Import GPX/);
  await captureScreen('import', { includeLargeText: true });
  await pressButton(page, 'Back');

  await chooseImportFiles(phone, {
    'Day_1.gpx': firstDay,
    'activity_15461078.fit': Buffer.from('\0\0\0\0\0\0\0\0.FIT'),
    'Day_2.gpx': await createSampleGpx({
      startedAtMs: Date.UTC(2026, 5, 2, 8),
    }),
    'Day_1 (copy).gpx': firstDay,
  });
  await getButton(page, 'Import 2 walks').waitFor();
  await captureScreen('import-preview', { includeLargeText: true });
  await pressButton(page, 'Import 2 walks');
  await getButton(page, 'Done').waitFor();
  await captureScreen('import-finished', { includeLargeText: true });
  await pressButton(page, 'Done');
  await pressButton(page, /^Tóchar/);
  await captureScreen('walk-detail-imported');
});
