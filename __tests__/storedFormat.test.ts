import { createFakeServices } from '../dev/standIns';
import { createAppRuntime, type AppRuntime } from '../src/createAppRuntime';
import { measureTrack } from '../src/domain/track';
import storageV1 from '../test-data/storage-v1.json';

describe('storage written in format version 1', () => {
  let runtime: AppRuntime;

  beforeEach(async () => {
    jest.useFakeTimers();
    const services = createFakeServices();
    services.isOnline.setState(false);
    services.clock.advanceMinutes(10);
    await services.storage.setMany(storageV1.entries);
    await services.tokenStorage.writeSecret(storageV1.keychain);
    runtime = createAppRuntime(services);
    await runtime.startApp();
    await jest.advanceTimersByTimeAsync(0);
  });

  test('restores the session with its queued privacy setting', () => {
    expect(runtime.session.getState()).toMatchObject({
      status: 'signedIn',
      profile: { route_visibility: 'public_anonymous' },
    });
  });

  test('restores the history', () => {
    expect(runtime.walkHistory.getState().walks).toMatchObject([
      { distanceM: 3100, syncState: 'queued' },
      {
        distanceM: 2400,
        syncState: 'synced',
        focus: 'The harbour',
        note: 'Go raibh maith agat',
        markers: [{ text: 'The lifeboat crew', isAnswered: true }],
      },
    ]);
  });

  test('restores a track', async () => {
    const [{ localId }] = runtime.walkHistory.getState().walks;

    const track = await runtime.walkHistory.readTrack(localId);

    expect(measureTrack(track).distanceM).toBe(3100);
  });

  test('restores the queued upload, deletion and privacy setting', () => {
    expect(runtime.unsentChanges.getState().count).toBe(3);
  });

  test("restores the guest's walk", async () => {
    expect(await runtime.walkHistory.readGuestWalks()).toHaveLength(1);
  });

  test('restores the walk in progress', () => {
    expect(runtime.recorder.getState()).toMatchObject({
      status: 'paused',
      focus: 'Schools',
      distanceM: 300,
    });
  });

  test('restores the preferences', () => {
    expect(runtime.preferences.getState()).toMatchObject({
      distanceUnit: 'mi',
      themeMode: 'dark',
    });
  });

  test('restores the reminders', () => {
    expect(runtime.reminders.getState()).toMatchObject({
      isEnabled: true,
      days: [2],
      time: '18:15',
    });
  });

  test('restores the community notification switch', () => {
    expect(runtime.community.notifications.getState().isEnabled).toBe(true);
  });
});
