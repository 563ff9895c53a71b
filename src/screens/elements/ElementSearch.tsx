import { useState, type ReactElement } from 'react';
import { getElement, listElements } from '../../api/catalog';
import { useCatalogSearch } from '../../components/catalog/useCatalogSearch';
import { SearchField } from '../../components/inputs/SearchField';
import { NoSearchResults } from '../../components/layout/NoSearchResults';
import { ElementList } from './ElementList';

export function ElementSearch({ onSelect }: { onSelect: (symbol: string) => void }): ReactElement {
  const [query, setQuery] = useState('');
  const { matches, isPending } = useCatalogSearch(query, 'element');
  return (
    <>
      <SearchField
        autoFocus
        label="Search elements"
        placeholder="Name, symbol or number"
        query={query}
        onChangeQuery={setQuery}
        isPending={isPending}
      />
      <ElementList
        elements={matches ? matches.map(match => getElement(match.id)) : listElements()}
        title={matches ? 'Best matches' : undefined}
        scrollResetKey={query}
        onSelect={onSelect}
        emptyState={
          <NoSearchResults
            message="Try a name such as “iron”, a symbol such as “Fe”, or a number from 1 to 118."
            onClear={() => setQuery('')}
          />
        }
      />
    </>
  );
}
