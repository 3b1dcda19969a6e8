import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { radii } from '../../styles/theme';

export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.circle}>
      <Svg width={size} height={size} viewBox="1 1 62 62">
        <Rect width={64} height={44} fill={colors.brandGold} />
        <Path d="M-2 40Q32 18 66 40V66H-2Z" fill={colors.brandTeal} />
        <Path
          d="M32 9v21M25.5 16h13"
          stroke={colors.brandSurface}
          strokeWidth={3.6}
          strokeLinecap="round"
        />
        <Path
          d="M30.2 29C22 37 38 38 33 44C29 49 16 52 16 66H36C30 55 44 52 43 44C42 36 29 36 33.8 29Z"
          fill={colors.brandSurface}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignSelf: 'center', borderRadius: radii.pill, overflow: 'hidden' },
});
