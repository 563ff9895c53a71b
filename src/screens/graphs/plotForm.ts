import type { DecimalSeparator, ParseError } from '../../api/expression';
import { formatFullNumber, parseNumberOrNaN } from '../../api/numbers';
import {
  DEFAULT_SAMPLE_COUNT,
  MAX_SAMPLE_COUNT,
  MIN_SAMPLE_COUNT,
  validatePlot,
} from '../../api/plot';
import { validateTitle, type Plot, type PlotColour, type PlotDraft } from '../../api/storage';
import { describeTitleError, truncateTitle } from '../../components/inputs/titles';

export const NUMBER_FIELD_IDS = ['xMin', 'xMax', 'samples'] as const;
export const FIELD_IDS = ['expression', ...NUMBER_FIELD_IDS, 'title'] as const;
const CURVE_KEYS = ['expression', 'decimalSeparator', ...NUMBER_FIELD_IDS] as const;

export type NumberFieldId = (typeof NUMBER_FIELD_IDS)[number];
export type FieldId = (typeof FIELD_IDS)[number];

/** The text of each field, as typed. An empty `title` stands for the default title. */
export type PlotForm = Record<FieldId, string> & { colour: PlotColour };

export type PlotFormErrors = { expression?: ParseError } & Partial<
  Record<NumberFieldId | 'title', string>
>;

/** The fields of a plot that determine its points. */
export type Curve = Omit<PlotDraft, 'title' | 'colour'>;

export interface PlotFormEvaluation {
  errors: PlotFormErrors;
  /** Defined if every field other than the title is valid. */
  curve?: Curve;
  /** Defined if every field is valid. */
  draft?: PlotDraft;
}

export const DEFAULT_X_RANGE = { min: -10, max: 10 };
export const EXAMPLE_FIELDS = { expression: 'exp(-x/5) sin(3x)', xMin: '0', xMax: '10' };

const MISSING_NUMBER_MESSAGE = 'Enter a number';
const SAMPLES_MESSAGE = `Use a whole number from ${MIN_SAMPLE_COUNT} to ${MAX_SAMPLE_COUNT}`;
const RANGE_MESSAGES = {
  'not-ascending': 'Use a number greater than “From x”',
  'too-wide': 'This range is too wide to draw',
  'too-narrow': 'This range is too narrow to draw',
};

export function getDefaultTitle(expression: string): string {
  return truncateTitle(expression.replace(/\s+/g, ' ').trim());
}

export function createPlotForm(plot: Plot | undefined, separator: DecimalSeparator): PlotForm {
  return {
    title: plot && plot.title !== getDefaultTitle(plot.expression) ? plot.title : '',
    expression: plot?.expression ?? '',
    xMin: formatFullNumber(plot?.xMin ?? DEFAULT_X_RANGE.min, separator),
    xMax: formatFullNumber(plot?.xMax ?? DEFAULT_X_RANGE.max, separator),
    samples: String(plot?.samples ?? DEFAULT_SAMPLE_COUNT),
    colour: plot?.colour ?? 'blue',
  };
}

export function isSameForm(first: PlotForm, second: PlotForm): boolean {
  return first.colour === second.colour && FIELD_IDS.every(id => first[id] === second[id]);
}

export function isSameCurve(first: Curve | undefined, second: Curve | undefined): boolean {
  return CURVE_KEYS.every(key => first?.[key] === second?.[key]);
}

export function listInvalidFields(errors: PlotFormErrors): FieldId[] {
  return FIELD_IDS.filter(fieldId => errors[fieldId] !== undefined);
}

function findCurveErrors(curve: Curve): PlotFormErrors {
  const errors: PlotFormErrors = {};
  if (Number.isNaN(curve.xMin)) errors.xMin = MISSING_NUMBER_MESSAGE;
  if (Number.isNaN(curve.xMax)) errors.xMax = MISSING_NUMBER_MESSAGE;
  for (const error of validatePlot(curve, { decimalSeparator: curve.decimalSeparator })) {
    if (error.field === 'expression') errors.expression = error;
    else if (error.field === 'samples') errors.samples = SAMPLES_MESSAGE;
    else if (error.reason !== 'not-finite') errors.xMax = RANGE_MESSAGES[error.reason];
  }
  return errors;
}

/** The expression of `storedPlot` keeps the separator that it was typed with until it is edited. */
export function evaluatePlotForm(
  form: PlotForm,
  storedPlot: Plot | undefined,
  deviceSeparator: DecimalSeparator,
): PlotFormEvaluation {
  const { expression, colour } = form;
  const curve: Curve = {
    expression,
    decimalSeparator:
      expression === storedPlot?.expression ? storedPlot.decimalSeparator : deviceSeparator,
    xMin: parseNumberOrNaN(form.xMin, deviceSeparator),
    xMax: parseNumberOrNaN(form.xMax, deviceSeparator),
    samples: parseNumberOrNaN(form.samples, deviceSeparator),
  };
  const errors = findCurveErrors(curve);
  const validCurve = listInvalidFields(errors).length === 0 ? curve : undefined;

  const validation = validateTitle(form.title);
  if (validation.status === 'too-long')
    return { errors: { ...errors, title: describeTitleError(form.title) }, curve: validCurve };
  const title = validation.status === 'ok' ? validation.title : getDefaultTitle(expression);
  return { errors, curve: validCurve, draft: validCurve && { ...validCurve, title, colour } };
}
