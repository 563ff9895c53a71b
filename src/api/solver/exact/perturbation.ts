/**
 * An irrational constant enters exact arithmetic rounded, so √2·√2 − 2 is not 0. To tell such a
 * residue from a small value at any magnitude, each calculation runs twice: with the nominal
 * constants, and with constants perturbed by more than their rounding error. A result that changes
 * by more than its own size is a residue.
 */
import { convertToDecimal, type Decimal, snapToShortDecimal } from './decimals';
import { getAbsoluteValue, getPowerOfTen } from './integers';

export interface Variants<Value> {
  nominal: Value;
  perturbed: Value;
}

/** Converts the value of an irrational constant. Both variants return the same `exponent`. */
export type ConstantReader = (value: number) => Decimal;

const MANTISSA_DIGIT_COUNT = 17;
/**
 * Relative perturbations in units of `Number.EPSILON`, one for each distinct constant. They are far
 * from small integer ratios, so that they do not cancel in 2√2 − √8 or √2·√3 − √6.
 */
const PERTURBATION_WEIGHTS = [16, -600, 2170, 173, -1390, -71];

function readNominalConstant(value: number): Decimal {
  const { mantissa, exponent } = convertToDecimal(snapToShortDecimal(value));
  const padding = Math.max(0, MANTISSA_DIGIT_COUNT - String(getAbsoluteValue(mantissa)).length);
  return { mantissa: mantissa * getPowerOfTen(padding), exponent: exponent - padding };
}

/** Every occurrence of one constant gets the same perturbation, so π − π stays exactly 0. */
export function createConstantReaders(): Variants<ConstantReader> {
  const magnitudes: number[] = [];

  function readPerturbedConstant(value: number): Decimal {
    const magnitude = Math.abs(value);
    if (!magnitudes.includes(magnitude)) magnitudes.push(magnitude);
    const weight =
      PERTURBATION_WEIGHTS[magnitudes.indexOf(magnitude) % PERTURBATION_WEIGHTS.length];
    const { mantissa, exponent } = readNominalConstant(value);
    // On Hermes 0.12, `Number(mantissa)` is wrong from 2^63.
    const offset = Math.round(Number(String(mantissa)) * weight * Number.EPSILON);
    return { mantissa: mantissa + BigInt(offset), exponent };
  }

  return { nominal: readNominalConstant, perturbed: readPerturbedConstant };
}

export function isZeroWithinRounding({ nominal, perturbed }: Variants<bigint>): boolean {
  return getAbsoluteValue(nominal) <= getAbsoluteValue(nominal - perturbed);
}
