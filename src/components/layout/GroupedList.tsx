import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { CardSegment } from './Card';
import { SectionHeader } from './SectionHeader';
import type { ListSection } from './sections';
import { useBottomInset } from './useBottomInset';

interface GroupedListProps<Item> {
  sections: readonly ListSection<Item>[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  /** The list scrolls to the top whenever this value changes. */
  scrollResetKey?: string;
}

interface GroupedRow<Item> {
  item: Item;
  sectionTitle: string;
  isFirst: boolean;
  isLast: boolean;
}

function flattenSections<Item>(sections: readonly ListSection<Item>[]): GroupedRow<Item>[] {
  return sections.flatMap(({ title, items }) =>
    items.map((item, index) => ({
      item,
      sectionTitle: title,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  );
}

/** A virtualised list that draws each section as a titled card. */
export function GroupedList<Item>({
  sections,
  getKey,
  renderItem,
  header,
  footer,
  emptyState,
  scrollResetKey,
}: GroupedListProps<Item>): ReactElement {
  const listRef = useRef<FlatList<GroupedRow<Item>>>(null);
  const rows = useMemo(() => flattenSections(sections), [sections]);
  const paddingBottom = useBottomInset() + spacing.lg;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlatList
      ref={listRef}
      data={rows}
      keyExtractor={row => `${row.sectionTitle}/${getKey(row.item)}`}
      renderItem={({ item: row }) => (
        <>
          {row.isFirst &&
            (row.sectionTitle === '' ? (
              <View style={{ height: spacing.sm }} />
            ) : (
              <SectionHeader title={row.sectionTitle} />
            ))}
          <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
            {renderItem(row.item)}
          </CardSegment>
        </>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      initialNumToRender={14}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  );
}
