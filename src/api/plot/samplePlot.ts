import { createGrid } from './grid';
import { traceCurve } from './traceCurve';
import type { AxisRange, PlotDefinition, PlotPoint } from './types';
import {
  listGridErrors,
  parsePlotExpression,
  type PlotError,
  type PlotOptions,
} from './validatePlot';
import { findYRange } from './yRange';

export interface SampledPlot {
  status: 'ok';
  /** Unbroken lines of finite points, ascending in x. Beside a pole, they leave `yRange`. */
  segments: PlotPoint[][];
  /** `min` is less than `max`. Null if no point in the x-range is real. */
  yRange: AxisRange | null;
}

export type PlotResult = SampledPlot | PlotError;

/** Samples `plot`, adding points beside each break; or returns the error of its first invalid field. */
export function samplePlot(plot: PlotDefinition, options?: PlotOptions): PlotResult {
  const parsed = parsePlotExpression(plot.expression, options);
  if (parsed.status === 'invalid') return { ...parsed, field: 'expression' };
  const [gridError] = listGridErrors(plot);
  if (gridError) return gridError;

  const grid = createGrid(plot.xMin, plot.xMax, plot.samples);
  const segments = traceCurve(parsed.expression, grid);
  return {
    status: 'ok',
    segments: segments.map(segment => segment.points),
    yRange: findYRange(segments, grid),
  };
}
