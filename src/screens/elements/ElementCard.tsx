import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getShellOccupancy, type ChemicalElement } from '../../api/catalog';
import { HEADER_MAX_FONT_SCALE } from '../../components/layout/ScreenHeader';
import { AppText } from '../../components/theme/AppText';
import { createThemedStyles, useTheme } from '../../components/theme/theme';
import { radius, spacing } from '../../components/theme/tokens';
import {
  CATEGORY_APPEARANCES,
  describeCategory,
  describeElement,
} from '../../components/catalog/elementCategories';
import { ShellDiagram } from './ShellDiagram';

const SYMBOL_SIZE = 64;
/** The width of the widest symbol, at font scale 1. */
const MIN_TEXT_WIDTH = 108;

/** The number, symbol and category of an element, beside its shell diagram. */
export function ElementCard({ element }: { element: ChemicalElement }): ReactElement {
  const styles = useStyles();
  const { accent } = CATEGORY_APPEARANCES[element.category];
  const { foreground, tint } = useTheme().accents[accent];
  return (
    <View style={[styles.card, { backgroundColor: tint }]}>
      <View accessible role="group" aria-label={describeElement(element)} style={styles.texts}>
        <AppText variant="label" accent={accent}>
          {element.atomicNumber}
        </AppText>
        <AppText variant="display" size={SYMBOL_SIZE} maxFontScale={HEADER_MAX_FONT_SCALE}>
          {element.symbol}
        </AppText>
        <AppText variant="label" accent={accent}>
          {describeCategory(element)}
        </AppText>
      </View>
      <ShellDiagram occupancy={getShellOccupancy(element)} color={foreground} />
    </View>
  );
}

const useStyles = createThemedStyles(({ fontScale }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    rowGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH * fontScale },
}));
