import { type Constant, type Formula, getConstant, type Quantity } from '../catalog';
import { getEquation, listSymbols, memoize } from '../expression';
import type { InputError } from './types';
import { readInput } from './variables';

const MAX_CACHED_FORMULAS = 8;

interface KnownValues {
  /** The SI value of each valid input and of each constant, by symbol. */
  values: Record<string, number>;
  errors: Record<string, InputError>;
}

/** The constants in `formula.expression`, in order of appearance. */
export const listFormulaConstants = memoize((formula: Formula): readonly Constant[] => {
  const { left, right } = getEquation(formula.expression);
  return Array.from(new Set([left, right].flatMap(listSymbols)))
    .filter(symbol => !formula.variables.some(variable => variable.symbol === symbol))
    .map(getConstant);
}, MAX_CACHED_FORMULAS);

/** Reads an input for every variable of `formula` other than `solveFor`. */
export function readKnownValues(
  formula: Formula,
  inputs: Record<string, Quantity>,
  solveFor?: string,
): KnownValues {
  const values: KnownValues['values'] = {};
  const errors: KnownValues['errors'] = {};
  for (const constant of listFormulaConstants(formula)) values[constant.id] = constant.value;
  for (const variable of formula.variables.filter(({ symbol }) => symbol !== solveFor)) {
    const input = readInput(variable, inputs[variable.symbol]);
    if (typeof input === 'number') values[variable.symbol] = input;
    else errors[variable.symbol] = input;
  }
  return { values, errors };
}
