/** Breaks mathematics that is too wide for a phone at its relations, terms and factors. */
import { containsFraction, createProduct, hasOperator, isSum, listOperands } from '../algebra';
import { type Expression, PLUS_MINUS_SYMBOL } from '../expression';
import { joinLines } from './mathLines';
import type { MathLine } from './types';

/** In digit widths, about 260 points at the font size of the working. */
const MAX_LINE_WIDTH = 29;
const OPERATOR_WIDTH = 2.5;
/** The share of a continuation line that is left after its indent and operator. */
const MAX_PIECE_WIDTH = MAX_LINE_WIDTH - 2 * OPERATOR_WIDTH;
const NARROW_CHARACTERS = /[ .,()⁰¹²³⁴-⁹₀-₉]/g;
const NARROW_CHARACTER_SAVING = 0.3;

const OPERATORS = {
  '=': { latex: '=', text: '=' },
  '<': { latex: '<', text: '<' },
  '>': { latex: '>', text: '>' },
  '+': { latex: '+', text: '+' },
  '-': { latex: '-', text: '−' },
  '±': { latex: '\\pm', text: '±' },
  '*': { latex: '\\times', text: '×' },
};

type Operator = keyof typeof OPERATORS;
type Printer = (expression: Expression) => MathLine;

/** An unbreakable part of a line. The `operator` of the first part is not printed. */
export interface Piece {
  operator: Operator;
  line: MathLine;
  width: number;
}

export function createPiece(operator: Operator, line: MathLine): Piece {
  const narrowCount = line.text.match(NARROW_CHARACTERS)?.length ?? 0;
  return { operator, line, width: line.text.length - NARROW_CHARACTER_SAVING * narrowCount };
}

export function wrapPieces([first, ...rest]: readonly Piece[]): MathLine[] {
  const lines = [first.line];
  let lineWidth = first.width;
  for (const { operator, line, width } of rest) {
    lineWidth += OPERATOR_WIDTH + width;
    // A break after a lone symbol would not shorten the line.
    if (lineWidth > MAX_LINE_WIDTH && lineWidth - width > 3 * OPERATOR_WIDTH) {
      lines.push({ latex: '\\quad {}', text: '' });
      lineWidth = 2 * OPERATOR_WIDTH + width;
    }
    const { latex, text } = joinLines([lines[lines.length - 1], OPERATORS[operator], line], ' ');
    lines[lines.length - 1] = { latex, text: text.trim() };
  }
  return lines;
}

function measureWidth(expression: Expression, print: Printer): number {
  if (!containsFraction(expression)) return createPiece('=', print(expression)).width;
  const widths = listOperands(expression).map(operand => measureWidth(operand, print));
  if (hasOperator(expression, '/')) return Math.max(...widths);
  return widths.reduce((total, width) => total + width, OPERATOR_WIDTH);
}

function listFactors(expression: Expression): Expression[] {
  return hasOperator(expression, '*')
    ? listOperands(expression).flatMap(listFactors)
    : [expression];
}

/** Groups the factors of `product` into products that each fit a line. */
function splitProduct(product: Expression, print: Printer): Expression[] {
  const groups: Expression[][] = [];
  for (const factor of listFactors(product)) {
    const group = groups[groups.length - 1];
    const fits = group && measureWidth(createProduct([...group, factor]), print) <= MAX_PIECE_WIDTH;
    // A sign or a coefficient stays with the factor that follows it.
    if (fits || (group && measureWidth(createProduct(group), print) <= OPERATOR_WIDTH)) {
      group.push(factor);
    } else {
      groups.push([factor]);
    }
  }
  return groups.map(createProduct);
}

/** Factors whose product is `expression`. A wide fraction becomes several fractions. */
function splitTerm(expression: Expression, print: Printer): Expression[] {
  if (!hasOperator(expression, '/')) return splitProduct(expression, print);
  const upper = splitProduct(expression.left, print);
  const lower = splitProduct(expression.right, print);
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) => {
    const left = upper[index] ?? createProduct([]);
    return index < lower.length ? { ...expression, left, right: lower[index] } : left;
  });
}

function addBrackets({ latex, text }: MathLine): MathLine {
  return { latex: `\\left(${latex}\\right)`, text: `(${text})` };
}

/** A piece for a term or a factor, which takes brackets if it is a sum or has its own sign. */
function createOperandPiece(operator: Operator, operand: Expression, print: Printer): Piece {
  const line = print(operand);
  const needsBrackets = isSum(operand) || (operator !== '=' && /^[−±∓]/.test(line.text));
  const width = measureWidth(operand, print);
  return { operator, line: needsBrackets ? addBrackets(line) : line, width };
}

function splitSummand(operator: Operator, summand: Expression, print: Printer): Piece[] {
  const isPlusMinus = hasOperator(summand, '*') && print(summand.left).text === PLUS_MINUS_SYMBOL;
  if (operator === '+' && isPlusMinus) return splitSummand('±', summand.right, print);
  const isNarrow = measureWidth(summand, print) <= MAX_PIECE_WIDTH;
  return (isNarrow ? [summand] : splitTerm(summand, print)).map((factor, index) =>
    createOperandPiece(index === 0 ? operator : '*', factor, print),
  );
}

function splitSide(side: Expression, print: Printer): Piece[] {
  const width = measureWidth(side, print);
  if (width <= MAX_LINE_WIDTH) return [{ operator: '=', line: print(side), width }];
  if (!isSum(side)) return splitSummand('=', side, print);
  return [...splitSide(side.left, print), ...splitSummand(side.operator, side.right, print)];
}

/** The pieces of the equality of `sides`. */
export function splitEquality(sides: readonly Expression[], print: Printer): Piece[] {
  return sides.flatMap(side => splitSide(side, print));
}
