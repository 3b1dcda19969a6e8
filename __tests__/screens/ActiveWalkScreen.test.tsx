import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Modal } from 'react-native';
import { App } from '../../src/App';
import { listThemePrompts } from '../../src/prayer/prompts';
import { GALWAY, moveNorth } from '../support/walkBuilders';
import {
  advanceTimers,
  enterText,
  pressButton,
  pressControl,
  renderActiveWalk,
  replayFixes,
  restartApp,
  setForeground,
} from '../support/walkScreens';

jest.useFakeTimers();

const FIRST_MINUTE = { durationSeconds: 60, speedMps: 1.5 };
const SECOND_MINUTE = { ...FIRST_MINUTE, start: moveNorth(GALWAY, 90) };

async function renderAfterOneMinute() {
  const app = await renderActiveWalk();
  await replayFixes(app.services, FIRST_MINUTE);
  return app;
}

describe('rendering', () => {
  test('ticks the clock without rendering the map', async () => {
    const { services, MapView } = await renderAfterOneMinute();
    MapView.mockClear();

    services.clock.advanceMs(10_000);
    await advanceTimers(10_000);

    expect(screen.getByText('1:10')).toBeOnTheScreen();
    expect(MapView).not.toHaveBeenCalled();
  });

  test('renders nothing in the background', async () => {
    const { runtime, services } = await renderAfterOneMinute();
    const onRender = jest.fn();
    screen.unmount();
    render(
      <Profiler id="app" onRender={onRender}>
        <App runtime={runtime} />
      </Profiler>,
    );
    // The navigators render once more from a timer after they mount.
    await advanceTimers(1000);
    await setForeground(services, false);
    onRender.mockClear();

    await replayFixes(services, SECOND_MINUTE);
    await advanceTimers(60_000);

    expect(onRender).not.toHaveBeenCalled();
  });

  test('shows the progress made in the background on return', async () => {
    const { services } = await renderAfterOneMinute();
    await setForeground(services, false);
    await replayFixes(services, SECOND_MINUTE);

    await setForeground(services, true);

    expect(screen.getByText('2:00')).toBeOnTheScreen();
    expect(screen.getByText(/^0\.1\d km$/)).toBeOnTheScreen();
  });
});

describe('camera', () => {
  test('stops following after a pan', async () => {
    const { services, getMapProps } = await renderAfterOneMinute();
    const { camera, onUserPan } = getMapProps();

    act(() => onUserPan!());
    await replayFixes(services, SECOND_MINUTE);

    expect(getMapProps().camera).toBe(camera);
  });

  test('follows again after recentring', async () => {
    const { services, getMapProps } = await renderAfterOneMinute();
    act(() => getMapProps().onUserPan!());

    await pressButton('Centre the map on me');
    await replayFixes(services, SECOND_MINUTE);

    const { camera, pins } = getMapProps();
    const positionPin = pins!.find(pin => pin.variant === 'position')!;
    expect(camera).toMatchObject({ center: positionPin.coordinate });
  });
});

describe('position pulse', () => {
  test('shows while the camera follows an active walk', async () => {
    await renderAfterOneMinute();

    expect(screen.getByTestId('position-pulse')).toBeOnTheScreen();
  });

  test('stops while paused', async () => {
    await renderAfterOneMinute();

    await pressButton('Pause');

    expect(screen.queryByTestId('position-pulse')).toBeNull();
  });

  test('stops in the background', async () => {
    const { services } = await renderAfterOneMinute();

    await setForeground(services, false);

    expect(screen.queryByTestId('position-pulse')).toBeNull();
  });

  test('stops after a pan', async () => {
    const { getMapProps } = await renderAfterOneMinute();

    act(() => getMapProps().onUserPan!());

    expect(screen.queryByTestId('position-pulse')).toBeNull();
  });
});

describe('notices', () => {
  test('says that it is searching before the first fix', async () => {
    await renderActiveWalk();

    expect(screen.getByText('Finding your position')).toBeOnTheScreen();
  });

  test.each([
    [30, 0],
    [31, 1],
  ])(
    'at %i m accuracy shows %i Weak GPS banner',
    async (accuracyM, expectedCount) => {
      const { services } = await renderActiveWalk();

      await replayFixes(services, { ...FIRST_MINUTE, accuracyM });

      expect(screen.queryAllByText('Weak GPS')).toHaveLength(expectedCount);
    },
  );

  test('shows Weak GPS after 30 seconds without a fix', async () => {
    const { services } = await renderAfterOneMinute();

    services.clock.advanceMs(31_000);
    await advanceTimers(1000);

    expect(screen.getByText('Weak GPS')).toBeOnTheScreen();
  });

  test('says why a restored walk is paused', async () => {
    const { services } = await renderAfterOneMinute();

    await restartApp(services);

    expect(screen.getByText(/Turas was closed/)).toBeOnTheScreen();
  });

  test('does not claim a pause that the walker made before a process kill', async () => {
    const { services } = await renderAfterOneMinute();
    await pressButton('Pause');

    await restartApp(services);

    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect(screen.queryByText(/Turas was closed/)).toBeNull();
  });

  test('leads to the settings when the permission is revoked', async () => {
    const { services } = await renderAfterOneMinute();

    act(() => services.location.emitError('permissionDenied'));
    await pressButton('Open settings');

    expect(services.permissions.getState().openedSettings).toEqual(['app']);
  });

  test('says when the storage is full', async () => {
    const { services } = await renderActiveWalk();
    services.storage.setWriteError(new Error('storage is full'));

    await replayFixes(services, FIRST_MINUTE);

    expect(screen.getByText('Your phone is out of space')).toBeOnTheScreen();
  });
});

