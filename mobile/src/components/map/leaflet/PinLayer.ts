import type { Point } from '@delta/shared/rules/geo';
import L from 'leaflet';
import Supercluster from 'supercluster';
import type { MapPin } from '../mapTypes';
import type { MapSetup } from './bridge';
import { clusterMarker, pinMarker } from './markers';
import { MarkerSet } from './MarkerSet';

const CLUSTER_PIXELS = 44;
const FAN_PIXELS = 30;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

type Clusters = Supercluster<MapPin, object>;

/** Pins, clusters and the line between stages. Only what is in or near the view has an element. */
export class PinLayer {
  private readonly markers: MarkerSet;
  private readonly route = L.polyline([], { className: 'map-route', interactive: false });
  private clusters?: Clusters;
  /** Stages and plain pins, which never join a cluster. */
  private loose: readonly MapPin[] = [];
  private selectedId?: string;

  constructor(
    private readonly map: L.Map,
    private readonly setup: MapSetup,
    private readonly onPress: (id: string) => void,
  ) {
    this.markers = new MarkerSet(map.addLayer(this.route));
  }

  set(pins: readonly MapPin[]): void {
    const canCluster = (pin: MapPin): boolean => pin.category !== undefined && pin.number === undefined;
    this.loose = pins.filter((pin) => !canCluster(pin));
    const stages = pins.filter((pin) => pin.number !== undefined);
    this.route.setLatLngs(stages.sort((a, b) => Number(a.number) - Number(b.number)));
    const options = { radius: CLUSTER_PIXELS, extent: 256, maxZoom: this.map.getMaxZoom() };
    this.clusters = new Supercluster<MapPin, object>(options).load(
      pins.filter(canCluster).map((pin) => ({
        type: 'Feature',
        properties: pin,
        geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
      })),
    );
  }

  select(id: string | undefined): void {
    this.selectedId = id;
  }

  /** Returns where the markers are, in the zoom's pixels. */
  draw(): L.Point[] {
    const { map, clusters, setup } = this;
    if (!clusters) return [];
    const wanted = new Map<string, () => L.Marker>();
    const taken: L.Point[] = [];
    let selectedKey: string | undefined;
    const addPin = (pin: MapPin, at: Point): void => {
      const key = JSON.stringify([pin, at]);
      if (pin.id === this.selectedId) selectedKey = key;
      const accent = pin.category && setup.accents[pin.category];
      const onPress = setup.pinsArePressable ? () => this.onPress(pin.id) : undefined;
      wanted.set(key, () => pinMarker(pin, at, accent, onPress));
      taken.push(map.project(at));
    };

    const area = map.getBounds().pad(0.3);
    const zoom = Math.floor(map.getZoom());
    const features = clusters.getClusters([area.getWest(), area.getSouth(), area.getEast(), area.getNorth()], zoom);
    for (const { properties, geometry } of features) {
      const [lng, lat] = geometry.coordinates as [number, number];
      const at = { lat, lng };
      if (!('cluster_id' in properties)) addPin(properties, properties);
      else if (zoom >= map.getMaxZoom()) {
        const leaves = clusters.getLeaves(properties.cluster_id, Infinity);
        leaves.forEach((leaf, index) => addPin(leaf.properties, this.fanOut(at, index + 1)));
      } else {
        const { cluster_id: id, point_count: count } = properties;
        const splitsAt = clusters.getClusterExpansionZoom(id);
        const onPress = setup.still ? undefined : () => void map.setView(at, Math.min(splitsAt, map.getMaxZoom()));
        const label = setup.texts.cluster.replace('#', String(count));
        const key = JSON.stringify([at, count, splitsAt]);
        if (this.holdsSelection(clusters, id)) selectedKey = key;
        wanted.set(key, () => clusterMarker(at, count, label, onPress));
        taken.push(map.project(at));
      }
    }

    // A round trip ends where it began: both numbers must show.
    this.loose.forEach((pin, index) => {
      const twins = this.loose.slice(0, index).filter(({ lat, lng }) => lat === pin.lat && lng === pin.lng);
      addPin(pin, this.fanOut(pin, twins.length));
    });
    this.markers.show(wanted);
    this.markers.highlight(selectedKey);
    return taken;
  }

  private holdsSelection(clusters: Clusters, clusterId: number): boolean {
    if (this.selectedId === undefined) return false;
    return clusters.getLeaves(clusterId, Infinity).some((leaf) => leaf.properties.id === this.selectedId);
  }

  /** The nth place on a spiral, for pins that no zoom would part. */
  private fanOut(centre: Point, nth: number): Point {
    if (!nth) return centre;
    const [angle, radius] = [nth * GOLDEN_ANGLE, FAN_PIXELS * Math.sqrt(nth)];
    return this.map.unproject(this.map.project(centre).add([Math.cos(angle) * radius, Math.sin(angle) * radius]));
  }
}
