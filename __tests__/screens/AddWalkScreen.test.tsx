import { act, screen } from '@testing-library/react-native';
import { createFakeServices, createMemoryStorage } from '../../dev/standIns';
import { renderApp } from '../support/renderApp';
import { buildFinishedWalk } from '../support/walkBuilders';
import {
  enterText,
  pressButton,
  pressControl,
  renderHistory,
} from '../support/walkScreens';

jest.useFakeTimers();

async function openForm() {
  await pressButton('Add or import a walk');
  await pressButton(/^Add a walk/);
}

/** The fake clock reads 09:00 on 6 January 2027. */
async function renderForm(storedDates: string[] = []) {
  const { runtime, services } = await renderHistory(
    storedDates.map(date =>
      buildFinishedWalk({ startedAtMs: Date.parse(`${date}T07:00Z`) }),
    ),
  );
  await openForm();
  return { services, getWalks: () => runtime.walkHistory.getState().walks };
}

test('a walk added for a missed day restores the streak, and earns no points', async () => {
  const { services, getWalks } = await renderForm(['2027-01-04', '2027-01-06']);

  await pressButton(/^Date/);
  await act(async () =>
    screen.UNSAFE_getByType(services.DatePicker).props.onConfirm('2027-01-05'),
  );
  await enterText('Minutes walked', ' 45 ');
  await enterText('Prayer focus', 'The quays');
  await pressButton('Add walk');
  await pressControl('tab', 'Walk');

  expect(getWalks()[1]).toMatchObject({
    source: 'manual',
    localDate: '2027-01-05',
    localTime: '08:00',
    movingSeconds: 2700,
    focus: 'The quays',
    points: 0,
  });
  expect(screen.getByLabelText('Current streak: 3 days')).toBeOnTheScreen();
});

test.each([
  ['', /^Enter whole minutes/],
  ['0', /^Enter whole minutes/],
  ['1.5', /^Enter whole minutes/],
  ['721', /^Enter whole minutes/],
  ['61', /wouldn’t be over yet/],
])('refuses %j minutes', async (minutes, expectedError) => {
  const { getWalks } = await renderForm();

  await enterText('Minutes walked', minutes);
  await pressButton('Add walk');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(getWalks()).toEqual([]);
});

test('asks before discarding typed text, and then forgets it', async () => {
  await renderForm();
  await enterText('Note', 'High tide');

  await pressButton('Back');
  await pressButton('Discard changes');
  await openForm();

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

test('keeps typed text through a kill', async () => {
  const { services } = await renderForm();
  await enterText('Note', 'High tide');
  // A kill runs no clean-up, so the storage is copied before the unmount.
  const storage = createMemoryStorage();
  for (const key of await services.storage.getAllKeys()) {
    await storage.setItem(key, (await services.storage.getItem(key))!);
  }
  screen.unmount();

  await renderApp({ services: createFakeServices({ storage }) });
  await pressControl('tab', 'History');
  await openForm();

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('High tide');
});
