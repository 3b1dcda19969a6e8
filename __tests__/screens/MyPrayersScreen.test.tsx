import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { buildFinishedWalk, buildMarker } from '../support/walkBuilders';
import {
  enterText,
  pressButton,
  pressControl,
  renderHistory,
} from '../support/walkScreens';

jest.useFakeTimers();

const TEXT_LABEL = 'Who or what are you praying for?';

async function renderMyPrayers(texts: string[] = []) {
  const app = await renderApp({
    prepare: ({ prayerList }) => prayerList.addPrayers(texts),
  });
  await pressButton(/^My prayers/);
  const { prayerList } = app.runtime;
  return {
    ...app,
    listTexts: () => prayerList.getState().prayers.map(({ text }) => text),
  };
}

async function renderMarkerSheet(marker: Parameters<typeof buildMarker>[0]) {
  const app = await renderHistory([
    buildFinishedWalk({
      focus: 'The quays',
      markers: [buildMarker({ text: 'Aoife', ...marker })],
    }),
  ]);
  await pressButton(/^The quays/);
  await pressButton(/^Aoife/);
  return app;
}

test('asks before leaving with a prayer that was not added', async () => {
  await renderMyPrayers();
  await pressButton('Add a prayer');
  await enterText(TEXT_LABEL, 'Mam');

  await pressButton('Back');

  expect(screen.getByText(/isn’t on your list yet/)).toBeOnTheScreen();
});

test('keeps the text, and says why, when a prayer is already on the list', async () => {
  await renderMyPrayers(['Mam']);
  await pressButton('Add a prayer');
  await enterText(TEXT_LABEL, 'mam');

  await pressButton('Add to my list');

  expect(screen.getByText('That’s already on your list.')).toBeOnTheScreen();
  expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('mam');
});

test('saves an edit on Back', async () => {
  const { listTexts } = await renderMyPrayers(['Mam']);
  await pressButton(/^Mam/);
  await enterText(TEXT_LABEL, 'Mam and Dad');

  await pressButton('Back');

  expect(listTexts()).toEqual(['Mam and Dad']);
});

test('removes a prayer that has unsaved changes, and returns to the list', async () => {
  await renderMyPrayers(['Mam']);
  await pressButton(/^Mam/);
  await enterText(TEXT_LABEL, '');

  await pressButton('Remove prayer');
  await pressButton('Remove for good');

  expect(screen.getByText('Who is on your heart?')).toBeOnTheScreen();
});

test('adds a marker to the list', async () => {
  const { runtime } = await renderMarkerSheet({});

  await pressButton('Add to My prayers');

  expect(runtime.prayerList.getState().prayers).toMatchObject([
    { text: 'Aoife' },
  ]);
});

test('lists an answered marker with its date and words', async () => {
  await renderMarkerSheet({});
  await pressControl('switch', 'This prayer was answered');
  await enterText('How was it answered?', 'She starts on Monday');
  await pressButton('Done');

  await pressControl('tab', 'Walk');
  await pressButton('My prayers, 1 answered');
  await pressControl('tab', 'Answered 1');

  expect(
    screen.getByLabelText(/^Aoife, Answered 6 January, She starts on Monday/),
  ).toBeOnTheScreen();
});

test('invents no date for a marker that was answered without one', async () => {
  const { runtime } = await renderMarkerSheet({ isAnswered: true });

  await enterText('Who or what did you pray for?', 'Aoife and Seán');
  await pressButton('Done');

  const [marker] = runtime.walkHistory.getState().walks[0].markers;
  expect(marker).toMatchObject({ isAnswered: true, answer: undefined });
});
