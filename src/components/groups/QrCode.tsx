import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { createQrPath } from '../../groups/createQrPath';
import { radii } from '../../styles/theme';

interface QrCodeProps {
  text: string;
  accessibilityLabel: string;
  /** The side, in points. */
  size: number;
}

/** Dark on white in both themes, because some cameras cannot read an inverted code. */
export const QrCode = memo(
  ({ text, accessibilityLabel, size }: QrCodeProps) => {
    const { colors } = useTheme();
    const code = createQrPath(text);
    return (
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        style={styles.frame}
      >
        <Svg
          width={size}
          height={size}
          viewBox={`0 0 ${code.size} ${code.size}`}
        >
          <Rect
            width={code.size}
            height={code.size}
            fill={colors.onBrandSurface}
          />
          <Path d={code.path} fill={colors.brandSurface} />
        </Svg>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: radii.input, overflow: 'hidden' },
});
