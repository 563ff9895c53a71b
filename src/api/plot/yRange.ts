import { EDGE_OFFSETS } from './continuity';
import type { Grid } from './grid';
import type { Segment } from './traceCurve';
import type { AxisRange, PlotPoint } from './types';

/** The fraction of the samples, on each side of a pole, that may belong to a spike. */
const SPIKE_WIDTH = 0.025;
/** The fraction of the values, at each extreme, that the typical range leaves out. */
const TAIL_FRACTION = 0.1;
const QUANTILE_SAMPLE_COUNT = 50;
/** A smaller spread, relative to the values, is rounding noise on a constant. */
const MIN_RELATIVE_SPREAD = 1e-13;
/** Keeps `max - min` finite, with room for the chart's margins. */
const MAX_MAGNITUDE = Number.MAX_VALUE / 8;

/** Widens `range` to cover points[start..end). */
function coverPoints(
  range: AxisRange,
  points: readonly PlotPoint[],
  start = 0,
  end = points.length,
): AxisRange {
  let { min, max } = range;
  for (let index = start; index < end; index++) {
    const { y } = points[index];
    if (y < min) min = y;
    if (y > max) max = y;
  }
  return { min, max };
}

/** The range between two quantiles of y, widened on each side by its own spread. */
function findOutlierFences(segments: readonly Segment[], grid: Grid): AxisRange {
  const points = ([] as PlotPoint[]).concat(...segments.map(segment => segment.points));
  const stride = Math.ceil(points.length / QUANTILE_SAMPLE_COUNT);
  const values: number[] = [];
  for (let index = 0; index < points.length; index += stride) {
    // Only grid samples count; the points added beside breaks would bias the quantiles.
    while (index < points.length - 1 && !isOnGrid(points[index].x, grid)) index++;
    values.push(points[index].y);
  }
  const sortedValues = new Float64Array(values).sort();
  const tailCount = Math.floor(TAIL_FRACTION * values.length);
  const low = sortedValues[tailCount];
  const high = sortedValues[values.length - 1 - tailCount];
  return { min: low - (high - low), max: high + (high - low) };
}

function isOnGrid(x: number, { xMin, step }: Grid): boolean {
  return x === xMin + Math.round((x - xMin) / step) * step;
}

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

/** The range of y that shows the curve without its spikes; null if the curve has no point. */
export function findYRange(segments: readonly Segment[], grid: Grid): AxisRange | null {
  if (segments.length === 0) return null;
  const spikePointCount = Math.ceil(SPIKE_WIDTH * grid.count) + EDGE_OFFSETS.length;
  let interior: AxisRange = { min: Infinity, max: -Infinity };
  let spikes = interior;
  for (const { points, startsAtPole, endsAtPole } of segments) {
    const start = startsAtPole ? Math.min(spikePointCount, points.length) : 0;
    const end = endsAtPole ? Math.max(points.length - spikePointCount, start) : points.length;
    interior = coverPoints(interior, points, start, end);
    spikes = coverPoints(coverPoints(spikes, points, 0, start), points, end);
  }
  if (spikes.min >= interior.min && spikes.max <= interior.max) return ensureHeight(interior);
  const fences = findOutlierFences(segments, grid);
  return ensureHeight({
    min: Math.min(interior.min, Math.max(spikes.min, fences.min)),
    max: Math.max(interior.max, Math.min(spikes.max, fences.max)),
  });
}
