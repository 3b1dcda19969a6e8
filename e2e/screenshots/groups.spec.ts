import { encodeCircle, SAMPLE_GROUP } from '../../dev/seed/sampleGroup';
import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { BELFAST } from '../../dev/streets/cities';
import { createManualCompletions, deleteGroup } from '../../src/api/generated';
import { restartOffline } from '../support/community';
import { getButton, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  getDateAfterDays,
  GROUP_NAME,
  openFirstStreet,
  openGroupAs,
  openGroupList,
  openInvitationLink,
  skipOnMockServer,
  submitJoinCode,
  TestGroup,
} from '../support/groups';
import { finishWalk, startWalk } from '../support/walkSteps';
import { LONGEST_NAME } from './longestTexts';

const WITH_LARGE_TEXT = { includeLargeText: true };
/** Has exactly `MAX_GROUP_NAME_LENGTH` characters. */
const LONGEST_GROUP_NAME = `${GROUP_NAME}, Ballynafeigh and Ravenhill: all our churches`;
const SAMPLE_GROUP_LABEL = new RegExp(`^${SAMPLE_GROUP.name}`);

skipOnMockServer();

test('a half-finished group', async ({ page, phone, captureScreen }) => {
  await phone.openAsAccount(TEST_LOGINS.belfast);
  await getButton(page, SAMPLE_GROUP_LABEL).waitFor();
  await captureScreen('groups-walk-tab');
  await openGroupList(phone);
  await captureScreen('groups-list', WITH_LARGE_TEXT);
  await pressButton(page, SAMPLE_GROUP_LABEL);
  await captureScreen('groups-map', WITH_LARGE_TEXT);
  await pressButton(page, 'Invite');
  await captureScreen('groups-invite', WITH_LARGE_TEXT);
  await pressButton(page, 'Back');
  await pressButton(page, 'Find a street to pray');
  await captureScreen('groups-streets', WITH_LARGE_TEXT);
  await page.getByLabel('Search streets').fill('Grafton');
  await captureScreen('groups-streets-no-match');
  await pressButton(page, 'Clear search');
  await page.getByRole('radio', { name: 'Mine' }).click();
  await pressButton(page, /Yours$/);
  await captureScreen('groups-street-own', WITH_LARGE_TEXT);

  await restartOffline(phone);
  await pressButton(page, SAMPLE_GROUP_LABEL);
  await captureScreen('groups-map-offline', WITH_LARGE_TEXT);
  await openFirstStreet(page);
  await captureScreen('groups-street', WITH_LARGE_TEXT);
  await pressButton(page, 'Mark as prayed');
  await page.getByText('Saved on this phone.').waitFor();
  await captureScreen('groups-street-queued');
});

test('starting', async ({ page, phone, captureScreen, createAccount }) => {
  await phone.openAsAccount(await createAccount());
  await openGroupList(phone);
  await captureScreen('groups-list-empty', WITH_LARGE_TEXT);
  await pressButton(page, 'Start a group');
  await captureScreen('groups-start-name', WITH_LARGE_TEXT);
  await page.getByLabel('Group name').fill(LONGEST_GROUP_NAME);
  await pressButton(page, 'Continue');
  await captureScreen('groups-start-area-empty');
  await pressButton(page, 'Find a town');
  await page.getByRole('textbox').fill('belfast');
  await pressButton(page, /^Belfast,/);
  await page.getByText('1.8 km across').waitFor();
  await captureScreen('groups-start-circle', WITH_LARGE_TEXT);

  await page.getByRole('tab', { name: 'Draw' }).click();
  await captureScreen('groups-start-draw-empty', WITH_LARGE_TEXT);
  for (const [x, y] of [
    [70, 220],
    [250, 170],
    [330, 330],
    [220, 480],
    [60, 410],
  ]) {
    await page.mouse.click(x, y);
  }
  await page.getByText('to walk').waitFor();
  await captureScreen('groups-start-draw');
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Lent' }).click();
  await captureScreen('groups-start-dates', WITH_LARGE_TEXT);
  await pressButton(page, 'Start the group');
  await getButton(page, 'Send invitation').waitFor();
  await pressButton(page, 'Back');
  await captureScreen('groups-map-new', WITH_LARGE_TEXT);
  await pressButton(page, 'Back');
  await captureScreen('groups-list-new');
});

