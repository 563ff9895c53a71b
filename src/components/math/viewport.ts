// The chart page bundles this file too, so it imports only types.
import type { AxisRange, PlotPoint } from '../../api/plot';
import type { Viewport } from './pageMessages';

/** The largest ratio between the span of a viewport and that of the initial one, in either order. */
const MAX_ZOOM_RATIO = 1e6;
/** A smaller span, relative to the values in it, shows the rounding of doubles as steps. */
const MIN_RELATIVE_SPAN = 1e-11;
// These keep the arithmetic on a span clear of underflow and overflow.
const MIN_SPAN = 1e-305;
const MAX_SPAN = 1e305;

export function clampValue(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}

export function getSpan({ min, max }: AxisRange): number {
  return max - min;
}

export function getCenter(range: AxisRange): number {
  return range.min + getSpan(range) / 2;
}

export function containsValue({ min, max }: AxisRange, value: number): boolean {
  return value >= min && value <= max;
}

/** The factors by which both spans of `viewport` may be multiplied. The range includes 1. */
export function getScaleLimits(viewport: Viewport, initialViewport: Viewport): AxisRange {
  let minScale = 0;
  let maxScale = Infinity;
  for (const axis of ['x', 'y'] as const) {
    const range = viewport[axis];
    const initialSpan = getSpan(initialViewport[axis]);
    const magnitude = Math.max(Math.abs(range.min), Math.abs(range.max));
    const minSpan = Math.max(initialSpan / MAX_ZOOM_RATIO, MIN_RELATIVE_SPAN * magnitude, MIN_SPAN);
    const maxSpan = Math.min(initialSpan * MAX_ZOOM_RATIO, MAX_SPAN);
    minScale = Math.max(minScale, minSpan / getSpan(range));
    maxScale = Math.min(maxScale, maxSpan / getSpan(range));
  }
  return { min: Math.min(minScale, 1), max: Math.max(maxScale, 1) };
}

/** Maps both ends of `range`; returns `range` itself if the result would overflow. */
function mapRange(range: AxisRange, mapValue: (value: number) => number): AxisRange {
  const mapped = { min: mapValue(range.min), max: mapValue(range.max) };
  return Number.isFinite(getSpan(mapped)) ? mapped : range;
}

/** Multiplies both spans by `scale`, within the limits. `anchor` keeps its position on screen. */
export function scaleViewport(
  viewport: Viewport,
  initialViewport: Viewport,
  scale: number,
  anchor: PlotPoint,
): Viewport {
  const limits = getScaleLimits(viewport, initialViewport);
  const limitedScale = clampValue(scale, limits.min, limits.max);
  return {
    x: mapRange(viewport.x, x => anchor.x + (x - anchor.x) * limitedScale),
    y: mapRange(viewport.y, y => anchor.y + (y - anchor.y) * limitedScale),
  };
}

/** Moves `viewport` towards larger values by the given fractions of its spans. */
export function panViewport(viewport: Viewport, xFraction: number, yFraction: number): Viewport {
  return {
    x: mapRange(viewport.x, x => x + xFraction * getSpan(viewport.x)),
    y: mapRange(viewport.y, y => y + yFraction * getSpan(viewport.y)),
  };
}
