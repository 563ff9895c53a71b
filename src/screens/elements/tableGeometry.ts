// Table coordinates count cells from the top left corner. The grid and the overview each multiply
// them by their own pitch, the distance in points from one cell to the next.
import {
  getGridPosition,
  GROUP_COUNT,
  PERIOD_COUNT,
  type ChemicalElement,
} from '../../api/catalog';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The period of each row. The last two rows are the f-block. */
export const ROW_PERIODS = [1, 2, 3, 4, 5, 6, 7, 6, 7];
const F_BLOCK_GAP = 0.5;
export const TABLE_SIZE: Size = { width: GROUP_COUNT, height: ROW_PERIODS.length + F_BLOCK_GAP };

const MIN_GRID_PITCH = 68;
/** In points, to the right of and below each cell of the grid. */
export const GRID_GUTTER = 4;

export function getGridPitch(fontScale: number): number {
  return Math.round(MIN_GRID_PITCH * Math.max(1, fontScale));
}

export function getRowY(rowIndex: number): number {
  return rowIndex < PERIOD_COUNT ? rowIndex : rowIndex + F_BLOCK_GAP;
}

export function getCellOrigin(element: ChemicalElement): Point {
  const { rowIndex, columnIndex } = getGridPosition(element);
  return { x: columnIndex, y: getRowY(rowIndex) };
}

function getMedian(values: readonly number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)];
}

/** Uses the median, so that an outlier such as hydrogen among the nonmetals has no effect. */
export function getClusterCenter(elements: readonly ChemicalElement[]): Point {
  const origins = elements.map(getCellOrigin);
  return {
    x: getMedian(origins.map(origin => origin.x)) + 0.5,
    y: getMedian(origins.map(origin => origin.y)) + 0.5,
  };
}
