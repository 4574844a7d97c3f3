[data-delta-map] {
  position: absolute;
  inset: 0;
  z-index: 0;
  width: 100%;
}

[data-delta-map] .leaflet-container {
  height: 100%;
  background: var(--map-land);
  font-family: Ubuntu-Regular, system-ui, sans-serif;
  outline-offset: -2px;
}

[data-delta-map='dark'] .leaflet-tile-pane {
  filter: invert(1) hue-rotate(180deg) brightness(0.9) contrast(0.9);
}

[data-delta-map] .leaflet-top .leaflet-bar {
  margin: calc(var(--map-inset-top) + 12px) 12px 0 0;
  overflow: hidden;
  border: 0;
  border-radius: 14px;
  box-shadow: 0 1px 4px rgb(0 0 0 / 25%);
}

[data-delta-map] .leaflet-top .leaflet-bar a {
  width: 44px;
  height: 44px;
  border-color: var(--map-line);
  background: var(--map-card);
  color: var(--map-primary);
  font:
    24px / 42px system-ui,
    sans-serif;
}

[data-delta-map] .leaflet-bar a.leaflet-disabled span {
  opacity: 0.4;
}

.map-target {
  display: grid;
  place-items: center;
  place-content: center;
  width: 100%;
  height: 100%;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  cursor: inherit;
}

button.map-target:active {
  opacity: 0.7;
}

.map-disc {
  box-sizing: border-box;
  display: grid;
  place-items: center;
  min-width: 34px;
  height: 34px;
  border: 2px solid var(--map-card);
  border-radius: 17px;
  background: var(--map-primary);
  box-shadow: 0 1px 3px rgb(0 0 0 / 30%);
  color: var(--map-onPrimary);
  font:
    bold 14px / 1 Ubuntu-Bold,
    system-ui,
    sans-serif;
  font-synthesis: none;
}

.map-cluster {
  padding: 0 6px;
  box-shadow: 0 0 0 4px rgb(0 180 216 / 30%);
}

.map-selected .map-disc {
  transform: scale(1.25);
  box-shadow:
    0 0 0 2px var(--map-primary),
    0 2px 6px rgb(0 0 0 / 40%);
}

/* A drop whose tip is on the point. */
.map-plain {
  border-radius: 50% 50% 0;
  transform: translateY(-22px) rotate(45deg);
}

.map-plain::after {
  content: '';
  width: 10px;
  height: 10px;
  border-radius: 50%;
  background: currentcolor;
}

.map-position {
  box-sizing: border-box;
  width: 20px;
  height: 20px;
  border: 3px solid #fff;
  border-radius: 50%;
  background: var(--map-blue);
  box-shadow: 0 0 0 7px rgb(59 130 246 / 25%);
}

.map-accuracy {
  stroke: none;
  fill: var(--map-blue);
  fill-opacity: 0.12;
}

.map-route {
  stroke: var(--map-primary);
  stroke-dasharray: 5 7;
}

.map-river-name {
  position: absolute;
  color: var(--map-label);
  font-size: 12px;
  font-style: italic;
  white-space: nowrap;
  text-shadow:
    0 0 2px var(--map-land),
    0 0 2px var(--map-land),
    0 0 3px var(--map-land);
}
