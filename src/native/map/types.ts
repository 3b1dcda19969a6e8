import type { MapViewProps } from '../../services/map';
import type { CameraPosition, Size } from './mapCamera';

/** The shapes are within their limits, and every callback keeps its identity. */
export interface MapRendererProps extends Required<
  Omit<
    MapViewProps,
    'accessibilityLabel' | 'camera' | 'isInteractive' | 'onLinePress'
  >
> {
  /** The map moves here each time the object identity changes. */
  target: CameraPosition;
  /** The size of the area inside `padding`. */
  visibleSize: Size;
  onLinePress: MapViewProps['onLinePress'];
}
