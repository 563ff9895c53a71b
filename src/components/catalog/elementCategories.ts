import {
  getElementQualifiers,
  listElements,
  type ChemicalElement,
  type ElementCategory,
} from '../../api/catalog';
import type { AccentName } from '../theme/tokens';

export type CategoryFilter = ElementCategory | 'all';

interface CategoryAppearance {
  label: string;
  /** Fits on one line of a table cell. */
  shortLabel: string;
  accent: AccentName;
}

export const CATEGORY_APPEARANCES: Record<ElementCategory, CategoryAppearance> = {
  'alkali-metal': { label: 'Alkali metal', shortLabel: 'Alkali', accent: 'red' },
  'alkaline-earth-metal': {
    label: 'Alkaline earth metal',
    shortLabel: 'Alk. earth',
    accent: 'orange',
  },
  'transition-metal': { label: 'Transition metal', shortLabel: 'Transition', accent: 'blue' },
  'post-transition-metal': {
    label: 'Post-transition metal',
    shortLabel: 'Post-trans',
    accent: 'slate',
  },
  metalloid: { label: 'Metalloid', shortLabel: 'Metalloid', accent: 'teal' },
  nonmetal: { label: 'Nonmetal', shortLabel: 'Nonmetal', accent: 'green' },
  halogen: { label: 'Halogen', shortLabel: 'Halogen', accent: 'amber' },
  'noble-gas': { label: 'Noble gas', shortLabel: 'Noble gas', accent: 'violet' },
  lanthanide: { label: 'Lanthanide', shortLabel: 'Lanthanide', accent: 'cyan' },
  actinide: { label: 'Actinide', shortLabel: 'Actinide', accent: 'pink' },
};

export function listElementsInCategory(category: CategoryFilter): ChemicalElement[] {
  return listElements().filter(element => category === 'all' || element.category === category);
}

export function describeCategory(element: ChemicalElement): string {
  const { label } = CATEGORY_APPEARANCES[element.category];
  return getElementQualifiers(element).isCategoryPredicted ? `${label} (predicted)` : label;
}

/** The accessible name: "Iron, Fe, number 26, Transition metal". */
export function describeElement(element: ChemicalElement): string {
  const { name, symbol, atomicNumber } = element;
  return `${name}, ${symbol}, number ${atomicNumber}, ${describeCategory(element)}`;
}
