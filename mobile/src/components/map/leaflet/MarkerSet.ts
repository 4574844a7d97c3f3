import type L from 'leaflet';

/** Markers by key. One that is still wanted stays in place, so a pan neither flickers nor drops the focus. */
export class MarkerSet {
  private readonly shown = new Map<string, L.Marker>();

  constructor(private readonly map: L.Map) {}

  show(wanted: ReadonlyMap<string, () => L.Marker>): void {
    for (const [key, marker] of this.shown) {
      if (wanted.has(key)) continue;
      marker.remove();
      this.shown.delete(key);
    }
    for (const [key, create] of wanted) if (!this.shown.has(key)) this.shown.set(key, create().addTo(this.map));
  }

  highlight(chosenKey: string | undefined): void {
    for (const [key, marker] of this.shown) marker.getElement()?.classList.toggle('map-selected', key === chosenKey);
  }
}
