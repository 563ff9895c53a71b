@import '../base.css';

main {
  position: fixed;
  inset: 0;
  touch-action: none;
}
svg {
  display: block;
  width: 100%;
  height: 100%;
}

path {
  fill: none;
}
.grid,
.axes {
  shape-rendering: crispEdges;
}
.grid {
  stroke: var(--grid);
}
.axes {
  stroke: var(--axis);
}
.curve {
  stroke: var(--curve);
  stroke-width: 2.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}

text {
  fill: var(--label);
  dominant-baseline: central;
}
.x-label {
  text-anchor: middle;
}
.y-label {
  text-anchor: end;
}

.guide {
  stroke: var(--curve);
  stroke-dasharray: 2 4;
}
.marker {
  fill: var(--curve);
  stroke: var(--surface);
  stroke-width: 2;
}
.tooltip {
  position: absolute;
  top: 0;
  left: 0;
  box-sizing: border-box;
  max-width: calc(100% - 8px);
  padding: 6px 10px;
  border-radius: 8px;
  background: var(--tooltip);
  color: var(--surface);
  overflow-wrap: break-word;
}
main:not(.has-marker) :is(.guide, .marker, .tooltip) {
  display: none;
}

/* A touch stops reporting when its target is removed, as a tick label is during a gesture. */
main > * {
  pointer-events: none;
}
