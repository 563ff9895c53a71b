export interface PlotPoint {
  x: number;
  y: number;
}

export interface AxisRange {
  min: number;
  max: number;
}

export interface PlotDefinition {
  /** An expression in x, as typed. */
  expression: string;
  xMin: number;
  xMax: number;
  samples: number;
}
