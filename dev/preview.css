/* react-native-web ignores `thumbColor` while a switch is on; phones keep it. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: white !important;
}

/*
 * Chromium's software compositor cuts mirrored holes into a WebGL canvas beneath opaque layers.
 * A filter gives the canvas a render surface of its own.
 */
.maplibregl-canvas {
  filter: brightness(1.001);
}
