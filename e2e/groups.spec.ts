import { deleteGroup, listGroups } from '../src/api/generated';
import { submitRegistration } from './support/accountSteps';
import { restartOffline } from './support/community';
import { getButton, getVisibleText, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  GROUP_NAME,
  openFirstStreet,
  openGroupAs,
  openGroupList,
  openInvitationLink,
  skipOnMockServer,
  submitJoinCode,
  TestGroup,
} from './support/groups';
import { finishWalk, startWalk } from './support/walkSteps';

skipOnMockServer();

test("a member's walk in a new group shows on the organiser's phone and on the public page", async ({
  page,
  phone,
  secondPhone,
  createAccount,
}) => {
  const organiser = await createAccount();
  await organiser.uploadWalk({ distanceM: 300, daysAgo: 3 });
  await phone.openAsAccount(organiser);
  await openGroupList(phone);
  await pressButton(page, 'Start a group');
  await page.getByLabel('Group name').fill(GROUP_NAME);
  await pressButton(page, 'Continue');
  await expect(page.getByText('1.8 km across')).toBeVisible();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Start the group');
  const code = await page.getByText(/^\w{4}-\w{4}$/).innerText();
  await pressButton(page, 'Back');

  const memberPage = secondPhone.page;
  await secondPhone.openAsAccount(await createAccount());
  await openGroupList(secondPhone);
  await pressButton(memberPage, 'Join with a code');
  await submitJoinCode(memberPage, ` ${code.toLowerCase()} `);
  await pressButton(memberPage, 'Join group');
  await secondPhone.openTab('Walk');
  await startWalk(memberPage);
  await secondPhone.replayDistance({ distanceM: 1600 });
  await finishWalk(memberPage);
  await pressButton(memberPage, 'Save walk');

  await expect(memberPage.getByText(/You turned .+ gold/)).toBeVisible();
  await expect(phone.map.getLines('completedStreet').first()).toBeVisible();

  await pressButton(page, 'Group settings');
  await page.getByRole('switch', { name: 'Show progress on the web' }).click();
  await expect(getButton(page, 'Open the page')).toBeVisible();
  const [group] = (await listGroups({ client: organiser.api })).data.groups;
  expect(group.completed_street_count).toBeGreaterThan(0);
  await memberPage.goto(group.public_page!.url);
  await expect(memberPage.locator('body')).toContainText(
    new RegExp(
      `${group.completed_street_count}\\s*of ${group.street_count} streets`,
    ),
  );
});

test('a mark and a walk that are made offline count once the phone reconnects', async ({
  page,
  phone,
  secondPhone,
}) => {
  const group = await TestGroup.create();
  const member = await group.addMember();
  await openGroupAs(secondPhone, group.organiser);
  await openGroupAs(phone, member);
  await expect(phone.map.getLines('pendingStreet').first()).toBeVisible();
  await restartOffline(phone);

  await pressButton(page, new RegExp(`^${GROUP_NAME}`));
  const streetName = await openFirstStreet(page);
  await pressButton(page, 'Mark as prayed');
  await expect(page.getByText('Saved on this phone.')).toBeVisible();
  await phone.restartApp();
  await startWalk(page);
  await phone.replayDistance({ distanceM: 1600 });
  await expect(phone.map.getLines('mutedStreet')).not.toHaveCount(0);
  await finishWalk(page);
  await pressButton(page, 'Save walk');
  await expect(page.getByText('Its streets will turn gold')).toBeVisible();
  expect(await group.fetchCompletedLengthM()).toBe(0);
  await phone.setOnline(true);

  await expect(page.getByText(/You turned .+ gold/)).toBeVisible();
  await pressButton(secondPhone.page, 'Find a street to pray');
  await secondPhone.page
    .getByRole('radio', { name: /^Prayed ([2-9]|\d\d)$/ })
    .click();
  await expect(getVisibleText(secondPhone.page, streetName)).toBeVisible();
});

test('an invitation survives a kill and registration', async ({
  page,
  phone,
}) => {
  const group = await TestGroup.create();
  await phone.openApp();
  await openInvitationLink(phone, group.joinCode);
  await expect(page.getByText('You’re invited')).toBeVisible();

  await phone.restartApp();
  await pressButton(page, 'Create a free account');
  await submitRegistration(page);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Join group');

  await expect(getButton(page, 'Find a street to pray')).toBeVisible();
  await phone.restartApp();
  await expect(page.getByText(/streets are waiting/)).toBeVisible();
});

test("a claim shows as taken on another member's phone, until the group is deleted", async ({
  page,
  phone,
  secondPhone,
}) => {
  const group = await TestGroup.create();
  await openGroupAs(secondPhone, await group.addMember());
  await openFirstStreet(secondPhone.page);
  await openGroupAs(phone, group.organiser);
  await openFirstStreet(page);

  await pressButton(page, 'I’ll take this street');

  await expect(getButton(page, 'Give it back')).toBeVisible();
  await expect(
    secondPhone.page.getByText('Someone has taken this street'),
  ).toBeVisible();
  await deleteGroup(group.requestOptions);
  await pressButton(secondPhone.page, 'See my groups');
  await expect(
    secondPhone.page.getByRole('heading', { name: 'Pray every street' }),
  ).toBeVisible();
});

test('a member joins with their past walks, and leaves with them', async ({
  page,
  phone,
  createAccount,
}) => {
  const group = await TestGroup.create();
  const account = await createAccount();
  await account.uploadWalk({ daysAgo: 2 });
  await phone.openAsAccount(account);
  await openInvitationLink(phone, group.joinCode);

  await page.getByRole('switch', { name: 'Count my walk since' }).click();
  await pressButton(page, 'Join group');
  await expect(phone.map.getLines('completedStreet').first()).toBeVisible();
  await pressButton(page, 'Group settings');
  await pressButton(page, 'Leave the group');
  await page.getByRole('radio', { name: 'Take them back' }).click();
  await pressButton(page, 'Leave group');

  await expect(getButton(page, 'Join with a code')).toBeVisible();
  expect(await group.fetchCompletedLengthM()).toBe(0);
});
