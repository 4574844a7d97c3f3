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

/** The map interface. Leaflet draws it in the app; tests use a static list of its pins. */
export interface MapProps {
  pins: readonly MapPin[];
  /** `pins` keeps them all in view; `delta` starts on the Delta's centre and leaves the view to the user. */
  framing?: 'pins' | 'delta';
  /** A picture inside a scrolling screen: it does not pan or zoom. */
  still?: boolean;
  onPinPress?(id: string): void;
  onMapPress?(point: Point): void;
  /** Must give it a height. */
  className?: string;
}
