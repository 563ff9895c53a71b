import type { Unit } from '../../api/catalog';

/** Returns the text for a control, which cannot show the empty `label` of a pure number. */
export function getUnitLabel(unit: Unit): string {
  return unit.label || 'No unit';
}