test('joining', async ({ page, phone, captureScreen, createAccount }) => {
  const group = await TestGroup.create({ ends_on: getDateAfterDays(18) });
  const account = await createAccount();
  for (const daysAgo of [1, 2, 3]) {
    await account.uploadWalk({ daysAgo });
    await group.organiser.uploadWalk({
      daysAgo,
      seed: String(daysAgo),
      distanceM: 4000,
      groupIds: [group.id],
    });
  }
  await phone.openApp();
  await openInvitationLink(phone, group.joinCode);
  await captureScreen('groups-join-signed-out', WITH_LARGE_TEXT);
  await pressButton(page, 'Back');

  await phone.openAsAccount(account);
  await openGroupList(phone);
  await pressButton(page, 'Join with a code');
  await submitJoinCode(page, 'K7M4');
  await captureScreen('groups-join-code', WITH_LARGE_TEXT);
  await submitJoinCode(page, 'K7M4 Q2XP');
  await getButton(page, 'Change the code').waitFor();
  await captureScreen('groups-join-not-found');
  await pressButton(page, 'Change the code');
  await submitJoinCode(page, group.joinCode);
  await getButton(page, 'Join group').waitFor();
  await captureScreen('groups-join', WITH_LARGE_TEXT);

  await pressButton(page, 'Join group');
  await pressButton(page, 'Group settings');
  await captureScreen('groups-settings-member');
  await pressButton(page, 'Report the group’s name');
  await captureScreen('groups-report');
  await pressButton(page, 'Send report');
  await expect(page.getByText('Your report has been sent')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await pressButton(page, 'Leave the group');
  await captureScreen('groups-leave', WITH_LARGE_TEXT);
  await deleteGroup(group.requestOptions);
  await getButton(page, 'See my groups').waitFor();
  await captureScreen('groups-missing');
});

test('organising', async ({ page, phone, captureScreen, createAccount }) => {
  const group = await TestGroup.create({ name: LONGEST_GROUP_NAME });
  for (const displayName of [LONGEST_NAME, 'Lagan Pilgrim', 'Ormeau Steps']) {
    await group.addMember(await createAccount({ displayName }));
  }
  await openGroupAs(phone, group.organiser);
  await openFirstStreet(page);
  await pressButton(page, 'Leave out');
  await pressButton(page, 'Leave it out');
  await getButton(page, 'Put it back').click({ trial: true });
  await captureScreen('groups-street-excluded');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, 'Group settings');
  await page.getByRole('switch', { name: 'Show progress on the web' }).click();
  await getButton(page, 'Open the page').waitFor();
  await captureScreen('groups-settings', WITH_LARGE_TEXT);
  await pressButton(page, /^Name,/);
  await captureScreen('groups-rename');
  await page.getByLabel('Group name').fill(GROUP_NAME);
  await pressButton(page, 'Save');

  await pressButton(page, /^Area,/);
  await pressButton(page, 'Make the circle smaller');
  await page.getByText('1.5 km across').waitFor();
  await captureScreen('groups-edit-area');
  await pressButton(page, 'Save');

  await pressButton(page, /^Dates,/);
  await pressButton(page, /^First day,/);
  await page.getByLabel('Day, month and year').fill(getDateAfterDays(-3));
  await pressButton(page, 'OK');
  await pressButton(page, 'Save');
  await page.getByRole('alert').waitFor();
  await captureScreen('groups-edit-dates-refused');
  await pressButton(page, 'Back');

  await pressButton(page, /^Members,/);
  await getButton(page, LONGEST_NAME).waitFor();
  await captureScreen('groups-members', WITH_LARGE_TEXT);
  await pressButton(page, LONGEST_NAME);
  await captureScreen('groups-member-menu');
  await pressButton(page, 'Remove from the group');
  await captureScreen('groups-member-removal');
});

