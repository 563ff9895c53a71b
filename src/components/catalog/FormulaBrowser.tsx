import { useMemo, useState, type ReactElement } from 'react';
import {
  getFormula,
  listFormulas,
  TOPICS,
  type Formula,
  type ItemReference,
  type Topic,
} from '../../api/catalog';
import { ChipGroup, type ChipOption } from '../controls/ChipGroup';
import { SearchField } from '../inputs/SearchField';
import { EmptyState } from '../layout/EmptyState';
import { GroupedList } from '../layout/GroupedList';
import { NoSearchResults } from '../layout/NoSearchResults';
import { groupIntoSections, type ListSection } from '../layout/sections';
import { FormulaRow } from './FormulaRow';
import { getSubtopicTitle, TOPIC_APPEARANCES } from './topics';
import { useCatalogSearch } from './useCatalogSearch';

type TopicFilter = Topic | 'all';

const TOPIC_OPTIONS: ChipOption<TopicFilter>[] = [
  { value: 'all', label: 'All' },
  ...TOPICS.map(topic => ({ value: topic, ...TOPIC_APPEARANCES[topic] })),
];

function buildSections(
  matches: ItemReference[] | null,
  topic: TopicFilter,
): ListSection<Formula>[] {
  const formulas = matches ? matches.map(match => getFormula(match.id)) : listFormulas();
  const topicFormulas = formulas.filter(formula => topic === 'all' || formula.topic === topic);
  return groupIntoSections(topicFormulas, matches ? () => 'Best matches' : getSubtopicTitle);
}

/** The searchable formula list with its topic filter. */
export function FormulaBrowser({
  onSelect,
}: {
  onSelect: (formulaId: string) => void;
}): ReactElement {
  const [query, setQuery] = useState('');
  const [topic, setTopic] = useState<TopicFilter>('all');
  const { matches, isPending } = useCatalogSearch(query, 'formula');
  const sections = useMemo(() => buildSections(matches, topic), [matches, topic]);

  const emptyState = matches?.length ? (
    <EmptyState
      picture="filter-outline"
      title="No matches in this topic"
      message="Other topics have formulas that match your search."
      action={{ label: 'Search all topics', variant: 'tonal', onPress: () => setTopic('all') }}
    />
  ) : (
    <NoSearchResults
      message="Try a quantity such as “momentum”, or a situation such as “stopping distance”."
      onClear={() => setQuery('')}
    />
  );

  return (
    <>
      <SearchField
        label="Search formulas"
        placeholder="Name, quantity or symbol"
        query={query}
        onChangeQuery={setQuery}
        isPending={isPending}
      />
      <ChipGroup label="Topic" options={TOPIC_OPTIONS} value={topic} onChange={setTopic} />
      <GroupedList
        sections={sections}
        getKey={formula => formula.id}
        renderItem={formula => <FormulaRow formula={formula} onSelect={onSelect} />}
        emptyState={emptyState}
        scrollResetKey={`${topic}/${query}`}
      />
    </>
  );
}
