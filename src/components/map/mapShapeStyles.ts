import type { MapDot, MapLine } from '../../services/map';
import type { Colors } from '../../styles/theme';

export interface LineStyle {
  color: string;
  width: number;
}

function addAlpha(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export function getLineStyle(
  variant: MapLine['variant'],
  colors: Colors,
): LineStyle {
  switch (variant) {
    case 'route':
      return { color: colors.primary, width: 5 };
    case 'hidden':
      return { color: colors.controlBorder, width: 3 };
    case 'halo':
      return { color: addAlpha(colors.brandTeal, 0.08), width: 12 };
    case 'community':
      // Translucent, so that streets walked often look stronger.
      return { color: addAlpha(colors.primary, 0.6), width: 3 };
    case 'casing':
      return { color: colors.brandSurface, width: 9 };
    case 'selected':
      return { color: colors.brandGold, width: 5 };
  }
}

export function getDotStyle(
  variant: MapDot['variant'],
  colors: Colors,
): { fillColor: string; strokeColor: string } {
  return variant === 'town'
    ? { fillColor: colors.brandGold, strokeColor: colors.mapGold }
    : { fillColor: colors.primary, strokeColor: colors.primary };
}
