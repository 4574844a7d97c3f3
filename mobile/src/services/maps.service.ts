import type { Point } from '@delta/shared/rules/geo';
import { decimalDegrees } from '@delta/shared/rules/coordinates';
import { Platform } from 'react-native';
import { copyText, openLink } from './links.service';

/** Shows a point in the device's own maps app. With none, the coordinates are copied. */
export async function openInMaps(point: Point, label: string): Promise<void> {
  if (!(await openLink(mapsLink(point, label)))) await copyText(decimalDegrees(point));
}

function mapsLink({ lat, lng }: Point, label: string): string {
  // Android reads the label between brackets, so it may hold none of its own.
  const name = encodeURIComponent(label.replace(/[()]/g, ''));
  const system = Platform.OS === 'web' ? navigator.userAgent : Platform.OS;
  if (/android/i.test(system)) return `geo:${lat},${lng}?q=${lat},${lng}(${name})`;
  if (/^ios$|iPhone|iPad|Macintosh/.test(system)) return `https://maps.apple.com/?ll=${lat},${lng}&q=${name}`;
  return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=16/${lat}/${lng}`;
}
