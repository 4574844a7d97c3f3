import type { Bounds } from '@delta/shared/rules/bounds';
import L from 'leaflet';

export function toLeaflet({ south, north, west, east }: Bounds): L.LatLngBounds {
  return L.latLngBounds([south, west], [north, east]);
}

export function fromLeaflet(bounds: L.LatLngBounds): Bounds {
  return { south: bounds.getSouth(), north: bounds.getNorth(), west: bounds.getWest(), east: bounds.getEast() };
}
