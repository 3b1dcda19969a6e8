import { act, screen } from '@testing-library/react-native';
import {
  advanceTimers,
  enterText,
  pressButton,
  renderActiveWalk,
  replayFixes,
  restartApp,
} from '../support/walkScreens';

jest.useFakeTimers();

async function finishWalk() {
  await pressButton('Finish');
  await pressButton('Finish walk');
}

async function renderSummary() {
  const app = await renderActiveWalk();
  await replayFixes(app.services, { durationSeconds: 1200, speedMps: 2 });
  await finishWalk();
  return app;
}

test('thanks a short walk before it gives the reason for no points', async () => {
  const { services } = await renderActiveWalk();
  await replayFixes(services, { durationSeconds: 300 });

  await finishWalk();

  const [firstText, secondText] = screen.getAllByText(
    /Every prayer counts|Under 1 km/,
  );
  expect(firstText).toHaveTextContent(/Every prayer counts/);
  expect(secondText).toHaveTextContent(/Under 1 km/);
});

test('returns to Active walk, without the confirmation, on Continue walk', async () => {
  await renderSummary();

  await pressButton('Continue walk');

  expect(screen.getByText('Pause')).toBeOnTheScreen();
  expect(screen.queryByText('Finish this walk?')).toBeNull();
});

describe('a 30-minute walk that is left recording at home', () => {
  async function renderAfterHoursAtHome(hours: number) {
    const app = await renderActiveWalk();
    await replayFixes(app.services, {
      durationSeconds: 1800,
      intervalSeconds: 2,
    });
    app.services.clock.advanceMinutes(60 * hours);
    await advanceTimers(8000);
    return app;
  }

  test.each([
    ['End at 09:30', '30:00'],
    ['No, end it now', '2:30:00'],
  ])('after "%s" lasts %s', async (buttonName, expectedTime) => {
    await renderAfterHoursAtHome(2);
    await pressButton('Finish');
    expect(
      screen.getByText('You stopped walking at 09:30. End it there?'),
    ).toBeOnTheScreen();

    await pressButton(buttonName);

    expect(screen.getByText(expectedTime)).toBeOnTheScreen();
  });

  test('regains its time on Undo', async () => {
    await renderAfterHoursAtHome(2);
    await pressButton('Finish');
    await pressButton('End at 09:30');

    await pressButton('Undo');

    expect(screen.getByText('2:30:00')).toBeOnTheScreen();
  });

  test('can be ended at the stop after the 12-hour limit finished it', async () => {
    await renderAfterHoursAtHome(12);

    await pressButton('End at 09:30');

    expect(screen.getByText('30:00')).toBeOnTheScreen();
  });
});

test('saves the note with the walk', async () => {
  const { runtime } = await renderSummary();

  await enterText('Note', ' A still morning ');
  await pressButton('Save walk');

  expect(runtime.walkHistory.getState().walks).toMatchObject([
    { note: 'A still morning' },
  ]);
});

test('reopens with the typed note after a process kill', async () => {
  const { services } = await renderSummary();
  await enterText('Note', 'A still morning');

  await restartApp(services);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('A still morning');
});

test('does not save a note over 500 characters', async () => {
  const { runtime } = await renderSummary();

  await enterText('Note', 'a'.repeat(501));
  await pressButton('Save walk');

  expect(
    screen.getByText('Please use 500 characters or fewer.'),
  ).toBeOnTheScreen();
  expect(runtime.recorder.getState().status).toBe('finished');
});

test('keeps the walk and says so when saving fails', async () => {
  const { services } = await renderSummary();
  services.storage.setWriteError(new Error('storage is full'));

  await pressButton('Save walk');

  expect(screen.getByText(/couldn’t save that/)).toBeOnTheScreen();
  expect(screen.getByText('Thank you for praying')).toBeOnTheScreen();
});

test('discards the walk after confirmation', async () => {
  const { runtime } = await renderSummary();

  await pressButton('Discard');
  await pressButton('Discard walk');

  expect(screen.getByText('Start prayer walk')).toBeOnTheScreen();
  expect(runtime.walkHistory.getState().walks).toEqual([]);
});

test('shows progress until the draft is removed', async () => {
  const { services } = await renderSummary();
  services.storage.removeMany = () => new Promise(() => {});

  await pressButton('Save walk');

  expect(screen.getByRole('button', { name: 'Save walk' })).toBeBusy();
});

test('keeps the walk and says so when discarding fails', async () => {
  const { runtime, services } = await renderSummary();
  services.storage.setWriteError(new Error('storage is full'));

  await pressButton('Discard');
  await pressButton('Discard walk');

  expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
  expect(runtime.recorder.getState().status).toBe('finished');
});

test('names the location switch, not the battery, as the cause of a gap', async () => {
  const { services } = await renderActiveWalk();
  act(() => services.location.emitError('unavailable'));
  services.clock.advanceMinutes(20);

  await finishWalk();

  expect(screen.getByText('Location was off for a while')).toBeOnTheScreen();
  expect(screen.queryByText(/battery/i)).toBeNull();
});

test('explains sharing to a guest instead of showing a switch', async () => {
  await renderSummary();

  expect(screen.getByText('Kept on this phone only')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});

test('shows Route unavailable and battery advice after one fix and 20 silent minutes', async () => {
  const { services } = await renderActiveWalk();
  await replayFixes(services, { durationSeconds: 0 });
  services.clock.advanceMinutes(20);

  await finishWalk();

  expect(screen.getByText('Route unavailable')).toBeOnTheScreen();
  expect(screen.getByText('Open battery settings')).toBeOnTheScreen();
});

test('says that a ride was left out', async () => {
  const { services } = await renderActiveWalk();
  await replayFixes(services, { durationSeconds: 60, speedMps: 15 });

  await finishWalk();

  expect(screen.getByText('A stretch was left out')).toBeOnTheScreen();
});

test('says why a walk ended when the app opens the next day', async () => {
  const { services } = await renderActiveWalk();
  await replayFixes(services, { durationSeconds: 200 });
  services.clock.advanceMinutes(24 * 60);

  await restartApp(services);

  expect(screen.getByText(/ends where recording stopped/)).toBeOnTheScreen();
});
