import { memo, useState, type ReactElement } from 'react';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { IconButton } from '../../components/controls/IconButton';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { CHIP_CATEGORIES, getCategoryLabel } from './categories';
import { CategorySheet } from './CategorySheet';

interface ConverterHeaderProps {
  category: string;
  onChangeCategory: (category: string) => void;
}

export const ConverterHeader = memo(function ConverterHeader({
  category,
  onChangeCategory,
}: ConverterHeaderProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chipCategories = CHIP_CATEGORIES.includes(category)
    ? CHIP_CATEGORIES
    : [category, ...CHIP_CATEGORIES];
  return (
    <>
      <ScreenHeader title="Converter">
        <IconButton
          icon="format-list-bulleted"
          label="All categories"
          onPress={() => setIsSheetOpen(true)}
        />
      </ScreenHeader>
      <ChipGroup
        label="Category"
        options={chipCategories.map(value => ({ value, label: getCategoryLabel(value) }))}
        value={category}
        onChange={onChangeCategory}
      />
      {isSheetOpen && (
        <CategorySheet onSelect={onChangeCategory} onDismiss={() => setIsSheetOpen(false)} />
      )}
    </>
  );
});
