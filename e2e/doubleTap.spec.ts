import { submitRegistration } from './support/accountSteps';
import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createAccount } from './support/testAccount';
import type { TestPhone } from './support/TestPhone';
import { doubleTapControl, locateControl, tapPoints } from './support/touch';
import { finishWalk, startWalk } from './support/walkSteps';

test.use({ hasTouch: true });

async function startPublicWalk(phone: TestPhone) {
  await phone.openAsAccount(
    await createAccount({ routeVisibility: 'public_named' }),
  );
  await startWalk(phone.page);
  await phone.replayDistance({ distanceM: 300 });
}

function getRecorderStatus({ page }: TestPhone) {
  return page.evaluate(() => window.preview.runtime.recorder.getState().status);
}

for (const intervalMs of [150, 500]) {
  test.describe(`two taps ${intervalMs} ms apart`, () => {
    function doubleTapButton({ page }: TestPhone, name: string) {
      return doubleTapControl(getButton(page, name), intervalMs);
    }

    test('only ask before deleting the account', async ({ page, phone }) => {
      await phone.openAsAccount(await createAccount());
      await phone.openTab('Profile');

      await doubleTapButton(phone, 'Delete account');

      await pressButton(page, 'Cancel');
      await expect(getButton(page, 'Delete account')).toBeVisible();
    });

    test('only ask before deleting a walk', async ({ page, phone }) => {
      await phone.openAsGuest();
      await phone.addWalks([{ focus: 'Schools' }]);
      await phone.openTab('History');
      await pressButton(page, /Schools/);

      await doubleTapButton(phone, 'Delete walk');

      await pressButton(page, 'Keep walk');
      await expect(getButton(page, 'Delete walk')).toBeVisible();
    });

    test('on "Keep walk" do not save the walk', async ({ page, phone }) => {
      await startPublicWalk(phone);
      await finishWalk(page);
      await pressButton(page, 'Discard');

      await doubleTapButton(phone, 'Keep walk');

      await expect(getButton(page, 'Save and share')).toBeEnabled();
      expect(await getRecorderStatus(phone)).toBe('finished');
    });

    test('on "Finish walk" at large text do not save the walk', async ({
      page,
      phone,
    }) => {
      await startPublicWalk(phone);
      await phone.setFontScale(2);
      await pressButton(page, 'Finish');

      await doubleTapButton(phone, 'Finish walk');

      await expect(getButton(page, 'Save and share')).toBeEnabled();
      expect(await getRecorderStatus(phone)).toBe('finished');
    });

    test('on "Discard walk" start no walk', async ({ page, phone }) => {
      await startPublicWalk(phone);
      await finishWalk(page);
      await pressButton(page, 'Discard');

      await doubleTapButton(phone, 'Discard walk');

      await expect(getButton(page, 'Start prayer walk')).toBeEnabled();
      expect(await getRecorderStatus(phone)).toBe('idle');
    });

    test('on Resume leave the walk running', async ({ page, phone }) => {
      await startPublicWalk(phone);
      await pressButton(page, 'Pause');

      await doubleTapButton(phone, 'Resume');

      expect(await getRecorderStatus(phone)).toBe('active');
    });

    test('on "Keep walking" leave the walk running', async ({
      page,
      phone,
    }) => {
      await startPublicWalk(phone);
      await pressButton(page, 'Finish');

      await doubleTapButton(phone, 'Keep walking');

      await expect(page.getByRole('dialog')).toBeHidden();
      expect(await getRecorderStatus(phone)).toBe('active');
    });

    test('on "Prayed here" drop one pin', async ({ phone }) => {
      await startPublicWalk(phone);

      await doubleTapButton(phone, 'Prayed here');

      await finishWalk(phone.page);
      await expect(phone.map.getPins('prayer')).toHaveCount(1);
    });

    test('on Continue do not answer the question about guest walks', async ({
      page,
      phone,
    }) => {
      await phone.openAsGuest();
      await phone.addWalks([{}]);
      await phone.openTab('Profile');
      await pressButton(page, 'Create account');
      await submitRegistration(page);

      await doubleTapButton(phone, 'Continue');

      await expect(getButton(page, 'Keep separate')).toBeEnabled();
    });

    test('toggle a switch once', async ({ page, phone }) => {
      await phone.openAsGuest();
      await phone.openTab('Profile');
      const promptSwitch = page.getByRole('switch', { name: 'Today’s prayer' });

      await doubleTapControl(promptSwitch, intervalMs);

      await expect(promptSwitch).not.toBeChecked();
    });

    test('on a backdrop do not press the control under it', async ({
      page,
      phone,
    }) => {
      await phone.openAsGuest();
      await phone.addWalks([{ focus: 'Schools' }]);
      await phone.openTab('History');
      await pressButton(page, /Schools/);
      const backPoint = await locateControl(getButton(page, 'Back'));
      await pressButton(page, 'Delete walk');

      await tapPoints(page, [backPoint, backPoint], intervalMs);

      await expect(page.getByRole('dialog')).toBeHidden();
      await expect(getButton(page, 'Delete walk')).toBeVisible();
    });

    test('on a tab keep the screen that was open in it', async ({
      page,
      phone,
    }) => {
      await phone.openAsGuest();
      await phone.openTab('Profile');
      await pressButton(page, /^About/);
      await phone.openTab('Walk');

      await doubleTapControl(
        page.getByRole('tab', { name: 'Profile' }),
        intervalMs,
      );

      await expect(getButton(page, 'Back')).toBeVisible();
    });
  });
}

test('accepts a quick tap on the adjacent control', async ({ page, phone }) => {
  await phone.openAsGuest();
  const tabs = ['History', 'Community'].map(name =>
    page.getByRole('tab', { name }),
  );
  const points = [await locateControl(tabs[0]), await locateControl(tabs[1])];

  await tapPoints(page, points, 150);

  await expect(tabs[1]).toHaveAttribute('aria-selected', 'true');
});

test('counts each quick tap on a next button', async ({ page, phone }) => {
  const markers = [{ text: null }];
  await phone.openAsGuest();
  await phone.addWalks([0, 1, 2, 3].map(daysAgo => ({ daysAgo, markers })));
  await phone.openTab('History');
  await pressButton(page, 'My map');
  await expect(page.getByText('Markers', { exact: true })).toBeVisible();
  await phone.map.getPins('prayer').getByText('4').click();
  const point = await locateControl(getButton(page, 'Next marker'));

  await tapPoints(page, [point, point, point], 150);

  await expect(page.getByText('Marker 4 of 4')).toBeVisible();
});

test('keeps the sheet open that a double tap on a pin opens', async ({
  page,
  phone,
}) => {
  await phone.openAsGuest();
  await phone.addWalks([{ focus: 'Schools', markers: [{ text: null }] }]);
  await phone.openTab('History');
  await pressButton(page, /Schools/);
  await pressButton(page, 'Enlarge map');

  await doubleTapControl(phone.map.getPins('prayer'));

  await expect(page.getByLabel('Who or what did you pray for?')).toBeVisible();
});

test('does not focus a field that appears under the second tap', async ({
  page,
  phone,
}) => {
  // In a tall window, the sheet's backdrop covers the note field.
  await page.setViewportSize({ width: 390, height: 1400 });
  await startPublicWalk(phone);
  await finishWalk(page);
  const notePoint = await locateControl(page.getByLabel('Note'));
  await pressButton(page, 'Discard');
  await expect(getButton(page, 'Keep walk')).toBeVisible();

  await tapPoints(page, [notePoint, notePoint], 150);

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByLabel('Note')).not.toBeFocused();
});
