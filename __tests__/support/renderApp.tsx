import { act, render, userEvent } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/standIns';
import { App } from '../../src/App';
import { createAppRuntime, type AppRuntime } from '../../src/createAppRuntime';

interface RenderAppOptions {
  /** Pass the same services again to simulate a restart. */
  services?: ReturnType<typeof createFakeServices>;
  /** Runs after start-up and before the first render. */
  prepare?(runtime: AppRuntime): Promise<unknown>;
  /** By default a signed-out app continues as the guest. */
  showsWelcome?: boolean;
}

export async function renderApp({
  services = createFakeServices(),
  prepare,
  showsWelcome = false,
}: RenderAppOptions = {}) {
  const runtime = createAppRuntime(services);
  await runtime.startApp();
  if (!showsWelcome && runtime.session.getState().status === 'signedOut') {
    await runtime.session.continueAsGuest();
  }
  await prepare?.(runtime);

  render(<App runtime={runtime} />);
  await act(async () => {});
  return { runtime, services, user: userEvent.setup() };
}
