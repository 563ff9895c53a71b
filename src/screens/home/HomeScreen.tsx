import { useState, type ReactElement } from 'react';
import { useCatalogSearch } from '../../components/catalog/useCatalogSearch';
import { SearchField } from '../../components/inputs/SearchField';
import { Logo } from '../../components/layout/Logo';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { RecentStrip } from './RecentStrip';
import { SearchResults } from './SearchResults';
import { ToolGrid } from './ToolGrid';

export function HomeScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const { matches, isPending } = useCatalogSearch(query);
  return (
    <Screen header={<TabHeader title="Joulekit" leading={<Logo size={36} />} />}>
      <SearchField
        label="Search formulas, constants, elements"
        query={query}
        onChangeQuery={setQuery}
        isPending={isPending}
      />
      {matches ? (
        <SearchResults query={query} matches={matches} onClear={() => setQuery('')} />
      ) : (
        <ScrollContent>
          <RecentStrip />
          <SectionHeader title="Tools" />
          <ToolGrid />
        </ScrollContent>
      )}
    </Screen>
  );
}
