import { getElementQualifiers, listElements } from '../../../src/api/catalog';

function listQualifiedSymbols(qualifier) {
  return listElements()
    .filter(element => getElementQualifiers(element)[qualifier])
    .map(element => element.symbol);
}

test('eleven elements are gases at 0 °C', () => {
  expect(listQualifiedSymbols('isGas').join(' ')).toBe('H He N O F Ne Cl Ar Kr Xe Rn');
});

test.each([
  ['isMassNumberUncertain', 'Lr'],
  ['isConfigurationPredicted', 'Lr'],
  ['isCategoryPredicted', 'Mt'],
])('%s first applies to %s', (qualifier, expected) => {
  expect(listQualifiedSymbols(qualifier)[0]).toBe(expected);
});
