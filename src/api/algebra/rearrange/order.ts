import { type Expression, listSymbols } from '../../expression';
import type { Factor } from '../terms/term';
import { serializeExpression } from '../tree';
import type { LayoutContext } from './types';

const FACTOR_CLASSES = ['number', 'surd', 'constant', 'symbol', 'sum', 'radical', 'other'] as const;

export interface SignedExpression {
  isNegative: boolean;
  hasPlusMinus: boolean;
  magnitude: Expression;
}

function classifyFactor({ base, exponent }: Factor): (typeof FACTOR_CLASSES)[number] {
  if (base.kind === 'sum') return 'sum';
  const { type } = base.expression;
  if (base.kind === 'radical') return type === 'number' && exponent === 1 ? 'surd' : 'radical';
  return type === 'number' || type === 'constant' || type === 'symbol' ? type : 'other';
}

function listSortKeys(factor: Factor, { symbolOrder }: LayoutContext): number[] {
  const { base, exponent } = factor;
  const classIndex = FACTOR_CLASSES.indexOf(classifyFactor(factor));
  if (base.kind !== 'atom' || base.expression.type !== 'symbol') return [classIndex, 0, 0, 0];
  const { name } = base.expression;
  const isDifference = name.startsWith('Delta_');
  return [classIndex, Number(isDifference), Number(exponent > 1), symbolOrder.indexOf(name)];
}

/** Orders factors as in 2πm r² Δt (a + b) √x sin θ. */
export function sortFactors(factors: readonly Factor[], context: LayoutContext): Factor[] {
  return factors
    .map(factor => ({ factor, keys: listSortKeys(factor, context) }))
    .sort(
      (left, right) => left.keys.map((key, index) => key - right.keys[index]).find(Boolean) ?? 0,
    )
    .map(({ factor }) => factor);
}

/** The digits in the symbols of a summand, by which R₂ + R₁ becomes R₁ + R₂. */
function getNumbering({ magnitude }: SignedExpression): number {
  return Number(listSymbols(magnitude).join('').replace(/\D/g, ''));
}

function getShape({ magnitude }: SignedExpression): string {
  return serializeExpression(magnitude).replace(/\d/g, '');
}

/** Puts a positive summand first and a ± summand last. */
export function sortSummands(summands: readonly SignedExpression[]): SignedExpression[] {
  const ordinary = summands.filter(summand => !summand.hasPlusMinus);
  const positive = ordinary.filter(summand => !summand.isNegative);
  if (new Set(positive.map(getShape)).size === 1) {
    positive.sort((left, right) => getNumbering(left) - getNumbering(right));
  }
  return [
    ...positive,
    ...ordinary.filter(summand => summand.isNegative),
    ...summands.filter(summand => summand.hasPlusMinus),
  ];
}
