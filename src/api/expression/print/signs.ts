import { PLUS_MINUS_SYMBOL } from '../symbols';
import type { Expression } from '../types';
import type { Sign } from './notation';

interface SignedExpression {
  sign: Sign;
  operand: Expression;
}

/** The single sign that `outer` followed by `inner` prints as. `-(-b)` keeps both of its signs. */
export function combineSigns(outer: '+' | '-', inner: Sign): Sign | undefined {
  if (outer === '+') return inner;
  return ({ '+': '-', '-': undefined, '±': '∓', '∓': '±' } as const)[inner];
}

/** Separates the leading sign of a term from the rest: `(-a)*b/c` gives `-` and `a*b/c`. */
export function splitSign(expression: Expression): SignedExpression {
  if (expression.type === 'number' && expression.value < 0) {
    return { sign: '-', operand: { type: 'number', value: -expression.value } };
  }
  if (expression.type === 'negation') {
    const inner = splitSign(expression.operand);
    const sign = combineSigns('-', inner.sign);
    return sign ? { sign, operand: inner.operand } : { sign: '-', operand: expression.operand };
  }
  if (
    expression.type === 'binary' &&
    (expression.operator === '*' || expression.operator === '/')
  ) {
    const { operator, left, right } = expression;
    if (operator === '*' && left.type === 'symbol' && left.name === PLUS_MINUS_SYMBOL) {
      return { sign: '±', operand: right };
    }
    const { sign, operand } = splitSign(left);
    if (sign !== '+') return { sign, operand: { ...expression, left: operand } };
  }
  return { sign: '+', operand: expression };
}
