import type { MapLine } from '../../services/map';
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
    case 'selected':
      return { color: colors.highlight, width: 6 };
  }
}

export function getAreaColor(intensity: number, colors: Colors): string {
  return addAlpha(colors.primary, 0.06 + 0.4 * intensity);
}
