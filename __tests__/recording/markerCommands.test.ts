import { MAX_MARKER_COUNT } from '../../src/config/limits';
import { startTestWalk } from '../support/testRecorder';
import { GALWAY } from '../support/walkBuilders';

jest.useFakeTimers();

test('adds no marker before the first fix', async () => {
  const { recorder } = await startTestWalk();

  expect(await recorder.addMarker()).toBeNull();
});

test('keeps an edited marker in the finished walk', async () => {
  const { recorder, emitFix, finishWalk } = await startTestWalk();
  emitFix();
  const { id } = await recorder.addMarker();

  await recorder.updateMarker(id, { text: ' The school ' });
  await recorder.updateMarker(id, { isAnswered: true });

  expect((await finishWalk()).markers).toMatchObject([
    { ...GALWAY, text: 'The school', isAnswered: true },
  ]);
});

test('removes only the given marker', async () => {
  const { recorder, emitFix } = await startTestWalk();
  emitFix();
  const firstMarker = await recorder.addMarker();
  const secondMarker = await recorder.addMarker();

  await recorder.removeMarker(firstMarker.id);

  expect(recorder.getState().markers).toEqual([secondMarker]);
});

test('adds no marker past the marker limit', async () => {
  const { recorder, emitFix } = await startTestWalk();
  emitFix();
  await Promise.all(
    Array.from({ length: MAX_MARKER_COUNT }, recorder.addMarker),
  );

  expect(await recorder.addMarker()).toBeNull();
});
