/** Estimates the typeset width of an expression in digit widths, without printing it. */
import type { Expression } from '../expression';
import type { LineOptions } from './mathLines';

/** A binary operator with its spacing. */
export const OPERATOR_WIDTH = 2.5;

const SYMBOL_WIDTH = 1.8;
/** The brackets of a substituted value, less what its narrow decimal point saves. */
const BRACKETS_WIDTH = 1;
const SLASH_WIDTH = 1;
const RADICAL_WIDTH = 2;
const SCRIPT_SCALE = 0.75;

function measureNumber(value: number, { formatNumber }: LineOptions): number {
  const text = formatNumber(Math.abs(value));
  // "× 10" replaces the "e".
  return text.length + (value < 0 ? SYMBOL_WIDTH : 0) + (text.includes('e') ? OPERATOR_WIDTH : 0);
}

function measureNode(expression: Expression, options: LineOptions, isExponent: boolean): number {
  switch (expression.type) {
    case 'number':
      return measureNumber(expression.value, options);
    case 'constant':
      return SYMBOL_WIDTH;
    case 'symbol': {
      const value = options.values[expression.name];
      return value === undefined ? SYMBOL_WIDTH : measureNumber(value, options) + BRACKETS_WIDTH;
    }
    case 'negation':
      return SYMBOL_WIDTH + measureWidth(expression.operand, options, isExponent);
    case 'call': {
      const { name, argument } = expression;
      if (name === 'exp') return 1 + SCRIPT_SCALE * measureWidth(argument, options, true);
      const width = measureWidth(argument, options, isExponent);
      return width + (name === 'sqrt' ? RADICAL_WIDTH : name.length + 1);
    }
    case 'binary': {
      const { operator } = expression;
      const left = measureWidth(expression.left, options, isExponent);
      const right = measureWidth(expression.right, options, isExponent || operator === '^');
      if (operator === '/') return isExponent ? left + SLASH_WIDTH + right : Math.max(left, right);
      if (operator === '^') return left + SCRIPT_SCALE * right;
      return left + right + (operator === '*' ? 0 : OPERATOR_WIDTH);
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
