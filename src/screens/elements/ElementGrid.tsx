import { memo, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { getGridPosition, GROUP_COUNT, listElements, PERIOD_COUNT } from '../../api/catalog';
import { AppText } from '../../components/theme/AppText';
import { useTheme } from '../../components/theme/theme';
import { spacing } from '../../components/theme/tokens';
import type { CategoryFilter } from '../../components/catalog/elementCategories';
import { getCellEmphasis } from './cellEmphasis';
import { ElementCell } from './ElementCell';
import { getGridPitch, TABLE_SIZE } from './tableGeometry';

const COLUMNS_PER_FRAME = 2;

/** Drawn in the gap between period 7 and the f-block. */
const GRID_NOTES = [
  { columnIndex: 2, text: 'f-block, between groups 2 and 3' },
  { columnIndex: 8, text: '* Predicted category' },
  { columnIndex: 15, text: '* Predicted category' },
];

/** Starts at `visibleColumnCount` and grows on each frame, so that no frame mounts every cell. */
function useMountedColumnCount(visibleColumnCount: number): number {
  const [columnCount, setColumnCount] = useState(visibleColumnCount);
  useEffect(() => {
    if (columnCount >= GROUP_COUNT) return undefined;
    const frameId = requestAnimationFrame(() => setColumnCount(columnCount + COLUMNS_PER_FRAME));
    return () => cancelAnimationFrame(frameId);
  }, [columnCount]);
  return columnCount;
}

interface ElementGridProps {
  category: CategoryFilter;
  onSelect: (symbol: string) => void;
}

export const ElementGrid = memo(function ElementGrid({
  category,
  onSelect,
}: ElementGridProps): ReactElement {
  const pitch = getGridPitch(useTheme().fontScale);
  const columnCount = useMountedColumnCount(Math.ceil(useSafeAreaFrame().width / pitch));
  const mountedElements = listElements().filter(
    element => getGridPosition(element).columnIndex < columnCount,
  );
  return (
    <View style={{ width: TABLE_SIZE.width * pitch, height: TABLE_SIZE.height * pitch }}>
      {mountedElements.map(element => (
        <ElementCell
          key={element.symbol}
          element={element}
          emphasis={getCellEmphasis(element, category)}
          onSelect={onSelect}
        />
      ))}
      {GRID_NOTES.map(({ columnIndex, text }) => (
        <AppText
          key={columnIndex}
          aria-hidden
          variant="caption"
          size={12}
          color="onSurfaceVariant"
          style={[styles.note, { left: columnIndex * pitch, top: PERIOD_COUNT * pitch }]}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  note: { position: 'absolute', paddingLeft: spacing.xs, paddingTop: 6 },
});
