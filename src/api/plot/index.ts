export { samplePlot } from './samplePlot';
export type { PlotResult, SampledPlot } from './samplePlot';
export type { AxisRange, PlotPoint } from './types';
export {
  DEFAULT_SAMPLE_COUNT,
  MAX_SAMPLE_COUNT,
  MIN_SAMPLE_COUNT,
  parsePlotExpression,
  validatePlot,
} from './validatePlot';
