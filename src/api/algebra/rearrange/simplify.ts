import { countNodes, type Expression } from '../../expression';
import { findRationalPower, readFunctionVerbatim, readTerm } from '../terms/convertTerm';
import {
  createAtom,
  createRadical,
  createTerm,
  type Factor,
  isReciprocal,
  multiplyTerms,
  negateTerm,
  raiseTerm,
  type Term,
} from '../terms/term';
import {
  createBinary,
  createCall,
  hasOperator,
  isSum,
  mapOperands,
  serializeExpression,
} from '../tree';
import { selectSimplest } from './complexity';
import { layOutSum, layOutTerm } from './layout';
import { takeRoot } from './radicals';
import type { LayoutContext } from './types';

/** Moves a factor out of the denominator: 1/e^(−x) is e^x, and 1/√(a/b) is √(b/a). */
function rewriteReciprocal(factor: Factor, context: LayoutContext): Term {
  const { base, exponent } = factor;
  if (base.kind === 'sum' || exponent !== -1) return createTerm(1, 1, [factor]);
  const { expression } = base;
  if (base.kind === 'radical') {
    if (!hasOperator(expression, '/')) return createTerm(1, 1, [factor]);
    const reciprocal = createBinary(expression.right, '/', expression.left);
    return createRadical(reciprocal, raiseTerm(base.radicand, -1), base.index);
  }
  if (expression.type === 'call' && expression.name === 'exp') {
    const argument = multiplyTerms(createTerm(-1), readSimplified(expression.argument, context));
    return createAtom(createCall('exp', layOutTerm(argument, context)));
  }
  if (hasOperator(expression, '^') && hasOperator(expression.left, '/')) {
    const reciprocal = layOutTerm(raiseTerm(readSimplified(expression.left, context), -1), context);
    return createAtom(createBinary(reciprocal, '^', expression.right));
  }
  return createTerm(1, 1, [factor]);
}

/** Writes ln(1/x) as −ln x. */
function createLogarithm(argument: Term, context: LayoutContext): Term {
  const power = isReciprocal(argument) ? -1 : 1;
  const logarithm = createCall('ln', layOutTerm(raiseTerm(argument, power), context));
  return multiplyTerms(createTerm(power), createAtom(logarithm));
}

function simplifyFunction(node: Expression, context: LayoutContext): Term {
  if (node.type === 'call' && node.name === 'ln') {
    return createLogarithm(readSimplified(node.argument, context), context);
  }
  const power = findRationalPower(node);
  if (!power) return createAtom(mapOperands(node, operand => simplifyExpression(operand, context)));
  const root = takeRoot(readSimplified(power.base, context), power.denominator, context);
  return raiseTerm(root, power.numerator);
}

function readFunction(node: Expression, context: LayoutContext): Term {
  const key = serializeExpression(node);
  if (context.writtenKeys.has(key)) return readFunctionVerbatim(node);
  const term = context.functionTerms.get(key) ?? simplifyFunction(node, context);
  context.functionTerms.set(key, term);
  return term;
}

function readSimplified(expression: Expression, context: LayoutContext): Term {
  const term = readTerm(expression, node => readFunction(node, context), context.isAtom);
  return term.factors
    .map(factor => rewriteReciprocal(factor, context))
    .reduce(multiplyTerms, createTerm(term.numerator, term.denominator));
}

function readSummands(expression: Expression, context: LayoutContext): Term[] {
  if (!isSum(expression)) return [readSimplified(expression, context)];
  const right = readSummands(expression.right, context);
  const signedRight = expression.operator === '-' ? right.map(negateTerm) : right;
  return [...readSummands(expression.left, context), ...signedRight];
}

/** Simplifies `expression` for display. The equation's own roots and calls stay as written. */
export function simplifyExpression(expression: Expression, context: LayoutContext): Expression {
  const combined = layOutTerm(readSimplified(expression, context), context);
  if (!isSum(expression) || countNodes(combined) <= countNodes(expression)) return combined;
  // The common denominator lengthened the sum, so its summands may read better apart.
  const separate = layOutSum(readSummands(expression, context), context);
  return selectSimplest([combined, separate], form => form);
}
