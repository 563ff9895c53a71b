import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getConstant,
  getDataVersion,
  listConstants,
  type Constant,
  type ItemReference,
} from '../../api/catalog';
import { ConstantRow } from '../../components/catalog/ConstantRow';
import { useCatalogSearch } from '../../components/catalog/useCatalogSearch';
import { SearchField } from '../../components/inputs/SearchField';
import { GroupedList } from '../../components/layout/GroupedList';
import { NoSearchResults } from '../../components/layout/NoSearchResults';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { groupIntoSections, type ListSection } from '../../components/layout/sections';
import { Tag } from '../../components/layout/Tag';
import { useRecentItem } from '../../components/providers/useRecentItem';
import { spacing } from '../../components/theme/tokens';
import type { RootScreenProps } from '../routes';

function buildSections(
  matches: ItemReference[] | null,
  selectedId?: string,
): ListSection<Constant>[] {
  if (matches)
    return [{ title: 'Best matches', items: matches.map(match => getConstant(match.id)) }];
  const groups = groupIntoSections(listConstants(), constant => constant.group);
  return selectedId === undefined
    ? groups
    : [{ title: 'Selected', items: [getConstant(selectedId)] }, ...groups];
}

export function ConstantsScreen({ route }: RootScreenProps<'Constants'>): ReactElement {
  const selectedId = route.params?.constantId;
  const [query, setQuery] = useState('');
  const { matches, isPending } = useCatalogSearch(query, 'constant');
  const sections = useMemo(() => buildSections(matches, selectedId), [matches, selectedId]);
  useRecentItem('constant', selectedId);

  const header = (
    <ScreenHeader title="Constants">
      <View style={styles.version}>
        <Tag label={getDataVersion('constants').version} accent="amber" maxFontScale={1} />
      </View>
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      <SearchField
        label="Search constants"
        placeholder="Name or symbol"
        query={query}
        onChangeQuery={setQuery}
        isPending={isPending}
      />
      <GroupedList
        sections={sections}
        getKey={constant => constant.id}
        renderItem={constant => <ConstantRow constant={constant} />}
        scrollResetKey={query}
        emptyState={
          <NoSearchResults
            message="Try a name such as “electron mass”, or a symbol such as “G”."
            onClear={() => setQuery('')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { paddingRight: spacing.md } });
