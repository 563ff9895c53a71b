import type { Expression } from '../../expression';
import { type Estimate, NOT_REAL } from '../estimate/arithmetic';
import { estimateExpression, type Scope } from '../estimate/estimateExpression';
import {
  containsSymbol,
  createNumber,
  hasOperator,
  listOperands,
  mapOperands,
  replaceSymbols,
} from '../tree';
import { getTemplate } from './templates';
import type { Contradiction, Failure, Step } from './types';

/** Equates the innermost operation of `expression` that has no value with its numeric form. */
function findFailedOperation(expression: Expression, scope: Scope): Contradiction {
  const evaluateOperand = (operand: Expression): number => estimateExpression(operand, scope).value;
  const failedOperand = listOperands(expression).find(
    operand => !Number.isFinite(evaluateOperand(operand)),
  );
  if (failedOperand) return findFailedOperation(failedOperand, scope);
  const right = mapOperands(expression, operand => createNumber(evaluateOperand(operand)));
  return { left: expression, right };
}

/** Finds a part of `expression` that has no real value, whatever the value of `unknown`. */
export function findKnownFailure(
  expression: Expression,
  unknown: string,
  scope: Scope,
): Failure | undefined {
  const operands = listOperands(expression);
  if (operands.length === 0) return undefined;
  if (!containsSymbol(expression, unknown)) {
    const estimate = estimateExpression(expression, scope);
    if (!Number.isNaN(estimate.value)) return undefined;
    const status = estimate === NOT_REAL ? 'no-solution' : 'undefined';
    return { status, contradictions: [findFailedOperation(expression, scope)] };
  }
  for (const operand of operands) {
    const failure = findKnownFailure(operand, unknown, scope);
    if (failure) return failure;
  }
  if (!hasOperator(expression, '/') || containsSymbol(expression.right, unknown)) return undefined;
  if (estimateExpression(expression.right, scope).value !== 0) return undefined;
  const right = { ...expression, right: createNumber(0) };
  return { status: 'undefined', contradictions: [{ left: expression, right }] };
}

/** `template` with the numeric value of each of `names`. */
export function fillTemplate(template: string, names: string[], templateScope: Scope): Expression {
  const numbers = new Map(names.map(name => [name, createNumber(templateScope(name).value)]));
  return replaceSymbols(getTemplate(template), numbers);
}

function createContradiction(left: Expression, value: number, limit = value): Contradiction {
  const equation = { left, right: createNumber(value) };
  if (value === limit) return equation;
  return { ...equation, limit: { relation: value < limit ? '<' : '>', value: limit } };
}

/** Shows why `step` has no inverse at `target`. */
export function explainInversionFailure(
  step: Step,
  target: Estimate,
  templateScope: Scope,
  limit: number | undefined,
): Contradiction[] {
  if (step.kind === 'polynomial') {
    const discriminant = templateScope('q').value ** 2 * templateScope('d').value;
    const left = fillTemplate('b^2 - 4*a*c', ['a', 'b', 'c'], templateScope);
    return discriminant < 0 ? [createContradiction(left, discriminant, 0)] : [];
  }
  const left = mapOperands(step.expression, operand =>
    operand === step.operands.a ? createNumber(templateScope('a').value) : operand,
  );
  return [createContradiction(left, target.value, limit)];
}
