import { act, screen } from '@testing-library/react-native';
import { buildFinishedWalk } from '../support/walkBuilders';
import {
  advanceTimers,
  enterText,
  pressButton,
  renderHistory,
  setForeground,
} from '../support/walkScreens';

jest.useFakeTimers();

const walk = buildFinishedWalk({
  focus: 'The quays',
});

async function renderEditor() {
  const { runtime, services } = await renderHistory([walk]);
  await pressButton(/^The quays/);
  await pressButton('Edit walk');
  const { walkHistory } = runtime;
  return {
    services,
    walkHistory,
    getSavedWalk: () => walkHistory.getState().walks[0],
  };
}

test('shows an edited focus in History', async () => {
  await renderEditor();

  await enterText('Prayer focus', 'The harbour ');
  await pressButton('Save changes');
  await pressButton('Back');

  expect(
    screen.getByRole('button', { name: /^The harbour,/ }),
  ).toBeOnTheScreen();
});

test('saves a typed note when the app leaves the foreground', async () => {
  const { services, getSavedWalk } = await renderEditor();
  await enterText('Note', 'High tide');

  await setForeground(services, false);

  expect(getSavedWalk().note).toBe('High tide');
});

test('saves text that is typed during a slow write', async () => {
  const { walkHistory, getSavedWalk } = await renderEditor();
  const { editWalk } = walkHistory;
  jest
    .spyOn(walkHistory, 'editWalk')
    .mockImplementationOnce(async (...args) => {
      await new Promise<void>(resolve => setTimeout(resolve, 1000));
      await editWalk(...args);
    });
  await enterText('Note', 'High');
  await pressButton('Save changes');

  await enterText('Note', 'High tide');
  await advanceTimers(1000);

  expect(getSavedWalk().note).toBe('High tide');
});

test('keeps a typed note when an edit arrives from another phone', async () => {
  const { walkHistory } = await renderEditor();
  await enterText('Note', 'High tide');

  await act(() =>
    walkHistory.editWalk(walk.localId, {
      focus: 'The harbour',
      note: 'Low tide',
    }),
  );

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('High tide');
  expect(screen.getByLabelText('Prayer focus')).toHaveDisplayValue(
    'The harbour',
  );
});

test('asks before leaving with a note that could not be stored', async () => {
  const { services } = await renderEditor();
  services.storage.setWriteError(new Error('storage is full'));
  await enterText('Note', 'High tide');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('High tide');
});

test('leaves without a note that is too long after confirmation', async () => {
  const { getSavedWalk } = await renderEditor();
  await enterText('Note', 'a'.repeat(501));

  await pressButton('Back');
  await pressButton('Discard changes');

  expect(screen.getByRole('button', { name: 'Add a note' })).toBeOnTheScreen();
  expect(getSavedWalk().note).toBeNull();
});

test('returns to History when the walk is deleted during an edit', async () => {
  const { walkHistory } = await renderEditor();
  await enterText('Note', 'High tide');

  await act(() => walkHistory.deleteWalk(walk.localId));

  expect(screen.getByText(/^No walks yet/)).toBeOnTheScreen();
});
