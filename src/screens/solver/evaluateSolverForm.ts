import { printSymbolText } from '../../api/expression';
import { formatNumber, parseNumberOrNaN, type NumberFormat } from '../../api/numbers';
import {
  solveEquation,
  solveSystem,
  type EquationError,
  type EquationResult,
  type SystemResult,
} from '../../api/solver';
import type { ResultValue } from '../../components/math/resultValues';
import { createRootValue, describeRootCounts } from './formatRoots';
import { isUnfinished } from './isUnfinished';
import {
  describeEmptyRange,
  describeSingularSystem,
  describeSystemError,
  describeUnlistedRoots,
  getListSeparator,
  IDENTITY_NOTICE,
  NO_SOLUTION_NOTICES,
  type NoticeText,
} from './messages';
import { getRows, MIN_SYSTEM_SIZE, type SolverForm } from './solverForm';

export type Outcome =
  /** `summary` is the result on one line, for the list of recent entries. */
  | { kind: 'values'; label: string; values: ResultValue[]; note?: string; summary: string }
  | ({ kind: 'notice' } & NoticeText)
  | { kind: 'prompt'; message: string };

export interface Evaluation {
  outcome: Outcome;
  /** By row index. */
  errors: readonly (EquationError | undefined)[];
  range: 'unused' | 'valid' | 'invalid';
  /** Set while `range` is valid. */
  searchRange?: { min: number; max: number };
}

/** Returns the result on one line, or undefined if there is no result yet. */
export function summarizeOutcome(outcome: Outcome): string | undefined {
  if (outcome.kind === 'prompt') return undefined;
  return outcome.kind === 'values' ? outcome.summary : outcome.title;
}

function createPrompt(message: string, errors: Evaluation['errors'] = []): Evaluation {
  return { outcome: { kind: 'prompt', message }, errors, range: 'unused' };
}

function createEquationOutcome(
  result: Exclude<EquationResult, { status: 'invalid' }>,
  format: NumberFormat,
): Outcome {
  const { unknown, searchRange } = result;
  const rangeText =
    searchRange &&
    `from ${formatNumber(searchRange.min, format)} to ${formatNumber(searchRange.max, format)}`;
  if (result.status === 'indeterminate') return { kind: 'notice', ...IDENTITY_NOTICE };
  if (result.status === 'no-solution') {
    return rangeText && result.reason === 'no-real-root'
      ? { kind: 'notice', ...describeEmptyRange(rangeText) }
      : { kind: 'notice', ...NO_SOLUTION_NOTICES[result.reason] };
  }

  const values = result.roots
    .filter(root => root.imaginary >= 0)
    .map(root => createRootValue(unknown, root, format));
  const rangeSuffix = rangeText ? ` · ${rangeText}` : '';
  const rootsText = values.map(value => value.text).join(' or ');
  return {
    kind: 'values',
    label: describeRootCounts(result.roots) + rangeSuffix,
    values,
    note: describeUnlistedRoots(result),
    summary: `${printSymbolText(unknown)} = ${rootsText}${result.isTruncated ? ' and more' : ''}${rangeSuffix}`,
  };
}

function createEquationEvaluation(
  result: EquationResult,
  text: string,
  format: NumberFormat,
): Evaluation {
  if (result.status !== 'invalid') {
    const { searchRange } = result;
    const range = searchRange ? 'valid' : 'unused';
    return { outcome: createEquationOutcome(result, format), errors: [], range, searchRange };
  }
  if (result.reason === 'empty') return createPrompt('Enter an equation in one unknown');
  if (result.reason === 'invalid-range') {
    return { ...createPrompt('Enter a range to search'), range: 'invalid' };
  }
  if (result.reason === 'too-many-unknowns') return createPrompt('Use one unknown', [result]);
  return createPrompt(`${isUnfinished(result, text) ? 'Finish' : 'Check'} the equation`, [result]);
}

function createSystemOutcome(
  result: Exclude<SystemResult, { status: 'invalid' }>,
  format: NumberFormat,
): Outcome {
  if (result.status === 'no-unique-solution') {
    return { kind: 'notice', ...describeSingularSystem(result.reason) };
  }
  const entries = Object.entries(result.values);
  return {
    kind: 'values',
    label: 'Solution',
    values: entries.map(([unknown, real]) =>
      createRootValue(unknown, { real, imaginary: 0, multiplicity: 1 }, format),
    ),
    summary: entries
      .map(([unknown, value]) => `${printSymbolText(unknown)} = ${formatNumber(value, format)}`)
      .join(getListSeparator(format.decimalSeparator)),
  };
}

function createSystemEvaluation(
  result: SystemResult,
  texts: readonly string[],
  format: NumberFormat,
): Evaluation {
  if ('errors' in result) {
    const isIncomplete = result.errors.every(
      (error, index) => !error || isUnfinished(error, texts[index]),
    );
    return createPrompt(
      isIncomplete ? 'Finish the equations' : describeSystemError(result),
      result.errors,
    );
  }
  const blankIndex = texts.findIndex(text => text.trim() === '');
  const enteredCount = texts.filter(text => text.trim() !== '').length;
  const isDetermined = result.status === 'solved' && enteredCount >= MIN_SYSTEM_SIZE;
  if (blankIndex !== -1 && !isDetermined) return createPrompt(`Enter equation ${blankIndex + 1}`);
  if (result.status === 'invalid') return createPrompt(describeSystemError(result));
  return { outcome: createSystemOutcome(result, format), errors: [], range: 'unused' };
}

/** Solves the equations of the current mode, and returns what the screen shows for them. */
export function evaluateSolverForm(form: SolverForm, format: NumberFormat): Evaluation {
  const { decimalSeparator = format.decimalSeparator } = form.drafts[form.mode];
  const texts = getRows(form).map(row => row.text);
  if (form.mode === 'system') {
    return createSystemEvaluation(solveSystem(texts, { decimalSeparator }), texts, format);
  }
  const searchRange = {
    min: parseNumberOrNaN(form.rangeTexts.min, format.decimalSeparator),
    max: parseNumberOrNaN(form.rangeTexts.max, format.decimalSeparator),
  };
  return createEquationEvaluation(
    solveEquation(texts[0], { searchRange, decimalSeparator }),
    texts[0],
    format,
  );
}
