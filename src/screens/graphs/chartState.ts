import { evaluateExpression, type Expression } from '../../api/expression';
import {
  parsePlotExpression,
  samplePlot,
  type AxisRange,
  type PlotPoint,
  type PlotResult,
  type SampledPlot,
} from '../../api/plot';
import type { Viewport } from '../../components/math/pageMessages';
import { DEFAULT_X_RANGE, type Curve } from './plotForm';
import {
  clampValue,
  containsValue,
  getCenter,
  getScaleLimits,
  getSpan,
  panViewport,
  scaleViewport,
} from '../../components/math/viewport';

/** `segments` and `yRange` are sampled over `viewport.x`. */
export interface ChartState extends Pick<SampledPlot, 'segments' | 'yRange'> {
  /** Undefined for an empty grid, as is `expression`. */
  curve?: Curve;
  expression?: Expression;
  initialViewport: Viewport;
  viewport: Viewport;
  tracedX?: number;
}

type ZoomDirection = 'in' | 'out';

const ZOOM_SCALES = { in: 0.5, out: 2 };
/** A zoom that changes the spans by a smaller fraction has reached its limit. */
const MIN_ZOOM_CHANGE = 0.01;
/** The space above and below the curve, as a fraction of its height. */
const Y_MARGIN = 0.08;
/** A tap selects one of at least this many round values of x. */
const MIN_TRACE_POSITION_COUNT = 80;
/** As a fraction of the visible x-range. */
const TRACE_STEP = 0.05;

const EMPTY_VIEWPORT: Viewport = { x: DEFAULT_X_RANGE, y: { min: -10, max: 10 } };
const EMPTY_STATE: ChartState = {
  segments: [],
  yRange: null,
  initialViewport: EMPTY_VIEWPORT,
  viewport: EMPTY_VIEWPORT,
};

export function sampleCurve(curve: Curve): PlotResult {
  return samplePlot(curve, { decimalSeparator: curve.decimalSeparator });
}

function addMargins(range: AxisRange): AxisRange {
  const margin = Y_MARGIN * getSpan(range);
  return { min: range.min - margin, max: range.max + margin };
}

/** Fits the viewport to `curve`. Without a valid curve, the chart is an empty grid. */
export function createChartState(curve: Curve | undefined): ChartState {
  if (!curve) return EMPTY_STATE;
  const parsed = parsePlotExpression(curve.expression, {
    decimalSeparator: curve.decimalSeparator,
  });
  const sampled = sampleCurve(curve);
  if (parsed.status !== 'ok' || sampled.status !== 'ok') return { ...EMPTY_STATE, curve };

  const { segments, yRange } = sampled;
  const viewport = {
    x: { min: curve.xMin, max: curve.xMax },
    y: yRange ? addMargins(yRange) : EMPTY_VIEWPORT.y,
  };
  return {
    curve,
    expression: parsed.expression,
    segments,
    yRange,
    initialViewport: viewport,
    viewport,
  };
}

/** Resamples the curve over `viewport`. An x-range that cannot be sampled changes nothing. */
export function changeViewport(state: ChartState, viewport: Viewport): ChartState {
  const sampled =
    state.curve && sampleCurve({ ...state.curve, xMin: viewport.x.min, xMax: viewport.x.max });
  if (sampled?.status !== 'ok') return state;
  return { ...state, viewport, segments: sampled.segments, yRange: sampled.yRange };
}

export function panChart(state: ChartState, xFraction: number, yFraction: number): ChartState {
  return changeViewport(state, panViewport(state.viewport, xFraction, yFraction));
}

/** The traced point. Its `y` is not finite where the curve has no value. */
export function getTracedPoint({ expression, tracedX }: ChartState): PlotPoint | undefined {
  if (!expression || tracedX === undefined) return undefined;
  return { x: tracedX, y: evaluateExpression(expression, { x: tracedX }) };
}

/** The traced point, or else the curve's point nearest the center, so that it stays in view. */
function findZoomAnchor(state: ChartState): PlotPoint {
  const { x: xRange, y: yRange } = state.viewport;
  const isVisible = ({ x, y }: PlotPoint): boolean =>
    containsValue(xRange, x) && containsValue(yRange, y);
  const tracedPoint = getTracedPoint(state);
  if (tracedPoint && isVisible(tracedPoint)) return tracedPoint;

  const center = getViewportCenter(state.viewport);
  const getDistance = ({ x, y }: PlotPoint): number =>
    Math.hypot((x - center.x) / getSpan(xRange), (y - center.y) / getSpan(yRange));
  const points = state.segments.flat().filter(isVisible);
  return points.reduce(
    (nearest, point) => (getDistance(point) < getDistance(nearest) ? point : nearest),
    points[0] ?? center,
  );
}

function getViewportCenter({ x, y }: Viewport): PlotPoint {
  return { x: getCenter(x), y: getCenter(y) };
}

export function zoomChart(state: ChartState, direction: ZoomDirection): ChartState {
  const { viewport, initialViewport } = state;
  const anchor = direction === 'in' ? findZoomAnchor(state) : getViewportCenter(viewport);
  return changeViewport(
    state,
    scaleViewport(viewport, initialViewport, ZOOM_SCALES[direction], anchor),
  );
}

export function canZoomChart(state: ChartState, direction: ZoomDirection): boolean {
  const { min, max } = getScaleLimits(state.viewport, state.initialViewport);
  return (direction === 'in' ? 1 - min : max - 1) > MIN_ZOOM_CHANGE;
}

export function canResetChart({ viewport, initialViewport, tracedX }: ChartState): boolean {
  return viewport !== initialViewport || tracedX !== undefined;
}

/** Traces the round value nearest `x`. An `x` outside the viewport ends the trace. */
export function tracePoint(state: ChartState, x: number): ChartState {
  const range = state.viewport.x;
  if (!containsValue(range, x)) return { ...state, tracedX: undefined };
  const exponent = Math.floor(Math.log10(getSpan(range) / MIN_TRACE_POSITION_COUNT));
  const roundedX = Number(`${Math.round(x / 10 ** exponent)}e${exponent}`);
  return { ...state, tracedX: clampValue(roundedX, range.min, range.max) };
}

/** Moves the trace by `stepCount` steps, or starts it at the center if it is not in view. */
export function stepTrace(state: ChartState, stepCount: number): ChartState {
  const { tracedX, viewport } = state;
  if (tracedX === undefined || !containsValue(viewport.x, tracedX))
    return tracePoint(state, getCenter(viewport.x));
  const x = tracedX + stepCount * TRACE_STEP * getSpan(viewport.x);
  return tracePoint(state, clampValue(x, viewport.x.min, viewport.x.max));
}
