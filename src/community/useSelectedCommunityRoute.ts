import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { CommunityRoute } from '../api/generated';

interface RouteSelection {
  selectedRoute: CommunityRoute | undefined;
  selectRoute(routeId: string): void;
  /** For users who cannot tap a line, as with a screen reader. `routes` must not be empty. */
  selectNextRoute(): void;
  clearSelection(): void;
}

export function useSelectedCommunityRoute(
  routes: readonly CommunityRoute[],
): RouteSelection {
  const { t } = useTranslation();
  const [routeId, setRouteId] = useState<string | null>(null);
  const selectedIndex = routes.findIndex(route => route.route_id === routeId);

  // A route that leaves the response must not reopen its card when it returns.
  if (routeId !== null && selectedIndex === -1) {
    setRouteId(null);
  }

  return {
    selectedRoute: routes[selectedIndex],
    selectRoute: setRouteId,
    selectNextRoute() {
      const nextIndex = (selectedIndex + 1) % routes.length;
      const route = routes[nextIndex];
      setRouteId(route.route_id);
      AccessibilityInfo.announceForAccessibility(
        t('community.map.routeSelected', {
          name: route.display_name ?? t('common.anonymousWalker'),
          position: nextIndex + 1,
          routeCount: routes.length,
        }),
      );
    },
    clearSelection: () => setRouteId(null),
  };
}
