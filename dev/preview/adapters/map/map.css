.map {
  position: absolute;
  inset: 0;
  overflow: clip;
  font-family: "Segoe UI";
  user-select: none;
}

.map .maplibregl-interactive {
  cursor: grab;
  touch-action: none;
}

.map small {
  position: absolute;
  left: 18px;
  font-size: 9px;
  color: #4b5563;
}

.map-marker {
  position: absolute;
  display: grid;
  place-items: center;
  width: max-content;
  min-width: 44px;
  min-height: 44px;
  translate: -50% -50%;
  font-weight: 700;
}

.map-marker > * {
  grid-area: 1 / 1;
}

div.map-marker {
  pointer-events: none;
}
