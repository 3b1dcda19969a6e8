import type { MapDot, MapLine } from '../../services/map';
import type { Colors } from '../../styles/theme';

export interface LineStyle {
  color: string;
  width: number;
}

/** In ascending order. Dots and the area are at 0. */
export const LINE_Z_INDEXES: Record<MapLine['variant'], number> = {
  pendingStreet: 1,
  thinPendingStreet: 1,
  mutedStreet: 2,
  completedStreet: 3,
  thinCompletedStreet: 3,
  halo: 4,
  community: 5,
  hidden: 6,
  route: 7,
  casing: 8,
  selected: 9,
};

export const LINE_ORDER = Object.keys(LINE_Z_INDEXES) as MapLine['variant'][];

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
    // Street lines are opaque, because they retrace themselves and cover each other.
    case 'pendingStreet':
      return { color: colors.controlBorder, width: 1.5 };
    case 'completedStreet':
      return { color: colors.mapGold, width: 3 };
    case 'thinPendingStreet':
      return { color: colors.controlBorder, width: 0.8 };
    case 'thinCompletedStreet':
      return { color: colors.mapGold, width: 1.8 };
    case 'mutedStreet':
      return { color: colors.mapGoldMuted, width: 4 };
  }
}

export function getAreaStyle(colors: Colors): {
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
} {
  return {
    fillColor: addAlpha(colors.primary, 0.12),
    strokeColor: colors.primary,
    strokeWidth: 2.5,
  };
}

export function getDotStyle(
  variant: MapDot['variant'],
  colors: Colors,
): { fillColor: string; strokeColor: string } {
  return variant === 'town'
    ? { fillColor: colors.brandGold, strokeColor: colors.mapGold }
    : { fillColor: colors.primary, strokeColor: colors.primary };
}
