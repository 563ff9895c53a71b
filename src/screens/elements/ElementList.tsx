import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChemicalElement } from '../../api/catalog';
import { Badge } from '../../components/layout/Badge';
import { GroupedList } from '../../components/layout/GroupedList';
import { ListRow } from '../../components/layout/ListRow';
import { groupIntoSections } from '../../components/layout/sections';
import {
  CATEGORY_APPEARANCES,
  describeCategory,
  describeElement,
} from '../../components/catalog/elementCategories';

interface ElementRowProps {
  element: ChemicalElement;
  onSelect: (symbol: string) => void;
}

const ElementRow = memo(function ElementRow({ element, onSelect }: ElementRowProps): ReactElement {
  const { accent } = CATEGORY_APPEARANCES[element.category];
  return (
    <ListRow
      leading={
        <View style={styles.badge}>
          <Badge accent={accent} symbol={element.symbol} isUpright />
        </View>
      }
      title={element.name}
      caption={`${element.atomicNumber} · ${describeCategory(element)}`}
      trailingIcon="chevron-right"
      accessibilityLabel={describeElement(element)}
      onPress={() => onSelect(element.symbol)}
    />
  );
});

interface ElementListProps extends Pick<ElementRowProps, 'onSelect'> {
  elements: readonly ChemicalElement[];
  /** Without a title, the rows are grouped by period. */
  title?: string;
  emptyState?: ReactElement;
  scrollResetKey: string;
}

export function ElementList({
  elements,
  title,
  onSelect,
  ...listProps
}: ElementListProps): ReactElement {
  return (
    <GroupedList
      sections={groupIntoSections(elements, element => title ?? `Period ${element.period}`)}
      getKey={element => element.symbol}
      renderItem={element => <ElementRow element={element} onSelect={onSelect} />}
      {...listProps}
    />
  );
}

// `minWidth` fits the widest symbol, so that the names align.
const styles = StyleSheet.create({ badge: { minWidth: 46 } });
