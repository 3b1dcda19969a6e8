import type { MapLine } from '../../services/map';

/** In ascending order. Dots are at 0. */
export const LINE_Z_INDEXES: Record<MapLine['variant'], number> = {
  halo: 1,
  community: 2,
  hidden: 3,
  route: 4,
  casing: 5,
  selected: 6,
};

export const LINE_ORDER = Object.keys(LINE_Z_INDEXES) as MapLine['variant'][];
