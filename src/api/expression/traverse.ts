import type { Leaf } from './tokens';
import type { Expression } from './types';

function collectLeaves(expression: Expression, leaves: Leaf[]): Leaf[] {
  switch (expression.type) {
    case 'negation':
      return collectLeaves(expression.operand, leaves);
    case 'call':
      return collectLeaves(expression.argument, leaves);
    case 'binary':
      return collectLeaves(expression.right, collectLeaves(expression.left, leaves));
    default:
      leaves.push(expression);
      return leaves;
  }
}

/** The numbers, constants and symbols of `expression`, from left to right. */
export function listLeaves(expression: Expression): Leaf[] {
  return collectLeaves(expression, []);
}

/** The distinct symbol names of `expression`, in order of first appearance. */
export function listSymbols(expression: Expression): string[] {
  const symbols = listLeaves(expression).filter(leaf => leaf.type === 'symbol');
  return Array.from(new Set(symbols.map(symbol => symbol.name)));
}

export function countNodes(expression: Expression): number {
  if (expression.type === 'negation') return 1 + countNodes(expression.operand);
  if (expression.type === 'call') return 1 + countNodes(expression.argument);
  return expression.type === 'binary'
    ? 1 + countNodes(expression.left) + countNodes(expression.right)
    : 1;
}
