/** Leaflet takes strings as HTML, so markers are built as elements and users' text is only ever a text node or attribute. */
import type { Point } from '@delta/shared/rules/geo';
import L from 'leaflet';
import type { Accent } from '../../../theme/tokens';
import type { MapPin } from '../mapTypes';
import type { OwnPosition } from './bridge';
import { categoryIcon } from './categoryIcon';

const TARGET_SIZE = 44;
const Z_INDEX = { position: -1000, pin: 0, loose: 1000 };

export function pinMarker(pin: MapPin, at: Point, accent?: Accent, onPress?: () => void): L.Marker {
  const disc = L.DomUtil.create('span', 'map-disc');
  let level = Z_INDEX.loose;
  if (pin.number !== undefined) disc.textContent = String(pin.number);
  else if (pin.category) {
    disc.append(categoryIcon(pin.category));
    disc.style.background = `var(--map-${accent})`;
    level = Z_INDEX.pin;
  } else disc.classList.add('map-plain');
  return labelledMarker(at, disc, pin.label, level, onPress);
}

export function clusterMarker(at: Point, count: number, label: string, onPress?: () => void): L.Marker {
  const disc = L.DomUtil.create('span', 'map-disc map-cluster');
  disc.textContent = String(count);
  return labelledMarker(at, disc, label, Z_INDEX.pin, onPress);
}

export function positionLayers(position: OwnPosition, label: string): L.Layer[] {
  return [
    L.circle(position, { radius: position.accuracyM ?? 0, className: 'map-accuracy', interactive: false }),
    labelledMarker(position, L.DomUtil.create('span', 'map-position'), label, Z_INDEX.position),
  ];
}

export function riverNameMarker(at: Point, name: string, radians: number): L.Marker {
  const text = L.DomUtil.create('span', 'map-river-name');
  text.textContent = name;
  text.style.transform = `translate(-50%, -50%) rotate(${radians}rad)`;
  const icon = L.divIcon({ html: text, className: '', iconSize: [0, 0] });
  return L.marker(at, { icon, pane: 'names', interactive: false, keyboard: false });
}

function labelledMarker(at: Point, face: Element, label: string, zIndexOffset: number, onPress?: () => void): L.Marker {
  const target = L.DomUtil.create(onPress ? 'button' : 'span', 'map-target');
  target.setAttribute('aria-label', label);
  if (onPress) target.setAttribute('type', 'button');
  else target.setAttribute('role', 'img');
  target.append(face);
  const icon = L.divIcon({ html: target, className: '', iconSize: [TARGET_SIZE, TARGET_SIZE] });
  const options = { icon, zIndexOffset, interactive: Boolean(onPress), keyboard: false, autoPanOnFocus: false };
  const marker = L.marker({ lat: at.lat, lng: at.lng }, options);
  return onPress ? marker.on('click', onPress) : marker;
}
