import type { Grid } from './grid';
import type { Segment } from './traceCurve';
import type { AxisRange, PlotPoint } from './types';

// A spike extends from its pole by the smaller of these fractions of the x-range and of its segment.
const SPIKE_FRACTION_OF_RANGE = 0.035;
const SPIKE_FRACTION_OF_SEGMENT = 0.08;
/** How much of a spike stays visible, as a fraction of the height of the rest of the curve. */
const SPIKE_VISIBLE_HEIGHT = 0.5;
/** A smaller spread, relative to the values, is rounding noise on a constant. */
const MIN_RELATIVE_SPREAD = 1e-13;
/** Keeps `max - min` finite, with room for the chart's margins. */
const MAX_MAGNITUDE = Number.MAX_VALUE / 8;

function clampMagnitude(value: number): number {
  return Math.min(Math.max(value, -MAX_MAGNITUDE), MAX_MAGNITUDE);
}

/** Gives a constant some height, in proportion to its value. */
function ensureHeight(range: AxisRange): AxisRange {
  const min = clampMagnitude(range.min);
  const max = clampMagnitude(range.max);
  if (max - min > MIN_RELATIVE_SPREAD * Math.abs(max)) return { min, max };
  const margin = Math.abs(max) / 2 || 1;
  return { min: min - margin, max: max + margin };
}

/** Widens `range` to cover points[start..end). */
function extendRange(
  range: AxisRange,
  points: readonly PlotPoint[],
  start: number,
  end: number,
): AxisRange {
  let { min, max } = range;
  for (let index = start; index < end; index++) {
    const { y } = points[index];
    if (y < min) min = y;
    if (y > max) max = y;
  }
  return { min, max };
}

/** The indices [start, end) of the points between the spikes of a segment; never empty. */
function findInterior(
  { points, startsAtPole, endsAtPole }: Segment,
  { xMin, xMax }: Grid,
): { start: number; end: number } {
  let start = 0;
  let end = points.length;
  const firstX = points[start].x;
  const lastX = points[end - 1].x;
  const spikeWidth = Math.min(
    SPIKE_FRACTION_OF_RANGE * (xMax - xMin),
    SPIKE_FRACTION_OF_SEGMENT * (lastX - firstX),
  );
  while (startsAtPole && start < end - 1 && points[start].x - firstX < spikeWidth) start++;
  while (endsAtPole && start < end - 1 && lastX - points[end - 1].x < spikeWidth) end--;
  return { start, end };
}

/** The range of y that shows the curve without its spikes; null if the curve has no point. */
export function findYRange(segments: readonly Segment[], grid: Grid): AxisRange | null {
  if (segments.length === 0) return null;
  let interior: AxisRange = { min: Infinity, max: -Infinity };
  let spikes = interior;
  for (const segment of segments) {
    const { points } = segment;
    const { start, end } = findInterior(segment, grid);
    interior = extendRange(interior, points, start, end);
    spikes = extendRange(extendRange(spikes, points, 0, start), points, end, points.length);
  }
  const margin = SPIKE_VISIBLE_HEIGHT * (interior.max - interior.min);
  return ensureHeight({
    min: Math.min(interior.min, Math.max(spikes.min, interior.min - margin)),
    max: Math.max(interior.max, Math.min(spikes.max, interior.max + margin)),
  });
}
