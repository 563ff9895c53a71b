import { useState, type ReactElement } from 'react';
import { getFormula, type ItemKind, type ItemReference } from '../../api/catalog';
import { FormulaRow } from '../../components/catalog/FormulaRow';
import { GroupedList } from '../../components/layout/GroupedList';
import { ListRow } from '../../components/layout/ListRow';
import { NoSearchResults } from '../../components/layout/NoSearchResults';
import { groupIntoSections, type ListSection } from '../../components/layout/sections';
import { useNumberFormat } from '../../components/providers/useNumberFormat';
import { openItem, useOpenFormula, useRootNavigation } from '../routes';
import { summarizeItem } from './summarizeItem';
import { ToolMatches } from './ToolMatches';
import { searchTools } from './tools';

const COLLAPSED_ROW_COUNT = 5;

const KIND_TITLES: Record<ItemKind, string> = {
  formula: 'Formulas',
  constant: 'Constants',
  element: 'Elements',
  body: 'Solar System',
  'greek-letter': 'Greek letters',
  unit: 'Units',
};

/** With `hiddenCount`, the row stands for the rest of its section. */
type ResultRow = ItemReference & { hiddenCount?: number };

/** Groups by kind, and shortens long sections so that the other kinds stay within reach. */
function buildSections(
  matches: readonly ItemReference[],
  expandedKinds: readonly ItemKind[],
): ListSection<ResultRow>[] {
  const sections = groupIntoSections(matches, match => KIND_TITLES[match.kind]);
  return sections.map(({ title, items }, index) => {
    const hiddenCount = items.length - COLLAPSED_ROW_COUNT;
    const isComplete =
      hiddenCount <= 1 || index === sections.length - 1 || expandedKinds.includes(items[0].kind);
    if (isComplete) return { title, items };
    return {
      title,
      items: [
        ...items.slice(0, COLLAPSED_ROW_COUNT),
        { ...items[COLLAPSED_ROW_COUNT], hiddenCount },
      ],
    };
  });
}

/** The sections that the user expanded in the results of `query`. */
interface Expansion {
  query: string;
  kinds: ItemKind[];
}

interface SearchResultsProps {
  query: string;
  matches: readonly ItemReference[];
  onClear: () => void;
}

export function SearchResults({ query, matches, onClear }: SearchResultsProps): ReactElement {
  const navigation = useRootNavigation();
  const openFormula = useOpenFormula();
  const { decimalSeparator } = useNumberFormat();
  const [expansion, setExpansion] = useState<Expansion>({ query, kinds: [] });
  const tools = searchTools(query);
  const expandedKinds = expansion.query === query ? expansion.kinds : [];

  function renderRow({ hiddenCount, ...reference }: ResultRow): ReactElement | undefined {
    if (hiddenCount) {
      return (
        <ListRow
          title={`Show ${hiddenCount} more`}
          titleColor="primary"
          trailingIcon="chevron-down"
          onPress={() => setExpansion({ query, kinds: [...expandedKinds, reference.kind] })}
        />
      );
    }
    if (reference.kind === 'formula')
      return <FormulaRow formula={getFormula(reference.id)} onSelect={openFormula} />;
    const summary = summarizeItem(reference, decimalSeparator);
    return (
      summary && (
        <ListRow
          leading={summary.picture}
          title={summary.title}
          caption={summary.caption}
          trailingIcon="chevron-right"
          onPress={() => openItem(navigation, reference)}
        />
      )
    );
  }

  return (
    <GroupedList
      sections={buildSections(matches, expandedKinds)}
      getKey={row => row.id}
      renderItem={renderRow}
      scrollResetKey={query}
      header={tools.length > 0 ? <ToolMatches tools={tools} /> : undefined}
      emptyState={
        tools.length > 0 ? undefined : (
          <NoSearchResults
            message="Try a name, a quantity or a symbol, such as “kinetic energy”, “F=ma” or “Fe”."
            onClear={onClear}
          />
        )
      }
    />
  );
}
