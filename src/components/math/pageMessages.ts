// The JSON messages between the app and the bundled pages in webview/.
import type { DecimalSeparator } from '../../api/expression';
import type { AxisRange, PlotPoint } from '../../api/plot';

/** The events that every page posts. */
export type LifecycleEvent = { type: 'ready' } | { type: 'failed' };

export interface MathBlock {
  /** With a heading, the block is a numbered step; without one, its lines are centred. */
  heading?: { text: string; latex?: string };
  latexLines: string[];
}

export interface MathPageData {
  blocks: MathBlock[];
  /** Font sizes in points, with the font scale applied. */
  mathFontSize: number;
  headingFontSize: number;
  colors: Record<'text' | 'heading' | 'divider' | 'badge' | 'badgeText', string>;
}

export interface MathPageEvent {
  type: 'resized';
  height: number;
}

/** The visible part of the plane. */
export interface Viewport {
  x: AxisRange;
  y: AxisRange;
}

export interface ChartMarker {
  x: number;
  /** Null if the curve has no value at `x`. */
  y: number | null;
  label: string;
}

export interface ChartPageData {
  segments: PlotPoint[][];
  /** The reference for the zoom limits. */
  initialViewport: Viewport;
  viewport: Viewport;
  /** The `reportId` of the last `viewport-changed` event that this data reflects; initially 0. */
  acknowledgedReportId: number;
  marker?: ChartMarker;
  decimalSeparator: DecimalSeparator;
  /** In points, with the font scale applied. */
  fontSize: number;
  colors: Record<'curve' | 'grid' | 'axis' | 'label' | 'surface' | 'tooltip', string>;
}

export type ChartPageEvent =
  | { type: 'viewport-changed'; viewport: Viewport; reportId: number }
  | { type: 'tapped'; x: number };
