import type { Bounds, Coordinate } from '../types/geo';

/** Each shape is a native view on a phone, so a map draws no more than these. */
export const MAX_MAP_LINES = 400;
export const MAX_MAP_DOTS = 400;
export const MAX_MAP_PINS = 210;

export type MapCamera =
  | { type: 'bounds'; bounds: Bounds }
  | { type: 'center'; center: Coordinate; zoom: number };

export interface MapLine {
  id: string;
  coordinates: Coordinate[];
  /**
   * `hidden` is the part of the user's own route that others do not see.
   * `halo` is a wide translucent line under a community route.
   * `casing` is the dark edge under a `selected` line.
   * `mutedStreet` is a completed street that a route is drawn over.
   * The thin streets are for a view of a whole town.
   */
  variant:
    | 'route'
    | 'hidden'
    | 'halo'
    | 'community'
    | 'casing'
    | 'selected'
    | 'pendingStreet'
    | 'completedStreet'
    | 'mutedStreet'
    | 'thinPendingStreet'
    | 'thinCompletedStreet';
}

export interface MapPin {
  id: string;
  coordinate: Coordinate;
  variant: 'start' | 'end' | 'position' | 'prayer' | 'answeredPrayer' | 'town';
  /** The number of prayer markers that the pin stands for, when there are several. */
  count?: number;
}

/** Stands for a town or a route that is too small to see. A dot with other values needs another `id`. */
export interface MapDot {
  id: string;
  center: Coordinate;
  radiusM: number;
  variant: 'town' | 'route';
}

export interface MapPadding {
  top: number;
  bottom: number;
}

/** A shape is drawn again only when its object identity changes. */
export interface MapViewProps {
  accessibilityLabel: string;
  /** The map starts here, and moves each time the object identity changes. */
  camera: MapCamera;
  lines?: readonly MapLine[];
  pins?: readonly MapPin[];
  dots?: readonly MapDot[];
  /** The corners of a shaded polygon. Fewer than 3 draw nothing. */
  area?: Coordinate[];
  /** The space that floating cards cover. */
  padding?: MapPadding;
  /** Defaults to true. */
  isInteractive?: boolean;
  /** Reports the bounds inside `padding`, at first layout and after each move. */
  onBoundsChange?(bounds: Bounds): void;
  onUserPan?(): void;
  /** Without it, a press on a line goes to `onMapPress`. */
  onLinePress?(lineId: string): void;
  onPinPress?(pinId: string): void;
  onMapPress?(coordinate: Coordinate): void;
}