test('walking', async ({ page, phone, captureScreen }) => {
  const group = await TestGroup.create();
  for (const daysAgo of [1, 2]) {
    await group.organiser.uploadWalk({
      daysAgo,
      seed: `earlier ${daysAgo}`,
      distanceM: 4000,
      groupIds: [group.id],
    });
  }
  await phone.openAsAccount(await group.addMember());
  await startWalk(page);
  await phone.replayDistance({ distanceM: 900 });
  await phone.map.getLines('pendingStreet').first().waitFor();
  await captureScreen('groups-active-walk');
  await phone.replayDistance({ distanceM: 1200 });
  await finishWalk(page);
  const groupSwitch = page.getByRole('switch', { name: 'Count for my groups' });
  const showingSwitch = {
    beforeCapture: () => groupSwitch.scrollIntoViewIfNeeded(),
  };
  await captureScreen('groups-summary', showingSwitch);

  await phone.setOnline(false);
  await pressButton(page, 'Save walk');
  await captureScreen('groups-contribution-queued');
  await phone.setOnline(true);
  await getButton(page, /^Mark all/).waitFor();
  await captureScreen('groups-contribution', WITH_LARGE_TEXT);
  await pressButton(page, 'Done');
  await page.getByRole('button', { name: /Today, / }).click();
  await getButton(page, /^Mark all/).waitFor();
  await captureScreen('groups-walk-detail', showingSwitch);
  await pressButton(page, /^Mark all/);
  await captureScreen('groups-walk-detail-marked', showingSwitch);

  await phone.openTab('Profile');
  await captureScreen('groups-private-note', {
    beforeCapture: () =>
      page.getByText('Streets you prayed stay gold').scrollIntoViewIfNeeded(),
  });
});

test('finished and ended', async ({ page, phone, captureScreen }) => {
  const finishedGroup = await TestGroup.create({
    boundary_polyline: encodeCircle(BELFAST, 600),
  });
  const streets = await finishedGroup.fetchStreets();
  await createManualCompletions({
    ...finishedGroup.requestOptions,
    body: { street_ids: streets.map(street => street.street_id) },
  });
  const endedGroup = await TestGroup.create({
    name: 'Advent in Ormeau',
    ends_on: getDateAfterDays(-2),
  });
  await endedGroup.organiser.uploadWalk({
    daysAgo: 4,
    distanceM: 5000,
    groupIds: [endedGroup.id],
  });

  await openGroupAs(phone, await finishedGroup.addMember(endedGroup.organiser));
  await getButton(page, 'Share the news').waitFor();
  await captureScreen('groups-finished', WITH_LARGE_TEXT);
  await pressButton(page, 'Back');
  await captureScreen('groups-list-finished');
  await pressButton(page, /^Advent in Ormeau/);
  await getButton(page, 'Start again').waitFor();
  await captureScreen('groups-ended', WITH_LARGE_TEXT);
  await pressButton(page, 'Start again');
  await captureScreen('groups-restart');
});

test('without data', async ({ page, phone, captureScreen }) => {
  const group = await TestGroup.create();
  await page.route('**/api/groups/*/geometry', () => {});
  await openGroupAs(phone, group.organiser);
  await captureScreen('groups-loading');

  await page.route('**/api/groups/*/geometry', route =>
    route.fulfill({ status: 503 }),
  );
  await phone.restartApp();
  await pressButton(page, new RegExp(`^${GROUP_NAME}`));
  await getButton(page, 'Retry').waitFor();
  await captureScreen('groups-error');
});
