import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { MapPin } from '../../services/map';
import type { Colors } from '../../styles/theme';

export const MAP_PIN_SIZE = 48;

interface MapPinIconProps {
  variant: MapPin['variant'];
  colors: Colors;
}

/** Centred on its coordinate. */
export function MapPinIcon({ variant, colors }: MapPinIconProps): ReactElement {
  const isPrayer = variant === 'prayer' || variant === 'answeredPrayer';
  return (
    <Svg width={MAP_PIN_SIZE} height={MAP_PIN_SIZE} viewBox="-24 -24 48 48">
      {variant === 'position' && (
        <Circle r={21} fill={colors.primary} opacity={0.2} />
      )}
      {(variant === 'position' || variant === 'end') && (
        <Circle
          r={8}
          fill={colors.primary}
          stroke={colors.surface}
          strokeWidth={3}
        />
      )}
      {variant === 'start' && (
        <Circle
          r={7}
          fill={colors.surface}
          stroke={colors.primary}
          strokeWidth={3}
        />
      )}
      {isPrayer && (
        <>
          <Circle
            r={10}
            fill={colors.brandGold}
            stroke={colors.surface}
            strokeWidth={2}
          />
          <Path
            d={
              variant === 'prayer' ? 'M0 -5V5M-3.5 -1.5H3.5' : 'M-4 0L-1 3L4 -3'
            }
            fill="none"
            stroke={colors.brandSurface}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </>
      )}
    </Svg>
  );
}
