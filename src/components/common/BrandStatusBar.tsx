import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';

/** Gives its stack screen light status bar symbols on the brand colour. */
export function BrandStatusBar(): ReactElement {
  const { colors, isDark } = useTheme();
  const { top } = useSafeAreaInsets();
  const navigation = useNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({ statusBarStyle: 'light' });
    return () =>
      navigation.setOptions({ statusBarStyle: isDark ? 'light' : 'dark' });
  }, [navigation, isDark]);

  return <View style={{ height: top, backgroundColor: colors.brandSurface }} />;
}
