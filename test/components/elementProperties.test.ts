import { getElement, listElements } from '../../src/api/catalog';
import { parseNumber } from '../../src/api/numbers';
import { listAtomProperties } from '../../src/screens/elements/atomProperties';
import { listPhysicalProperties } from '../../src/screens/elements/physicalProperties';

function listProperties(element, separator = '.') {
  return [...listAtomProperties(element, separator), ...listPhysicalProperties(element, separator)];
}

test.each([
  ['H', 'Atomic mass', '1.0080 u', undefined],
  ['Tc', 'Atomic mass', '[97]', 'Mass number'],
  ['Ce', 'Group', 'None (f-block)', undefined],
  ['Au', 'Electron configuration', '[Xe] 4f¹⁴ 5d¹⁰ 6s¹', undefined],
  ['Lr', 'Electron configuration', '[Rn] 5f¹⁴ 7s² 7p¹', 'Predicted'],
  ['Fe', 'Melting point', '1811 K', '1538 °C'],
  ['Al', 'Melting point', '933.437 K', '660.287 °C'],
  ['Hg', 'Melting point', '234.32 K', '−38.83 °C'],
  ['O', 'Boiling point', '90.2 K', '−183.0 °C'],
  ['He', 'Melting point', 'None at 1 atm', 'Freezes only under pressure, even near 0 K'],
  ['C', 'Melting point', 'None at 1 atm', 'Turns straight from solid to gas'],
  ['C', 'Sublimation point', '4098 K', '3825 °C'],
  ['As', 'Sublimation point', '887 K', '614 °C'],
  ['Ra', 'Boiling point', 'Not measured', undefined],
  ['H', 'Density', '0.08988 g/L', 'Gas at 0 °C and 1 atm'],
  ['Br', 'Density', '3.11 g/cm³', 'Near room temperature'],
  ['Og', 'Density', 'Not measured', undefined],
  ['Ne', 'Electronegativity', 'No accepted value', undefined],
  ['Fr', 'Electronegativity', '0.7', 'Pauling scale, predicted'],
])('%s: %s is "%s" with the caption %p', (symbol, label, text, caption) => {
  const property = listProperties(getElement(symbol)).find(candidate => candidate.label === label);
  expect([property.text, property.caption]).toEqual([text, caption]);
});

test('no value is blank, zero or has rounding residue', () => {
  const texts = listElements()
    .flatMap(element => listProperties(element))
    .map(({ text, caption = '' }) => `${text} ${caption}`);
  expect(texts.filter(text => /^0? |null|undefined|NaN|\d{10}/.test(text))).toEqual([]);
});

test.each(['.', ','])('each copied physical property parses with the separator "%s"', separator => {
  const clipboardTexts = listElements()
    .flatMap(element => listPhysicalProperties(element, separator))
    .flatMap(property => property.clipboardText ?? []);
  expect(clipboardTexts.filter(text => parseNumber(text, separator).status !== 'ok')).toEqual([]);
});
