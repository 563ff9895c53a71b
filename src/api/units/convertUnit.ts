import { getUnit, type Unit } from '../catalog';
import { addWithoutResidue, removeRoundingResidue } from '../expression';

export type ConversionResult =
  | { status: 'ok'; value: number }
  | { status: 'below-absolute-zero' }
  /** The result is too large for a double, or too small to be distinguished from zero. */
  | { status: 'overflow' };

type Scale = Pick<Unit, 'factorToBase' | 'offsetToBase'>;

const BASE_SCALE: Scale = { factorToBase: 1, offsetToBase: 0 };

// Factors and offsets are combined first, so that no intermediate base value overflows or absorbs
// the digits of `value`.
function convertScale(value: number, source: Scale, target: Scale): number {
  const factor = source.factorToBase / target.factorToBase;
  if (source.offsetToBase === target.offsetToBase) {
    return factor === 1 ? value : removeRoundingResidue(value * factor);
  }
  // In the smaller degree, the offset is a short decimal: 32 °F rather than 17.777… °C.
  const degree = Math.min(source.factorToBase, target.factorToBase);
  const offset = addWithoutResidue(source.offsetToBase / degree, -target.offsetToBase / degree);
  return factor < 1
    ? removeRoundingResidue(addWithoutResidue(value, offset) * factor)
    : addWithoutResidue(value * factor, offset);
}

/** Converts without rounding residue: 32 °F is exactly 0 °C. Throws if the categories differ. */
export function convertUnit(value: number, fromUnitId: string, toUnitId: string): ConversionResult {
  const source = getUnit(fromUnitId);
  const target = getUnit(toUnitId);
  if (source.category !== target.category) {
    throw new Error(
      `fromUnitId "${fromUnitId}" (${source.category}) and toUnitId "${toUnitId}" (${target.category}) differ in category`,
    );
  }
  if (source.category === 'temperature' && convertScale(value, source, BASE_SCALE) < 0) {
    return { status: 'below-absolute-zero' };
  }
  const result = convertScale(value, source, target);
  const hasUnderflowed = result === 0 && value !== 0 && source.offsetToBase === target.offsetToBase;
  return Number.isFinite(result) && !hasUnderflowed
    ? { status: 'ok', value: result }
    : { status: 'overflow' };
}
