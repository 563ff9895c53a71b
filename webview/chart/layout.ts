import type { AxisRange } from '../../src/api/plot';
import type { ChartPageData } from '../../src/components/math/pageMessages';
import { clampValue, getSpan } from '../../src/components/math/viewport';
import { listTicks, type Tick } from './ticks';

interface LayoutOptions extends Pick<ChartPageData, 'viewport' | 'fontSize' | 'decimalSeparator'> {
  width: number;
  height: number;
  /** A lower bound for `area.left`. */
  minLeft: number;
  /** Returns the width of `text` at a font size of 1. */
  measureText: (text: string) => number;
}

export interface AxisLabel {
  text: string;
  /** In pixels along the axis, as is `length`. */
  center: number;
  length: number;
}

interface AxisLayout {
  tickValues: number[];
  labels: AxisLabel[];
}

export interface ChartLayout {
  /** The pixel coordinates of the viewport's edges. */
  area: { left: number; right: number; top: number; bottom: number };
  /** Less than the requested size if the labels would otherwise leave no room for the curve. */
  fontSize: number;
  x: AxisLayout;
  y: AxisLayout;
}

interface Axis {
  range: AxisRange;
  /** The pixel coordinates of `range.min` and `range.max`. */
  start: number;
  end: number;
  pageLength: number;
  measureLabel: (text: string) => number;
}

export const LABEL_MARGIN = 8;
export const PAGE_MARGIN = 4;
const AREA_MARGIN = 16;
const LINE_HEIGHT = 1.25;
const MIN_TICK_SPACING = 44;
/** With this many intervals or more, every range has at least two ticks. */
const MIN_INTERVAL_COUNT = 5;
/** As a fraction of the page's width. */
const MIN_AREA_WIDTH = 0.5;
const MIN_FONT_SIZE = 7;

function getMaxIntervalCount(axisLength: number): number {
  return Math.max(MIN_INTERVAL_COUNT, Math.floor(axisLength / MIN_TICK_SPACING));
}

function getPosition({ range, start, end }: Axis, value: number): number {
  return start + ((value - range.min) / getSpan(range)) * (end - start);
}

/** Keeps each label on the page, and omits one that would touch the previous label. */
function placeLabels(axis: Axis, ticks: readonly Tick[]): AxisLabel[] {
  const labels: AxisLabel[] = [];
  for (const { value, label: text } of ticks) {
    const length = axis.measureLabel(text);
    const inset = PAGE_MARGIN + length / 2;
    const center = clampValue(getPosition(axis, value), inset, axis.pageLength - inset);
    const previous = labels[labels.length - 1];
    const gap = previous
      ? Math.abs(center - previous.center) - (length + previous.length) / 2
      : Infinity;
    if (gap >= LABEL_MARGIN) labels.push({ text, center, length });
  }
  return labels;
}

/** Depends on the step, not on the positions of the ticks, so that a pan does not change the step. */
function hasRoomForLabels(axis: Axis, ticks: readonly Tick[]): boolean {
  const [first, second] = ticks.map(tick => getPosition(axis, tick.value));
  const spacing = Math.abs(second - first);
  return ticks.every(tick => axis.measureLabel(tick.label) + LABEL_MARGIN <= spacing);
}

/** Widens the step until every tick has room for its label, but keeps at least two labels. */
function layOutAxis(axis: Axis, { decimalSeparator }: LayoutOptions): AxisLayout {
  let intervalCount = getMaxIntervalCount(Math.abs(axis.end - axis.start));
  let ticks = listTicks(axis.range, intervalCount, decimalSeparator);
  while (intervalCount > 2 && !hasRoomForLabels(axis, ticks)) {
    intervalCount -= 1;
    const widerTicks = listTicks(axis.range, intervalCount, decimalSeparator);
    if (placeLabels(axis, widerTicks).length >= 2) ticks = widerTicks;
  }
  return { tickValues: ticks.map(tick => tick.value), labels: placeLabels(axis, ticks) };
}

function computeLayout(options: LayoutOptions): ChartLayout {
  const { viewport, width, height, fontSize, minLeft, measureText } = options;
  const lineHeight = LINE_HEIGHT * fontSize;
  const measureWidth = (text: string): number => measureText(text) * fontSize;

  const top = AREA_MARGIN;
  const bottom = height - lineHeight - 2 * LABEL_MARGIN;
  const y = layOutAxis(
    {
      range: viewport.y,
      start: bottom,
      end: top,
      // The labels of y end where the row of the labels of x begins.
      pageLength: bottom + LABEL_MARGIN + PAGE_MARGIN,
      measureLabel: () => lineHeight,
    },
    options,
  );

  const yLabelWidth = Math.max(...y.labels.map(label => measureWidth(label.text)));
  const left = Math.max(minLeft, Math.ceil(yLabelWidth) + 2 * LABEL_MARGIN);
  const right = width - AREA_MARGIN;
  const x = layOutAxis(
    { range: viewport.x, start: left, end: right, pageLength: width, measureLabel: measureWidth },
    options,
  );
  return { area: { left, right, top, bottom }, fontSize, x, y };
}

/** Uses the largest font size, up to the requested one, that leaves each axis two labels. */
export function layOutChart(options: LayoutOptions): ChartLayout {
  const layout = computeLayout(options);
  const { area, fontSize, x, y } = layout;
  const isReadable =
    Math.min(x.labels.length, y.labels.length) >= 2 &&
    area.right - area.left >= MIN_AREA_WIDTH * options.width;
  if (isReadable || fontSize <= MIN_FONT_SIZE) return layout;
  return layOutChart({ ...options, fontSize: fontSize - 1 });
}
