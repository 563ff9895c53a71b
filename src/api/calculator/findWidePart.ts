/** Chooses the part to take out of a side that line breaks alone cannot fit on a phone. */
import { hasOperator, isSum, listNodes, listOperands } from '../algebra';
import { type Expression, listSymbols, PLUS_MINUS_SYMBOL } from '../expression';
import { measureWidth } from './expressionWidth';
import type { LineOptions } from './mathLines';
import { splitSide } from './splitEquality';
import { MAX_SEGMENT_WIDTH } from './wrapLines';

/** In digit widths. A narrower part is about as wide as its value. */
const MIN_PART_WIDTH = 12;

export function areEqual(first: Expression, second: Expression): boolean {
  switch (first.type) {
    case 'number':
      return second.type === 'number' && first.value === second.value;
    case 'negation':
      return second.type === 'negation' && areEqual(first.operand, second.operand);
    case 'call':
      return (
        second.type === 'call' &&
        first.name === second.name &&
        areEqual(first.argument, second.argument)
      );
    case 'binary':
      return (
        second.type === 'binary' &&
        first.operator === second.operator &&
        areEqual(first.left, second.left) &&
        areEqual(first.right, second.right)
      );
    default:
      return second.type === first.type && first.name === second.name;
  }
}

/**
 * The outermost parts that would break into lines if they stood alone: sums, and products inside a
 * call, a power or a sum. A part with ± has two values, so its operands take its place.
 */
function listParts(expression: Expression, isEnclosed = false): Expression[] {
  const isProduct = hasOperator(expression, '*') || hasOperator(expression, '/');
  const isBreakable = isSum(expression) || (isEnclosed && isProduct);
  if (isBreakable && !listSymbols(expression).includes(PLUS_MINUS_SYMBOL)) return [expression];
  const enclosesOperands = isEnclosed || !(isProduct || expression.type === 'negation');
  return listOperands(expression).flatMap(operand => listParts(operand, enclosesOperands));
}

/** The widest part of the segments of `side` that are too wide, unless it has such a part itself. */
function findInnermostPart(side: Expression, options: LineOptions): Expression | undefined {
  if (measureWidth(side, options) <= MAX_SEGMENT_WIDTH) return undefined;
  const parts = splitSide(side, options)
    .filter(({ expression }) => measureWidth(expression, options) > MAX_SEGMENT_WIDTH)
    .flatMap(({ expression }) => listParts(expression));
  const widths = parts.map(part => measureWidth(part, options));
  const part = parts[widths.indexOf(Math.max(MIN_PART_WIDTH, ...widths))];
  return part && (findInnermostPart(part, options) ?? part);
}

/** Returns undefined if `sides` fit or cannot be narrowed. Prefers a part that they repeat. */
export function findWidePart(sides: Expression[], options: LineOptions): Expression | undefined {
  const part = sides.map(side => findInnermostPart(side, options)).find(Boolean);
  if (!part) return undefined;
  const nestedParts = listNodes(part)
    .filter(node => node.type === 'call')
    .flatMap(call => listParts(call))
    .filter(nestedPart => measureWidth(nestedPart, options) >= MIN_PART_WIDTH);
  if (nestedParts.length === 0) return part;
  const nodes = sides.flatMap(listNodes);
  const isRepeated = (candidate: Expression): boolean =>
    nodes.filter(node => areEqual(node, candidate)).length > 1;
  return [part, ...nestedParts].find(isRepeated) ?? part;
}
