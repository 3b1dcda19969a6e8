import {
  changePassword,
  updateProfile,
  type CommunityRoutes,
} from '../src/api/generated';
import { calculateDistanceM } from '../src/domain/geometry';
import { decodePolyline } from '../src/domain/polyline';
import { submitSignIn } from './support/accountSteps';
import {
  allocateLocation,
  createWalker,
  disableLiveUpdates,
  openMapAt,
  panMap,
  pressFirstRoute,
  restartOffline,
} from './support/community';
import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

const EMPTY_MESSAGE = 'No shared walks here yet';
const ROUTES_URL = '**/api/community/routes*';

test('acceptance check 8: a second account sees none of a Private profile’s routes', async ({
  page,
  phone,
  secondPhone,
}) => {
  const start = allocateLocation();
  await phone.openAsAccount(await createWalker(start, 'public_named'));
  await openMapAt(secondPhone, start);
  await expect(secondPhone.map.getLines('community')).not.toHaveCount(0);

  await phone.openTab('Profile');
  await page.getByRole('radio', { name: /^Private/ }).click();

  await expect(secondPhone.page.getByText(EMPTY_MESSAGE)).toBeVisible();
  await expect(secondPhone.map.getLines('community')).toHaveCount(0);
  await expect(
    secondPhone.page.getByText('0 km²', { exact: true }),
  ).toBeVisible();
});

test('acceptance check 9: a second account sees an anonymous route without its first and last 200 m', async ({
  page,
  phone,
  createAccount,
}) => {
  const start = allocateLocation();
  const walker = await createAccount({ routeVisibility: 'public_anonymous' });
  const walk = await walker.uploadWalk({
    start,
    distanceM: 4000,
    isShared: true,
  });
  const fullRoute = decodePolyline(walk.segments[0].polylines[0]);
  const routesRequest = page.waitForEvent('requestfinished', request =>
    request.url().includes('/community/routes'),
  );

  await openMapAt(phone, start);
  await pressFirstRoute(phone);

  await expect(
    page.getByRole('heading', { name: 'Anonymous walker' }),
  ).toBeVisible();
  const response = await (await routesRequest).response();
  const { routes }: CommunityRoutes = await response!.json();
  const publicRoute = routes[0].polylines.flatMap(decodePolyline);
  expect(publicRoute.length).toBeGreaterThan(1);
  for (const endpoint of [fullRoute[0], fullRoute.at(-1)!]) {
    const distancesM = publicRoute.map(coordinate =>
      calculateDistanceM(coordinate, endpoint),
    );
    expect(Math.min(...distancesM)).toBeGreaterThanOrEqual(200);
  }
});

test('asks for sign-in when another phone revokes the session, and then returns', async ({
  page,
  phone,
}) => {
  const viewer = await openMapAt(phone, allocateLocation());

  await changePassword({
    client: viewer.api,
    body: { current_password: viewer.password, new_password: 'a new password' },
  });

  await expect(
    page.getByRole('heading', { name: 'Please sign in again' }),
  ).toBeVisible();
  await pressButton(page, 'Sign in');
  await submitSignIn(page, { ...viewer, password: 'a new password' });
  await expect(page.getByText('Covered in this view')).toBeVisible();
});

test('draws a newly shared route while the map is open', async ({
  page,
  phone,
}) => {
  const start = allocateLocation();
  await openMapAt(phone, start);
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();

  await createWalker(start, 'public_named');

  await expect(phone.map.getLines('community')).not.toHaveCount(0);
  await expect(page.getByText('Walk in 90 days')).toBeVisible();
});

test('removes the name from an open card when its walker becomes anonymous', async ({
  page,
  phone,
}) => {
  const start = allocateLocation();
  const walker = await createWalker(start, 'public_named');
  await openMapAt(phone, start);
  await pressFirstRoute(phone);
  await expect(page.getByText(walker.displayName)).toBeVisible();

  await updateProfile({
    client: walker.api,
    body: { route_visibility: 'public_anonymous' },
  });

  await expect(page.getByText(walker.displayName)).toBeHidden();
});

