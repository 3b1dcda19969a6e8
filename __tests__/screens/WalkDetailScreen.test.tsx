import { screen } from '@testing-library/react-native';
import type { FinishedWalk } from '../../src/types/walk';
import { buildFinishedWalk, buildMarker } from '../support/walkBuilders';
import { pressButton, renderHistory } from '../support/walkScreens';

jest.useFakeTimers();

async function renderDetail(overrides: Partial<FinishedWalk> = {}) {
  const { runtime } = await renderHistory([
    buildFinishedWalk({
      focus: 'The quays',
      markers: [buildMarker({ text: 'Aoife' })],
      ...overrides,
    }),
  ]);
  await pressButton(/^The quays/);
  return { getSavedWalk: () => runtime.walkHistory.getState().walks[0] };
}

test('shows the focus and the note as text to read', async () => {
  await renderDetail({ note: 'High tide' });

  expect(screen.getByRole('heading', { name: 'The quays' })).toBeOnTheScreen();
  expect(screen.getByText('High tide')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Note')).toBeNull();
});

test('unfolds how the points add up', async () => {
  await renderDetail();

  await pressButton(/^25 points · Qualifying/);

  expect(screen.getByText('+20')).toBeOnTheScreen();
  expect(screen.getByText('+5')).toBeOnTheScreen();
});

test.each([
  [{ distanceM: 800 }, 'Under 1 km'],
  [{ distanceM: 0 }, 'Route unavailable'],
  [{ source: 'imported' }, 'Imported walks earn no points'],
  [{ source: 'manual', distanceM: 0 }, 'Walks added by hand earn no points'],
] as const)('explains a walk with %j', async (overrides, expectedText) => {
  await renderDetail(overrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('removes a marker after confirmation', async () => {
  const { getSavedWalk } = await renderDetail();

  await pressButton(/^Aoife/);
  await pressButton('Remove marker');
  await pressButton('Remove marker');

  expect(getSavedWalk().markers).toEqual([]);
});

test('has no streets for a guest', async () => {
  await renderDetail();

  expect(screen.queryByText('Streets you prayed')).toBeNull();
});
