import { notifyManager } from '@tanstack/react-query';
import { act, configure, screen } from '@testing-library/react-native';
import type { RunningServer } from '../../dev/backend/types';
import { startMockServer } from '../../dev/mockServer/startMockServer';
import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { createFakeServices, type FakeServices } from '../../dev/standIns';
import { BELFAST } from '../../dev/streets/cities';
import { createStore } from '../../src/utils/store';
import { renderApp } from '../support/renderApp';
import {
  buildFinishedWalk,
  buildTimedSegment,
  GALWAY,
} from '../support/walkBuilders';
import {
  enterText,
  pressButton,
  pressControl,
  replayFixes,
} from '../support/walkScreens';

// The default of 1 s is too short for HTTP requests on a loaded machine.
configure({ asyncUtilTimeout: 30_000 });
// Background refetches end between a test's steps.
notifyManager.setNotifyFunction(notifyObservers => act(notifyObservers));

const GROUP_LABEL = /^Every street in Ormeau/;
const SWITCH_LABEL = /^Count for my groups/;

let server: RunningServer;
let services: FakeServices;

beforeEach(async () => {
  server = await startMockServer();
  services = createFakeServices({ apiBaseUrl: server.url });
});

afterEach(async () => {
  // Cancels the retry and reconnect timers.
  await act(async () => services.isOnline.setState(false));
  await server.close();
});

/** Opens the Walk tab as the organiser of the sample group. */
async function renderAsOrganiser() {
  services.clock.setTimeMs(Date.now() - 3_600_000);
  const { runtime } = await renderApp({
    services,
    prepare: ({ session }) => session.createAccount(TEST_LOGINS.belfast),
  });
  await screen.findByLabelText(GROUP_LABEL);
  return runtime;
}

async function relaunchApp() {
  await act(async () => services.isOnline.setState(false));
  screen.unmount();
  services = { ...services, isOnline: createStore(true) };
  await renderApp({ services });
}

async function finishWalkFrom(start = BELFAST) {
  await pressButton('Start prayer walk');
  await replayFixes(services, { start, durationSeconds: 120 });
  await pressButton('Finish');
  await pressButton('Finish walk');
}

async function openWizard() {
  await pressControl('tab', 'Community');
  await pressControl('tab', 'Groups');
  await pressButton('Start a group');
}

test('offers no group switch for a walk outside every area', async () => {
  await renderAsOrganiser();

  await finishWalkFrom(GALWAY);

  expect(screen.queryByLabelText(SWITCH_LABEL)).toBeNull();
});

test('keeps the group switch off after a kill on Summary', async () => {
  await renderAsOrganiser();
  await finishWalkFrom();
  await pressControl('switch', SWITCH_LABEL);

  await relaunchApp();

  expect(await screen.findByLabelText(SWITCH_LABEL)).not.toBeChecked();
});

test("does not count a guest's walk that was added to the account", async () => {
  const { recorder } = await renderAsOrganiser();
  await finishWalkFrom();

  await act(async () => {
    await recorder.setBelongsToGuest(true);
    await recorder.setBelongsToGuest(false);
  });

  expect(screen.getByLabelText(SWITCH_LABEL)).not.toBeChecked();
});

test('offers the streets of the hidden zones once an imported walk is switched on', async () => {
  const { walkHistory } = await renderAsOrganiser();
  const track = [
    buildTimedSegment({ start: BELFAST, startedAtMs: Date.now() - 7_200_000 }),
  ];
  await act(() =>
    walkHistory.addWalk(
      buildFinishedWalk({ source: 'imported', focus: 'The river', track }),
      { isShared: false },
    ),
  );
  await pressControl('tab', 'History');
  await pressButton(/The river/);
  expect(screen.getByLabelText(SWITCH_LABEL)).not.toBeChecked();

  await pressControl('switch', SWITCH_LABEL);

  expect(await screen.findByText('Mark all 2 as prayed')).toBeOnTheScreen();
});

test('sends the link and the code to the share sheet', async () => {
  await renderAsOrganiser();
  await pressButton(GROUP_LABEL);
  await screen.findByText('Invite');
  await pressButton('Invite');

  await pressButton('Send invitation');

  expect(services.links.sharedText.getState()).toMatch(
    /join\/K7M4Q2XP\nGroup code: K7M4-Q2XP$/,
  );
});

test('keeps the typed name of a new group after a kill', async () => {
  await renderAsOrganiser();
  await openWizard();
  await enterText('Group name', 'Lent in Orm');

  await relaunchApp();
  await openWizard();

  expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Lent in Orm');
});
