import {
  type Base,
  createTerm,
  type Factor,
  filterFactors,
  getExponent,
  getGreatestCommonDivisor,
  multiplyTerms,
  negateTerm,
  raiseTerm,
  type Sum,
  type Term,
} from './term';

const MAX_EXPANDED_TERM_COUNT = 128;

export function serializeFactors({ factors }: Term): string {
  return factors
    .map(({ base, exponent }) => `${base.key}^${exponent}`)
    .sort()
    .join('*');
}

function combineLikeTerms(terms: readonly Term[]): Term[] {
  const keys: string[] = [];
  const combined: Term[] = [];
  for (const term of terms) {
    const key = serializeFactors(term);
    const index = keys.indexOf(key);
    if (index < 0) {
      keys.push(key);
      combined.push(term);
    } else {
      const { numerator, denominator } = combined[index];
      const sumNumerator = numerator * term.denominator + term.numerator * denominator;
      combined[index] = createTerm(sumNumerator, denominator * term.denominator, term.factors);
    }
  }
  return combined.filter(term => term.numerator !== 0);
}

export function hasSumInNumerator({ factors }: Term): boolean {
  return factors.some(({ base, exponent }) => base.kind === 'sum' && exponent > 0);
}

/**
 * Multiplies out the sums in the numerator of `term` for which `shouldExpand` is true. A sum stays
 * a factor if expanding it would exceed `MAX_EXPANDED_TERM_COUNT`.
 */
export function expandTerm(term: Term, shouldExpand: (sum: Sum) => boolean = () => true): Term[] {
  if (!hasSumInNumerator(term)) return term.numerator === 0 ? [] : [term];
  let products = [createTerm(term.numerator, term.denominator)];
  for (const factor of term.factors) {
    const { base, exponent } = factor;
    const summands =
      base.kind === 'sum' && exponent > 0 && shouldExpand(base)
        ? base.terms.flatMap(summand => expandTerm(summand, shouldExpand))
        : undefined;
    if (!summands || products.length * summands.length ** exponent > MAX_EXPANDED_TERM_COUNT) {
      products = products.map(product => multiplyTerms(product, createTerm(1, 1, [factor])));
      continue;
    }
    for (let count = 0; count < exponent; count += 1) {
      products = products.flatMap(left => summands.map(right => multiplyTerms(left, right)));
    }
  }
  return combineLikeTerms(products);
}

/** The greatest common factor of the numerators over the least common denominator. */
function findCommonFactor(terms: readonly Term[]): Term {
  const basesByKey = new Map<string, Base>();
  for (const { base } of terms.flatMap(term => term.factors)) basesByKey.set(base.key, base);
  const factors = Array.from(basesByKey.values(), (base): Factor => {
    return { base, exponent: Math.min(...terms.map(term => getExponent(term, base.key))) };
  });
  return createTerm(
    terms.map(term => term.numerator).reduce(getGreatestCommonDivisor),
    terms
      .map(term => term.denominator)
      .reduce((left, right) => (left * right) / getGreatestCommonDivisor(left, right)),
    factors.filter(factor => factor.exponent !== 0),
  );
}

function countLeaves(terms: readonly Term[]): number {
  let count = 0;
  for (const { factors } of terms) {
    if (factors.length === 0) count += 1;
    for (const { base } of factors) count += base.kind === 'sum' ? countLeaves(base.terms) : 1;
  }
  return count;
}

/** The number of leaves that remain when the common factor of `terms` is written once. */
function countFactoredLeaves(terms: readonly Term[]): number {
  const commonFactors = (terms[0]?.factors ?? []).filter(({ base }) =>
    terms.every(term => getExponent(term, base.key) > 0),
  );
  return countLeaves(terms) - commonFactors.length * (terms.length - 1);
}

function createSum(writtenTerms: readonly Term[]): Term {
  const sortedTerms = writtenTerms
    .map(term => ({ coefficient: term.numerator, key: serializeFactors(term) }))
    .sort((left, right) => (left.key < right.key ? -1 : 1));
  const sign = Math.sign(sortedTerms[0].coefficient);
  const base: Sum = {
    kind: 'sum',
    key: `(${sortedTerms.map(({ coefficient, key }) => `${sign * coefficient}*${key}`).join('+')})`,
    terms: sign < 0 ? writtenTerms.map(negateTerm) : writtenTerms,
    isNegated: sign < 0,
  };
  return createTerm(sign, 1, [{ base, exponent: 1 }]);
}

/** Removes the brackets of ±(a + b). */
function listSummands(term: Term): Term[] {
  const factor = term.factors[0];
  const isBareFactor =
    term.factors.length === 1 && factor.exponent === 1 && Math.abs(term.numerator) === 1;
  if (!isBareFactor || term.denominator !== 1 || factor.base.kind !== 'sum') return [term];
  return factor.base.terms.map(summand => multiplyTerms(createTerm(term.numerator), summand));
}

/** Expands `terms`, but writes the first k(a + b)² as k(a − b)² + 4kab, as a discriminant needs. */
function expandAroundSquare(terms: readonly Term[]): Term[] | undefined {
  for (const term of terms) {
    for (const square of term.factors) {
      const { base, exponent } = square;
      if (base.kind !== 'sum' || base.terms.length !== 2 || exponent !== 2) continue;
      const [a, b] = base.terms;
      const k = filterFactors(term, factor => factor !== square);
      const product = [createTerm(4), k, a, b].reduce(multiplyTerms);
      const rest = [product, ...terms.filter(other => other !== term)];
      return [
        multiplyTerms(k, raiseTerm(createSum([a, negateTerm(b)]), 2)),
        ...combineLikeTerms(rest.flatMap(other => expandTerm(other))),
      ];
    }
  }
  return undefined;
}

function listEquivalentSums(terms: readonly Term[]): Term[][] {
  const combined = combineLikeTerms(terms);
  if (!terms.some(hasSumInNumerator)) return [combined];
  const expanded = combineLikeTerms(terms.flatMap(term => expandTerm(term)));
  const aroundSquare = expandAroundSquare(terms);
  return aroundSquare ? [combined, expanded, aroundSquare] : [combined, expanded];
}

/** Adds over a common denominator, and multiplies out brackets only if that shortens the sum. */
export function addTerms(operands: readonly Term[]): Term {
  const terms = combineLikeTerms(operands);
  if (terms.length <= 1) return terms[0] ?? createTerm(0);

  const commonFactor = findCommonFactor(terms);
  const reciprocal = raiseTerm(commonFactor, -1);
  const cofactors = terms.flatMap(term => listSummands(multiplyTerms(term, reciprocal)));
  const leafCount = countLeaves(cofactors);
  const shorterCofactors = listEquivalentSums(cofactors).find(
    candidate => countFactoredLeaves(candidate) < leafCount,
  );
  const sum = shorterCofactors ? addTerms(shorterCofactors) : createSum(cofactors);
  return multiplyTerms(commonFactor, sum);
}
