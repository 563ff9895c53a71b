import { evaluateExpression } from './compile';
import { addWithoutResidue } from './roundingResidue';
import { applyOperator, findOddRootPower, FUNCTIONS } from './scalars';
import type { BinaryExpression, Expression } from './types';

type ArithmeticResult =
  | { status: 'ok'; value: number }
  /** The expression has no real value, or contains a symbol. */
  | { status: 'undefined' }
  | { status: 'overflow' | 'underflow'; subtree: Expression };

const UNDEFINED: ArithmeticResult = { status: 'undefined' };

function checkDefined(value: number): ArithmeticResult {
  return Number.isFinite(value) ? { status: 'ok', value: value === 0 ? 0 : value } : UNDEFINED;
}

/** Classifies the `value` of a `subtree` whose exact value is neither zero nor infinite. */
function checkRange(value: number, subtree: Expression): ArithmeticResult {
  if (value === 0) return { status: 'underflow', subtree };
  return Math.abs(value) === Infinity ? { status: 'overflow', subtree } : checkDefined(value);
}

function evaluateBinary(expression: BinaryExpression): ArithmeticResult {
  const left = evaluateArithmetic(expression.left);
  if ('subtree' in left) return left;
  const right = evaluateArithmetic(expression.right);
  if (right.status !== 'ok') return right;
  if (left.status !== 'ok') return left;

  const { operator } = expression;
  if (operator === '^' && left.value === 0 && right.value === 0) return UNDEFINED;
  const raiseBase = operator === '^' ? findOddRootPower(expression.right) : undefined;
  const value = raiseBase
    ? raiseBase(left.value)
    : applyOperator(operator, left.value, right.value);
  if (left.value === 0 || right.value === 0) return checkDefined(value);
  const isSum = operator === '+' || operator === '-';
  if (!isSum || !Number.isFinite(value)) return checkRange(value, expression);
  return checkDefined(addWithoutResidue(left.value, operator === '+' ? right.value : -right.value));
}

/**
 * Evaluates typed arithmetic, checking every intermediate value: `1/(1/0)` is undefined, and
 * `0.1 + 0.2 - 0.3` is 0. An overflow or underflow is reported even beside a symbol.
 */
export function evaluateArithmetic(expression: Expression): ArithmeticResult {
  switch (expression.type) {
    case 'symbol':
      return UNDEFINED;
    case 'binary':
      return evaluateBinary(expression);
    case 'negation': {
      const operand = evaluateArithmetic(expression.operand);
      return operand.status === 'ok' ? checkDefined(-operand.value) : operand;
    }
    case 'call': {
      const argument = evaluateArithmetic(expression.argument);
      if (argument.status !== 'ok') return argument;
      const value = FUNCTIONS[expression.name](argument.value);
      return expression.name === 'exp' ? checkRange(value, expression) : checkDefined(value);
    }
    default:
      return checkDefined(evaluateExpression(expression));
  }
}
