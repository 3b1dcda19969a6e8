import { type ComponentType, memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../context/ThemeContext';
import { useStore } from '../../hooks/useStore';
import type { MapViewProps } from '../../services/map';
import type { ReadableStore } from '../../utils/store';
import type { Size } from './mapCamera';
import { MapContent, type MapContentProps } from './MapContent';

/** Skips updates while the screen is off, since each one resends vertices to the native map. */
const ForegroundMapContent = memo<MapContentProps & { isForeground: boolean }>(
  MapContent,
  (_, nextProps) => !nextProps.isForeground,
);

export function createMapView(
  foregroundStore: ReadableStore<boolean>,
): ComponentType<MapViewProps> {
  return function MapView({
    accessibilityLabel,
    isInteractive = true,
    ...props
  }) {
    const styles = useStyles();
    const isForeground = useStore(foregroundStore);
    const [size, setSize] = useState<Size | null>(null);

    return (
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        // A static map must not take touches from the scroll view or button around it.
        pointerEvents={isInteractive ? 'auto' : 'box-only'}
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.width > 0 && layout.height > 0) {
            setSize(layout);
          }
        }}
        style={styles.map}
      >
        {size && (
          <ForegroundMapContent
            {...props}
            size={size}
            isForeground={isForeground}
          />
        )}
      </View>
    );
  };
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    map: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapLand },
  }),
);
