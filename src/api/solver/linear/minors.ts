// Determinants need no division or pivoting, so they stay exact integers and their nominal and
// perturbed values are comparable. With at most 4 rows, Laplace expansion is cheap.
import { isZeroWithinRounding, type Variants } from '../exact/perturbation';
import type { Row } from './linearForm';

function expandDeterminant(
  rows: readonly (readonly bigint[])[],
  columns: readonly number[],
): bigint {
  if (columns.length === 0) return 1n;
  const row = rows[rows.length - columns.length];
  return columns.reduce((sum, column, index) => {
    if (row[column] === 0n) return sum;
    const otherColumns = columns.filter(other => other !== column);
    const term = row[column] * expandDeterminant(rows, otherColumns);
    return index % 2 === 0 ? sum + term : sum - term;
  }, 0n);
}

/** The determinant of the entries of `rows` at the indices `columns`, in that order. */
export function getMinor(rows: readonly Row[], columns: readonly number[]): Variants<bigint> {
  const nominalRows = rows.map(row => row.nominal);
  const perturbedRows = rows.map(row => row.perturbed);
  return {
    nominal: expandDeterminant(nominalRows, columns),
    perturbed: expandDeterminant(perturbedRows, columns),
  };
}

/**
 * A largest subset of `rows` that is linearly independent within `columns`, by the method of
 * bordering minors. Its length is the rank.
 */
export function findIndependentRows(rows: readonly Row[], columns: readonly number[]): Row[] {
  const independentRows: Row[] = [];
  const pivotColumns: number[] = [];
  for (const row of rows) {
    const pivotColumn = columns.find(
      column =>
        !pivotColumns.includes(column) &&
        !isZeroWithinRounding(getMinor([...independentRows, row], [...pivotColumns, column])),
    );
    if (pivotColumn === undefined) continue;
    independentRows.push(row);
    pivotColumns.push(pivotColumn);
  }
  return independentRows;
}
