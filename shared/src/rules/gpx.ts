import type { Stop } from './tripStages';

const NOT_ALLOWED_IN_XML = /[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

const xmlText = (text: string): string =>
  text.replace(NOT_ALLOWED_IN_XML, '').replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** GPX 1.1 with waypoints only. A route would invite a plotter to steer straight across the islands. */
export function gpxWaypoints(name: string, stops: readonly Omit<Stop, 'placeId'>[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Delta Náutico" xmlns="http://www.topografix.com/GPX/1/1">',
    `  <metadata><name>${xmlText(name)}</name></metadata>`,
    ...stops.map(
      ({ lat, lng, label }, index) =>
        `  <wpt lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}"><name>${index + 1}. ${xmlText(label)}</name></wpt>`,
    ),
    '</gpx>',
    '',
  ].join('\n');
}
