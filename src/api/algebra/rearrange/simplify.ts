import type { Expression } from '../../expression';
import { findRationalPower, readFunctionVerbatim, readTerm } from '../terms/convertTerm';
import {
  createAtom,
  createTerm,
  type Factor,
  isReciprocal,
  multiplyTerms,
  raiseTerm,
  type Term,
} from '../terms/term';
import {
  createBinary,
  createCall,
  createResidual,
  hasOperator,
  listNodes,
  mapOperands,
  serializeExpression,
} from '../tree';
import { layOutTerm } from './layout';
import { takeRoot } from './radicals';
import type { LayoutContext } from './types';

/** Simplifies `expression` for display. The equation's own roots and calls stay as written. */
export function simplifyExpression(expression: Expression, context: LayoutContext): Expression {
  const writtenKeys = new Set(listNodes(createResidual(context.equation)).map(serializeExpression));

  function readSimplified(node: Expression): Term {
    const { numerator, denominator, factors } = readTerm(node, readFunction);
    return factors.map(raiseExponential).reduce(multiplyTerms, createTerm(numerator, denominator));
  }

  function simplifyNode(node: Expression): Expression {
    return layOutTerm(readSimplified(node), context);
  }

  /** Writes 1/e^(−x) as e^x, and 1/(1/2)^x as 2^x. */
  function raiseExponential(factor: Factor): Term {
    const node = factor.base.kind === 'atom' ? factor.base.expression : undefined;
    if (node?.type === 'call' && node.name === 'exp' && factor.exponent !== 1) {
      const argument = multiplyTerms(createTerm(factor.exponent), readSimplified(node.argument));
      return createAtom(createCall('exp', layOutTerm(argument, context)));
    }
    if (node && hasOperator(node, '^') && hasOperator(node.left, '/') && factor.exponent === -1) {
      const base = layOutTerm(raiseTerm(readSimplified(node.left), -1), context);
      return createAtom(createBinary(base, '^', node.right));
    }
    return createTerm(1, 1, [factor]);
  }

  /** Writes ln(1/x) as −ln x. */
  function readLogarithm(argument: Term): Term {
    const power = isReciprocal(argument) ? -1 : 1;
    const logarithm = createCall('ln', layOutTerm(raiseTerm(argument, power), context));
    return multiplyTerms(createTerm(power), createAtom(logarithm));
  }

  function readFunction(node: Expression): Term {
    if (writtenKeys.has(serializeExpression(node))) return readFunctionVerbatim(node);
    if (node.type === 'call' && node.name === 'ln')
      return readLogarithm(readSimplified(node.argument));
    const power = findRationalPower(node);
    if (!power) return createAtom(mapOperands(node, simplifyNode));
    const root = takeRoot(readSimplified(power.base), power.denominator, context);
    return raiseTerm(root, power.numerator);
  }

  return simplifyNode(expression);
}
