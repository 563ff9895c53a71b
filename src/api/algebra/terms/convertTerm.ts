import { type Expression, PLUS_MINUS_SYMBOL } from '../../expression';
import { createBinary, createCall, createNumber, createProduct, hasOperator } from '../tree';
import { addTerms } from './sums';
import {
  createAtom,
  createRadical,
  createTerm,
  divideTerms,
  type Factor,
  multiplyTerms,
  negateTerm,
  raiseTerm,
  type Term,
} from './term';

/** Larger literals stay atoms, so that products of coefficients remain exact. */
const MAX_COEFFICIENT = 1000;
const MAX_EXPONENT = 24;

/** Converts a function call, or a power whose exponent is not a small integer. */
type FunctionReader = (expression: Expression) => Term;

interface RationalPower {
  base: Expression;
  numerator: number;
  denominator: number;
}

/** Reads `sqrt(x)`, `x^n` and `x^(p/q)`. */
export function findRationalPower(expression: Expression): RationalPower | undefined {
  if (expression.type === 'call' && expression.name === 'sqrt') {
    return { base: expression.argument, numerator: 1, denominator: 2 };
  }
  if (!hasOperator(expression, '^')) return undefined;
  const { numerator, denominator, factors } = readTerm(expression.right);
  const isRational = factors.length === 0 && Math.abs(numerator) <= MAX_EXPONENT && denominator > 0;
  return isRational ? { base: expression.left, numerator, denominator } : undefined;
}

/** The default `FunctionReader`, which leaves arguments as they are written. */
export function readFunctionVerbatim(expression: Expression): Term {
  const power = findRationalPower(expression);
  if (!power) return createAtom(expression);
  const radical = createRadical(power.base, readTerm(power.base), power.denominator);
  return raiseTerm(radical, power.numerator);
}

/** An operation for which `isAtom` is true is not normalised. */
export function readTerm(
  expression: Expression,
  readFunction: FunctionReader = readFunctionVerbatim,
  isAtom?: (node: Expression) => boolean,
): Term {
  if (expression.type === 'negation')
    return negateTerm(readTerm(expression.operand, readFunction, isAtom));
  if (expression.type === 'call') return readFunction(expression);
  if (expression.type === 'number') {
    const { value } = expression;
    if (Number.isInteger(value) && value <= MAX_COEFFICIENT) return createTerm(value);
  }
  if (expression.type === 'symbol' && expression.name === PLUS_MINUS_SYMBOL) {
    // As a square root of 1, the sign disappears when it is squared.
    return createRadical(expression, createTerm(1), 2);
  }
  if (expression.type !== 'binary' || isAtom?.(expression)) return createAtom(expression);

  if (expression.operator === '^') {
    const power = findRationalPower(expression);
    if (power?.denominator !== 1) return readFunction(expression);
    return raiseTerm(readTerm(power.base, readFunction, isAtom), power.numerator);
  }
  const left = readTerm(expression.left, readFunction, isAtom);
  const right = readTerm(expression.right, readFunction, isAtom);
  if (expression.operator === '*') return multiplyTerms(left, right);
  if (expression.operator === '/') return divideTerms(left, right);
  return addTerms([left, expression.operator === '+' ? right : negateTerm(right)]);
}

function writeSum(terms: readonly Term[]): Expression {
  return terms.map(writeTerm).reduce((sum, summand) => createBinary(sum, '+', summand));
}

export function writeFactor(
  { base, exponent }: Factor,
  writeTerms: (terms: readonly Term[]) => Expression,
): Expression {
  const operand = base.kind === 'sum' ? writeTerms(base.terms) : base.expression;
  const power = createNumber(exponent);
  if (base.kind !== 'radical') return exponent === 1 ? operand : createBinary(operand, '^', power);
  if (base.index === 2 && exponent === 1) return createCall('sqrt', operand);
  return createBinary(operand, '^', createBinary(power, '/', createNumber(base.index)));
}

/** Converts `term` to an expression for evaluation; `layOutTerm` gives the form for display. */
export function writeTerm({ numerator, denominator, factors }: Term): Expression {
  return createProduct([
    createBinary(createNumber(numerator), '/', createNumber(denominator)),
    ...factors.map(factor => writeFactor(factor, writeSum)),
  ]);
}
