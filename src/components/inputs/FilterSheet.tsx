import { useState, type ReactElement } from 'react';
import { matchesFilter } from '../../api/search';
import { GroupedList } from '../layout/GroupedList';
import { NoSearchResults } from '../layout/NoSearchResults';
import type { ListSection } from '../layout/sections';
import { Sheet } from '../layout/Sheet';
import { SearchField } from './SearchField';

const MIN_FILTERED_ITEM_COUNT = 8;

interface FilterListProps<Item> {
  sections: readonly ListSection<Item>[];
  getKey: (item: Item) => string;
  getFilterText: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
}

function FilterList<Item>({
  sections,
  getFilterText,
  ...listProps
}: FilterListProps<Item>): ReactElement {
  const [query, setQuery] = useState('');
  const matchingSections = sections.map(({ title, items }) => ({
    title,
    items: items.filter(item => matchesFilter(getFilterText(item), query)),
  }));
  return (
    <>
      <SearchField label="Search" query={query} onChangeQuery={setQuery} />
      <GroupedList
        {...listProps}
        sections={matchingSections}
        scrollResetKey={query}
        emptyState={
          <NoSearchResults
            message="Nothing in this list has that name."
            onClear={() => setQuery('')}
          />
        }
      />
    </>
  );
}

interface FilterSheetProps<Item> extends FilterListProps<Item> {
  title: string;
  /** Shown when `sections` has no items at all. */
  emptyState?: ReactElement;
  onDismiss: () => void;
}

/** A sheet with a list to choose from. A long list has a search field. */
export function FilterSheet<Item>({
  title,
  emptyState,
  onDismiss,
  ...listProps
}: FilterSheetProps<Item>): ReactElement {
  const itemCount = listProps.sections.reduce((count, section) => count + section.items.length, 0);
  const hasFilter = itemCount >= MIN_FILTERED_ITEM_COUNT;
  return (
    <Sheet title={title} hasFixedHeight={hasFilter} onDismiss={onDismiss}>
      {hasFilter ? (
        <FilterList {...listProps} />
      ) : (
        <GroupedList {...listProps} emptyState={emptyState} />
      )}
    </Sheet>
  );
}
