import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../context/ThemeContext';

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({ divider: { height: 1, backgroundColor: colors.border } }),
);
