import type { PlotPoint } from '../../api/plot';
import { sampleCurve } from './chartState';
import type { Curve } from './plotForm';
import { clampValue, getSpan } from '../../components/math/viewport';

/** A straight line, in points from the top left corner of the thumbnail. */
export interface Stroke {
  center: PlotPoint;
  length: number;
  /** In radians, clockwise from the x-axis. */
  angle: number;
}

export const THUMBNAIL_WIDTH = 76;
export const THUMBNAIL_HEIGHT = 52;
/** Each stroke is a native view. */
export const MAX_STROKE_COUNT = 64;

const PADDING = 8;
const SAMPLE_COUNT = 120;
/** The allowed distance in points between the strokes and the curve, in order of preference. */
const TOLERANCES = [0.2, 0.6];

/** Ramer–Douglas–Peucker: keeps the points that the shape of the polyline depends on. */
function simplifyPolyline(points: PlotPoint[], tolerance: number): PlotPoint[] {
  if (points.length <= 2) return points;
  const first = points[0];
  const last = points[points.length - 1];
  const deltaX = last.x - first.x;
  const deltaY = last.y - first.y;
  // Each value is the distance of a point from the chord, times the length of the chord.
  const areas = points.map(({ x, y }) => Math.abs(deltaX * (y - first.y) - deltaY * (x - first.x)));
  const maxArea = Math.max(...areas);
  if (maxArea <= tolerance * Math.hypot(deltaX, deltaY)) return [first, last];
  const splitIndex = areas.indexOf(maxArea);
  return [
    ...simplifyPolyline(points.slice(0, splitIndex + 1), tolerance),
    ...simplifyPolyline(points.slice(splitIndex), tolerance).slice(1),
  ];
}

function connectPoints(points: PlotPoint[]): Stroke[] {
  return points.slice(1).map((end, index) => {
    const start = points[index];
    return {
      center: { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 },
      length: Math.hypot(end.x - start.x, end.y - start.y),
      angle: Math.atan2(end.y - start.y, end.x - start.x),
    };
  });
}

/** Approximates `curve` with at most MAX_STROKE_COUNT strokes; none if it has nothing to draw. */
export function listThumbnailStrokes(curve: Curve): Stroke[] {
  const sampled = sampleCurve({ ...curve, samples: SAMPLE_COUNT });
  if (sampled.status !== 'ok' || !sampled.yRange) return [];
  const { segments, yRange } = sampled;

  function projectPoint({ x, y }: PlotPoint): PlotPoint {
    const xFraction = (x - curve.xMin) / (curve.xMax - curve.xMin);
    const yFraction = clampValue((yRange.max - y) / getSpan(yRange), -1, 2);
    return {
      x: PADDING + xFraction * (THUMBNAIL_WIDTH - 2 * PADDING),
      y: PADDING + yFraction * (THUMBNAIL_HEIGHT - 2 * PADDING),
    };
  }

  const polylines = segments.map(segment => segment.map(projectPoint));
  let strokes: Stroke[] = [];
  for (const tolerance of TOLERANCES) {
    strokes = polylines.flatMap(points => connectPoints(simplifyPolyline(points, tolerance)));
    if (strokes.length <= MAX_STROKE_COUNT) return strokes;
  }
  // The strokes are now closer together than their width, so a subset of them looks the same.
  const stride = Math.ceil(strokes.length / MAX_STROKE_COUNT);
  return strokes.filter((_, index) => index % stride === 0);
}
