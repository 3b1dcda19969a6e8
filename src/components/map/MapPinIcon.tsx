import type { ReactElement } from 'react';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import type { MapPin } from '../../services/map';
import { typography, type Colors } from '../../styles/theme';

export const MAP_PIN_SIZE = 48;

interface MapPinIconProps extends Pick<MapPin, 'variant' | 'count'> {
  colors: Colors;
}

function PrayerSymbol({
  variant,
  count,
  colors,
}: MapPinIconProps): ReactElement {
  return (
    <>
      <Circle
        r={count === undefined ? 10 : 10 + 2.5 * String(count).length}
        fill={colors.brandGold}
        stroke={colors.surface}
        strokeWidth={2}
      />
      {count === undefined ? (
        <Path
          d={variant === 'prayer' ? 'M0 -5V5M-3.5 -1.5H3.5' : 'M-4 0L-1 3L4 -3'}
          fill="none"
          stroke={colors.brandSurface}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ) : (
        <Text
          y={4.8}
          textAnchor="middle"
          fontFamily={typography.heading.fontFamily}
          fontSize={13}
          fill={colors.brandSurface}
        >
          {count}
        </Text>
      )}
    </>
  );
}

function PinSymbol(props: MapPinIconProps): ReactElement {
  const { primary, surface } = props.colors;
  const filledDot = (
    <Circle r={8} fill={primary} stroke={surface} strokeWidth={3} />
  );

  switch (props.variant) {
    case 'start':
      return <Circle r={7} fill={surface} stroke={primary} strokeWidth={3} />;
    case 'end':
      return filledDot;
    case 'position':
      return (
        <>
          <Circle r={21} fill={primary} opacity={0.2} />
          {filledDot}
        </>
      );
    case 'town':
      return (
        <>
          <Circle r={23} fill={primary} opacity={0.2} />
          <Circle r={16} fill={primary} stroke={surface} strokeWidth={3} />
          <Path
            d="M0 9C-4 4-6.5 1-6.5-2.5a6.5 6.5 0 0 1 13 0C6.5 1 4 4 0 9Z"
            fill={surface}
          />
          <Circle cy={-2.5} r={2.5} fill={primary} />
        </>
      );
    case 'prayer':
    case 'answeredPrayer':
      return <PrayerSymbol {...props} />;
  }
}

/** Centred on its coordinate. */
export function MapPinIcon(props: MapPinIconProps): ReactElement {
  return (
    <Svg width={MAP_PIN_SIZE} height={MAP_PIN_SIZE} viewBox="-24 -24 48 48">
      <PinSymbol {...props} />
    </Svg>
  );
}
