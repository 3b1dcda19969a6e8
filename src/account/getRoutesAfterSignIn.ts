import type { RootStackParams } from '../navigation/types';

export interface RootRoute {
  name: keyof RootStackParams;
  params?: object;
}

const SIGN_IN_SCREENS: RootRoute['name'][] = ['Welcome', 'PasswordReset'];

/**
 * Replaces the sign-in screens in `routes` with `setupSteps`, the first on top. Every other
 * route keeps its key, parameters and state, so the screen that asked for sign-in carries on.
 */
export function getRoutesAfterSignIn(
  routes: readonly RootRoute[],
  setupSteps: readonly RootRoute[],
): RootRoute[] {
  const retainedRoutes = routes.filter(
    ({ name }) => !SIGN_IN_SCREENS.includes(name),
  );
  if (retainedRoutes[0]?.name !== 'Tabs') {
    retainedRoutes.unshift({ name: 'Tabs' });
  }
  return [...retainedRoutes, ...[...setupSteps].reverse()];
}
