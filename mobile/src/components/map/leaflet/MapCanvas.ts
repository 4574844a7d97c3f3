import { boundsOf, type Bounds } from '@delta/shared/rules/bounds';
import { DELTA_CENTRE } from '@delta/shared/rules/geo';
import type { Waterway } from '@delta/shared/rules/rivers';
import L from 'leaflet';
import type { Scheme } from '../../../theme/tokens';
import type { MapInset, MapPin, MapView } from '../mapTypes';
import type { MapEvent, MapSetup, OwnPosition } from './bridge';
import { ChartLayer } from './ChartLayer';
import { fromLeaflet, toLeaflet } from './leafletBounds';
import { positionLayers } from './markers';
import { PinLayer } from './PinLayer';
import { RiverNames } from './RiverNames';

const DELTA_VIEW: MapView = { ...DELTA_CENTRE, zoom: 12 };
const ZOOMS = { minZoom: 8, maxZoom: 18 };
const FRAMING_ZOOM = 14;
const MARGIN = 30;
const CREDIT_HEIGHT = 28;
const BUTTON_SIZE = 44;
/** From a corner of the map to the centre of the button in it. */
const BUTTON_OFFSET = 34;

/** One Leaflet map and its layers. It fills `frame`. */
export class MapCanvas {
  view: MapView;
  private readonly map: L.Map;
  private readonly chart: ChartLayer;
  private readonly names: RiverNames;
  private readonly pins: PinLayer;
  private readonly tiles = L.layerGroup();
  private readonly position = L.layerGroup();
  private readonly resizes = new ResizeObserver(() => this.resize());
  private inset: MapInset = { top: 0, bottom: 0 };
  private ownPosition: OwnPosition | null = null;
  private framed?: Bounds;
  /** A framing that was asked for before the map had a size. */
  private postponed?: () => void;
  private isRemoved = false;

  constructor(
    frame: HTMLElement,
    private readonly setup: MapSetup,
    startView: MapView | undefined,
    private readonly report: (event: MapEvent) => void,
  ) {
    const moves = !setup.still;
    this.view = startView ?? DELTA_VIEW;
    this.map = L.map(frame.appendChild(document.createElement('div')), {
      ...ZOOMS,
      ...{ dragging: moves, scrollWheelZoom: moves, touchZoom: moves, doubleClickZoom: moves, keyboard: moves },
      center: this.view,
      zoom: this.view.zoom,
      zoomSnap: moves ? 1 : 0.25,
      boxZoom: false,
      zoomControl: false,
      attributionControl: false,
      trackResize: false,
    });
    const { zoomIn: zoomInTitle, zoomOut: zoomOutTitle } = setup.texts;
    if (moves) L.control.zoom({ position: 'topright', zoomInTitle, zoomOutTitle }).addTo(this.map);
    this.chart = new ChartLayer(this.map);
    this.names = new RiverNames(this.map);
    this.pins = new PinLayer(this.map, setup, (id) => report({ type: 'pin', id }));
    this.map.addLayer(this.tiles).addLayer(this.position);
    this.map.on('click', ({ latlng }) => report({ type: 'press', point: { lat: latlng.lat, lng: latlng.wrap().lng } }));
    this.map.on('moveend', () => this.settle());
    this.resizes.observe(frame);
  }

  remove(): void {
    this.isRemoved = true;
    this.resizes.disconnect();
    // Leaflet ends a zoom on a timer that it does not cancel, and which throws on a removed map.
    Object.assign(this.map, { _animatingZoom: false });
    this.map.remove().getContainer().remove();
  }

  setInset(inset: MapInset): void {
    this.inset = inset;
    this.settle();
  }

  setChart(waterways: readonly Waterway[], scheme: Scheme): void {
    if (this.isRemoved) return;
    this.chart.set(waterways, scheme);
    this.names.set(waterways);
    this.redraw();
  }

