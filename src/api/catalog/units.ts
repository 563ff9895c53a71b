import unitRecords from './data/units.json';
import { requireRecord } from './requireRecord';

/** base = value × factorToBase + offsetToBase. The first unit of a category is its SI base unit. */
export interface Unit {
  id: string;
  category: string;
  /** The printed symbol, such as "m/s²". Empty for a plain number. */
  label: string;
  name: string;
  factorToBase: number;
  offsetToBase: number;
}

export interface Quantity {
  value: number;
  unitId: string;
}

const units: readonly Unit[] = unitRecords;
const unitsById = new Map(units.map(unit => [unit.id, unit]));

export function listUnits(): readonly Unit[] {
  return units;
}

export function listUnitsInCategory(category: string): Unit[] {
  return units.filter(unit => unit.category === category);
}

/** Looks up an id from stored data, which may have left the catalogue. */
export function findUnit(unitId: string): Unit | undefined {
  return unitsById.get(unitId);
}

export function getUnit(unitId: string): Unit {
  return requireRecord(findUnit(unitId), 'unitId', unitId);
}
