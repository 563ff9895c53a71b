// Without a JIT, a call costs more than the arithmetic in it. These tables therefore inline a
// constant operand, and the variable itself, instead of calling a closure to fetch them.
import { applyOperator, type RealFunction } from './scalars';
import type { BinaryOperator } from './types';

/** A subtree's value if it is constant, otherwise its function of the variable. */
export type Compiled = number | RealFunction;

type ClosureTable<Left, Right> = Readonly<
  Record<BinaryOperator, (left: Left, right: Right) => RealFunction>
>;

const { pow } = Math;

export const IDENTITY_FUNCTION: RealFunction = x => x;

function createSquare(base: RealFunction): RealFunction {
  if (base === IDENTITY_FUNCTION) return x => x * x;
  return x => {
    const value = base(x);
    return value * value;
  };
}

const CONSTANT_LEFT: ClosureTable<number, RealFunction> = {
  '+': (left, right) => (right === IDENTITY_FUNCTION ? x => left + x : x => left + right(x)),
  '-': (left, right) => (right === IDENTITY_FUNCTION ? x => left - x : x => left - right(x)),
  '*': (left, right) => (right === IDENTITY_FUNCTION ? x => left * x : x => left * right(x)),
  '/': (left, right) => (right === IDENTITY_FUNCTION ? x => left / x : x => left / right(x)),
  '^': (left, right) => x => pow(left, right(x)),
};

const CONSTANT_RIGHT: ClosureTable<RealFunction, number> = {
  '+': (left, right) => CONSTANT_LEFT['+'](right, left),
  '-': (left, right) => CONSTANT_LEFT['+'](-right, left),
  '*': (left, right) => CONSTANT_LEFT['*'](right, left),
  '/': (left, right) => (left === IDENTITY_FUNCTION ? x => x / right : x => left(x) / right),
  '^': (left, right) => {
    if (right === 2) return createSquare(left);
    return left === IDENTITY_FUNCTION ? x => pow(x, right) : x => pow(left(x), right);
  },
};

const NO_CONSTANT: ClosureTable<RealFunction, RealFunction> = {
  '+': (left, right) => x => left(x) + right(x),
  '-': (left, right) => x => left(x) - right(x),
  '*': (left, right) => x => left(x) * right(x),
  '/': (left, right) => x => left(x) / right(x),
  '^': (left, right) => x => pow(left(x), right(x)),
};

export function combineOperands(
  operator: BinaryOperator,
  left: Compiled,
  right: Compiled,
): Compiled {
  if (typeof left === 'number') {
    return typeof right === 'number'
      ? applyOperator(operator, left, right)
      : CONSTANT_LEFT[operator](left, right);
  }
  return typeof right === 'number'
    ? CONSTANT_RIGHT[operator](left, right)
    : NO_CONSTANT[operator](left, right);
}

export function negateOperand(operand: Compiled): Compiled {
  return combineOperands('-', 0, operand);
}

export function composeFunction(outer: RealFunction, inner: Compiled): Compiled {
  if (typeof inner === 'number') return outer(inner);
  return inner === IDENTITY_FUNCTION ? outer : x => outer(inner(x));
}
