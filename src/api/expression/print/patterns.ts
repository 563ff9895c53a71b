import { type Expression, TRIGONOMETRIC_FUNCTIONS } from '../types';
import type { NamedFunction } from './notation';

/** A call that prints as a word, possibly with a power after the word: `cos²θ`. */
export interface NamedCall {
  name: NamedFunction;
  argument: Expression;
  power?: number;
}

export function findNamedCall(expression: Expression): NamedCall | undefined {
  if (expression.type === 'call') {
    const { name, argument } = expression;
    return name === 'exp' || name === 'sqrt' || name === 'abs' ? undefined : { name, argument };
  }
  if (expression.type !== 'binary' || expression.operator !== '^') return undefined;
  const { left, right } = expression;
  if (right.type !== 'number' || !Number.isSafeInteger(right.value) || right.value < 2)
    return undefined;
  const call = left.type === 'call' ? findNamedCall(left) : undefined;
  return call && TRIGONOMETRIC_FUNCTIONS.includes(call.name)
    ? { ...call, power: right.value }
    : undefined;
}

/** Returns `numerator/denominator` if `expression` is a quotient of two number literals. */
export function findLiteralFraction(expression: Expression): string | undefined {
  if (expression.type !== 'binary' || expression.operator !== '/') return undefined;
  const { left, right } = expression;
  return left.type === 'number' && right.type === 'number'
    ? `${left.value}/${right.value}`
    : undefined;
}
