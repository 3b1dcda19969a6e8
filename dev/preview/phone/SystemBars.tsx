import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { format } from 'date-fns/format';
import { useSyncExternalStore, type ReactElement } from 'react';
import { useStore } from '../../../src/hooks/useStore';
import type { Unsubscribe } from '../../../src/utils/store';
import type { Phone } from './createPhone';

const POLL_INTERVAL_MS = 250;

function subscribeToInterval(listener: () => void): Unsubscribe {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

export function SystemBars({ phone }: { phone: Phone }): ReactElement {
  const { isOnline } = useStore(phone.settings);
  const time = useSyncExternalStore(subscribeToInterval, () =>
    format(phone.clock.getTimeMs(), 'H:mm'),
  );

  return (
    <div aria-hidden>
      <div className="status-bar">
        <svg width="100%" height="100%">
          <clipPath id="status-bar-symbols">
            <text x={26} y={16}>
              {time}
            </text>
            <text className="status-icons" x="100%" dx={-58} y={17}>
              {String.fromCodePoint(
                isOnline ? glyphMap.wifi : glyphMap.airplane,
                glyphMap.battery,
              )}
            </text>
          </clipPath>
        </svg>
      </div>
      <div className="home-indicator" />
    </div>
  );
}
