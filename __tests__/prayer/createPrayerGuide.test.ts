import { createFakeServices } from '../../dev/standIns';
import { createAppRuntime } from '../../src/createAppRuntime';
import { listGeneralPrompts } from '../../src/prayer/prompts';

jest.useFakeTimers();

async function startListWalk(texts: string[]) {
  const services = createFakeServices();
  const runtime = createAppRuntime(services);
  await runtime.startApp();
  await runtime.prayerList.addPrayers(texts);
  await runtime.preferences.updatePreferences({ prayerMode: 'myList' });
  await runtime.recorder.startWalk('For my mother');
  return {
    ...runtime,
    services,
    ids: runtime.prayerList.getState().prayers.map(prayer => prayer.id),
    getText: () => runtime.prayerGuide.getState()?.text,
  };
}

test('continues after the current prayer once that is answered', async () => {
  const walk = await startListWalk(['Mam', 'Dad', 'Work']);
  walk.prayerGuide.moveStep(1);

  await walk.prayerList.editPrayer(walk.ids[1], {
    answer: { answeredOn: '2027-01-06', text: null },
  });

  expect(walk.getText()).toBe('Work');
});

test('stays with the current prayer when the list is reordered', async () => {
  const walk = await startListWalk(['Mam', 'Dad', 'Work']);
  walk.prayerGuide.moveStep(1);

  await walk.prayerList.movePrayer(walk.ids[1], 2);

  expect(walk.prayerGuide.getState()).toMatchObject({
    text: 'Dad',
    caption: '3 of 3',
  });
});

test('keeps the position in the list while another mode is chosen', async () => {
  const walk = await startListWalk(['Mam', 'Dad', 'Work']);
  walk.prayerGuide.moveStep(1);

  await walk.preferences.updatePreferences({ prayerMode: 'rosary' });
  walk.prayerGuide.moveStep(1);
  await walk.preferences.updatePreferences({ prayerMode: 'myList' });

  expect(walk.getText()).toBe('Dad');
});

test('gives prompts when the list is empty', async () => {
  const { getText } = await startListWalk([]);

  expect(listGeneralPrompts().map(({ text }) => text)).toContain(getText());
});

test('moves on by one prayer after an unspoken half hour in a pocket', async () => {
  const { services, getText } = await startListWalk(['Mam', 'Dad', 'Work']);
  services.isForeground.setState(false);
  for (let minute = 0; minute < 30; minute++) {
    services.clock.advanceMinutes(1);
    await jest.advanceTimersByTimeAsync(60_000);
  }

  services.isForeground.setState(true);

  expect(getText()).toBe('Dad');
});
