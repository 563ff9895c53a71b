import type { BinaryOperator, Expression } from '../../expression';
import { containsSymbol, createBinary } from '../tree';
import type { Step, StepKind } from './types';

const STEP_KINDS: Record<BinaryOperator, { left: StepKind; right: StepKind }> = {
  '+': { left: 'summand', right: 'summand' },
  '-': { left: 'minuend', right: 'subtrahend' },
  '*': { left: 'factor', right: 'factor' },
  '/': { left: 'dividend', right: 'divisor' },
  '^': { left: 'base', right: 'exponent' },
};

export function createPowerStep(base: Expression, exponent: Expression): Step {
  const expression = createBinary(base, '^', exponent);
  return { kind: 'base', expression, inner: base, operands: { a: exponent } };
}

/** The step that inverts the outermost operation, unless both its operands contain `unknown`. */
export function isolateOperand(expression: Expression, unknown: string): Step | undefined {
  if (expression.type === 'negation') {
    return { kind: 'negation', expression, inner: expression.operand, operands: {} };
  }
  if (expression.type === 'call') {
    return { kind: expression.name, expression, inner: expression.argument, operands: {} };
  }
  if (expression.type !== 'binary') return undefined;

  const { operator, left, right } = expression;
  if (!containsSymbol(right, unknown)) {
    return { kind: STEP_KINDS[operator].left, expression, inner: left, operands: { a: right } };
  }
  if (containsSymbol(left, unknown)) return undefined;
  return { kind: STEP_KINDS[operator].right, expression, inner: right, operands: { a: left } };
}
