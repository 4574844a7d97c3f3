import type { Bounds } from '@delta/shared/rules/bounds';
import type { Point } from '@delta/shared/rules/geo';
import type { Category } from '@delta/shared/rules/sections';
import type { Accent, Scheme } from '../../../theme/tokens';
import type { MapInset, MapView } from '../mapTypes';

export type MapEvent =
  { type: 'pin'; id: string } | { type: 'press'; point: Point } | { type: 'view'; view: MapView; bounds: Bounds };

export interface MapSetup {
  still: boolean;
  pinsArePressable: boolean;
  accents: Record<Category, Accent>;
  /** `cluster` holds `#` where the count goes. */
  texts: { zoomIn: string; zoomOut: string; cluster: string; position: string };
}

export interface OwnPosition extends Point {
  accuracyM: number | null;
}

/**
 * What crosses into the web view on a phone. Every render there brings fresh copies of all props, so objects travel
 * as JSON: equal text means that nothing needs redrawing.
 */
export interface LeafletProps {
  setupJson: string;
  pinsJson: string;
  waterwaysJson: string;
  positionJson: string;
  /** `{ bounds, serial }`, or null. */
  focusJson: string;
  framesPins: boolean;
  startView?: MapView;
  inset: MapInset;
  selectedId?: string;
  scheme: Scheme;
  tileUrl: string | null;
  onEvent(event: MapEvent): Promise<void>;
}
