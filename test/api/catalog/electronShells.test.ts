import { getElement, getShellOccupancy, listElements } from '../../../src/api/catalog';

test.each([
  ['H', [1]],
  ['Na', [2, 8, 1]],
  ['Fe', [2, 8, 14, 2]],
  ['Cu', [2, 8, 18, 1]],
  ['Au', [2, 8, 18, 32, 18, 1]],
  ['U', [2, 8, 18, 32, 21, 9, 2]],
  ['Og', [2, 8, 18, 32, 32, 18, 8]],
])('the shells of %s hold %j electrons', (symbol, expected) => {
  expect(getShellOccupancy(getElement(symbol))).toEqual(expected);
});

test('the shell count equals the period, except for palladium', () => {
  expect(
    listElements().filter(element => getShellOccupancy(element).length !== element.period),
  ).toMatchObject([{ symbol: 'Pd' }]);
});
