import { renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { createFakeServices } from '../../dev/standIns';
import { RuntimeContext } from '../../src/context/RuntimeContext';
import type { AppRuntime } from '../../src/createAppRuntime';
import { usePolledValue } from '../../src/hooks/usePolledValue';
import { advanceTimers, setForeground } from '../support/walkScreens';

jest.useFakeTimers();

function renderPolledSeconds() {
  const services = createFakeServices();
  const runtime = { services } as unknown as AppRuntime;
  const startMs = Date.now();
  const hook = renderHook(
    () => usePolledValue(() => Math.floor((Date.now() - startMs) / 1000), 1000),
    {
      wrapper: ({ children }: PropsWithChildren) => (
        <RuntimeContext value={runtime}>{children}</RuntimeContext>
      ),
    },
  );
  return { ...hook, services };
}

test('keeps its interval across renders', async () => {
  const { result, rerender } = renderPolledSeconds();
  await advanceTimers(900);

  rerender({});
  await advanceTimers(100);

  expect(result.current).toBe(1);
});

test('stops in the background and reads again on foregrounding', async () => {
  const { result, services } = renderPolledSeconds();
  await setForeground(services, false);
  await advanceTimers(5000);
  expect(result.current).toBe(0);

  await setForeground(services, true);

  expect(result.current).toBe(5);
});
