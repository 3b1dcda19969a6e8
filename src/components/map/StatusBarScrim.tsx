import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../context/ThemeContext';

/** Keeps the status bar legible over a full-screen map. */
export function StatusBarScrim(): ReactElement {
  const { top } = useSafeAreaInsets();
  return <View style={[useStyles().scrim, { height: top }]} />;
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    scrim: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      opacity: 0.8,
      backgroundColor: colors.mapLand,
    },
  }),
);
