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

  // CSS draws these attributes, so that text searches in tests do not match them.
  const symbols = {
    'data-time': time,
    'data-icons': String.fromCodePoint(
      isOnline ? glyphMap.wifi : glyphMap.airplane,
      glyphMap.battery,
    ),
  };

  return (
    <div aria-hidden>
      <div className="status-bar" {...symbols} />
      <div className="status-bar desaturation" {...symbols} />
      <div className="home-indicator" />
    </div>
  );
}
