import type { UndefinedCause } from '../../api/algebra';
import {
  formatInlineName,
  type BoundViolation,
  type InputError,
  type RejectedRoot,
  type SolvedFormula,
} from '../../api/calculator';
import type { FormulaVariable } from '../../api/catalog';
import type { NumberFormat } from '../../api/numbers';
import { formatQuantity } from '../../api/units';
import type { CalculatorForm } from './calculatorForm';
import type { Evaluation } from './evaluateCalculatorForm';

/** A bound keeps its digits at a low setting, or −273.2 °C would be "less than −273 °C". */
const BOUND_SIG_FIGS = 9;

const UNDEFINED_CAUSE_MESSAGES: Record<UndefinedCause, string> = {
  'out-of-range': 'The result is too large or too small to calculate',
  'angle-too-large': 'These values make an angle too large to give an accurate result',
  'search-truncated': 'The formula changes too quickly here to search for a solution',
};

/** "less than 0 kg" */
export function describeViolation({ reason, bound }: BoundViolation, format: NumberFormat): string {
  const boundText = formatQuantity(bound, { ...format, sigFigs: BOUND_SIG_FIGS });
  return `${reason === 'below-min' ? 'less' : 'more'} than ${boundText}`;
}

export function describeInputError(
  variable: FormulaVariable,
  error: InputError | undefined,
  format: NumberFormat,
): string | undefined {
  switch (error?.reason) {
    case 'below-min':
    case 'above-max':
      return `${variable.meaning} can’t be ${describeViolation(error, format)}`;
    case 'overflow':
      return 'This number is out of range in this unit';
    default:
      return undefined;
  }
}

/** Says what to enter, or why there is no result. */
export function describeMissingResult(
  form: CalculatorForm,
  { result, blockingVariable }: Evaluation,
): string | undefined {
  if (blockingVariable) {
    const verb = form.fields[blockingVariable.symbol].text.trim() === '' ? 'Enter' : 'Check';
    return `${verb} the ${formatInlineName(blockingVariable.meaning)} to see a result`;
  }
  switch (result.status) {
    case 'undefined':
      return result.cause
        ? UNDEFINED_CAUSE_MESSAGES[result.cause]
        : 'The result is undefined for these values';
    case 'indeterminate':
      return 'Any value fits these inputs';
    case 'no-solution':
      return `No ${result.rejectedRoots.length > 0 ? 'physical' : 'real'} solution for these values`;
    default:
      return undefined;
  }
}

function listRemarks(result: SolvedFormula, unitId: string, format: NumberFormat): string[] {
  const remarks: string[] = [];
  if (result.period !== null)
    remarks.push(`Repeats every ${formatQuantity({ value: result.period, unitId }, format)}`);
  if (result.isTruncated) remarks.push('There are more solutions than these');
  else if (result.isSearchIncomplete) remarks.push('There may be more solutions than these');
  if (result.hasNonIntegerRoot) remarks.push('Normally a whole number');
  return remarks;
}

function getDistanceFromBound({ value, bound }: RejectedRoot): number {
  return Math.abs(value - bound.value);
}

export function describeResultNote(
  { request, result }: Evaluation,
  format: NumberFormat,
): string | undefined {
  if (result.status === 'solved')
    return listRemarks(result, request.resultUnitId, format).join('. ') || undefined;
  if (result.status !== 'no-solution' || result.rejectedRoots.length === 0) return undefined;
  const [root] = [...result.rejectedRoots].sort(
    (first, second) => getDistanceFromBound(first) - getDistanceFromBound(second),
  );
  const rootText = formatQuantity({ value: root.value, unitId: request.resultUnitId }, format);
  return `It would be ${rootText}, but can’t be ${describeViolation(root, format)}`;
}
