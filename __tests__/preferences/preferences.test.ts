import { createMemoryStorage } from '../../dev/standIns';
import { createPreferenceStore } from '../../src/preferences/preferences';

test('restores a stored preference', async () => {
  const storage = createMemoryStorage();
  await createPreferenceStore(storage).updatePreferences({
    distanceUnit: 'mi',
  });
  const preferences = createPreferenceStore(storage);

  await preferences.loadPreferences();

  expect(preferences.getState().distanceUnit).toBe('mi');
});

test('uses the defaults when the stored value is corrupt', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('preferences', '{"distanceUnit":');
  const preferences = createPreferenceStore(storage);

  await preferences.loadPreferences();

  expect(preferences.getState().distanceUnit).toBe('km');
});

test.each([
  [true, 'prompts'],
  [false, 'quiet'],
])(
  'converts showsPrayerPrompts %j of release 1.0.0 to the mode %s',
  async (showsPrayerPrompts, prayerMode) => {
    const storage = createMemoryStorage();
    await storage.setItem(
      'preferences',
      JSON.stringify({ formatVersion: 1, showsPrayerPrompts }),
    );
    const preferences = createPreferenceStore(storage);

    await preferences.loadPreferences();

    expect(preferences.getState()).toMatchObject({
      showsPrayerPrompts,
      prayerMode,
    });
  },
);
