import { buildFinishedWalk, buildMarker } from '../support/walkBuilders';
import {
  enterText,
  pressButton,
  renderHistory,
  setForeground,
} from '../support/walkScreens';

jest.useFakeTimers();

async function renderWithEditedSavedMarker() {
  const { runtime, services } = await renderHistory([
    buildFinishedWalk({
      focus: 'The quays',
      markers: [buildMarker({ text: 'Aoife' })],
    }),
  ]);
  await pressButton(/^The quays/);
  await pressButton(/^Aoife/);
  await enterText('Who or what did you pray for?', 'Aoife and Seán');
  return {
    services,
    getStoredText: () =>
      runtime.walkHistory.getState().walks[0].markers[0].text,
  };
}

test("stores a saved marker's text only when the app leaves the foreground", async () => {
  const { services, getStoredText } = await renderWithEditedSavedMarker();
  expect(getStoredText()).toBe('Aoife');

  await setForeground(services, false);

  expect(getStoredText()).toBe('Aoife and Seán');
});

test('Cancel reverts text that was already stored', async () => {
  const { services, getStoredText } = await renderWithEditedSavedMarker();
  await setForeground(services, false);
  await setForeground(services, true);

  await pressButton('Cancel');

  expect(getStoredText()).toBe('Aoife');
});
