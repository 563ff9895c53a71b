import Fraction from 'fraction.js';
import { type Arithmetic, evaluateExactly } from '../exact/evaluateExactly';
import { assertWithinSizeLimit, findIntegerGcd, getPowerOfTen } from '../exact/integers';
import { type ConstantReader, isZeroWithinRounding, type Variants } from '../exact/perturbation';
import type { TypedEquation } from '../readEquation';
import { RefusalException } from '../refusal';
import { isRationalInUnknowns } from '../structure';

/** The coefficient of each unknown, then the constant term. */
type LinearForm = readonly Fraction[];

/** A `LinearForm` that equals 0, scaled to integers. */
export type Row = Variants<readonly bigint[]>;

const ZERO = new Fraction(0);
const ONE = new Fraction(1);

function isConstant(form: LinearForm): boolean {
  return form.slice(0, -1).every(coefficient => coefficient.n === 0n);
}

function requireConstant(form: LinearForm): Fraction {
  if (!isConstant(form)) throw new RefusalException('not-linear');
  return form[form.length - 1];
}

function checkSize(fraction: Fraction): Fraction {
  assertWithinSizeLimit(fraction.n * fraction.d);
  return fraction;
}

function scaleForm(form: LinearForm, factor: Fraction): LinearForm {
  return form.map(term => (term.n === 0n ? term : checkSize(term.mul(factor))));
}

/** Most terms are 0, and each operation on a fraction reduces it with BigInt divisions. */
function addFractions(left: Fraction, right: Fraction): Fraction {
  if (left.n === 0n) return right;
  return right.n === 0n ? left : checkSize(left.add(right));
}

function expandLinearEquation(
  equation: TypedEquation,
  unknowns: readonly string[],
  readConstant: ConstantReader,
): { form: LinearForm; divisors: Fraction[] } {
  const divisors: Fraction[] = [];
  const createConstantForm = (value: Fraction): LinearForm => [...unknowns.map(() => ZERO), value];
  const arithmetic: Arithmetic<LinearForm> = {
    createConstant: ({ mantissa, exponent }) =>
      createConstantForm(
        new Fraction(mantissa * getPowerOfTen(exponent), getPowerOfTen(-exponent)),
      ),
    createUnknown: name => [...unknowns.map(unknown => (unknown === name ? ONE : ZERO)), ZERO],
    negate: form => form.map(term => term.neg()),
    invert: form => {
      const divisor = requireConstant(form);
      if (divisor.n === 0n) throw new RefusalException('undefined');
      divisors.push(divisor);
      return createConstantForm(divisor.inverse());
    },
    add: (left, right) => left.map((term, index) => addFractions(term, right[index])),
    multiply: (left, right) =>
      isConstant(left)
        ? scaleForm(right, requireConstant(left))
        : scaleForm(left, requireConstant(right)),
  };
  return { form: evaluateExactly(equation, arithmetic, readConstant), divisors };
}

function scaleToIntegers(nominal: LinearForm, perturbed: LinearForm): Row {
  const commonDenominator = [...nominal, ...perturbed].reduce(
    (multiple, term) => (multiple / findIntegerGcd(multiple, term.d)) * term.d,
    1n,
  );
  const scaleTerm = (term: Fraction): bigint => term.s * term.n * (commonDenominator / term.d);
  return { nominal: nominal.map(scaleTerm), perturbed: perturbed.map(scaleTerm) };
}

function isResidue(nominal: Fraction, perturbed: Fraction): boolean {
  const scaled = scaleToIntegers([nominal], [perturbed]);
  return isZeroWithinRounding({ nominal: scaled.nominal[0], perturbed: scaled.perturbed[0] });
}

/** Converts `equation` to a row with a column for each of `unknowns`. Throws RefusalException. */
export function createRow(
  equation: TypedEquation,
  unknowns: readonly string[],
  readers: Variants<ConstantReader>,
): Row {
  if (!isRationalInUnknowns(equation.residual)) throw new RefusalException('not-linear');
  const nominal = expandLinearEquation(equation, unknowns, readers.nominal);
  const perturbed = expandLinearEquation(equation, unknowns, readers.perturbed);
  if (nominal.divisors.some((divisor, index) => isResidue(divisor, perturbed.divisors[index]))) {
    throw new RefusalException('undefined');
  }
  return scaleToIntegers(nominal.form, perturbed.form);
}
