import { type Formula, listFormulas } from '../../../src/api/catalog';
import { getEquation, listSymbols } from '../../../src/api/expression';

/** Runs `listFaults` on every formula, and prefixes each fault with the formula's id. */
export function collectFaults(listFaults: (formula: Formula) => readonly string[]) {
  return listFormulas().flatMap(formula =>
    listFaults(formula).map(fault => `${formula.id}: ${fault}`),
  );
}

export function listEquationSymbols(equationText: string) {
  const { left, right } = getEquation(equationText);
  return [...new Set([...listSymbols(left), ...listSymbols(right)])];
}

/** Describes each value that is in only one of the two lists. */
export function listDifferences(actual: readonly string[], expected: readonly string[]) {
  return [
    ...actual.filter(value => !expected.includes(value)).map(value => `unexpected ${value}`),
    ...expected.filter(value => !actual.includes(value)).map(value => `missing ${value}`),
  ];
}
