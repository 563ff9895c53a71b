import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitSymbolMarkup } from '../../api/expression';
import { AppText, type AppTextProps } from '../theme/AppText';
import { useTheme } from '../theme/theme';
import { TYPOGRAPHY } from '../theme/tokens';

/** Relative to the font size of the base. */
const SCRIPT_METRICS = {
  base: { scale: 1, offset: 0 },
  subscript: { scale: 0.66, offset: 0.28 },
  superscript: { scale: 0.66, offset: -0.26 },
};

interface SymbolTextProps extends Pick<AppTextProps, 'color' | 'accent' | 'size'> {
  /** Unicode text with `_{…}` and `^{…}` groups, as `formatSymbol` returns it. */
  markup: string;
  isUpright?: boolean;
}

/** An italic symbol with real subscripts and superscripts. */
export function SymbolText({
  markup,
  isUpright = false,
  size = TYPOGRAPHY.symbol.fontSize,
  ...colorProps
}: SymbolTextProps): ReactElement {
  const { fontScale } = useTheme();
  return (
    <View style={styles.symbol}>
      {splitSymbolMarkup(markup).map(({ text, position }, index) => {
        const { scale, offset } = SCRIPT_METRICS[position];
        return (
          <AppText
            key={index}
            variant={isUpright ? 'title' : 'symbol'}
            size={size * scale}
            style={[styles.part, { top: offset * size * fontScale }]}
            {...colorProps}
          >
            {text}
          </AppText>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: { flexDirection: 'row', alignItems: 'center' },
  // A text view clips the overhang of an italic glyph unless it has padding.
  part: { marginHorizontal: -4, paddingHorizontal: 4 },
});
