import { type BinaryExpression, evaluateArithmetic, type Expression } from '../../expression';
import type { TypedEquation } from '../readEquation';
import { RefusalException } from '../refusal';
import { findIntegerValue, hasUnknown } from '../structure';
import { type Decimal, parseDecimal } from './decimals';
import type { ConstantReader } from './perturbation';

/** The operations of a type of exact value. Each may throw RefusalException. */
export interface Arithmetic<Value> {
  createConstant: (decimal: Decimal, isExact: boolean) => Value;
  createUnknown: (name: string) => Value;
  negate: (operand: Value) => Value;
  invert: (operand: Value) => Value;
  add: (left: Value, right: Value) => Value;
  multiply: (left: Value, right: Value) => Value;
}

/** Evaluates a `residual` that satisfies `isRationalInUnknowns`. Throws RefusalException. */
export function evaluateExactly<Value>(
  { residual }: TypedEquation,
  { createConstant, createUnknown, negate, invert, add, multiply }: Arithmetic<Value>,
  readConstant: ConstantReader,
): Value {
  function approximateConstant(node: Expression): Value {
    const result = evaluateArithmetic(node);
    if (result.status !== 'ok') throw new RefusalException('undefined');
    return createConstant(readConstant(result.value), false);
  }

  function raiseToPower(base: Value, exponent: number): Value {
    if (exponent < 0) return raiseToPower(invert(base), -exponent);
    if (exponent === 0) return createConstant(parseDecimal('1'), true);
    if (exponent === 1) return base;
    const evenPower = raiseToPower(multiply(base, base), Math.floor(exponent / 2));
    return exponent % 2 === 0 ? evenPower : multiply(evenPower, base);
  }

  function evaluatePower(node: BinaryExpression): Value {
    const exponent = findIntegerValue(node.right);
    if (exponent === undefined) return approximateConstant(node);
    if (exponent === 0 && findIntegerValue(node.left) === 0) {
      throw new RefusalException('undefined');
    }
    try {
      return raiseToPower(evaluateNode(node.left), exponent);
    } catch (error) {
      if (!(error instanceof RefusalException) || hasUnknown(node)) throw error;
      // A constant such as 1.0001^50000 has too many digits, but an ordinary value.
      return approximateConstant(node);
    }
  }

  function evaluateBinary(node: BinaryExpression): Value {
    switch (node.operator) {
      case '+':
        return add(evaluateNode(node.left), evaluateNode(node.right));
      case '-':
        return add(evaluateNode(node.left), negate(evaluateNode(node.right)));
      case '*':
        return multiply(evaluateNode(node.left), evaluateNode(node.right));
      case '/':
        return multiply(evaluateNode(node.left), invert(evaluateNode(node.right)));
      case '^':
        return evaluatePower(node);
    }
  }

  function evaluateNode(node: Expression): Value {
    switch (node.type) {
      case 'number':
        return createConstant(parseDecimal(node.literal ?? String(node.value)), true);
      case 'symbol':
        return createUnknown(node.name);
      case 'negation':
        return negate(evaluateNode(node.operand));
      case 'binary':
        return evaluateBinary(node);
      default:
        return approximateConstant(node);
    }
  }

  return evaluateNode(residual);
}
