import { useCallback, useState, type ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { IconButton } from '../../components/controls/IconButton';
import { Screen } from '../../components/layout/Screen';
import { HeaderButton, ScreenHeader } from '../../components/layout/ScreenHeader';
import { useTheme } from '../../components/theme/theme';
import { openItem, type RootScreenProps } from '../routes';
import {
  listElementsInCategory,
  type CategoryFilter,
} from '../../components/catalog/elementCategories';
import { CategoryChips } from './CategoryChips';
import { ElementList } from './ElementList';
import { ElementSearch } from './ElementSearch';
import { TableView } from './TableView';

type Layout = 'table' | 'list';

export function PeriodicTableScreen({
  navigation,
}: RootScreenProps<'PeriodicTable'>): ReactElement {
  const defaultLayout = useTheme().isLargeText ? 'list' : 'table';
  const screenWidth = useSafeAreaFrame().width;
  const [chosenLayout, setChosenLayout] = useState<Layout>();
  const [isSearching, setIsSearching] = useState(false);
  const [category, setCategory] = useState<CategoryFilter>('all');
  const mode = isSearching ? 'search' : (chosenLayout ?? defaultLayout);

  const openElement = useCallback(
    (symbol: string) => openItem(navigation, { kind: 'element', id: symbol }),
    [navigation],
  );

  const header = (
    <ScreenHeader title="Periodic Table">
      {isSearching ? (
        <HeaderButton
          label="Cancel"
          accessibilityLabel="Cancel search"
          onPress={() => setIsSearching(false)}
        />
      ) : (
        <>
          <IconButton icon="magnify" label="Search" onPress={() => setIsSearching(true)} />
          <IconButton
            icon={mode === 'table' ? 'format-list-bulleted' : 'periodic-table'}
            label={mode === 'table' ? 'Show as a list' : 'Show as a table'}
            onPress={() => setChosenLayout(mode === 'table' ? 'list' : 'table')}
          />
        </>
      )}
    </ScreenHeader>
  );

  return (
    <Screen header={header} maxWidth={mode === 'table' ? screenWidth : undefined}>
      {mode === 'table' && (
        <TableView category={category} onChangeCategory={setCategory} onSelect={openElement} />
      )}
      {mode === 'list' && (
        <>
          <CategoryChips category={category} onChange={setCategory} />
          <ElementList
            elements={listElementsInCategory(category)}
            scrollResetKey={category}
            onSelect={openElement}
          />
        </>
      )}
      {mode === 'search' && <ElementSearch onSelect={openElement} />}
    </Screen>
  );
}