  /** Tiles lie over the chart, and one that fails stays invisible: the chart shows wherever they do not. */
  setTiles(url: string | null): void {
    this.tiles.clearLayers();
    if (url) this.tiles.addLayer(L.tileLayer(url, ZOOMS));
  }

  setPins(pins: readonly MapPin[], framesThem: boolean): void {
    if (this.isRemoved) return;
    this.pins.set(pins);
    const bounds = framesThem && pins.length ? boundsOf(pins) : undefined;
    const hasMoved = JSON.stringify(bounds) !== JSON.stringify(this.framed);
    this.framed = bounds;
    if (bounds && hasMoved) this.frame(bounds, FRAMING_ZOOM);
    this.redraw();
  }

  select(id: string | undefined): void {
    this.pins.select(id);
    this.redraw();
  }

  setPosition(position: OwnPosition | null): void {
    this.ownPosition = position;
    this.position.clearLayers();
    if (position)
      for (const layer of positionLayers(position, this.setup.texts.position)) this.position.addLayer(layer);
    this.redraw();
  }

  reveal(bounds: Bounds | undefined): void {
    if (bounds && !this.isRemoved) this.frame(bounds, Math.max(FRAMING_ZOOM, this.map.getZoom()));
  }

  private frame(bounds: Bounds, maxZoom: number): void {
    this.postponed = this.map.getSize().y ? undefined : () => this.frame(bounds, maxZoom);
    if (this.postponed) return;
    this.map.fitBounds(toLeaflet(bounds), {
      paddingTopLeft: [MARGIN, MARGIN + this.inset.top],
      paddingBottomRight: [
        this.setup.still ? MARGIN : MARGIN + BUTTON_OFFSET + BUTTON_SIZE / 2,
        MARGIN + Math.max(this.inset.bottom, MARGIN / 2),
      ],
      maxZoom,
      animate: false,
    });
  }

  private resize(): void {
    // A screen under another one has no size. Ignoring that keeps the view for when it is back.
    if (!this.map.getContainer().clientHeight) return;
    this.map.invalidateSize({ animate: false });
    this.postponed?.();
    if (this.framed && this.setup.still) this.frame(this.framed, FRAMING_ZOOM);
  }

  private settle(): void {
    if (this.isRemoved || !this.map.getSize().y) return;
    this.redraw();
    const { lat, lng } = this.map.getCenter();
    this.view = { lat, lng, zoom: this.map.getZoom() };
    const pixels = this.uncovered();
    const bounds = L.latLngBounds(this.map.unproject(pixels.getTopLeft()), this.map.unproject(pixels.getBottomRight()));
    this.report({ type: 'view', view: this.view, bounds: fromLeaflet(bounds) });
  }

  private redraw(): void {
    if (this.isRemoved) return;
    const view = this.uncovered(Math.max(this.inset.bottom, CREDIT_HEIGHT));
    const ownDot = this.ownPosition ? [this.map.project(this.ownPosition)] : [];
    this.names.draw(view, [...this.pins.draw(), ...ownDot], this.buttonsIn(view));
  }

  /** Zoom is at the top right. A screen that covers the top of the map has its own button at the left. */
  private buttonsIn(view: L.Bounds): L.Point[] {
    if (this.setup.still) return [];
    const zoomIn = view.getTopRight().add([-BUTTON_OFFSET, BUTTON_OFFSET]);
    const own = this.inset.top ? [view.getTopLeft().add([BUTTON_OFFSET, BUTTON_OFFSET])] : [];
    return [zoomIn, zoomIn.add([0, BUTTON_SIZE]), ...own];
  }

  /** The view less its inset, in the zoom's pixels. */
  private uncovered(bottom = this.inset.bottom): L.Bounds {
    const view = this.map.getPixelBounds();
    return L.bounds(view.getTopLeft().add([0, this.inset.top]), view.getBottomRight().subtract([0, bottom]));
  }
}
