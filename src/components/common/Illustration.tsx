import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../styles/theme';
import { Icon, type IconName } from './Icon';

const SIZE = 132;

/** A path that leads over hills to a sun, which holds `icon`. */
export function Illustration({ icon }: { icon: IconName }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: colors.brandSurface }]}
    >
      <Svg width={SIZE} height={SIZE} viewBox="0 0 132 132">
        <Circle cx={66} cy={52} r={42} fill={colors.brandGold} opacity={0.14} />
        <Circle cx={66} cy={52} r={31} fill={colors.brandGold} />
        <Path
          d="M0 84C24 70 46 76 68 81S112 80 132 70V132H0Z"
          fill={colors.illustrationBack}
        />
        <Path
          d="M0 106C30 90 60 96 84 102S120 102 132 96V132H0Z"
          fill={colors.illustrationFront}
        />
        <Path
          d="M64 80C52 92 76 95 68 105S42 114 42 132H72C64 118 88 114 85 103S62 91 69 81Z"
          fill={colors.brandTeal}
        />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} color="brandSurface" size={34} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    width: SIZE,
    height: SIZE,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  icon: {
    position: 'absolute',
    top: 33,
    left: 0,
    right: 0,
    alignItems: 'center',
  },
});
