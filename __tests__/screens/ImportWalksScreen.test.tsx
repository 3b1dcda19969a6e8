import { screen } from '@testing-library/react-native';
import type { PickedFile } from '../../src/services/files';
import type { FinishedWalk } from '../../src/types/walk';
import {
  buildGpx,
  buildGpxFile,
  buildGpxPoints,
  buildGpxTrack,
  GPX_START_MS,
} from '../support/gpxBuilders';
import { buildFinishedWalk } from '../support/walkBuilders';
import {
  pressButton,
  pressControl,
  renderHistory,
} from '../support/walkScreens';

jest.useFakeTimers();

function buildDayFile(day: number) {
  const points = buildGpxPoints({ startMs: Date.UTC(2026, 5, day, 8) });
  return buildGpxFile(buildGpx(buildGpxTrack(points, `Camino day ${day}`)));
}

async function chooseFiles(
  files: PickedFile[],
  storedWalks: FinishedWalk[] = [],
) {
  const { runtime, services } = await renderHistory(storedWalks);
  services.files.filesToPick.push(...files);
  await pressButton('Add or import a walk');
  await pressButton(/^Import GPX/);
  await pressButton('Choose files');
  return { services, getWalks: () => runtime.walkHistory.getState().walks };
}

test('imports the other files when one is refused', async () => {
  const { getWalks } = await chooseFiles([
    buildDayFile(1),
    buildGpxFile('PK', 'all.zip'),
    buildDayFile(2),
  ]);
  expect(screen.getByText(/^This is a zip file/)).toBeOnTheScreen();
  expect(getWalks()).toEqual([]);

  await pressButton('Import 2 walks');
  await pressButton('Done');

  const expectedWalk = { source: 'imported', isShared: false, points: 0 };
  expect(getWalks()).toMatchObject([expectedWalk, expectedWalk]);
  expect(
    screen.getByRole('button', { name: /^Camino day 1.*Imported/ }),
  ).toBeOnTheScreen();
});

test('leaves out a walk that the user unticks', async () => {
  const { getWalks } = await chooseFiles([buildDayFile(1), buildDayFile(2)]);

  await pressControl('checkbox', /^Camino day 1/);
  await pressButton('Import 1 walk');

  expect(getWalks()).toMatchObject([{ focus: 'Camino day 2' }]);
});

test('reports a walk that overlaps a stored one as a duplicate', async () => {
  await chooseFiles(
    [buildDayFile(1)],
    [buildFinishedWalk({ startedAtMs: GPX_START_MS - 60_000 })],
  );

  expect(screen.getByText(/^Duplicate/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
});

test('imports one of two copies of a file', async () => {
  const { getWalks } = await chooseFiles([buildDayFile(1), buildDayFile(1)]);

  await pressButton('Import 1 walk');

  expect(getWalks()).toHaveLength(1);
  expect(screen.getByText(/^Duplicate/)).toBeOnTheScreen();
});

test('keeps the preview when storage is full, and imports on the next try', async () => {
  const { services, getWalks } = await chooseFiles([buildDayFile(1)]);
  services.storage.setWriteError(new Error('storage is full'));
  await pressButton('Import 1 walk');
  expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();

  services.storage.setWriteError(null);
  await pressButton('Import 1 walk');

  expect(getWalks()).toHaveLength(1);
});

test('stays on its introduction when the picker is cancelled', async () => {
  await chooseFiles([]);

  expect(screen.getByText('Bring in earlier walks')).toBeOnTheScreen();
});
