import type { Expression } from '../../expression';
import { createBinary, createCall, hasOperator, listNodes, replaceNodes } from '../tree';
import { selectSimplest } from './complexity';
import { simplifyExpression } from './simplify';
import type { LayoutContext } from './types';

function isNumber(expression: Expression, value: number): boolean {
  return expression.type === 'number' && expression.value === value;
}

/** tan x = sin x / cos x */
function expandTangent(node: Expression): Expression | undefined {
  if (node.type !== 'call' || node.name !== 'tan') return undefined;
  return createBinary(createCall('sin', node.argument), '/', createCall('cos', node.argument));
}

/** 1 − cos²x = sin²x */
function contractCosineSquare(node: Expression): Expression | undefined {
  if (!hasOperator(node, '-') || !isNumber(node.left, 1)) return undefined;
  if (!hasOperator(node.right, '^') || !isNumber(node.right.right, 2)) return undefined;
  const { left: base, right: exponent } = node.right;
  if (base.type !== 'call' || base.name !== 'cos') return undefined;
  return createBinary(createCall('sin', base.argument), '^', exponent);
}

/** `simplifyExpression`, with the trigonometric identities that shorten its result. */
export function simplifyWithIdentities(expression: Expression, context: LayoutContext): Expression {
  const forms = listNodes(expression).some(node => node.type === 'call' && node.name === 'tan')
    ? [expression, replaceNodes(expression, expandTangent)]
    : [expression];
  const simplifiedForms = forms.map(form => simplifyExpression(form, context));
  const simplest = selectSimplest(simplifiedForms, form => form);
  return replaceNodes(simplest, contractCosineSquare);
}
