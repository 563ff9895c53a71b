import {
  ELEMENT_CATEGORIES,
  getConstant,
  getElementQualifiers,
  getGridPosition,
  getShellOccupancy,
  listElements,
  listSubshells,
} from '../../../src/api/catalog';
import { getRelativeError, listDuplicates } from './assertionHelpers';

const elements = listElements();

function listSymbolsWhere(predicate) {
  return elements.filter(predicate).map(element => element.symbol);
}

function countElectrons(element) {
  return getShellOccupancy(element).reduce((sum, electronCount) => sum + electronCount);
}

function isOverfilled({ letter, electronCount }) {
  return electronCount > 4 * 'spdf'.indexOf(letter) + 2;
}

test('atomic numbers run from 1 to 118', () => {
  const expected = Array.from({ length: 118 }, (_, index) => index + 1);
  expect(elements.map(element => element.atomicNumber)).toEqual(expected);
});

test.each(['symbol', 'name'])('each %s is unique', field => {
  expect(listDuplicates(elements.map(element => element[field]))).toEqual([]);
});

test('the elements use exactly the listed categories', () => {
  expect(new Set(elements.map(element => element.category))).toEqual(new Set(ELEMENT_CATEGORIES));
});

test('the electrons of a configuration sum to the atomic number', () => {
  expect(listSymbolsWhere(element => countElectrons(element) !== element.atomicNumber)).toEqual([]);
});

test('no subshell exceeds its capacity', () => {
  expect(listSymbolsWhere(element => listSubshells(element).some(isOverfilled))).toEqual([]);
});

test('each grid position is used once', () => {
  const positions = elements
    .map(getGridPosition)
    .map(({ rowIndex, columnIndex }) => `row ${rowIndex}, column ${columnIndex}`);
  expect(listDuplicates(positions)).toEqual([]);
});

test.each([
  [1, 2],
  [2, 8],
  [3, 8],
  [4, 18],
  [5, 18],
  [6, 32],
  [7, 32],
])('period %i has %i elements', (period, expected) => {
  expect(listSymbolsWhere(element => element.period === period)).toHaveLength(expected);
});

test.each([6, 7])('the f-block of period %i has 14 elements', period => {
  expect(
    listSymbolsWhere(element => element.period === period && element.group === null),
  ).toHaveLength(14);
});

test('up to bismuth, atomic mass falls only at the three known inversions', () => {
  const invertedSymbols = listSymbolsWhere(
    ({ atomicNumber, atomicMass }, index) =>
      atomicNumber <= 83 && atomicMass < elements[index - 1]?.atomicMass,
  );
  expect(invertedSymbols).toEqual(['K', 'Ni', 'I']);
});

test('only mass numbers are integers', () => {
  expect(
    listSymbolsWhere(
      ({ atomicMass, isMassNumber }) => Number.isInteger(atomicMass) !== isMassNumber,
    ),
  ).toEqual([]);
});

test('an element melts below its boiling point', () => {
  expect(listSymbolsWhere(({ meltK, boilK }) => meltK && boilK && meltK >= boilK)).toEqual([]);
});

test('an element that sublimes has no melting point', () => {
  const sublimingElements = elements.filter(element => element.isSublimationPoint);
  expect(sublimingElements).toMatchObject([
    { symbol: 'C', meltK: null },
    { symbol: 'As', meltK: null },
  ]);
});

test.each(elements.filter(element => getElementQualifiers(element).isGas))(
  'the density of $name is within 2% of an ideal gas at 0 °C',
  ({ density, atomicMass, category }) => {
    const molarMass = category === 'noble-gas' ? atomicMass : 2 * atomicMass;
    const molarVolumeCm3 = getConstant('V_m_atm').value * 1e6;
    expect(getRelativeError(density, molarMass / molarVolumeCm3)).toBeLessThan(0.02);
  },
);
