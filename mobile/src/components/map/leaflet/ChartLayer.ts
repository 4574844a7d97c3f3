import openWater from '@delta/shared/data/open-water.json';
import type { Waterway } from '@delta/shared/rules/rivers';
import L from 'leaflet';
import { CHART_COLORS, type Scheme } from '../../../theme/tokens';

/** Under Leaflet's tile pane, which is at 200. */
const CHART_Z_INDEX = '150';
/** The chart holds centre lines only, so the name stands in for the width: pixels at zoom 13, widest first. */
const WIDTHS: [name: RegExp, pixels: number][] = [
  [/^R[ií]o Paran[aá] (de las Palmas|Guaz[uú])/i, 14],
  [/^R[ií]o /i, 5],
  [/^Canal /i, 3.5],
];
const STREAM_WIDTH = 2.25;

export function riverWidth(name: string, zoom: number): number {
  const pixels = WIDTHS.find(([pattern]) => pattern.test(name))?.[1] ?? STREAM_WIDTH;
  return Math.max(1, pixels * 1.4 ** (zoom - 13));
}

/** Open water and rivers, on one canvas. */
export class ChartLayer {
  private readonly layers = L.layerGroup();
  private readonly renderer = L.canvas({ pane: 'chart', padding: 0.5 });
  private rivers: { name: string; path: L.Polyline }[] = [];

  constructor(private readonly map: L.Map) {
    map.createPane('chart').style.zIndex = CHART_Z_INDEX;
    map.addLayer(this.layers).on('zoomend', () => this.scaleRivers());
  }

  set(waterways: readonly Waterway[], scheme: Scheme): void {
    const colors = CHART_COLORS[scheme];
    const drawing = { renderer: this.renderer, interactive: false };
    const water = { ...drawing, stroke: false, fillColor: colors.openWater, fillOpacity: 1 };
    this.layers.clearLayers().addLayer(L.geoJSON(openWater as GeoJSON.FeatureCollection, { ...drawing, style: water }));
    this.rivers = waterways.map(({ name, line }) => ({
      name,
      path: L.polyline(
        line.map(([lng, lat]) => ({ lat, lng })),
        { ...drawing, color: colors.river },
      ),
    }));
    this.scaleRivers();
    for (const { path } of this.rivers) this.layers.addLayer(path);
  }

  private scaleRivers(): void {
    for (const { name, path } of this.rivers) path.setStyle({ weight: riverWidth(name, this.map.getZoom()) });
  }
}
