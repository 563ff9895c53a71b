import { createResidual, hasInaccuratePhase, replaceNodes } from '../algebra';
import {
  type DecimalSeparator,
  type Equation,
  type Expression,
  formatSymbol,
  parseEquation,
} from '../expression';
import type { EquationError } from './types';

export interface TypedEquation {
  status: 'ok';
  equation: Equation;
  /** The left side minus the right side. */
  residual: Expression;
}

/** Gives the spellings of one unknown (`I1`, `I_1`, `I₁`) the name that appeared first. */
function unifyUnknowns(expression: Expression, unknowns: string[]): Expression {
  return replaceNodes(expression, node => {
    if (node.type !== 'symbol') return undefined;
    const name = unknowns.find(
      unknown => unknown === node.name || formatSymbol(unknown) === formatSymbol(node.name),
    );
    if (name === undefined) unknowns.push(node.name);
    return { ...node, name: name ?? node.name };
  });
}

/** Parses `text`, and appends to `unknowns` each of its unknowns that is not there yet. */
export function readEquation(
  text: string,
  decimalSeparator: DecimalSeparator | undefined,
  unknowns: string[],
): TypedEquation | EquationError {
  const parsed = parseEquation(text, { decimalSeparator });
  if (parsed.status === 'invalid') return parsed;
  const left = unifyUnknowns(parsed.equation.left, unknowns);
  const right = unifyUnknowns(parsed.equation.right, unknowns);
  const equation = { left, right };
  const residual = createResidual(equation);
  return hasInaccuratePhase(residual)
    ? { status: 'invalid', reason: 'angle-too-large', position: 1 }
    : { status: 'ok', equation, residual };
}
