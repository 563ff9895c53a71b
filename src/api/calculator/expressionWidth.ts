/** Estimates the typeset width of an expression in digit widths, without printing it. */
import { isSum } from '../algebra';
import { type Expression, printSymbolText } from '../expression';
import type { LineOptions } from './mathLines';

/** A binary operator with its spacing. */
export const OPERATOR_WIDTH = 2.5;

const SIGN_WIDTH = 1.8;
const LETTER_WIDTH = 1.3;
/** A pair of brackets, less what a narrow decimal point between them saves. */
const BRACKETS_WIDTH = 1;
const SLASH_WIDTH = 1;
/** Of the name or the marks of a function, with their spacing. */
const FUNCTION_WIDTHS = {
  sin: 3,
  cos: 3,
  tan: 3,
  asin: 6,
  acos: 6,
  atan: 6,
  ln: 2,
  log: 4,
  sqrt: 2,
  abs: 1,
};
const SCRIPT_SCALE = 0.75;

function measureNumber(value: number, { formatNumber }: LineOptions): number {
  const text = formatNumber(Math.abs(value));
  // "× 10" replaces the "e".
  return text.length + (value < 0 ? SIGN_WIDTH : 0) + (text.includes('e') ? OPERATOR_WIDTH : 0);
}

function measureSymbol(name: string): number {
  return LETTER_WIDTH + SCRIPT_SCALE * (printSymbolText(name).length - 1);
}

function measureBrackets(factor: Expression): number {
  return isSum(factor) ? BRACKETS_WIDTH : 0;
}

function measureNode(expression: Expression, options: LineOptions, isExponent: boolean): number {
  switch (expression.type) {
    case 'number':
      return measureNumber(expression.value, options);
    case 'constant':
      return LETTER_WIDTH;
    case 'symbol': {
      const value = options.values[expression.name];
      return value === undefined
        ? measureSymbol(expression.name)
        : measureNumber(value, options) + BRACKETS_WIDTH;
    }
    case 'negation':
      return SIGN_WIDTH + measureWidth(expression.operand, options, isExponent);
    case 'call': {
      const { name, argument } = expression;
      if (name === 'exp') return 1 + SCRIPT_SCALE * measureWidth(argument, options, true);
      return FUNCTION_WIDTHS[name] + measureWidth(argument, options, isExponent);
    }
    case 'binary': {
      const { operator } = expression;
      const left = measureWidth(expression.left, options, isExponent);
      const right = measureWidth(expression.right, options, isExponent || operator === '^');
      if (operator === '/') return isExponent ? left + SLASH_WIDTH + right : Math.max(left, right);
      if (operator === '^') return left + measureBrackets(expression.left) + SCRIPT_SCALE * right;
      if (operator !== '*') return left + OPERATOR_WIDTH + right;
      return left + measureBrackets(expression.left) + right + measureBrackets(expression.right);
    }
  }
}

/** `isExponent` is true inside an exponent, where a quotient takes a slash instead of a bar. */
export function measureWidth(
  expression: Expression,
  options: LineOptions,
  isExponent = false,
): number {
  if (isExponent) return measureNode(expression, options, true);
  const cachedWidth = options.widths.get(expression);
  if (cachedWidth !== undefined) return cachedWidth;
  const width = measureNode(expression, options, false);
  options.widths.set(expression, width);
  return width;
}
