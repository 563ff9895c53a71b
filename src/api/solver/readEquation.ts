import {
  type DecimalSeparator,
  type Equation,
  type Expression,
  formatSymbol,
  parseEquation,
  type ParseError,
} from '../expression';

export interface TypedEquation {
  status: 'ok';
  equation: Equation;
  /** The left side minus the right side. */
  residual: Expression;
}

/** Gives the spellings of one unknown (`I1`, `I_1`, `I₁`) the name that appeared first. */
function unifyUnknowns(node: Expression, unknowns: string[]): Expression {
  switch (node.type) {
    case 'symbol': {
      const name = unknowns.find(
        unknown => unknown === node.name || formatSymbol(unknown) === formatSymbol(node.name),
      );
      if (name === undefined) unknowns.push(node.name);
      return { ...node, name: name ?? node.name };
    }
    case 'negation':
      return { ...node, operand: unifyUnknowns(node.operand, unknowns) };
    case 'call':
      return { ...node, argument: unifyUnknowns(node.argument, unknowns) };
    case 'binary':
      return {
        ...node,
        left: unifyUnknowns(node.left, unknowns),
        right: unifyUnknowns(node.right, unknowns),
      };
    default:
      return node;
  }
}

/** Parses `text`, and appends to `unknowns` each of its unknowns that is not there yet. */
export function readEquation(
  text: string,
  decimalSeparator: DecimalSeparator | undefined,
  unknowns: string[],
): TypedEquation | ParseError {
  const parsed = parseEquation(text, { decimalSeparator });
  if (parsed.status === 'invalid') return parsed;
  const left = unifyUnknowns(parsed.equation.left, unknowns);
  const right = unifyUnknowns(parsed.equation.right, unknowns);
  const residual: Expression = { type: 'binary', operator: '-', left, right };
  return { status: 'ok', equation: { left, right }, residual };
}
