import { canSolveSymbolically, solveParsedEquation } from '../algebra';
import { type Formula, type FormulaVariable, getUnit, getVariable } from '../catalog';
import { type Equation, getEquation, removeRoundingResidue } from '../expression';
import { readKnownValues } from './knownValues';
import type { FormulaRequest, FormulaResult, RejectedRoot } from './types';
import { convertValue, findBoundViolation, getRootBounds, isUnitOfVariable } from './variables';

/** A root this close to an integer prints as one at every precision that the app offers. */
const INTEGER_TOLERANCE = 5e-11;

/**
 * A rearrangement is computed from the textbook form, so that its branches are those of the working.
 * It is evaluated with enough extra digits for that form's cancellation.
 */
function selectEquation({ expression, numericExpression }: Formula, unknown: string): Equation {
  const equation = getEquation(expression);
  const isExplicit = equation.left.type === 'symbol' && equation.left.name === unknown;
  const isRearranged = !isExplicit && canSolveSymbolically(equation, unknown);
  return numericExpression && !isRearranged ? getEquation(numericExpression) : equation;
}

function isNonInteger(value: number): boolean {
  return Math.abs(value - Math.round(value)) > INTEGER_TOLERANCE * Math.abs(value);
}

function describeRejectedRoots(
  siRoots: number[],
  variable: FormulaVariable,
  unitId: string,
): RejectedRoot[] {
  return siRoots.flatMap(root => {
    const violation = findBoundViolation(root, variable, unitId);
    const value = convertValue(root, variable.siUnit, unitId);
    return violation && Number.isFinite(value) ? { ...violation, value } : [];
  });
}

/** Validates the inputs, solves in SI, and converts the roots to the result unit. */
export function solveFormula(formula: Formula, request: FormulaRequest): FormulaResult {
  const { solveFor, inputs, resultUnitId } = request;
  const variable = getVariable(formula, solveFor);
  const { values, errors } = readKnownValues(formula, inputs, solveFor);
  if (!isUnitOfVariable(resultUnitId, variable)) errors[solveFor] = { reason: 'unknown-unit' };
  if (Object.keys(errors).length > 0) return { status: 'invalid-input', errors };

  const equation = selectEquation(formula, solveFor);
  const { min, max } = getRootBounds(variable);
  const result = solveParsedEquation({ equation, unknown: solveFor, values, min, max });
  if (result.status === 'undefined' || result.status === 'indeterminate') return result;
  const rejectedRoots = describeRejectedRoots(result.rejectedRoots, variable, resultUnitId);
  if (result.status === 'no-solution') return { status: 'no-solution', rejectedRoots };

  const roots = result.roots.map(root => convertValue(root, variable.siUnit, resultUnitId));
  if (!roots.every(Number.isFinite)) return { status: 'undefined', cause: 'out-of-range' };
  return {
    ...result,
    roots: Array.from(new Set(roots)),
    rejectedRoots,
    period:
      result.period && removeRoundingResidue(result.period / getUnit(resultUnitId).factorToBase),
    hasNonIntegerRoot: variable.isInteger === true && result.roots.some(isNonInteger),
  };
}
