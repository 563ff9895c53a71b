import type { ChemicalElement, ElementCategory } from '../../api/catalog';
import type { Theme } from '../../components/theme/theme';
import {
  CATEGORY_APPEARANCES,
  type CategoryFilter,
} from '../../components/catalog/elementCategories';

export type CellEmphasis = 'normal' | 'highlighted' | 'muted';

export function getCellEmphasis(element: ChemicalElement, category: CategoryFilter): CellEmphasis {
  if (category === 'all') return 'normal';
  return element.category === category ? 'highlighted' : 'muted';
}

interface CellColors {
  fill: string;
  border: string;
  symbol: string;
  caption: string;
}

/** A muted cell loses its fill but keeps its opacity, so that its text contrast stays above 4.5:1. */
export function getCellColors(
  { colors, accents }: Theme,
  category: ElementCategory,
  emphasis: CellEmphasis,
): CellColors {
  const { foreground, tint } = accents[CATEGORY_APPEARANCES[category].accent];
  switch (emphasis) {
    case 'normal':
      return { fill: tint, border: tint, symbol: colors.onSurface, caption: foreground };
    case 'highlighted':
      return {
        fill: foreground,
        border: foreground,
        symbol: colors.surface,
        caption: colors.surface,
      };
    case 'muted':
      return {
        fill: colors.background,
        border: colors.outlineVariant,
        symbol: colors.onSurfaceVariant,
        caption: colors.onSurfaceVariant,
      };
  }
}
