'use dom';

import 'leaflet/dist/leaflet.css';
import './leaflet/map.css';
import type { Bounds } from '@delta/shared/rules/bounds';
import type { Waterway } from '@delta/shared/rules/rivers';
import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type CSSProperties, type ReactElement } from 'react';
import { ACCENTS, CHART_COLORS, PALETTES, type Scheme } from '../../theme/tokens';
import type { LeafletProps, MapEvent, MapSetup, OwnPosition } from './leaflet/bridge';
import { MapCanvas } from './leaflet/MapCanvas';
import type { MapPin } from './mapTypes';

function useParsed<Value>(json: string): Value {
  return useMemo(() => JSON.parse(json) as Value, [json]);
}

export default function LeafletMap(props: LeafletProps & { dom?: DOMProps }): ReactElement {
  const { scheme, tileUrl, selectedId, framesPins, inset } = props;
  const setup = useParsed<MapSetup>(props.setupJson);
  const pins = useParsed<MapPin[]>(props.pinsJson);
  const waterways = useParsed<Waterway[]>(props.waterwaysJson);
  const position = useParsed<OwnPosition | null>(props.positionJson);
  const focus = useParsed<{ bounds: Bounds } | null>(props.focusJson);
  const frame = useRef<HTMLDivElement>(null);
  const [canvas, setCanvas] = useState<MapCanvas>();
  const report = useEffectEvent((event: MapEvent) => void props.onEvent(event));
  const startView = useEffectEvent(() => canvas?.view ?? props.startView);

  useEffect(() => {
    const created = new MapCanvas(frame.current as HTMLDivElement, setup, startView(), (event) => report(event));
    setCanvas(created);
    return () => created.remove();
  }, [setup]);

  useEffect(() => canvas?.setInset({ top: inset.top, bottom: inset.bottom }), [canvas, inset.top, inset.bottom]);
  useEffect(() => canvas?.setChart(waterways, scheme), [canvas, waterways, scheme]);
  useEffect(() => canvas?.setTiles(tileUrl), [canvas, tileUrl]);
  useEffect(() => canvas?.setPins(pins, framesPins), [canvas, pins, framesPins]);
  useEffect(() => canvas?.select(selectedId), [canvas, selectedId]);
  useEffect(() => canvas?.setPosition(position), [canvas, position]);
  useEffect(() => canvas?.reveal(focus?.bounds), [canvas, focus]);

  const style = { ...colorsOf(scheme), '--map-inset-top': `${inset.top}px` } as CSSProperties;
  return <div ref={frame} data-delta-map={scheme} style={style} />;
}

function colorsOf(scheme: Scheme): Record<string, string> {
  const { primary, card, line, 'on-primary': onPrimary } = PALETTES[scheme];
  const accents = Object.entries(ACCENTS).map(([name, shades]) => [name, shades[scheme]] as const);
  const colors = Object.entries({ ...CHART_COLORS[scheme], primary, card, line, onPrimary });
  return Object.fromEntries([...colors, ...accents].map(([name, color]) => [`--map-${name}`, color]));
}
