import type { ChemicalElement } from './elements';

export const GROUP_COUNT = 18;
export const PERIOD_COUNT = 7;

/** The f-block starts below group 3. */
const F_BLOCK_COLUMN_INDEX = 2;
const F_BLOCK_ROWS_BY_PERIOD: Record<number, { rowIndex: number; firstAtomicNumber: number }> = {
  6: { rowIndex: PERIOD_COUNT, firstAtomicNumber: 57 },
  7: { rowIndex: PERIOD_COUNT + 1, firstAtomicNumber: 89 },
};

interface GridPosition {
  rowIndex: number;
  columnIndex: number;
}

/** The zero-based position in the 18-column table, where the two f-block rows follow period 7. */
export function getGridPosition({ atomicNumber, group, period }: ChemicalElement): GridPosition {
  if (group !== null) return { rowIndex: period - 1, columnIndex: group - 1 };
  const { rowIndex, firstAtomicNumber } = F_BLOCK_ROWS_BY_PERIOD[period];
  return { rowIndex, columnIndex: F_BLOCK_COLUMN_INDEX + atomicNumber - firstAtomicNumber };
}
