import { printSpeech } from '../../api/expression';
import { formatFullNumber, formatNumber, type NumberFormat } from '../../api/numbers';
import type { AxisRange, PlotPoint } from '../../api/plot';
import type { Plot } from '../../api/storage';
import { describeParseError } from '../../components/inputs/describeParseError';
import type { ChartMarker } from '../../components/math/pageMessages';
import type { ChartState } from './chartState';
import { getDefaultTitle, type PlotFormErrors } from './plotForm';
import { containsValue } from '../../components/math/viewport';

export const NO_REAL_POINT_MESSAGE = 'y has no real value in this range of x';

function formatCoordinate(value: number, format: NumberFormat): string {
  return formatNumber(value, format).replace(/^-/, '−');
}

/** Adds significant figures until the ends of the range differ. */
function formatRange(range: AxisRange, format: NumberFormat): string {
  const [minText, maxText] = [range.min, range.max].map(value => formatCoordinate(value, format));
  return minText === maxText && range.min !== range.max
    ? formatRange(range, { ...format, sigFigs: format.sigFigs + 1 })
    : `${minText} to ${maxText}`;
}

/** The caption of a list row. It omits an expression that is also the title. */
export function describePlot(
  { title, expression, xMin, xMax }: Plot,
  format: NumberFormat,
): string {
  const range = formatRange({ min: xMin, max: xMax }, format);
  const shortExpression = getDefaultTitle(expression);
  return title === shortExpression ? `x from ${range}` : `${shortExpression} · ${range}`;
}

export function createMarker({ x, y }: PlotPoint, format: NumberFormat): ChartMarker {
  const xText = formatCoordinate(x, format);
  if (!Number.isFinite(y)) return { x, y: null, label: `No real value at x = ${xText}` };
  const delimiter = format.decimalSeparator === ',' ? ';' : ',';
  return { x, y, label: `(${xText}${delimiter} ${formatCoordinate(y, format)})` };
}

export function describeMarker({ x, y, label }: ChartMarker, format: NumberFormat): string {
  if (y === null) return label;
  return `At x = ${formatCoordinate(x, format)}, y = ${formatCoordinate(y, format)}`;
}

/** Says in sentences what the curve does over the visible x-range. */
export function describeValues(
  { segments, yRange, viewport }: ChartState,
  format: NumberFormat,
): string {
  const prefix = `For x from ${formatRange(viewport.x, format)}`;
  if (!yRange) return `${prefix}, y has no real value.`;

  const points = segments.flat();
  const isConstant = points.every(point => point.y === points[0].y);
  const hasSpikes = points.some(point => !containsValue(yRange, point.y));
  const values = isConstant
    ? `is ${formatCoordinate(points[0].y, format)}`
    : `${hasSpikes ? 'mostly runs' : 'runs'} from about ${formatRange(yRange, format)}`;
  const breaks = segments.length > 1 ? ` The line has ${segments.length} separate parts.` : '';
  return `${prefix}, y ${values}.${breaks}`;
}

/** The spoken summary of the chart. */
export function describeChart(state: ChartState, format: NumberFormat): string {
  if (!state.expression) return 'Empty graph';
  const speech = printSpeech(state.expression, {
    formatNumber: value => formatFullNumber(value, format.decimalSeparator),
  });
  return `Graph of y equals ${speech}. ${describeValues(state, format)}`;
}

/** Says why the form has no curve. It spells out a parse error that the field does not show yet. */
export function describeMissingCurve(
  errors: PlotFormErrors,
  visibleErrors: PlotFormErrors,
): string {
  if (errors.expression?.reason === 'empty') return 'Enter an expression to see its graph';
  if (visibleErrors.expression) return 'Check the expression to see its graph';
  if (errors.expression)
    return `${describeParseError(errors.expression)} (position ${errors.expression.position})`;
  return errors.xMin || errors.xMax
    ? 'Check the range of x to see the graph'
    : 'Check the number of samples to see the graph';
}
