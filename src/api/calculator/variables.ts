import { findUnit, type FormulaVariable, getUnit, type Quantity } from '../catalog';
import { convertUnit } from '../units';
import type { BoundViolation, InputError } from './types';

/** Covers the rounding of a unit conversion and of a bound such as π/2. */
const BOUND_TOLERANCE = 4 * Number.EPSILON;

/** Rounded data can put an integer's root just below its minimum: 0.0529 nm gives n = 0.9998. */
const INTEGER_MINIMUM_TOLERANCE = 0.05;

/** The range in which a root of `variable` is accepted. */
export function getRootBounds({
  min,
  max,
  isInteger,
}: FormulaVariable): Pick<FormulaVariable, 'min' | 'max'> {
  const hasTolerance = isInteger && min !== null;
  return { min: hasTolerance ? min - INTEGER_MINIMUM_TOLERANCE * Math.abs(min) : min, max };
}

export function getDefaultUnitId(variable: FormulaVariable): string {
  const isAngle = getUnit(variable.siUnit).category === 'angle';
  return variable.defaultUnitId ?? (isAngle ? 'deg' : variable.siUnit);
}

/**
 * Unlike `convertUnit`, converts a temperature below 0 K, which a rejected root can be. Returns NaN
 * if the result overflows or underflows.
 */
export function convertValue(value: number, fromUnitId: string, toUnitId: string): number {
  const conversion = convertUnit(value, fromUnitId, toUnitId);
  if (conversion.status === 'ok') return conversion.value;
  if (conversion.status === 'overflow') return NaN;
  const [source, target] = [fromUnitId, toUnitId].map(getUnit);
  const baseValue = value * source.factorToBase + source.offsetToBase;
  return (baseValue - target.offsetToBase) / target.factorToBase;
}

function createBoundViolation(
  reason: BoundViolation['reason'],
  variable: FormulaVariable,
  unitId: string,
): BoundViolation {
  // Only a temperature is below its minimum without declaring one, and that minimum is 0 K.
  const bound = (reason === 'below-min' ? variable.min : variable.max) ?? 0;
  return { reason, bound: { value: convertValue(bound, variable.siUnit, unitId), unitId } };
}

export function findBoundViolation(
  siValue: number,
  variable: FormulaVariable,
  unitId: string,
): BoundViolation | undefined {
  if (siValue < (variable.min ?? -Infinity))
    return createBoundViolation('below-min', variable, unitId);
  if (siValue > (variable.max ?? Infinity))
    return createBoundViolation('above-max', variable, unitId);
  return undefined;
}

export function isUnitOfVariable(unitId: string, variable: FormulaVariable): boolean {
  return findUnit(unitId)?.category === getUnit(variable.siUnit).category;
}

/** The value of `quantity` in SI. A value within rounding of a bound is on that bound. */
export function readInput(variable: FormulaVariable, quantity?: Quantity): number | InputError {
  if (!quantity) return { reason: 'missing' };
  const { unitId } = quantity;
  if (!isUnitOfVariable(unitId, variable)) return { reason: 'unknown-unit' };
  const conversion = convertUnit(quantity.value, unitId, variable.siUnit);
  if (conversion.status === 'overflow') return { reason: 'overflow' };
  if (conversion.status !== 'ok') return createBoundViolation('below-min', variable, unitId);

  const { value } = conversion;
  const reachedBound = [variable.min, variable.max]
    .filter(bound => typeof bound === 'number')
    .find(bound => Math.abs(value - bound) <= BOUND_TOLERANCE * Math.abs(bound));
  return reachedBound ?? findBoundViolation(value, variable, unitId) ?? value;
}
