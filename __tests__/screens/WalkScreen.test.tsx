import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { buildFinishedWalk } from '../support/walkBuilders';
import {
  advanceTimers,
  enterText,
  pressButton,
  pressControl,
} from '../support/walkScreens';

jest.useFakeTimers();

function renderAfterTodaysWalk() {
  const walk = buildFinishedWalk({
    startedAtMs: Date.parse('2027-01-06T07:00Z'),
  });
  return renderApp({
    prepare: ({ walkHistory }) =>
      walkHistory.addWalk(walk, { isShared: false }),
  });
}

test('shows today’s total', async () => {
  await renderAfterTodaysWalk();

  expect(screen.getByText('2.4 km')).toBeOnTheScreen();
});

test('shows the streak', async () => {
  await renderAfterTodaysWalk();

  expect(screen.getByLabelText('Current streak: 1 day')).toBeOnTheScreen();
});

test('shows no streak of 0 days', async () => {
  await renderApp();

  expect(screen.queryByLabelText(/Current streak/)).toBeNull();
});

test('starts a new day at midnight', async () => {
  const { services } = await renderAfterTodaysWalk();

  services.clock.setTimeMs(Date.parse('2027-01-07T00:00Z'));
  await advanceTimers(10_000);

  expect(screen.getByText('Thursday 7 January')).toBeOnTheScreen();
  expect(screen.getByText('0.0 km')).toBeOnTheScreen();
});

test('starts a walk with the focus of a chip', async () => {
  const { runtime } = await renderApp();

  await pressButton('Ideas for a focus');
  await pressControl('radio', 'Schools');
  await pressButton('Start prayer walk');

  expect(runtime.recorder.getState()).toMatchObject({
    status: 'active',
    focus: 'Schools',
  });
});

test('does not start with a focus over 80 characters', async () => {
  const { runtime } = await renderApp();

  await enterText('Prayer focus', 'a'.repeat(81));
  await pressButton('Start prayer walk');

  expect(
    screen.getByText('Please use 80 characters or fewer.'),
  ).toBeOnTheScreen();
  expect(runtime.recorder.getState().status).toBe('idle');
});

test('hides today’s prayer when prompts are switched off', async () => {
  await renderApp({
    prepare: ({ preferences }) =>
      preferences.updatePreferences({ showsPrayerPrompts: false }),
  });

  expect(screen.queryByText('Today’s prayer')).toBeNull();
});
