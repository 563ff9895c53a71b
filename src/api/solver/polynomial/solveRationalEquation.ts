import { snapToShortDecimal } from '../exact/decimals';
import { createConstantReaders, isZeroWithinRounding, type Variants } from '../exact/perturbation';
import type { TypedEquation } from '../readEquation';
import { RefusalException } from '../refusal';
import type { EquationOutcome, Root } from '../types';
import { getLastSubresultant, removeCommonRoots } from './factorize';
import { findPolynomialRoots } from './findPolynomialRoots';
import { getDegree, type Polynomial, trimLeadingZeros } from './polynomial';
import { expandEquation, type Expansion, MAX_DEGREE } from './rationalFunction';
import { isSameRoot, mergeRootClusters, type UncertainRoot } from './rootClusters';

function compareRoots(left: Root, right: Root): number {
  return (
    Number(left.imaginary !== 0) - Number(right.imaginary !== 0) ||
    left.real - right.real ||
    Math.abs(left.imaginary) - Math.abs(right.imaginary) ||
    left.imaginary - right.imaginary
  );
}

function assertSupportedDegree(degree: number): void {
  if (degree > MAX_DEGREE) throw new RefusalException('degree-too-high');
}

function createOutcome(numerator: Polynomial, roots: Root[]): EquationOutcome {
  if (roots.length === 0) {
    return { status: 'no-solution', reason: getDegree(numerator) > 0 ? 'only-poles' : 'no-root' };
  }
  return { status: 'solved', roots: roots.sort(compareRoots), isTruncated: false };
}

function solveExactExpansion({ numerator, divisors }: Expansion): EquationOutcome {
  if (numerator.length === 0) return { status: 'indeterminate' };
  const reduced = divisors.reduce(removeCommonRoots, numerator);
  assertSupportedDegree(getDegree(reduced));
  return createOutcome(numerator, findPolynomialRoots(reduced));
}

/** Sets to 0, in both variants, each coefficient that is only a rounding residue. */
function cancelResidues(nominal: Polynomial, perturbed: Polynomial): Variants<Polynomial> {
  const coefficients = nominal
    .map((value, power) => ({ nominal: value, perturbed: perturbed[power] ?? 0n }))
    .map(variants => (isZeroWithinRounding(variants) ? { nominal: 0n, perturbed: 0n } : variants));
  return {
    nominal: trimLeadingZeros(coefficients.map(variants => variants.nominal)),
    perturbed: trimLeadingZeros(coefficients.map(variants => variants.perturbed)),
  };
}

function findUncertainRoots({ nominal, perturbed }: Variants<Polynomial>): UncertainRoot[] {
  return mergeRootClusters({
    nominal: findPolynomialRoots(nominal),
    perturbed: findPolynomialRoots(perturbed),
  });
}

/** Tells a root on a pole from one beside it, as in 1e-30/(x² − π) = 1, which doubles cannot. */
function hasCommonRoot(left: Variants<Polynomial>, right: Variants<Polynomial>): boolean {
  const nominal = getLastSubresultant(left.nominal, right.nominal);
  if (getDegree(nominal) > 0) return true;
  const perturbed = getLastSubresultant(left.perturbed, right.perturbed);
  return isZeroWithinRounding({ nominal: nominal[0], perturbed: perturbed[0] });
}

function removePoles(
  roots: UncertainRoot[],
  numerator: Variants<Polynomial>,
  divisor: Variants<Polynomial>,
): UncertainRoot[] {
  const poles = findUncertainRoots(divisor);
  const remaining = roots.filter(root => !poles.some(pole => isSameRoot(root, pole)));
  return remaining.length < roots.length && hasCommonRoot(numerator, divisor) ? remaining : roots;
}

function solveRoundedExpansion(nominal: Expansion, perturbed: Expansion): EquationOutcome {
  const numerator = cancelResidues(nominal.numerator, perturbed.numerator);
  const divisors = nominal.divisors.map((divisor, index) =>
    cancelResidues(divisor, perturbed.divisors[index]),
  );
  if (divisors.some(divisor => divisor.nominal.length === 0)) {
    throw new RefusalException('undefined');
  }
  if (numerator.nominal.length === 0) return { status: 'indeterminate' };
  assertSupportedDegree(getDegree(nominal.divisors.reduce(removeCommonRoots, numerator.nominal)));

  const roots = divisors
    .reduce(
      (candidates, divisor) => removePoles(candidates, numerator, divisor),
      findUncertainRoots(numerator),
    )
    .map(({ real, imaginary, multiplicity }) => ({
      real: snapToShortDecimal(real),
      imaginary: snapToShortDecimal(imaginary),
      multiplicity,
    }));
  return createOutcome(numerator.nominal, roots);
}

/** Finds every complex root of a polynomial or rational equation. Throws RefusalException. */
export function solveRationalEquation(equation: TypedEquation): EquationOutcome {
  const readers = createConstantReaders();
  const nominal = expandEquation(equation, readers.nominal);
  return nominal.isExact
    ? solveExactExpansion(nominal)
    : solveRoundedExpansion(nominal, expandEquation(equation, readers.perturbed));
}
