export { findFormula, getFormula, getVariable, listFormulas } from './formulas';
export type { Formula, FormulaVariable } from './formulas';
export { ITEM_KINDS } from './itemKinds';
export type { ItemKind, ItemReference } from './itemKinds';
export { TOPICS } from './topics';
export type { Topic } from './topics';
export { findUnit, getUnit, listUnits, listUnitsInCategory } from './units';
export type { Quantity, Unit } from './units';
