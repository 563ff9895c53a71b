import type { ReactElement } from 'react';
import { ELEMENT_CATEGORIES } from '../../api/catalog';
import { ChipGroup, type ChipOption } from '../../components/controls/ChipGroup';
import { useAnnouncement } from '../../components/providers/useAnnouncement';
import {
  CATEGORY_APPEARANCES,
  listElementsInCategory,
  type CategoryFilter,
} from '../../components/catalog/elementCategories';

const CATEGORY_OPTIONS: ChipOption<CategoryFilter>[] = [
  { value: 'all', label: 'All' },
  ...ELEMENT_CATEGORIES.map(category => ({ value: category, ...CATEGORY_APPEARANCES[category] })),
];

interface CategoryChipsProps {
  category: CategoryFilter;
  onChange: (category: CategoryFilter) => void;
}

export function CategoryChips({ category, onChange }: CategoryChipsProps): ReactElement {
  const elementCount = listElementsInCategory(category).length;
  useAnnouncement(category === 'all' ? undefined : `${elementCount} elements in this category`);
  return (
    <ChipGroup label="Category" options={CATEGORY_OPTIONS} value={category} onChange={onChange} />
  );
}
