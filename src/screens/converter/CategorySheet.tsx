import type { ReactElement } from 'react';
import { listUnitsInCategory } from '../../api/catalog';
import { FilterSheet } from '../../components/inputs/FilterSheet';
import { ListRow } from '../../components/layout/ListRow';
import { getCategoryLabel, listCategories } from './categories';

const EXAMPLE_UNIT_COUNT = 6;

function listUnitLabels(category: string): string[] {
  return listUnitsInCategory(category).map(unit => unit.label || unit.name);
}

function formatExampleUnits(category: string): string {
  const labels = listUnitLabels(category);
  const remainder =
    labels.length > EXAMPLE_UNIT_COUNT ? ` and ${labels.length - EXAMPLE_UNIT_COUNT} more` : '';
  return labels.slice(0, EXAMPLE_UNIT_COUNT).join(', ') + remainder;
}

interface CategorySheetProps {
  onSelect: (category: string) => void;
  onDismiss: () => void;
}

export function CategorySheet({ onSelect, onDismiss }: CategorySheetProps): ReactElement {
  return (
    <FilterSheet
      title="All categories"
      sections={[{ title: '', items: listCategories() }]}
      getKey={category => category}
      getFilterText={category =>
        [getCategoryLabel(category), ...listUnitLabels(category)].join(' ')
      }
      renderItem={category => (
        <ListRow
          title={getCategoryLabel(category)}
          caption={formatExampleUnits(category)}
          onPress={() => {
            onDismiss();
            onSelect(category);
          }}
        />
      )}
      onDismiss={onDismiss}
    />
  );
}
