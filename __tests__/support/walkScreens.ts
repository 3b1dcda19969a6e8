import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../../dev/standIns';
import type { MapViewProps } from '../../src/services/map';
import type { FinishedWalk } from '../../src/types/walk';
import { renderApp } from './renderApp';
import { generateLineFixes } from './walkBuilders';

// These helpers require jest.useFakeTimers().

export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role: string, name: string | RegExp) {
  const control = screen.getByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function enterText(label: string, text: string) {
  await act(async () => {
    fireEvent.changeText(screen.getByLabelText(label), text);
  });
}

export async function setForeground(
  services: FakeServices,
  isForeground: boolean,
) {
  await act(async () => services.isForeground.setState(isForeground));
}

/** Emits fixes from the clock's time on, and moves the clock with them. */
export async function replayFixes(
  { clock, location }: FakeServices,
  options: Parameters<typeof generateLineFixes>[0],
) {
  await act(async () => {
    for (const fix of generateLineFixes({
      startMs: clock.getTimeMs(),
      ...options,
    })) {
      clock.setTimeMs(fix.timeMs);
      location.emitFix(fix);
    }
  });
}

export function createMapSpy() {
  const MapView = jest.fn((_props: MapViewProps) => null);
  return { MapView, getMapProps: () => MapView.mock.lastCall![0] };
}

/** Starts a walk from the Walk tab. */
export async function renderActiveWalk(focus = '') {
  const map = createMapSpy();
  const app = await renderApp({
    services: createFakeServices({ MapView: map.MapView }),
  });
  await enterText('Prayer focus', focus);
  await pressButton('Start prayer walk');
  return { ...app, ...map };
}

/** Opens History as a guest who has saved `walks`. */
export async function renderHistory(walks: FinishedWalk[]) {
  const map = createMapSpy();
  const app = await renderApp({
    services: createFakeServices({ MapView: map.MapView }),
    prepare: ({ walkHistory }) =>
      Promise.all(
        walks.map(walk => walkHistory.addWalk(walk, { isShared: false })),
      ),
  });
  await pressControl('tab', 'History');
  return { ...app, ...map };
}

/** Acts as a process kill and a launch: only the storage and the clock remain. */
export function restartApp({ storage, clock }: FakeServices) {
  screen.unmount();
  jest.clearAllTimers();
  return renderApp({ services: createFakeServices({ storage, clock }) });
}
