import { screen } from '@testing-library/react-native';
import { buildFinishedWalk, buildMarker } from '../support/walkBuilders';
import {
  enterText,
  pressButton,
  pressControl,
  renderHistory,
  restartApp,
} from '../support/walkScreens';

jest.useFakeTimers();

const walks = ['2027-01-05', '2027-01-02', '2026-12-31'].map(date =>
  buildFinishedWalk({ startedAtMs: Date.parse(`${date}T08:00Z`) }),
);

test('totals each month separately', async () => {
  await renderHistory(walks);

  expect(screen.getByText('4.8 km')).toBeOnTheScreen();
  expect(screen.getByText('2.4 km')).toBeOnTheScreen();
});

test('reads no track at launch or in History', async () => {
  const { services } = await renderHistory(walks);
  const getItem = jest.spyOn(services.storage, 'getItem');
  const getMany = jest.spyOn(services.storage, 'getMany');
  function countTrackReads() {
    const keys = [...getItem.mock.calls, ...getMany.mock.calls].flat(2);
    return keys.filter(key => key.includes('/track/')).length;
  }

  await restartApp(services);
  await pressControl('tab', 'History');
  expect(countTrackReads()).toBe(0);

  await pressButton(/Yesterday/);
  expect(countTrackReads()).toBe(1);
});

test('lists the other walks when one record is corrupt', async () => {
  const { services } = await renderHistory(walks);
  const keys = await services.storage.getAllKeys();
  for (const key of keys.filter(name => name.includes(walks[0].localId))) {
    await services.storage.setItem(key, '{');
  }

  await restartApp(services);
  await pressControl('tab', 'History');

  expect(
    screen.getByText(/1 walk on this phone couldn’t be opened/),
  ).toBeOnTheScreen();
  expect(screen.getAllByText('Morning walk')).toHaveLength(2);
});

test('labels a walk that has no route', async () => {
  await renderHistory([buildFinishedWalk({ distanceM: 0 })]);

  expect(screen.getByText('Route unavailable · 20 min')).toBeOnTheScreen();
});

test('shows a line of the note and the number of markers', async () => {
  await renderHistory([
    buildFinishedWalk({
      note: 'High tide.\nCold.',
      markers: [buildMarker(), buildMarker()],
    }),
  ]);

  expect(screen.getByText('High tide. Cold.')).toBeOnTheScreen();
  expect(screen.getByText('2 prayer markers')).toBeOnTheScreen();
});

test('adds up the walks that a search finds', async () => {
  await renderHistory([
    walks[0],
    ...walks.slice(1).map(walk => ({ ...walk, focus: 'Camino' })),
  ]);

  await pressButton('Search walks');
  await enterText('Search your walks', 'camino');

  expect(screen.getByText('2 walks found')).toBeOnTheScreen();
  expect(screen.getByText('4.8 km')).toBeOnTheScreen();
  expect(screen.getByText('40 min')).toBeOnTheScreen();
});

test('says when a search finds nothing', async () => {
  await renderHistory(walks);

  await pressButton('Search walks');
  await enterText('Search your walks', 'harbour');

  expect(screen.getByText('No walks found')).toBeOnTheScreen();
});
