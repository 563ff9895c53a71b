import {
  type DecimalSeparator,
  type ParsedExpression,
  type ParseError,
  parseExpression,
} from '../expression';
import type { PlotDefinition } from './types';

export const MIN_SAMPLE_COUNT = 50;
export const MAX_SAMPLE_COUNT = 2000;
export const DEFAULT_SAMPLE_COUNT = 400;

export interface PlotOptions {
  decimalSeparator?: DecimalSeparator;
}

type RangeReason = 'not-finite' | 'not-ascending' | 'too-wide' | 'too-narrow';
type SamplesReason = 'not-integer' | 'too-few' | 'too-many';

export type PlotError =
  | ({ field: 'expression' } & ParseError)
  | { status: 'invalid'; field: 'range'; reason: RangeReason }
  | { status: 'invalid'; field: 'samples'; reason: SamplesReason };

/** A narrower range, relative to its ends, holds fewer than MAX_SAMPLE_COUNT distinct doubles. */
const MIN_RELATIVE_WIDTH = 1e-12;
/** Below this magnitude, doubles are subnormal and evenly spaced. */
const MIN_NORMAL_DOUBLE = 2 ** -1022;

function findRangeReason({ xMin, xMax }: PlotDefinition): RangeReason | undefined {
  if (!Number.isFinite(xMin) || !Number.isFinite(xMax)) return 'not-finite';
  if (xMin >= xMax) return 'not-ascending';
  const width = xMax - xMin;
  if (width === Infinity) return 'too-wide';
  const magnitude = Math.max(Math.abs(xMin), Math.abs(xMax), MIN_NORMAL_DOUBLE);
  return width < MIN_RELATIVE_WIDTH * magnitude ? 'too-narrow' : undefined;
}

function findSamplesReason({ samples }: PlotDefinition): SamplesReason | undefined {
  if (!Number.isInteger(samples)) return 'not-integer';
  if (samples < MIN_SAMPLE_COUNT) return 'too-few';
  return samples > MAX_SAMPLE_COUNT ? 'too-many' : undefined;
}

export function listGridErrors(plot: PlotDefinition): PlotError[] {
  const errors: PlotError[] = [];
  const rangeReason = findRangeReason(plot);
  if (rangeReason) errors.push({ status: 'invalid', field: 'range', reason: rangeReason });
  const samplesReason = findSamplesReason(plot);
  if (samplesReason) errors.push({ status: 'invalid', field: 'samples', reason: samplesReason });
  return errors;
}

export function parsePlotExpression(
  text: string,
  { decimalSeparator }: PlotOptions = {},
): ParsedExpression {
  return parseExpression(text, { decimalSeparator, symbols: ['x'], allowsDefinition: true });
}

/** Returns one error for each invalid field, in the order expression, range, samples. */
export function validatePlot(plot: PlotDefinition, options?: PlotOptions): PlotError[] {
  const parsed = parsePlotExpression(plot.expression, options);
  const gridErrors = listGridErrors(plot);
  return parsed.status === 'ok' ? gridErrors : [{ ...parsed, field: 'expression' }, ...gridErrors];
}
