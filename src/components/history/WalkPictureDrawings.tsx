import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { createOutlinePath } from '../../history/outlinePath';

const ROUTE_SIZE = 250;
/** Wide faint strokes under a narrow one give a glow without an SVG filter. */
const ROUTE_STROKES = [
  { strokeWidth: 22, opacity: 0.04 },
  { strokeWidth: 15, opacity: 0.07 },
  { strokeWidth: 9, opacity: 0.14 },
  { strokeWidth: 4.5, opacity: 1 },
];

export const PictureRoute = memo(
  ({ polylines }: { polylines: readonly string[] }): ReactElement => {
    const { colors } = useTheme();
    const pathData = createOutlinePath(polylines, ROUTE_SIZE);
    return (
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="-140 -140 280 280">
          {ROUTE_STROKES.map(stroke => (
            <Path
              key={stroke.strokeWidth}
              d={pathData}
              fill="none"
              stroke={colors.brandGold}
              strokeLinecap="round"
              strokeLinejoin="round"
              {...stroke}
            />
          ))}
        </Svg>
      </View>
    );
  },
);

/** A path that leads over hills to a cross before the sun. It fills a 4:5 picture. */
export function PictureLandscape(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 320 400">
        <Circle
          cx={190}
          cy={212}
          r={92}
          fill={colors.brandGold}
          opacity={0.07}
        />
        <Circle
          cx={190}
          cy={212}
          r={72}
          fill={colors.brandGold}
          opacity={0.12}
        />
        <Circle cx={190} cy={212} r={52} fill={colors.brandGold} />
        <Path
          d="M190 180V228M176 195H204"
          stroke={colors.brandSurface}
          strokeWidth={6}
          strokeLinecap="round"
        />
        <Path
          d="M-2 262C60 268 120 226 190 226S280 246 322 238V402H-2Z"
          fill={colors.illustrationFront}
        />
        <Path
          d="M187 226C160 246 214 254 196 272S112 292 104 330H172C164 300 236 298 230 270S178 246 193 226Z"
          fill={colors.brandTeal}
        />
        <Path
          d="M-2 296C60 286 110 312 180 314S280 300 322 292V402H-2Z"
          fill={colors.illustrationBack}
        />
      </Svg>
    </View>
  );
}
