import {
  calculateBounds,
  calculateOffset,
  getBoundsCenter,
} from '../domain/geometry';
import { decodePolyline } from '../domain/polyline';

/** Returns SVG path data for a non-empty `outline`, centred on the origin in a square of `size`. */
export function createOutlinePath(
  outline: readonly string[],
  size: number,
): string {
  const paths = outline.map(decodePolyline);
  const bounds = calculateBounds(paths.flat());
  const center = getBoundsCenter(bounds);
  const corner = calculateOffset(center, {
    latitude: bounds.north,
    longitude: bounds.east,
  });
  const scale = size / 2 / Math.max(corner.x, corner.y, 1);

  return paths
    .map(path => {
      const points = path
        .map(coordinate => calculateOffset(center, coordinate))
        .map(
          ({ x, y }) => `${(x * scale).toFixed(1)} ${(-y * scale).toFixed(1)}`,
        );
      return `M${points.join('L')}`;
    })
    .join('');
}
