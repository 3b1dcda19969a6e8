import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

/** Two hills along the bottom edge of the parent. */
export function Hills({ height }: { height: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Svg
        width="100%"
        height={height}
        viewBox="0 0 390 90"
        preserveAspectRatio="none"
      >
        <Path
          d="M0 30C50 2 110 4 170 22S310 36 390 2V90H0Z"
          fill={colors.illustrationBack}
        />
        <Path
          d="M0 60C60 38 130 42 200 58S330 66 390 44V90H0Z"
          fill={colors.illustrationFront}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
