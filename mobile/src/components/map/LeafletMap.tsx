'use dom';

import 'leaflet/dist/leaflet.css';
import openWater from '@delta/shared/data/open-water.json';
import { DELTA_CENTRE } from '@delta/shared/rules/geo';
import type { Waterway } from '@delta/shared/rules/rivers';
import type { DOMProps } from 'expo/dom';
import L from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { CHART_COLORS, PALETTES, type Scheme } from '../../theme/tokens';
import type { MapProps } from './mapTypes';

type Props = Omit<MapProps, 'className'> & { scheme: Scheme; waterways: readonly Waterway[]; dom?: DOMProps };

export default function LeafletMap({
  pins,
  framing = 'pins',
  still,
  scheme,
  waterways,
  onPinPress,
  onMapPress,
}: Props): ReactElement {
  const element = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map>();
  const pressPin = useEffectEvent((id: string) => onPinPress?.(id));
  const pressMap = useEffectEvent(({ latlng }: L.LeafletMouseEvent) =>
    onMapPress?.({ lat: latlng.lat, lng: latlng.lng }),
  );

  useEffect(() => {
    const moves = { dragging: !still, scrollWheelZoom: !still, touchZoom: !still, doubleClickZoom: !still };
    const created = L.map(element.current as HTMLDivElement, {
      ...moves,
      zoomControl: false,
      attributionControl: false,
    });
    setMap(created.setView(DELTA_CENTRE, 13).on('click', (event) => pressMap(event)));
    return () => void created.remove();
  }, [still]);

  useEffect(() => {
    if (!map) return;
    const colors = CHART_COLORS[scheme];
    const chart = L.layerGroup([
      L.geoJSON(openWater as GeoJSON.FeatureCollection, {
        interactive: false,
        style: { stroke: false, fillColor: colors.openWater, fillOpacity: 1 },
      }),
      ...waterways.map(({ line }) =>
        L.polyline(
          line.map(([lng, lat]) => ({ lat, lng })),
          { color: colors.river, interactive: false },
        ),
      ),
    ]).addTo(map);
    return () => void chart.remove();
  }, [map, scheme, waterways]);

  useEffect(() => {
    if (!map) return;
    const markers = pins.map((pin) =>
      L.circleMarker(pin, { color: PALETTES[scheme].primary, bubblingMouseEvents: false }).on('click', () =>
        pressPin(pin.id),
      ),
    );
    const layer = L.featureGroup(markers).addTo(map);
    if (framing === 'pins' && pins.length)
      map.fitBounds(layer.getBounds(), { padding: [32, 32], maxZoom: 14, animate: false });
    return () => void layer.remove();
  }, [map, pins, framing, scheme]);

  return (
    <div
      ref={element}
      style={{ position: 'absolute', inset: 0, width: '100%', zIndex: 0, background: CHART_COLORS[scheme].land }}
    />
  );
}
