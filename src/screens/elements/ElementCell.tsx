import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { getElementQualifiers, type ChemicalElement } from '../../api/catalog';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/theme/AppText';
import { Icon } from '../../components/theme/Icon';
import { createThemedStyles, useTheme } from '../../components/theme/theme';
import { CATEGORY_APPEARANCES, describeElement } from '../../components/catalog/elementCategories';
import { getCellColors, type CellEmphasis } from './cellEmphasis';
import { getCellOrigin, getGridPitch, GRID_GUTTER } from './tableGeometry';

interface ElementCellProps {
  element: ChemicalElement;
  emphasis: CellEmphasis;
  onSelect: (symbol: string) => void;
}

function describePosition({ group, period }: ChemicalElement): string {
  return `Period ${period}, ${group === null ? 'f-block' : `group ${group}`}`;
}

export const ElementCell = memo(function ElementCell({
  element,
  emphasis,
  onSelect,
}: ElementCellProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const cellColors = getCellColors(theme, element.category, emphasis);
  const pitch = getGridPitch(theme.fontScale);
  const { x, y } = getCellOrigin(element);
  const isHighlighted = emphasis === 'highlighted';
  return (
    <Touchable
      label={describeElement(element) + (isHighlighted ? ', highlighted' : '')}
      accessibilityHint={describePosition(element)}
      onPress={() => onSelect(element.symbol)}
      style={[
        styles.cell,
        { left: x * pitch, top: y * pitch },
        { backgroundColor: cellColors.fill, borderColor: cellColors.border },
      ]}
    >
      <AppText variant="caption" size={11} style={{ color: cellColors.caption }}>
        {element.atomicNumber}
      </AppText>
      <AppText variant="result" size={21} style={{ color: cellColors.symbol }}>
        {element.symbol}
      </AppText>
      <AppText variant="caption" size={10} style={{ color: cellColors.caption }}>
        {CATEGORY_APPEARANCES[element.category].shortLabel}
        {getElementQualifiers(element).isCategoryPredicted && '*'}
      </AppText>
      {isHighlighted && (
        <View style={styles.checkMark}>
          <Icon name="check-bold" size={12 * theme.fontScale} color="surface" />
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ fontScale }) => ({
  cell: {
    position: 'absolute',
    width: getGridPitch(fontScale) - GRID_GUTTER,
    height: getGridPitch(fontScale) - GRID_GUTTER,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 10,
  },
  checkMark: { position: 'absolute', top: 5, right: 5 },
}));
