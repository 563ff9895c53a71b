/** Splits a side that is too wide for a phone at its terms and factors. */
import { createProduct, hasOperator, isSum, listOperands } from '../algebra';
import { type Expression, listFactors, PLUS_MINUS_SYMBOL } from '../expression';
import { measureWidth } from './expressionWidth';
import { type LineOptions, printExpressionLine } from './mathLines';
import {
  INDENT_WIDTH,
  MAX_LINE_WIDTH,
  MAX_SEGMENT_WIDTH,
  type Operator,
  type LineSegment,
} from './wrapLines';

/** A whole side, or a term or a group of factors of one. */
interface SideSegment {
  operator: Operator;
  expression: Expression;
  isOperand: boolean;
}

/** Groups the factors of `product` into products that each fit a line. */
function splitProduct(product: Expression, options: LineOptions): Expression[] {
  const groups: Expression[][] = [[]];
  let groupWidth = 0;
  for (const factor of listFactors(product)) {
    const width = measureWidth(factor, options);
    // A sign or a coefficient stays with the factor that follows it.
    if (INDENT_WIDTH + groupWidth + width > MAX_LINE_WIDTH && groupWidth > INDENT_WIDTH) {
      groups.push([]);
      groupWidth = 0;
    }
    groups[groups.length - 1].push(factor);
    groupWidth += width;
  }
  return groups.map(createProduct);
}

/** Factors whose product is `term`. A wide fraction becomes several fractions. */
function splitTerm(term: Expression, options: LineOptions): Expression[] {
  if (measureWidth(term, options) <= MAX_LINE_WIDTH) return [term];
  if (term.type === 'negation') {
    const [first, ...rest] = splitTerm(term.operand, options);
    return [{ ...term, operand: first }, ...rest];
  }
  if (!hasOperator(term, '/')) return splitProduct(term, options);
  if (measureWidth(term, options) <= MAX_SEGMENT_WIDTH) return [term];
  const numeratorFactors = splitProduct(term.left, options);
  const denominatorFactors = splitProduct(term.right, options);
  return Array.from(
    { length: Math.max(numeratorFactors.length, denominatorFactors.length) },
    (_, index) => {
      const left = numeratorFactors[index] ?? createProduct([]);
      return index < denominatorFactors.length
        ? { ...term, left, right: denominatorFactors[index] }
        : left;
    },
  );
}

function splitSummand(
  operator: Operator,
  summand: Expression,
  options: LineOptions,
): SideSegment[] {
  const sign: Expression | undefined = listOperands(summand)[0];
  const isPlusMinus = sign?.type === 'symbol' && sign.name === PLUS_MINUS_SYMBOL;
  if (operator === '+' && isPlusMinus && hasOperator(summand, '*')) {
    return splitSummand('±', summand.right, options);
  }
  return splitTerm(summand, options).map((expression, index) => ({
    operator: index === 0 ? operator : '*',
    expression,
    isOperand: true,
  }));
}

export function splitSide(side: Expression, options: LineOptions): SideSegment[] {
  if (measureWidth(side, options) <= MAX_LINE_WIDTH) {
    return [{ operator: '=', expression: side, isOperand: false }];
  }
  if (!isSum(side)) return splitSummand('=', side, options);
  return [...splitSide(side.left, options), ...splitSummand(side.operator, side.right, options)];
}

/** A term or a factor takes brackets if it is a sum, or has its own sign after an operator. */
function printSegment(
  { operator, expression, isOperand }: SideSegment,
  options: LineOptions,
): LineSegment {
  const { latex, text } = printExpressionLine(expression, options);
  const hasBrackets = isOperand && (isSum(expression) || (operator !== '=' && /^[−±∓]/.test(text)));
  const line = hasBrackets
    ? { latex: `\\left(${latex}\\right)`, text: `(${text})` }
    : { latex, text };
  return { operator, line, width: measureWidth(expression, options) };
}

/** The segments of the equality of `sides`. */
export function splitEquality(sides: readonly Expression[], options: LineOptions): LineSegment[] {
  return sides
    .flatMap(side => splitSide(side, options))
    .map(segment => printSegment(segment, options));
}
