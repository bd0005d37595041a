/* The navigator takes a covered screen out of the layout, and a panel over its map then loses its height. */
[aria-hidden="true"]:has(.map) {
  display: flex !important;
}

.map,
.map > .maplibregl-map {
  position: absolute;
  inset: 0;
  user-select: none;
  -webkit-touch-callout: none;
}

.map {
  --focusRing: var(--night);
}

.map > div {
  height: 100%;
  isolation: isolate;
}

.map canvas:focus-visible {
  outline: 3px solid var(--action);
  outline-offset: -3px;
}

.map-credit {
  position: absolute;
  margin: 6px 8px;
  padding: 1px 6px;
  border-radius: 8px;
  background: color-mix(in srgb, var(--surface) 85%, transparent);
  color: var(--softInk);
  font: 10px / 14px var(--regularFont);
  text-decoration: none;
}

.map-scale {
  position: absolute;
  margin: 0 10px 27px;
  pointer-events: none;
}

.map-scale .maplibregl-ctrl-scale {
  border-width: 0 1.5px 1.5px;
  border-color: var(--softInk);
  /* A marker may lie under it. */
  background: none;
  text-shadow:
    0 0 2px var(--surface),
    0 0 4px var(--surface);
  color: var(--softInk);
  font: 10px / 14px var(--regularFont);
  pointer-events: none;
}

.map-awaited {
  position: absolute;
  inset-inline: 16px;
  display: grid;
  align-content: center;
}

.map-apology {
  position: absolute;
  inset-inline: 48px;
  display: grid;
  place-items: center;
  color: var(--softInk);
  font: 15px / 22px var(--regularFont);
  text-align: center;
}

.marker {
  position: relative;
  display: grid;
  place-items: center;
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
}

button.marker {
  cursor: pointer;
}

button.marker:active {
  opacity: 0.9;
}

.marker:focus-visible {
  outline: 3px solid var(--focusRing);
}

.marker-disc,
.marker-cluster,
.marker-badge {
  display: grid;
  place-content: center;
  box-sizing: border-box;
  border: var(--ringSize) solid;
  border-radius: 50%;
  background: var(--surface);
  font-family: var(--heavyFont);
  line-height: 1;
}

.marker-disc {
  width: var(--discSize);
  height: var(--discSize);
  padding: calc((var(--discSize) - var(--glyphSize)) / 2 - var(--ringSize));
  box-shadow: 0 1.5px 3px rgb(0 0 0 / 22%);
}

.marker-cluster {
  box-shadow: 0 0 0 var(--haloSize) var(--halo);
  color: var(--action);
}

.marker-badge {
  position: absolute;
  width: calc(var(--badgeSize) + var(--ringSize));
  aspect-ratio: 1;
  translate: var(--badgeOffsetSize) var(--badgeOffsetSize);
  background: var(--night);
  color: var(--surface);
  font-size: 11px;
}

.marker-stop {
  width: calc(var(--stopBadgeSize) + var(--ringSize));
  translate: var(--badgeOffsetSize) calc(-1 * var(--badgeOffsetSize));
}

.marker-bead {
  translate: none;
}

.marker-seen {
  translate: calc(-1 * var(--badgeOffsetSize)) calc(-1 * var(--badgeOffsetSize));
}

.marker-pin {
  border-radius: 24px;
  filter: drop-shadow(0 3px 3px rgb(0 0 0 / 25%));
}

button.marker-pin {
  cursor: grab;
}

.marker-user {
  width: 16px;
  height: 16px;
  border: 3px solid var(--surface);
  border-radius: 50%;
  background: var(--location);
  box-shadow:
    0 1.5px 3px rgb(0 0 0 / 22%),
    0 0 0 12px var(--locationTint);
}
