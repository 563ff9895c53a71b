import type { DecimalSeparator } from '../expression';
import { snapToShortDecimal } from './exact/decimals';
import { divideWithinRange } from './exact/integers';
import { createConstantReaders, isZeroWithinRounding } from './exact/perturbation';
import { createRow, type Row } from './linear/linearForm';
import { findIndependentRows, getMinor } from './linear/minors';
import { readEquation } from './readEquation';
import { catchRefusal } from './refusal';
import type { EquationError, SystemResult } from './types';

/** The maximum number of equations, and of unknowns. */
export const MAX_SYSTEM_SIZE = 4;

/** `rows` must be independent, and as many as `unknownColumns`. Throws RefusalException. */
function applyCramersRule(rows: readonly Row[], unknownColumns: readonly number[]): number[] {
  const constantColumn = unknownColumns.length;
  const determinant = getMinor(rows, unknownColumns);
  return unknownColumns.map(replacedColumn => {
    const minor = getMinor(
      rows,
      unknownColumns.map(column => (column === replacedColumn ? constantColumn : column)),
    );
    if (isZeroWithinRounding(minor)) return 0;
    const value = divideWithinRange(-minor.nominal, determinant.nominal);
    const isExact = [minor, determinant].every(({ nominal, perturbed }) => nominal === perturbed);
    return isExact ? value : snapToShortDecimal(value);
  });
}

function solveRows(rows: readonly Row[], unknowns: readonly string[]): SystemResult {
  const unknownColumns = unknowns.map((_, index) => index);
  const independentRows = findIndependentRows(rows, unknownColumns);
  const rank = independentRows.length;
  const augmentedRank = findIndependentRows(rows, [...unknownColumns, unknowns.length]).length;
  if (augmentedRank > rank) return { status: 'no-unique-solution', reason: 'inconsistent' };
  if (rank < unknowns.length) {
    const reason = rows.length < unknowns.length ? 'too-few-equations' : 'dependent';
    return { status: 'no-unique-solution', reason };
  }
  const values = catchRefusal(() => applyCramersRule(independentRows, unknownColumns));
  if (!Array.isArray(values)) return { status: 'invalid', reason: 'result-out-of-range' };
  return {
    status: 'solved',
    values: Object.fromEntries(unknowns.map((unknown, index) => [unknown, values[index]])),
  };
}

function isRow(conversion: Row | EquationError): conversion is Row {
  return !('status' in conversion);
}

function compareNames(left: string, right: string): number {
  if (left.toLowerCase() === right.toLowerCase()) return 0;
  return left.toLowerCase() < right.toLowerCase() ? -1 : 1;
}

/**
 * Solves typed linear equations exactly. Blank elements of `inputs` are ignored.
 *
 * @example solveSystem(['2x + 3y = 12', 'x - y = 1']) // { status: 'solved', values: { x: 3, y: 2 } }
 */
export function solveSystem(
  inputs: readonly string[],
  { decimalSeparator }: { decimalSeparator?: DecimalSeparator } = {},
): SystemResult {
  if (inputs.length > MAX_SYSTEM_SIZE) return { status: 'invalid', reason: 'too-many-equations' };
  const unknowns: string[] = [];
  const equations = inputs.map(input => readEquation(input, decimalSeparator, unknowns));
  unknowns.sort(compareNames);
  if (unknowns.length > MAX_SYSTEM_SIZE) {
    return { status: 'invalid', reason: 'too-many-unknowns', unknowns };
  }

  const readers = createConstantReaders();
  const conversions = equations.map(equation =>
    equation.status === 'ok'
      ? catchRefusal(() => createRow(equation, unknowns, readers))
      : equation,
  );
  const errors = conversions.map(conversion =>
    isRow(conversion) || conversion.reason === 'empty' ? undefined : conversion,
  );
  if (errors.some(Boolean)) return { status: 'invalid', reason: 'invalid-equation', errors };
  if (unknowns.length === 0) return { status: 'invalid', reason: 'no-unknown' };
  return solveRows(conversions.filter(isRow), unknowns);
}
