import type { SymbolValues } from '../compile';
import type { Expression } from '../types';
import type { Notation } from './notation';

export interface PrintOptions {
  /** Formats a non-negative number, with any exponent written as `e-11`. Default: `String`. */
  formatNumber?: (value: number) => string;
  /** Numbers to print in place of symbols. */
  values?: SymbolValues;
}

export interface PrintContext extends Required<PrintOptions> {
  notation: Notation;
  /** Inside an exponent, a quotient takes a slash. */
  isExponent: boolean;
}

/** What surrounds the expression being printed. */
export interface Placement {
  /** It is a factor of a product, so a substituted value takes brackets: `(2)(5)`. */
  isFactor?: boolean;
  /** A factor or a slash follows, so a trailing argument takes brackets: `sin(x)/2`. */
  isFollowed?: boolean;
}

/** From the loosest binding to the tightest. */
export const PRECEDENCE = {
  sum: 0,
  signed: 1,
  quotient: 2,
  product: 3,
  factor: 4,
  atom: 5,
} as const;

/** Printed text, with the properties that decide its brackets and multiplication signs. */
export interface Fragment {
  text: string;
  precedence: number;
  startsWithDigit?: boolean;
}

/** A fragment whose `text` begins with that of `first`. */
export function extendFragment(first: Fragment, text: string, precedence: number): Fragment {
  return { text, precedence, startsWithDigit: first.startsWithDigit };
}

export function addBrackets({ text }: Fragment, { notation }: PrintContext): Fragment {
  return { text: notation.printBrackets(text), precedence: PRECEDENCE.atom };
}

/** Brackets `fragment` if it binds more loosely than `precedence`. */
export function requirePrecedence(
  fragment: Fragment,
  precedence: number,
  context: PrintContext,
): Fragment {
  return fragment.precedence < precedence ? addBrackets(fragment, context) : fragment;
}

export function findSubstitutedValue(
  expression: Expression,
  { values }: PrintContext,
): number | undefined {
  const value = expression.type === 'symbol' ? values[expression.name] : undefined;
  return typeof value === 'number' ? value : undefined;
}

/** Whether `expression` prints as a letter rather than as a number or a compound. */
export function isLetter(expression: Expression, context: PrintContext): boolean {
  if (expression.type === 'constant') return true;
  return expression.type === 'symbol' && findSubstitutedValue(expression, context) === undefined;
}

export function listFactors(expression: Expression): Expression[] {
  return expression.type === 'binary' && expression.operator === '*'
    ? listFactors(expression.left).concat(listFactors(expression.right))
    : [expression];
}

export function printNumber(value: number, { notation, formatNumber }: PrintContext): Fragment {
  const digits = formatNumber(Math.abs(value));
  const exponentIndex = digits.indexOf('e');
  const exponent = exponentIndex < 0 ? '' : digits.slice(exponentIndex + 1).replace('+', '');
  const text = exponent
    ? notation.printScientific(digits.slice(0, exponentIndex), exponent)
    : notation.printDecimal(digits);
  if (value < 0) return { text: notation.printSigned('-', text), precedence: PRECEDENCE.signed };
  return {
    text,
    precedence: exponent ? PRECEDENCE.quotient : PRECEDENCE.atom,
    startsWithDigit: true,
  };
}

/** In a linear notation, nothing but brackets marks the end of a radicand or an exponent. */
export function delimitOperand(
  operand: Fragment,
  context: PrintContext,
  { isFollowed }: Placement,
): string {
  return isFollowed || operand.precedence < PRECEDENCE.atom
    ? addBrackets(operand, context).text
    : operand.text;
}
