import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';

export function BrandStatusBar(): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View style={{ height: top, backgroundColor: colors.brandSurface }}>
      {isFocused && <StatusBar barStyle="light-content" />}
    </View>
  );
}
