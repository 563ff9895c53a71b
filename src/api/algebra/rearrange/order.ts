import { type Equation, type Expression, listSymbols } from '../../expression';
import type { Factor } from '../terms/term';
import { createResidual, hasOperator, listNodes } from '../tree';
import { containsFraction } from './complexity';
import type { LayoutContext } from './types';

const FACTOR_CLASSES = ['number', 'surd', 'constant', 'symbol', 'sum', 'radical', 'other'] as const;
/** The customary order of letters in a product, as in ρgh, nRT, 2ax and mc². `*` is any other. */
const LETTER_ORDER = (
  'G mu epsilon sigma gamma kappa eta rho n N k M m q F p g h hbar a alpha ' +
  'P I E f omega v u B A L R C * V T lambda r d x y t c'
).split(' ');
/** A number follows a summand with one symbol and precedes one with two: 2m + 1, but 1 + αΔT. */
const NUMBER_SUMMAND_SIZE = 1.5;

export interface SignedExpression {
  isNegative: boolean;
  hasPlusMinus: boolean;
  magnitude: Expression;
}

function compareKeys(left: number[], right: number[]): number {
  const length = Math.min(left.length, right.length);
  for (let index = 0; index < length; index += 1) {
    if (left[index] !== right[index]) return left[index] - right[index];
  }
  return 0;
}

function sortByKeys<Item>(items: readonly Item[], listKeys: (item: Item) => number[]): Item[] {
  return items
    .map(item => ({ item, keys: listKeys(item) }))
    .sort((left, right) => compareKeys(left.keys, right.keys))
    .map(({ item }) => item);
}

/** |q| takes the position of q in a product. */
function unwrapMagnitude(expression: Expression): Expression {
  return expression.type === 'call' && expression.name === 'abs' ? expression.argument : expression;
}

function classifyFactor({ base, exponent }: Factor): (typeof FACTOR_CLASSES)[number] {
  if (base.kind === 'sum') return 'sum';
  const { type } = unwrapMagnitude(base.expression);
  if (base.kind === 'radical') return type === 'number' && exponent === 1 ? 'surd' : 'radical';
  return type === 'number' || type === 'constant' || type === 'symbol' ? type : 'other';
}

function findSymbolName({ base }: Factor): string | undefined {
  const expression = base.kind === 'atom' ? unwrapMagnitude(base.expression) : undefined;
  return expression?.type === 'symbol' ? expression.name : undefined;
}

function getLetterIndex(symbol: string): number {
  const letter = symbol.split('_')[0];
  return LETTER_ORDER.indexOf(LETTER_ORDER.includes(letter) ? letter : '*');
}

/** The symbols of each product in `equation` that has no fraction, as they are written. */
export function listWrittenProducts(equation: Equation): string[][] {
  return listNodes(createResidual(equation))
    .filter(node => hasOperator(node, '*') && !containsFraction(node))
    .map(listSymbols);
}

/** Orders factors as in 2πmr²Δt(a + b)√x sin θ. Symbols written together keep their order. */
export function sortFactors(factors: readonly Factor[], context: LayoutContext): readonly Factor[] {
  if (factors.length < 2) return factors;
  const names = factors.flatMap(factor => findSymbolName(factor) ?? []);
  const written = context.writtenProducts.find(product =>
    names.every(name => product.includes(name)),
  );
  return sortByKeys(factors, factor => {
    const classIndex = FACTOR_CLASSES.indexOf(classifyFactor(factor));
    const name = findSymbolName(factor);
    if (!name) return [classIndex];
    if (written) return [classIndex, written.indexOf(name)];
    return [
      classIndex,
      Number(name.startsWith('Delta_')),
      Number(factor.exponent > 1),
      getLetterIndex(name),
      context.symbolOrder.indexOf(name),
    ];
  });
}

/** Orders summands from short to long, but the shortest positive ones first and a ± one last. */
export function sortSummands(
  summands: readonly SignedExpression[],
  { symbolOrder }: LayoutContext,
): readonly SignedExpression[] {
  if (summands.length === 1) return summands;
  const entries = summands.map(summand => {
    const { hasPlusMinus, magnitude } = summand;
    const indices = listSymbols(magnitude).map(symbol => symbolOrder.indexOf(symbol));
    const size = magnitude.type === 'number' ? NUMBER_SUMMAND_SIZE : indices.length;
    // The period index is the only symbol that is not in the equation.
    const trailingTraits = [hasPlusMinus, indices.includes(-1), containsFraction(magnitude)];
    return { summand, size, keys: trailingTraits.map(Number).concat(size, indices) };
  });
  const sorted = sortByKeys(entries, entry => entry.keys);
  const positive = sorted.filter(({ summand }) => !summand.isNegative && !summand.hasPlusMinus);
  const leading = positive.filter(({ size }) => size === positive[0].size);
  const trailing = sorted.filter(entry => !leading.includes(entry));
  return leading.concat(trailing).map(entry => entry.summand);
}
