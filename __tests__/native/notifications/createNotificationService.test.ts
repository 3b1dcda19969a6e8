import { createFakePhone } from '../../support/phone/createFakePhone';

const CONTENT = { title: 'Title', body: 'Body' };

test.each([
  ['android', '&lt;b>Faith &amp; Hope'],
  ['ios', '<b>Faith & Hope'],
] as const)(
  'markup in a community message stays text on %s',
  async (platform, expectedBody) => {
    const phone = createFakePhone(platform);
    const { notifications } = phone.createServices();

    await notifications.showCommunityNotification('1', {
      ...CONTENT,
      body: '<b>Faith & Hope',
    });

    expect(phone.notifications.getDisplayed()[0].body).toBe(expectedBody);
  },
);

test('an update that is still pending does not restart a stopped service', async () => {
  const phone = createFakePhone('android');
  const { notifications } = phone.createServices();

  await Promise.all([
    notifications.showWalkNotification({ ...CONTENT, isPaused: false }),
    notifications.hideWalkNotification(),
  ]);

  expect(phone.notifications.isServiceRunning()).toBe(false);
});

test('ignores an alert whose time has passed', async () => {
  const phone = createFakePhone('android');

  await phone
    .createServices()
    .notifications.scheduleWalkAlert('longPause', Date.now(), CONTENT);

  expect(phone.notifications.getTriggers()).toEqual([]);
});

test('a Pause press that starts the Android process opens no screen', async () => {
  const phone = createFakePhone('android');
  await phone
    .createServices()
    .notifications.showWalkNotification({ ...CONTENT, isPaused: false });
  phone.notifications.setInitialPress(CONTENT.title, 'Pause');

  const runtime = await phone.launchRuntime();

  expect(runtime.notificationTarget.getState()).toBeNull();
});

test('stores the target of a community message in its notification', async () => {
  const phone = createFakePhone('android');
  const { notifications } = phone.createServices();

  await notifications.showCommunityNotification('1', {
    ...CONTENT,
    target: 'county:Sligo',
  });

  expect(phone.notifications.getDisplayed()[0].data).toEqual({
    target: 'county:Sligo',
  });
});
