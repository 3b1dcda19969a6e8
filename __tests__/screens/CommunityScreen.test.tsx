import { act, configure, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  startMockServer,
  type MockServer,
} from '../../dev/mockServer/startMockServer';
import { createFakeServices } from '../../dev/standIns';
import { CORK } from '../../dev/streets/cities';
import { createSquareBounds } from '../../src/community/mapCamera';
import { IRELAND_BOUNDS } from '../../src/config/irelandBounds';
import { createStore, type Store } from '../../src/utils/store';
import { renderApp } from '../support/renderApp';
import { buildFinishedWalk, GALWAY } from '../support/walkBuilders';
import {
  createMapSpy,
  pressButton,
  pressControl,
} from '../support/walkScreens';

// The default of 1 s is too short for HTTP requests on a loaded machine.
configure({ asyncUtilTimeout: 30_000 });

const TOWN_VIEWPORT = createSquareBounds(GALWAY, 2000);

let server: MockServer;
let isOnline: Store<boolean>;

beforeEach(async () => {
  server = await startMockServer();
  isOnline = createStore(true);
});

afterEach(async () => {
  // Cancels the retry and reconnect timers.
  await act(async () => isOnline.setState(false));
  await server.close();
});

async function renderCommunityMap() {
  const { MapView, getMapProps } = createMapSpy();
  const { runtime } = await renderApp({
    services: createFakeServices({ apiBaseUrl: server.url, isOnline, MapView }),
    prepare: ({ session }) =>
      session.createAccount({
        email: 'corrib@turas.test',
        password: 'first password',
        displayName: 'Corrib Walker',
      }),
  });
  await pressControl('tab', 'Community');
  await act(async () => getMapProps().onBoundsChange!(TOWN_VIEWPORT));
  await screen.findByText(/km²/);
  await screen.findByLabelText(/\d+ of \d+ towns/);

  const addGalwayWalk = () =>
    act(async () => {
      await runtime.walkHistory.addWalk(buildFinishedWalk(), {
        isShared: false,
      });
      await runtime.syncQueue.flushSyncQueue();
    });
  return { runtime, getMapProps, addGalwayWalk };
}

test('opens on Ireland for an account without walks', async () => {
  const { getMapProps } = await renderCommunityMap();

  expect(getMapProps().camera).toEqual({
    type: 'bounds',
    bounds: IRELAND_BOUNDS,
  });
});

test('moves to the latest walk when it arrives', async () => {
  const { getMapProps, addGalwayWalk } = await renderCommunityMap();

  await addGalwayWalk();

  expect(getMapProps().camera).toMatchObject({
    bounds: {
      west: expect.closeTo(GALWAY.longitude, 1),
      south: expect.closeTo(GALWAY.latitude, 1),
    },
  });
});

test('does not move to a new walk after the user has panned', async () => {
  const { getMapProps, addGalwayWalk } = await renderCommunityMap();
  const { camera, onUserPan } = getMapProps();
  act(() => onUserPan!());

  await addGalwayWalk();

  expect(getMapProps().camera).toBe(camera);
});

test('passes identical lines to the map when a pan returns the same routes', async () => {
  const { getMapProps } = await renderCommunityMap();
  const previousLines = getMapProps().lines!;

  await act(async () =>
    getMapProps().onBoundsChange!(createSquareBounds(GALWAY, 3000)),
  );
  await waitFor(() => expect(getMapProps().lines).not.toBe(previousLines));

  const lines = getMapProps().lines!;
  expect(lines).not.toHaveLength(0);
  expect(lines.filter(line => !previousLines.includes(line))).toEqual([]);
});

test('announces each route that the next-route button selects', async () => {
  await renderCommunityMap();

  await pressButton('Select the next route');
  await pressButton('Select the next route');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/, route 2 of \d+$/),
  );
});

test('centres on a town that is chosen in its county', async () => {
  const { getMapProps } = await renderCommunityMap();
  await pressButton(/^Across Ireland/);
  await pressButton(/^Cork, \d/);

  await pressButton('Cork, Prayed through');

  expect(getMapProps().camera).toMatchObject({ center: CORK });
});

test('shows the area in square miles when miles are chosen', async () => {
  const { runtime } = await renderCommunityMap();

  await act(() =>
    runtime.preferences.updatePreferences({ distanceUnit: 'mi' }),
  );

  expect(screen.getByText(/0\.46 mi²/)).toBeOnTheScreen();
});