test('keeps the previous routes, but not their figures, while a new viewport loads', async ({
  page,
  phone,
}) => {
  const start = allocateLocation();
  await createWalker(start, 'public_named');
  await disableLiveUpdates(page);
  await openMapAt(phone, start);
  await page.route(ROUTES_URL, () => {});

  await Promise.all([page.waitForRequest(ROUTES_URL), panMap(phone)]);

  await expect(page.getByText('Updating…')).toBeVisible();
  await expect(page.getByText('km²')).toBeHidden();
  await expect(phone.map.getLines('community')).not.toHaveCount(0);
});

test('drops the previous routes while a new viewport loads, once one may be withdrawn', async ({
  page,
  phone,
}) => {
  const start = allocateLocation();
  const walker = await createWalker(start, 'public_named');
  await openMapAt(phone, start);
  await page.route(ROUTES_URL, () => {});
  await Promise.all([page.waitForRequest(ROUTES_URL), panMap(phone)]);

  await updateProfile({
    client: walker.api,
    body: { route_visibility: 'private' },
  });

  await expect(phone.map.getLines('community')).toHaveCount(0);
});

test('returns to the latest walk on Recentre', async ({ page, phone }) => {
  const start = allocateLocation();
  await createWalker(start, 'public_named');
  await openMapAt(phone, start);
  for (let index = 0; index < 4; index++) {
    await panMap(phone);
  }
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();

  await pressButton(page, 'Recentre the map');

  await expect(phone.map.getLines('community').first()).toBeInViewport();
});

test('shows the last routes and their time after an offline restart', async ({
  page,
  phone,
}) => {
  const start = allocateLocation();
  await createWalker(start, 'public_named');
  await openMapAt(phone, start);

  await restartOffline(phone);
  await phone.openTab('Community');

  await expect(page.getByText(/Last updated: Today, \d\d:\d\d/)).toBeVisible();
  await expect(phone.map.getLines('community').first()).toBeInViewport();
});

test('loads the routes on Retry after a server error', async ({
  page,
  phone,
}) => {
  const start = allocateLocation();
  await createWalker(start, 'public_named');
  await disableLiveUpdates(page);
  await page.route(ROUTES_URL, route => route.fulfill({ status: 503 }));
  await openMapAt(phone, start);
  await expect(page.getByText('Turas isn’t answering')).toBeVisible();
  const retryButton = getButton(page, 'Retry');
  await retryButton.hover();

  await page.unroute(ROUTES_URL);
  await retryButton.click();

  await expect(phone.map.getLines('community')).not.toHaveCount(0);
});

test('does not blame the phone when the server is down', async ({
  page,
  phone,
}) => {
  await page.route(ROUTES_URL, route => route.abort('connectionrefused'));

  await openMapAt(phone, allocateLocation());

  await expect(page.getByText('Turas isn’t answering')).toBeVisible();
  await expect(page.getByText('offline')).toBeHidden();
});

test.describe('with a stored copy of a route', () => {
  test.beforeEach(async ({ phone }) => {
    const start = allocateLocation();
    await createWalker(start, 'public_named');
    await disableLiveUpdates(phone.page);
    await openMapAt(phone, start);
    await restartOffline(phone);
  });

  test('labels the copy while a slow request replaces it', async ({
    page,
    phone,
  }) => {
    await page.route(ROUTES_URL, () => {});
    await phone.setOnline(true);
    await phone.restartApp();

    await phone.openTab('Community');

    await expect(page.getByText('Updating…')).toBeVisible();
    await expect(page.getByText(/Last updated: Today/)).toBeVisible();
  });

  test('labels its figures at large text', async ({ page, phone }) => {
    await phone.setFontScale(2);

    await phone.openTab('Community');

    await expect(page.getByText(/^Last view: .* · 1\swalk$/)).toBeVisible();
  });

  test('draws nothing after 7 days', async ({ page, phone }) => {
    await phone.advanceMinutes(7 * 24 * 60 + 1);

    await phone.openTab('Community');

    await expect(
      page.getByText('This will load once you have a connection'),
    ).toBeVisible();
    await expect(phone.map.getLines('community')).toHaveCount(0);
  });
});
