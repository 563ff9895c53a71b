import { getElement, getGridPosition } from '../../../src/api/catalog';

test.each([
  ['H', 0, 0],
  ['He', 0, 17],
  ['Fe', 3, 7],
  ['Lu', 5, 2],
  ['Lr', 6, 2],
  ['La', 7, 2],
  ['Yb', 7, 15],
  ['Ac', 8, 2],
  ['No', 8, 15],
])('%s has rowIndex %i and columnIndex %i', (symbol, rowIndex, columnIndex) => {
  expect(getGridPosition(getElement(symbol))).toEqual({ rowIndex, columnIndex });
});