describe('prayer', () => {
  const prompts = listThemePrompts('schools');

  function findNextPromptText() {
    const index = prompts.findIndex(({ text }) => screen.queryByText(text));
    return prompts[(index + 1) % prompts.length].text;
  }

  test('shows the next prompt of the theme on a tap', async () => {
    await renderActiveWalk('Schools');
    const expectedText = findNextPromptText();

    await pressButton('Next prayer');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows the next prompt after three minutes', async () => {
    const { services } = await renderActiveWalk('Schools');
    const expectedText = findNextPromptText();

    await replayFixes(services, { durationSeconds: 180 });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows the focus as it was typed', async () => {
    await renderActiveWalk('For my mother');

    expect(screen.getByText('For my mother')).toBeOnTheScreen();
  });

  test('changes to another mode during the walk', async () => {
    await renderActiveWalk();

    await pressButton(/Change how you pray/);
    await pressControl('radio', 'Lord’s Prayer');
    await pressButton('Done');

    expect(screen.getByText('Our Father in heaven')).toBeOnTheScreen();
  });

  test('explains why no marker is added without a position', async () => {
    await renderActiveWalk();

    await pressButton('Prayed here');

    expect(screen.getByText(/Still finding where you are/)).toBeOnTheScreen();
  });
});

describe('marker sheet', () => {
  async function renderWithTypedMarker() {
    const app = await renderAfterOneMinute();
    await pressButton('Prayed here');
    await pressButton('Add a few words');
    await enterText('Who or what did you pray for?', 'Aoife');
    return app;
  }

  test.each([
    ['Done', 'Aoife'],
    ['Close', 'Aoife'],
    ['Cancel', null],
  ])(
    '%s closes it and leaves the text %j',
    async (buttonName, expectedText) => {
      const { runtime } = await renderWithTypedMarker();

      await pressButton(buttonName);

      expect(screen.queryByText('Remove marker')).toBeNull();
      expect(runtime.recorder.getState()).toMatchObject({
        markers: [{ text: expectedText }],
      });
    },
  );

  test('keeps the typed text after a process kill', async () => {
    const { services } = await renderWithTypedMarker();

    const { runtime } = await restartApp(services);

    expect(runtime.recorder.getState()).toMatchObject({
      markers: [{ text: 'Aoife' }],
    });
  });

  test('shows the Finish confirmation without a second modal', async () => {
    const { services } = await renderWithTypedMarker();
    const { instance } = screen.UNSAFE_getByType(Modal);

    await act(async () => services.notifications.emitPress('finishWalk'));

    expect(screen.getByText('Finish this walk?')).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(Modal).instance).toBe(instance);
  });

  test('returns with its text after Keep walking', async () => {
    const { services } = await renderWithTypedMarker();
    await act(async () => services.notifications.emitPress('finishWalk'));

    await pressButton('Keep walking');

    expect(screen.getByDisplayValue('Aoife')).toBeOnTheScreen();
  });
});

describe('controls', () => {
  test('keeps recording while minimised', async () => {
    const { runtime } = await renderActiveWalk();

    await pressButton('Minimise walk');

    expect(screen.getByText('Your walk so far')).toBeOnTheScreen();
    expect(runtime.recorder.getState().status).toBe('active');
  });

  test('opens the confirmation for each Finish action of the notification', async () => {
    const { services } = await renderActiveWalk();
    await act(async () => services.notifications.emitPress('finishWalk'));
    await pressButton('Keep walking');

    await act(async () => services.notifications.emitPress('finishWalk'));

    expect(screen.getByText('Finish this walk?')).toBeOnTheScreen();
  });

  test.each([
    ['Keep walking', 'active'],
    ['Close', 'paused'],
  ])(
    'after Pause and Finish, %s leaves the walk %s',
    async (buttonName, expectedStatus) => {
      const { runtime } = await renderActiveWalk();
      await pressButton('Pause');
      await pressButton('Finish');

      await pressButton(buttonName);

      expect(runtime.recorder.getState().status).toBe(expectedStatus);
    },
  );

  test('plays a haptic on Start and on Finish', async () => {
    const { services } = await renderActiveWalk();

    await pressButton('Finish');
    await pressButton('Finish walk');

    expect(services.playedHaptics).toEqual(['start', 'finish']);
  });
});
