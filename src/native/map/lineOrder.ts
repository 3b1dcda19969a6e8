import type { MapLine } from '../../services/map';

/** From bottom to top. */
export const LINE_ORDER: readonly MapLine['variant'][] = [
  'community',
  'hidden',
  'route',
  'selected',
];
