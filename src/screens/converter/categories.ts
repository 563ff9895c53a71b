import { getUnit, listUnits, listUnitsInCategory } from '../../api/catalog';
import { DEFAULT_SETTINGS } from '../../api/storage';

export interface UnitPair {
  fromUnitId: string;
  toUnitId: string;
}

/** The categories that have a chip, in display order, each with its initial units. */
const DEFAULT_PAIRS_BY_CATEGORY = new Map<string, UnitPair>([
  ['energy', { fromUnitId: 'eV', toUnitId: 'J' }],
  ['length', { fromUnitId: 'ft', toUnitId: 'm' }],
  ['mass', { fromUnitId: 'lb', toUnitId: 'kg' }],
  ['temperature', { fromUnitId: 'degC', toUnitId: 'K' }],
  ['speed', { fromUnitId: 'km/h', toUnitId: 'm/s' }],
  ['pressure', { fromUnitId: 'atm', toUnitId: 'Pa' }],
  ['force', { fromUnitId: 'lbf', toUnitId: 'N' }],
  ['power', { fromUnitId: 'hp', toUnitId: 'W' }],
  ['time', { fromUnitId: 'h', toUnitId: 's' }],
  ['angle', { fromUnitId: 'deg', toUnitId: 'rad' }],
  ['area', { fromUnitId: 'cm2', toUnitId: 'm2' }],
  ['volume', { fromUnitId: 'L', toUnitId: 'm3' }],
  ['density', { fromUnitId: 'g/cm3', toUnitId: 'kg/m3' }],
  ['frequency', { fromUnitId: 'MHz', toUnitId: 'Hz' }],
  ['angular-speed', { fromUnitId: 'rpm', toUnitId: 'rad/s' }],
  ['charge', { fromUnitId: 'e', toUnitId: 'C' }],
]);

export const CHIP_CATEGORIES = [...DEFAULT_PAIRS_BY_CATEGORY.keys()];

/** Lists every category that has something to convert, `CHIP_CATEGORIES` first. */
export function listCategories(): string[] {
  const categories = new Set([...CHIP_CATEGORIES, ...listUnits().map(unit => unit.category)]);
  return [...categories].filter(category => listUnitsInCategory(category).length > 1);
}

export function getCategoryLabel(category: string): string {
  const words = category.replaceAll('-', ' ').replace('waals', 'Waals');
  return words[0].toUpperCase() + words.slice(1);
}

/** A stored `category` that has left the catalogue gives the pair of the default category. */
export function getCategoryPair(category: string): UnitPair {
  const [baseUnit, secondUnit = baseUnit] = listUnitsInCategory(category);
  if (!baseUnit) return getCategoryPair(DEFAULT_SETTINGS.lastConverterCategory);
  return (
    DEFAULT_PAIRS_BY_CATEGORY.get(category) ?? { fromUnitId: secondUnit.id, toUnitId: baseUnit.id }
  );
}

export function swapUnits({ fromUnitId, toUnitId }: UnitPair): UnitPair {
  return { fromUnitId: toUnitId, toUnitId: fromUnitId };
}

/** Choosing the unit of the other side swaps the two. */
export function selectUnit(pair: UnitPair, side: keyof UnitPair, unitId: string): UnitPair {
  return swapUnits(pair)[side] === unitId ? swapUnits(pair) : { ...pair, [side]: unitId };
}

export function getPairFromUnit(unitId: string): UnitPair {
  return selectUnit(getCategoryPair(getUnit(unitId).category), 'fromUnitId', unitId);
}
