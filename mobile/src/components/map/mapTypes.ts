import type { Bounds } from '@delta/shared/rules/bounds';
import type { Point } from '@delta/shared/rules/geo';
import type { Category } from '@delta/shared/rules/sections';

export interface MapPin extends Point {
  id: string;
  label: string;
  /** Draws the category's icon. With neither this nor `number`, it is a plain pin. */
  category?: Category;
  /** A trip's stage. Numbered pins are joined by a dashed line, in order. */
  number?: number;
}

export interface MapView extends Point {
  zoom: number;
}

/** The pixels at the map's edges that the screen covers with its own controls. */
export interface MapInset {
  top: number;
  bottom: number;
}

/** The map interface. Leaflet draws it in the app; tests use a static list of its pins. */
export interface MapProps {
  pins: readonly MapPin[];
  /** `pins` keeps them all in view; `delta` starts on the Delta's centre and leaves the view to the user. */
  framing?: 'pins' | 'delta';
  /** A picture inside a scrolling screen: it does not pan or zoom. */
  still?: boolean;
  /** Where a `delta` map starts instead of the Delta's centre. */
  startView?: MapView;
  /** Each new object brings its points into view. */
  focus?: { points: readonly Point[] };
  /** This pin, or the cluster that holds it, is drawn larger. */
  selectedId?: string;
  inset?: MapInset;
  /** `bounds` leaves out the inset. */
  onViewChange?(view: MapView, bounds: Bounds): void;
  onPinPress?(id: string): void;
  onMapPress?(point: Point): void;
  /** Must give it a height. */
  className?: string;
}
